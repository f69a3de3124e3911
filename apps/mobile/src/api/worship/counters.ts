import { call } from '@lcs/client/call';
import { worshipRoutes } from '@lcs/contracts/api/worship';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { savedStore } from '../../storage/savedStore';

type Counts = Record<string, number>;

export const useCounters = savedStore<{ date: string; counts: Counts; isUnsent: boolean }>(
  'user',
  'adhkar',
  { date: '', counts: {}, isUnsent: false },
);

/** Yesterday's counts read as zero. */
export function countsOn(moment: Date, { date, counts } = useCounters.getState()): Counts {
  return date === libyanDay(moment) ? counts : {};
}

export function countOnce(id: string): void {
  const now = new Date();
  const counts = countsOn(now);
  useCounters.setState({
    date: libyanDay(now),
    counts: { ...counts, [id]: (counts[id] ?? 0) + 1 },
    isUnsent: true,
  });
}

export async function syncCounters(isStillWanted: () => boolean): Promise<void> {
  const now = new Date();
  const sent = useCounters.getState();
  const merged = await call(worshipRoutes.syncAdhkar, {
    body: { date: libyanDay(now), counts: countsOn(now) },
  });
  // A tap while the call was out has asked for another sync.
  if (isStillWanted() && useCounters.getState() === sent)
    useCounters.setState({ ...merged, isUnsent: false });
}
