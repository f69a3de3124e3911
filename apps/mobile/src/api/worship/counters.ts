import { call } from '@lcs/client/call';
import { worshipRoutes, type AdhkarDay } from '@lcs/contracts/api/worship';
import { HOUR_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import { savedStore } from '../../storage/savedStore';
import type { AdhkarTime } from './scripture';

/** The hour in Libya at which each list starts again. An evening runs on past midnight. */
export const STARTS_AGAIN_AT: Record<AdhkarTime, number> = { morning: 3, evening: 12 };

interface Counters extends AdhkarDay {
  /** The other list's day, in the hours when the two lists are on different days. */
  other: AdhkarDay | null;
  isUnsent: boolean;
}

export const useCounters = savedStore<Counters>('user', 'adhkar', {
  date: '',
  counts: {},
  undone: {},
  other: null,
  isUnsent: false,
});

function dayOf(time: AdhkarTime, moment: Date, saved: Counters): AdhkarDay {
  const date = libyanDay(new Date(moment.getTime() - STARTS_AGAIN_AT[time] * HOUR_MS));
  const { counts = {}, undone = {} } = [saved, saved.other].find((day) => day?.date === date) ?? {};
  return { date, counts, undone };
}

/** The day that one list is on, and the other list's if it differs. */
function daysOf(time: AdhkarTime, saved: Counters): [AdhkarDay, AdhkarDay | null] {
  const now = new Date();
  const day = dayOf(time, now, saved);
  const other = dayOf(time === 'morning' ? 'evening' : 'morning', now, saved);
  return [day, other.date === day.date ? null : other];
}

/** What each counter of a list shows at that moment. */
export function countsOn(
  time: AdhkarTime,
  moment: Date,
  saved = useCounters.getState(),
): Record<string, number> {
  const { counts, undone } = dayOf(time, moment, saved);
  return Object.fromEntries(
    Object.entries(counts).map(([id, taps]) => [id, taps - (undone[id] ?? 0)]),
  );
}

function addOne(sum: 'counts' | 'undone', time: AdhkarTime, id: string): void {
  const [day, other] = daysOf(time, useCounters.getState());
  const added = { ...day[sum], [id]: (day[sum][id] ?? 0) + 1 };
  useCounters.setState({ ...day, [sum]: added, other, isUnsent: true });
}

export function countOnce(time: AdhkarTime, id: string): void {
  addOne('counts', time, id);
}

export function undoOnce(time: AdhkarTime, id: string): void {
  if (countsOn(time, new Date())[id]) addOne('undone', time, id);
}

export async function syncCounters(isStillWanted: () => boolean): Promise<void> {
  const sent = useCounters.getState();
  const merge = (body: AdhkarDay): Promise<AdhkarDay> => call(worshipRoutes.syncAdhkar, { body });
  const [day, otherDay] = daysOf('morning', sent);
  const [merged, other] = await Promise.all([merge(day), otherDay && merge(otherDay)]);
  // A tap while the calls were out has asked for another sync.
  if (isStillWanted() && useCounters.getState() === sent)
    useCounters.setState({ ...merged, other, isUnsent: false });
}
