import { libyanDay } from '@lcs/contracts/rules/calendar';
import { usePreferences } from '../../context/preferences';
import { useLink } from '../../services/network';
import { savedStore } from '../../storage/savedStore';

export const useCellularSaver = savedStore('device', 'cellularSaver', { isOn: true });
const useDataUse = savedStore('device', 'videoDataUse', { day: '', bytes: 0 });

export function useIsSavingData(): boolean {
  const isAlwaysOn = usePreferences((preferences) => preferences.dataSaver);
  const isCellular = useLink((link) => link.isCellular);
  return useCellularSaver(({ isOn }) => isAlwaysOn || (isCellular && isOn));
}

/** Turns the saver on or off for the link in use now. */
export function setSavingData(isOn: boolean): void {
  const { isCellular } = useLink.getState();
  if (isCellular) useCellularSaver.setState({ isOn });
  if (!isCellular || !isOn) usePreferences.setState({ dataSaver: isOn });
}

function bytesToday({ day, bytes }: { day: string; bytes: number }): number {
  return day === libyanDay(new Date()) ? bytes : 0;
}

export function noteDataUse(bytes: number): void {
  useDataUse.setState((use) => ({
    day: libyanDay(new Date()),
    bytes: bytesToday(use) + Math.round(bytes),
  }));
}

/** About how much video this device has fetched today. */
export function useBytesToday(): number {
  return useDataUse(bytesToday);
}
