import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import type { Phrase } from '@lcs/contracts/messages/phrase';
import { Refusal } from '@lcs/contracts/refusal';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import type { Mushaf } from './mushaf';

export const MUSHAF_FONT = 'mushaf';
export const ADHKAR_FONT = 'adhkar';

export type AdhkarTime = 'morning' | 'evening';

export interface Dhikr {
  id: string;
  count: number;
  source: Phrase;
  /** Null for a Qur'anic passage when the app was built without the text. */
  text: string | null;
  /** Set on a Qur'anic passage. */
  place?: string;
  basmala?: string;
}

/** No other font draws this text's signs correctly, so nothing shows until it has loaded. */
async function loadMushafFont(): Promise<void> {
  const file = require('../../../assets/scripture/font') as number | null;
  if (file) await loadAsync(MUSHAF_FONT, file);
}

function useBundled<Data>(name: string, load: () => Promise<Data>): UseQueryResult<Data> {
  // Only a browser can fail here, when it has not yet cached the files.
  const queryFn = (): Promise<Data> =>
    load().catch(() => Promise.reject(new Refusal('unreachable')));
  return useQuery({
    queryKey: ['bundled', name],
    queryFn,
    staleTime: 'static',
    structuralSharing: false,
  });
}

export function useMushaf(): UseQueryResult<Mushaf | null> {
  return useBundled('mushaf', async () => {
    const [{ readMushaf }] = await Promise.all([import('./mushafData'), loadMushafFont()]);
    return readMushaf();
  });
}

export function useAdhkar(): UseQueryResult<Record<AdhkarTime, Dhikr[]>> {
  return useBundled('adhkar', async () => {
    const [{ adhkar }] = await Promise.all([
      import('./adhkarData'),
      loadMushafFont(),
      loadAsync(ADHKAR_FONT, ScheherazadeNew_400Regular),
    ]);
    return adhkar as Record<AdhkarTime, Dhikr[]>;
  });
}
