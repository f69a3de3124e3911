import { alertRoutes } from '@lcs/contracts/api/alerts';
import { DAY_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { ALERT_RULES, NOTICED_AMOUNT, type AlertRule } from '@lcs/contracts/rules/fraud';
import { UNCHECKED_TOPUPS } from '@lcs/contracts/rules/funding';
import { DAILY_LIMIT } from '@lcs/contracts/rules/money';
import { chunk } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { isNewAccount, recentMoves } from '../../core/oversight/public';
import { walletAccounts } from '../../core/payments/public';
import { account } from '../../ledger/accounts';
import { fromNow } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { staffRefresh } from '../../platform/realtime/frames';

const SCAN_EVERY_SEC = 60;
/** A payment is stamped before it commits, so each scan reads the end of the last one again. */
const OVERLAP_MS = MINUTE_MS;
const USERS_A_STATEMENT = 200;
const LIMITS = [...Object.values(DAILY_LIMIT), UNCHECKED_TOPUPS.toOneUser];

const floatAccounts = (userId: string): string[] => [account.float(userId)];
const { new_senders, passed_through, near_limit, float_to_new, float_split } = ALERT_RULES;

interface Rule {
  accountsOf: (userId: string) => string[];
  /** From the table `moves`, the `user_id`, `count` and `amount` of each user who breaks it. */
  breakers: RawBuilder<unknown>;
}

const RULES: Record<AlertRule, Rule> = {
  new_senders: {
    accountsOf: walletAccounts,
    breakers: sql`select m.user_id, count(distinct m.from_id), sum(m.change) as amount
      from moves m join users sender on sender.id = m.from_id join users owner on owner.id = m.user_id
      where m.change > 0 and m.type in ('transfer', 'gift') and ${isNewAccount('sender', 'm')}
      group by m.user_id
      having count(distinct m.from_id) >= case when bool_or(${isNewAccount('owner', 'm')})
        then ${new_senders.toNewAccount}::int else ${new_senders.toOlderAccount}::int end`,
  },
  passed_through: {
    accountsOf: walletAccounts,
    breakers: sql`select user_id, count(*) filter (where is_passed), passed as amount
      from (select *, sum(-change) filter (where is_passed) over (partition by user_id) as passed
        from (select user_id, change, is_sent_in, change < 0 and created_at <= make_interval(
            mins => ${passed_through.withinMinutes}::int) + max(created_at) filter (where is_sent_in)
            over (partition by user_id order by id) as is_passed
          from (select *, change > 0 and type in ('transfer', 'gift') as is_sent_in from moves) m) m) m
      group by user_id, passed
      having sum(change) filter (where is_sent_in) >= ${passed_through.leastAmount}
        and passed * 100 >= sum(change) filter (where is_sent_in) * ${passed_through.percent}`,
  },
  near_limit: {
    accountsOf: (userId) => [...walletAccounts(userId), ...floatAccounts(userId)],
    breakers: sql`select user_id, count(*), sum(amount) as amount from moves
      where exists (select from unnest(${LIMITS}::bigint[]) bound
        where amount < bound and amount * 100 >= bound * ${near_limit.percent})
      group by user_id having count(*) >= ${near_limit.times}`,
  },
  float_to_new: {
    accountsOf: floatAccounts,
    breakers: sql`select m.user_id, count(distinct m.to_id), sum(-m.change) as amount
      from moves m join users customer on customer.id = m.to_id
      where m.change < 0 and ${isNewAccount('customer', 'm')}
      group by m.user_id having count(distinct m.to_id) >= ${float_to_new.customers}`,
  },
  float_split: {
    accountsOf: floatAccounts,
    breakers: sql`select distinct on (user_id) user_id, count(*), sum(-change) as amount
      from moves where change < 0 and to_id is not null
      group by user_id, to_id having count(*) >= ${float_split.times} order by user_id, amount desc`,
  },
};

async function usersActiveSince(db: Db, since: Date): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select distinct party as id from transactions t left join users sender on sender.id = t.from_id,
      unnest(array[t.from_id, t.to_id]) party
    where t.created_at >= ${since} and party is not null
      and (t.amount >= ${NOTICED_AMOUNT} or t.type = 'topup' or ${isNewAccount('sender', 't')})`.execute(
    db,
  );
  return rows.map(({ id }) => id);
}

/** Opens an alert for each of these users who breaks the rule, or brings an open one up to date. */
async function applyRule(context: Context, rule: AlertRule, userIds: string[]): Promise<void> {
  const { db, clock, bus } = context;
  const { accountsOf, breakers } = RULES[rule];
  const since = fromNow(clock, -ALERT_RULES[rule].days * DAY_MS);
  // Money that came back is left out, and so is whatever staff have already judged.
  const { rows } = await sql<{ userId: string; count: number; amount: number }>`
    with moves as (select * from ${recentMoves(userIds, accountsOf, since)} m
      where reverses_id is null and not exists (select from fraud_alerts a
        where a.user_id = m.user_id and a.rule = ${rule} and a.decided_at >= m.created_at))
    select user_id, count, amount::bigint from (${breakers}) found order by user_id`.execute(db);
  if (rows.length === 0) return;
  const changed = await db
    .insertInto('fraudAlerts')
    .values(rows.map((row) => ({ ...row, id: newId(), rule, createdAt: clock.now() })))
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'rule'])
        .where('status', '=', sql.lit('open'))
        .doUpdateSet({ count: sql`excluded.count`, amount: sql`excluded.amount` })
        .whereRef('excluded.amount', '>', 'fraudAlerts.amount'),
    )
    .returning('id')
    .execute();
  if (changed.length > 0) await bus.send(db, [staffRefresh(alertRoutes.list)]);
}

/** It holds no transaction open, and two processes that scan the same minute raise nothing twice. */
async function scan(context: Context): Promise<void> {
  const { db, clock } = context;
  const scannedUntil = clock.now();
  const last = await db.selectFrom('fraudScans').select('scannedUntil').executeTakeFirst();
  const since = new Date((last?.scannedUntil ?? scannedUntil).getTime() - OVERLAP_MS);
  for (const userIds of chunk(await usersActiveSince(db, since), USERS_A_STATEMENT))
    for (const rule of Object.keys(RULES) as AlertRule[]) await applyRule(context, rule, userIds);
  await db
    .insertInto('fraudScans')
    .values({ scannedUntil })
    .onConflict((conflict) => conflict.column('isOnly').doUpdateSet({ scannedUntil }))
    .execute();
}

/** The rules read the ledger after the fact, so they never slow or refuse a payment. */
export function addFraudRules(context: Context): void {
  context.tasks.sweep('fraud rules', SCAN_EVERY_SEC, () => scan(context));
}
