import { MONEY_ALERTS_PER_DAY } from '@lcs/contracts/api/notices';
import { HOUR_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../../context';
import type { Db, Tables } from '../../../platform/database/tables';
import { insertRows, newRow } from '../../../platform/effects';
import { countCall } from '../../../platform/http/rateWindows';
import { newId } from '../../../platform/ids';

export type AlertRow = Selectable<Tables['alerts']>;

const ADDRESSED_PER_SWEEP = 10_000;
/** Counted for each kind, so that a flood of one can never silence another. */
const SECURITY_ALERTS_PER_HOUR = 5;

/** Drops the money alerts of users whose app is open on this process, and has told them already. */
export async function dropHeardAlerts({ db, hub }: Context): Promise<void> {
  const waiting = await db
    .selectFrom('alerts')
    .select('userId')
    .distinct()
    .where((eb) => eb.and({ isOptional: true, address: null }))
    .execute();
  const reached = waiting.map(({ userId }) => userId).filter((userId) => hub.reaches(userId));
  if (reached.length === 0) return;
  await sql`delete from alerts where id in (select id from alerts
    where is_optional and address is null and user_id = any(${reached}::uuid[])
    for update skip locked)`.execute(db);
}

/** Counts these against each user's day, and returns those that are wanted and within it. */
async function admitMoneyAlerts(trx: Db, day: string, alerts: AlertRow[]): Promise<AlertRow[]> {
  if (alerts.length === 0) return [];
  const { rows } = await sql<{ userId: string; sent: number; wantsMoneyAlerts: boolean }>`
    insert into inboxes (user_id, money_alerts_day, money_alerts_sent)
    select user_id, ${day}::date, count(*) from unnest(${alerts.map(({ userId }) => userId)}::uuid[]) user_id
    group by user_id order by user_id
    on conflict (user_id) do update set
      money_alerts_day = excluded.money_alerts_day,
      money_alerts_sent = excluded.money_alerts_sent * inboxes.wants_money_alerts::int + case
        when inboxes.money_alerts_day = excluded.money_alerts_day then inboxes.money_alerts_sent
        else 0 end
    returning user_id, money_alerts_sent as sent, wants_money_alerts`.execute(trx);
  const inboxes = new Map(rows.map((row) => [row.userId, row]));
  // Newest first, since the count now stands at the newest one's place in the day.
  return alerts
    .toReversed()
    .filter(({ userId }) => {
      const inbox = inboxes.get(userId);
      return inbox?.wantsMoneyAlerts && inbox.sent-- <= MONEY_ALERTS_PER_DAY;
    })
    .reverse();
}

/** Turns each alert that is due into a row for every address that it should go to. */
export function addressAlerts({ db, clock, sender }: Context): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const { rows: due } = await sql<AlertRow & { phone: string | null; email: string | null }>`
      with due as (delete from alerts where id in (
        select id from alerts where address is null and due_at <= ${clock.now()}
        order by due_at limit ${ADDRESSED_PER_SWEEP} for update skip locked) returning *)
      select due.*, phone, email from due join users on users.id = user_id order by due.id`.execute(
      trx,
    );
    const optional = due.filter(({ isOptional }) => isOptional);
    const admitted = new Set(await admitMoneyAlerts(trx, libyanDay(clock.now()), optional));
    for (const alert of due.filter(({ isOptional }) => !isOptional)) {
      const { calls } = await countCall(trx, clock, `alert ${alert.kind} ${alert.userId}`, HOUR_MS);
      if (calls <= SECURITY_ALERTS_PER_HOUR) admitted.add(alert);
    }
    const addressed = due
      .filter((alert) => admitted.has(alert))
      .flatMap(({ phone, email, ...alert }) =>
        [phone, sender.hasMail ? email : null]
          .filter((address) => address !== null)
          .map((address) => newRow('alerts', { ...alert, id: newId(), address })),
      );
    await insertRows(trx, addressed);
  });
}
