import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import type { RouteOptions } from 'fastify';
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { fromNow, type Clock } from '../clock';
import { gathered } from '../database/gathered';
import { PLAN_ONCE, unnest } from '../database/queries';
import type { Db } from '../database/tables';
import { inLane, type Lane } from '../lanes';

type Counted = (error: Error | null, result?: { current: number; ttl: number }) => void;

interface RateWindow {
  calls: number;
  endsAt: Date;
}

/** Counts one more call in the window of that name, opening a new one if the last has ended. */
export async function countCall(
  db: Db,
  clock: Clock,
  name: string,
  windowMs: number,
): Promise<RateWindow> {
  const now = clock.now();
  const { rows } = await sql<RateWindow>`
    insert into rate_windows as w values (${name}, 1, ${fromNow(clock, windowMs)})
    on conflict (key) do update set
      calls = case when w.ends_at > ${now} then w.calls + 1 else 1 end,
      ends_at = case when w.ends_at > ${now} then w.ends_at else excluded.ends_at end
    returning calls, ends_at ${PLAN_ONCE}`.execute(db);
  return rows[0] as RateWindow;
}

const countTogether = gathered(
  (keys) => {
    const asked = keys.map((key) => ({ key, ...(JSON.parse(key) as Record<string, string>) }));
    // In name order, so that two of these cannot deadlock.
    return sql<RateWindow & { key: string }>`
      with asked as (
        select * from ${unnest<Record<string, string>>(asked, { key: 'text', name: 'text', now: 'timestamptz', endsAt: 'timestamptz' })}
          as asked (key, name, now, ends_at)
      ), counted as (
        insert into rate_windows as w select name, count(*), min(ends_at) from asked group by name order by name
        on conflict (key) do update set
          calls = excluded.calls + case when w.ends_at > (select min(now) from asked) then w.calls else 0 end,
          ends_at = case when w.ends_at > (select min(now) from asked) then w.ends_at else excluded.ends_at end
        returning key, calls, ends_at
      )
      select asked.key, calls + 1 - row_number() over (partition by name) as calls, counted.ends_at
      from asked join counted on counted.key = asked.name`;
  },
  ({ key }) => key,
);

/** `countCall` for a hot path: all that ask in one turn of the event loop share one statement. */
export async function countHotCall(
  db: Db,
  clock: Clock,
  name: string,
  windowMs: number,
): Promise<RateWindow> {
  const call = { id: randomUUID(), name, now: clock.now(), endsAt: fromNow(clock, windowMs) };
  return (await countTogether(db, JSON.stringify(call))) as RateWindow;
}

/** A store for the rate limiter that every server process shares. */
export function sharedRateWindows(db: Db, clock: Clock): FastifyRateLimitStoreCtor {
  return class RateWindows implements FastifyRateLimitStore {
    private route = '';
    private lane: Lane = 'request';

    child(options: object): FastifyRateLimitStore {
      const { method, url, config } = (options as { routeInfo: RouteOptions }).routeInfo;
      return Object.assign(new RateWindows(), {
        route: `${method} ${url}`,
        lane: config?.lane ?? 'request',
      });
    }

    incr(caller: string, done: Counted, windowMs: number): void {
      inLane(this.lane, () => countCall(db, clock, `${this.route} ${caller}`, windowMs)).then(
        ({ calls, endsAt }) =>
          done(null, { current: calls, ttl: endsAt.getTime() - clock.now().getTime() }),
        done,
      );
    }
  };
}

export async function forgetEndedWindows(db: Db, clock: Clock): Promise<void> {
  await db.deleteFrom('rateWindows').where('endsAt', '<', clock.now()).execute();
}
