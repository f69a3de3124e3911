import type { BankClose, DayClose, Difference } from '@lcs/contracts/api/books';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { personIn } from '../../../core/identity/public';
import { account } from '../../../ledger/accounts';
import { periodTotals } from '../../../ledger/days';
import type { Db } from '../../../platform/database/tables';
import { daySheetOf } from '../agents/records';
import { selectEntries } from './entries';
import { closingByStatement, unrecordedOpening } from './statementBalance';

const MAX_LISTED = 300;

const totalOf = (items: { amount: number }[]): number => sumBy(items, ({ amount }) => amount);

async function closingOf(db: Db, accountId: string, day: string): Promise<number> {
  return (await periodTotals(db, accountId, day, day)).closing;
}

/** The ledger's balance now, less what moved at the bank on later days. */
async function shouldHoldOn(db: Db, partnerId: string | null, day: string): Promise<number> {
  const { held } = await db
    .selectFrom('bankEntries')
    .select(
      sql<number>`-(select balance from accounts where id = ${account.partner(partnerId)})
        - coalesce(sum(amount), 0)`.as('held'),
    )
    .where((eb) => eb.and({ partnerId }))
    .where('day', '>', day)
    .executeTakeFirstOrThrow();
  return held;
}

/** Entries by hand that no statement shows, and those that say more than their line does. */
async function listedDifferences(
  db: Db,
  partnerId: string | null,
  day: string,
): Promise<Difference[]> {
  const isTheirs = partnerId ? sql`partner_id = ${partnerId}` : sql`partner_id is null`;
  const { rows } = await sql<{ id: string; cause: 'unbacked' | 'overstated'; amount: number }>`
    select min(id::text) as id, 'unbacked' as cause, -sum(amount) as amount from bank_entries
    where ${isTheirs} and line_id is null and not is_carried and day <= ${day}
    group by record_id, is_credit having sum(amount) <> 0
    union all
    select (select min(id::text) from bank_entries where line_id = l.id), 'overstated', -excess
    from bank_lines l where ${isTheirs} and excess <> 0 and day <= ${day}
    order by id`.execute(db);
  const listed = rows.slice(0, MAX_LISTED);
  const entries = await selectEntries(db)
    .where(sql<boolean>`id = any(${listed.map(({ id }) => id)}::uuid[])`)
    .execute();
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  return [
    ...listed.map(({ id, ...difference }) => ({ ...difference, entry: byId.get(id) ?? null })),
    { cause: 'more', amount: totalOf(rows.slice(MAX_LISTED)), entry: null },
  ];
}

async function closeBank(
  db: Db,
  { partnerId, partnerName }: Pick<BankClose, 'partnerId' | 'partnerName'>,
  day: string,
): Promise<BankClose> {
  const shouldHold = await shouldHoldOn(db, partnerId, day);
  const differences = await listedDifferences(db, partnerId, day);
  const explained = (): number => shouldHold + totalOf(differences);
  const statement = partnerId ? await closingByStatement(db, partnerId, day) : undefined;
  // With no balance column, a statement says only what its lines add up to.
  const statementSays = statement ? (statement.balance ?? explained()) : null;
  if (partnerId && statement) {
    const opening = await unrecordedOpening(db, partnerId);
    differences.push({ cause: 'opening', amount: opening?.amount ?? 0, entry: null });
  }
  const cause = partnerId ? 'gap' : 'carried';
  differences.push({ cause, amount: (statementSays ?? 0) - explained(), entry: null });
  return {
    partnerId,
    partnerName,
    shouldHold,
    statementSays,
    statementDay: statement?.day ?? null,
    differences: differences.filter(({ amount }) => amount !== 0),
  };
}

async function closeAgents(db: Db, day: string): Promise<DayClose['agents']> {
  const agents = await db
    .selectFrom('agents')
    .select(['id', 'userId', personIn('userId').as('agent')])
    .orderBy('id')
    .execute();
  const closes = [];
  for (const agent of agents)
    closes.push({ ...agent, ...(await daySheetOf(db, agent.userId, day)) });
  return closes.filter(
    ({ opening, deposits, pickups, closing }) => opening || deposits || pickups || closing,
  );
}

/** Read it in one snapshot. Banks go by the day that their statements give, and the rest by the ledger's. */
export async function closeDay(db: Db, day: string): Promise<DayClose> {
  const partners = await db
    .selectFrom('partners')
    .select(['id as partnerId', 'name as partnerName', 'kind', 'removedAt'])
    // Most counters never hold money of ours. With `exists`, each would have all entries read.
    .where(
      sql<boolean>`kind = 'bank' or id = (select partner_id from bank_entries
        where partner_id >= partners.id order by partner_id limit 1)`,
    )
    .orderBy('id')
    .execute();
  const banks: BankClose[] = [];
  let posted = 0;
  for (const partner of [...partners, { partnerId: null, partnerName: null }]) {
    const bank = await closeBank(db, partner, day);
    posted -= await closingOf(db, account.partner(partner.partnerId), day);
    const isInUse = 'kind' in partner && partner.kind === 'bank' && !partner.removedAt;
    if (isInUse || bank.shouldHold !== 0 || bank.differences.length > 0) banks.push(bank);
  }

  const agents = await closeAgents(db, day);
  const floats = sumBy(agents, ({ closing }) => closing);
  const heldCashOuts = await closingOf(db, account.heldCashOuts, day);
  const suspense = await closingOf(db, account.suspenseCredits, day);
  const revenue = await closingOf(db, account.revenue, day);
  const ownMoney = await closingOf(db, account.ownMoney, day);
  const unexplainedDebits = await closingOf(db, account.suspenseDebits, day);
  // All accounts sum to zero, so the users' need not be added up one by one.
  const total = posted - revenue - ownMoney - unexplainedDebits;
  const wallets = total - heldCashOuts - floats - suspense;
  const shouldHold = sumBy(banks, (bank) => bank.shouldHold);
  return {
    day,
    owed: { wallets, heldCashOuts, floats, suspense, total },
    revenue,
    ownMoney,
    unexplainedDebits,
    postedLater: shouldHold - posted,
    shouldHold,
    banks,
    agents,
  };
}
