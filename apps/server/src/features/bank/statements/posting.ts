import { isRefusal, notFound, Refusal } from '@lcs/contracts/refusal';
import { sumBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../context';
import { account } from '../../../ledger/accounts';
import { gathered } from '../../../platform/database/gathered';
import type { Db } from '../../../platform/database/tables';
import { floatFromBank } from '../agents/approvals';
import { payment, refund } from '../cashouts/lifecycle';
import { findCashOut } from '../cashouts/records';
import { amountOf, postMovement, together, type Movement, type Steps } from '../movement';
import { depositCredit, isCreditable, topUpCredit } from '../topups/credit';
import type { TopUpRow } from '../topups/tables';
import type { LineRow, Match } from './tables';

const NOTHING: Movement = { legs: [], entries: [] };

const loadTopUp = gathered(
  (ids) => sql<TopUpRow>`select t.* from unnest(${ids}::uuid[]) asked (id)
    cross join lateral (select * from topups where id = asked.id limit 1) t`,
  ({ id }) => id,
);

/** Moves part of a line into suspense, or with the other sign out of it. */
export function toSuspense(line: LineRow, amount: number): Movement {
  if (amount === 0) return NOTHING;
  const isCredit = line.amount > 0;
  return {
    legs: [[isCredit ? account.suspenseCredits : account.suspenseDebits, amount]],
    entries: [{ kind: 'suspense', amount, isCredit, recordId: line.id }],
  };
}

/** Changes a line only if it is still as it was read, so that nothing is posted twice. */
export async function changeLine(trx: Db, seen: LineRow, changes: Partial<LineRow>): Promise<void> {
  const { id, stage, unassigned, excess } = seen;
  await trx
    .updateTable('bankLines')
    .set(changes)
    .where((eb) => eb.and({ id, stage, unassigned, excess }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('conflict'));
}

/** Entries by hand take the line's partner and day. Their money has been posted already. */
async function confirmation(
  { db }: Context,
  line: LineRow,
  recordIds: string[],
): Promise<Movement> {
  if (recordIds.length === 0) return NOTHING;
  const areTheirs: RawBuilder<boolean> = sql`record_id = any(${recordIds}::uuid[])
    and is_credit = ${line.amount > 0} and line_id is null`;
  const entries = await db.selectFrom('bankEntries').selectAll().where(areTheirs).execute();
  if (entries.length === 0) throw new Refusal('conflict');
  return {
    legs: entries.map(({ partnerId, amount }) => [account.partner(partnerId), amount]),
    entries: [],
    async apply(trx) {
      const confirmed = await trx
        .updateTable('bankEntries')
        .set({ lineId: line.id, partnerId: line.partnerId, day: line.day })
        .where(areTheirs)
        .returning('amount')
        .execute();
      const totalOf = (rows: { amount: number }[]): number => sumBy(rows, ({ amount }) => amount);
      if (totalOf(confirmed) !== totalOf(entries)) throw new Refusal('conflict');
    },
  };
}

async function cashOutsPaid(context: Context, line: LineRow, ids: string[]): Promise<Movement> {
  if (ids.length === 0) return NOTHING;
  const rows = await context.db
    .selectFrom('cashouts')
    .selectAll()
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
  const open = rows.filter(({ status }) => status === 'approved');
  if (open.length !== ids.length) throw new Refusal('conflict');
  return payment(context, open, { bankRef: line.bankRef });
}

async function movementFor(
  context: Context,
  line: LineRow,
  match: Match,
  amount: number,
): Promise<Movement> {
  const arrival = { amount, bankRef: line.bankRef };
  switch (match.kind) {
    case 'topup': {
      const topUp = await loadTopUp(context.db, match.id);
      if (!topUp) throw notFound();
      // The bank's word replaces a credit that waits, which would otherwise be paid as well.
      const isOpen = isCreditable(topUp) || topUp.status === 'awaiting_approval';
      return (isOpen ? topUpCredit : depositCredit)(context, topUp, arrival);
    }
    case 'customer':
      return depositCredit(context, match, arrival);
    case 'float':
      return floatFromBank(context, match.userId, amount);
    case 'own_money':
      return {
        legs: [[account.ownMoney, amount]],
        entries: [{ kind: amount < 0 ? 'charge' : 'own_money', amount }],
      };
    case 'repeat':
      return NOTHING;
    case 'bounce': {
      const cashOut = await findCashOut(context.db, match.id);
      if (cashOut.status !== 'paid') throw new Refusal('conflict');
      return refund(context, cashOut, {
        status: 'bounced',
        reason: line.description || line.bankRef,
      });
    }
    case 'records':
      return together(
        await cashOutsPaid(context, line, match.cashOuts),
        await confirmation(context, line, match.entered),
      );
  }
}

/** Posts a line, or its part in suspense, to what accounts for it. Any rest waits in suspense. */
export async function postLine(
  context: Context,
  line: LineRow,
  match: Match | null,
  { before }: Steps = {},
  changes: Partial<LineRow> = {},
): Promise<void> {
  const open = line.stage === 'planned' ? line.amount : line.unassigned;
  const explained = match ? await movementFor(context, line, match, open) : NOTHING;
  // A repeat moved no money at the bank, so it leaves the books as it leaves suspense.
  const isRepeat = match?.kind === 'repeat';
  const rest = isRepeat ? 0 : open - amountOf(explained);
  const unassigned = rest * line.amount > 0 ? rest : 0;
  const excess = line.excess + unassigned - rest;
  const state: Partial<LineRow> = isRepeat
    ? { stage: 'read', outcome: 'repeated', hint: null }
    : { stage: 'posted' };
  const movement = together(explained, toSuspense(line, unassigned - line.unassigned));
  await postMovement(
    context,
    movement,
    { partnerId: line.partnerId, bankRef: line.bankRef, line },
    {
      async before(trx) {
        await before?.(trx);
        await changeLine(trx, line, { ...changes, ...state, unassigned, excess });
      },
    },
  );
}

function isDecided(error: unknown): boolean {
  return isRefusal(error) && error.status < 500;
}

/**
 * A line whose record changed under it is tried once more, as a second deposit under one slip must
 * be, and then left for staff. One that another process has posted is refused each time.
 */
export async function postPlannedLine(context: Context, line: LineRow): Promise<void> {
  const forStaff = { outcome: 'unmatched', hint: 'changed', payeeId: null } as const;
  const tries = [
    () => postLine(context, line, line.match),
    () => postLine(context, line, line.match),
    () => postLine(context, line, null, {}, forStaff),
  ];
  for (const post of tries) {
    try {
      return await post();
    } catch (error) {
      if (!isDecided(error)) throw error;
    }
  }
}
