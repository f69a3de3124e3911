import { creatorRoutes, STATS_DAYS, type CreatorWeek } from '@lcs/contracts/api/creators';
import { DAY_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import { sumBy } from 'es-toolkit';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import type { Tables } from '../../platform/database/tables';
import { sql } from 'kysely';

type DayRow = Omit<Tables['creatorDays'], 'userId'>;

function figuresOf(rows: DayRow[]): Omit<CreatorWeek, 'days'> {
  const total = (name: Exclude<keyof DayRow, 'day'>): number => sumBy(rows, (row) => row[name]);
  const shown = total('shown');
  return {
    views: total('views'),
    // Someone may finish today a video that they were shown yesterday.
    percentWatched: shown > 0 ? Math.min(100, Math.round(total('watched') / shown)) : null,
    earned: total('earned'),
  };
}

export function addWeek({ http, db, clock }: Context): void {
  http.handle(creatorRoutes.week, async ({ viewer }) => {
    const days = Array.from({ length: STATS_DAYS }, (_, index) =>
      libyanDay(fromNow(clock, (index + 1 - STATS_DAYS) * DAY_MS)),
    );
    const { rows } = await sql<DayRow>`
      select day, views, shown, watched, earned from creator_days where user_id = ${viewer.id} and day >= ${days[0]}
      union all select day, views, shown, watched, earned from count_changes
      where creator_id = ${viewer.id} and day >= ${days[0]}`.execute(db);
    return {
      ...figuresOf(rows),
      days: days.map((day) => ({ day, ...figuresOf(rows.filter((row) => row.day === day)) })),
    };
  });
}
