import type { Risk } from '@lcs/contracts/api/risk';
import type { Person } from '@lcs/contracts/fields';
import { notFound } from '@lcs/contracts/refusal';
import { DAY_MS, HOUR_MS } from '@lcs/contracts/rules/calendar';
import { NEW_ACCOUNT_HOURS, RISK, RISK_FLAGS, type RiskFlag } from '@lcs/contracts/rules/fraud';
import { searchWords } from '@lcs/contracts/rules/search';
import { groupBy, sumBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { walletAccounts } from '../payments/public';
import { isNewAccount, recentMoves } from './moves';

const SHOWN_SENDERS = 5;
/** A bank may write the father's and grandfather's names too, or leave them out. */
const LEAST_SHARED_NAMES = 2;

export interface Withdrawal {
  userId: string;
  amount: number;
  /** The name on the bank account. Cash has none. */
  accountName?: string | null;
  sharedIbanUsers?: number;
}

interface Inflow {
  userId: string;
  source: keyof Risk['sources'];
  sender: Person | null;
  isNew: boolean;
  amount: number;
}

/** True when both start with the same given name, and the longer holds all of the shorter. */
function isSamePerson(name: string, accountName: string): boolean {
  const [fewer = [], more = []] = [name, accountName]
    .map(searchWords)
    .sort((one, other) => one.length - other.length);
  return (
    fewer[0] === more[0] &&
    fewer.length >= Math.min(LEAST_SHARED_NAMES, more.length) &&
    fewer.every((word) => more.includes(word))
  );
}

async function inflowsOf(db: Db, userIds: string[], since: Date): Promise<Inflow[]> {
  const { rows } = await sql<Inflow>`
    select m.user_id, sum(m.change)::bigint as amount,
      case m.type when 'topup' then 'topUps' when 'transfer' then 'transfers'
        when 'gift' then 'gifts' else 'other' end as source,
      case when sender.id is not null
        then json_build_object('id', sender.id, 'name', sender.name) end as sender,
      coalesce(bool_or(${isNewAccount('sender', 'm')}), false) as is_new
    from ${recentMoves(userIds, walletAccounts, since)} m
    left join users sender on sender.id = m.from_id and m.type in ('transfer', 'gift')
    where m.change > 0 and m.reverses_id is null
    group by m.user_id, source, sender.id`.execute(db);
  return rows;
}

function sendersOf(inflows: Inflow[]): Risk['senders'] {
  return Object.values(groupBy(inflows, ({ sender }) => sender?.id ?? ''))
    .flatMap((sent) => {
      const person = sent[0]?.sender;
      const amount = sumBy(sent, (inflow) => inflow.amount);
      return person ? { person, amount, isNew: sent.some(({ isNew }) => isNew) } : [];
    })
    .sort((one, other) => other.amount - one.amount);
}

/** The facts and flags of each withdrawal, in the same order, for a few queries in all. */
export async function risksOf(
  { clock, riskSigns }: Pick<Context, 'clock' | 'riskSigns'>,
  db: Db,
  withdrawals: Withdrawal[],
): Promise<WithDates<Risk>[]> {
  const userIds = uniq(withdrawals.map(({ userId }) => userId));
  if (userIds.length === 0) return [];
  const since = fromNow(clock, -RISK.days * DAY_MS);
  const users = await db
    .selectFrom('users')
    .select(['id', 'name', 'status', 'kycStatus', 'createdAt'])
    .where('id', 'in', userIds)
    .execute();
  const usersById = new Map(users.map((user) => [user.id, user]));
  const inflows = groupBy(await inflowsOf(db, userIds, since), ({ userId }) => userId);
  const signs = new Set<`${RiskFlag}:${string}`>();
  for (const sign of riskSigns)
    for (const userId of await sign.among(db, userIds, since)) signs.add(`${sign.flag}:${userId}`);

  return withdrawals.map(({ userId, amount, accountName, sharedIbanUsers = 0 }) => {
    const user = usersById.get(userId);
    if (!user) throw notFound();
    const sources = { topUps: 0, transfers: 0, gifts: 0, other: 0 };
    for (const inflow of inflows[userId] ?? []) sources[inflow.source] += inflow.amount;
    const senders = sendersOf(inflows[userId] ?? []);
    const fromNew = senders.filter(({ isNew }) => isNew);
    const isNew = user.createdAt > fromNow(clock, -NEW_ACCOUNT_HOURS * HOUR_MS);
    const seen: Partial<Record<RiskFlag, boolean>> = {
      new_account: isNew && amount >= RISK.largeAmount,
      name_mismatch: Boolean(accountName && user.name && !isSamePerson(user.name, accountName)),
      closing_account: user.status === 'closing',
      shared_iban: sharedIbanUsers > 0,
      new_senders:
        fromNew.length >= RISK.newSenders && sumBy(fromNew, (sent) => sent.amount) * 2 >= amount,
    };
    return {
      flags: RISK_FLAGS.filter((flag) => seen[flag] || signs.has(`${flag}:${userId}`)),
      joinedAt: user.createdAt,
      isVerified: user.kycStatus === 'verified',
      sharedIbanUsers,
      sources,
      senders: senders.slice(0, SHOWN_SENDERS),
    };
  });
}
