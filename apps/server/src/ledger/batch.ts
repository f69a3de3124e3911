import { walletUpdated } from '@lcs/contracts/api/wallet';
import { sql } from 'kysely';
import type { Db, Tables } from '../platform/database/tables';
import { insertRows, type Effect } from '../platform/effects';
import { randomReference } from '../platform/ids';
import type { Bus } from '../platform/realtime/bus';
import { toUser } from '../platform/realtime/frames';
import { walletPartOf } from './accounts';
import { Book } from './book';
import { fillHolds, findShortHolds, releaseHold } from './holds';
import { findUsedKeys, keyName, replay } from './keys';
import type { Guard, Posting } from './posting';
import type { TransactionRow } from './tables';

export const TRANSACTION_REFERENCE_LENGTH = 12;

export type IdentifiedPosting = Posting & { id: string };
export type Outcome = { transaction: TransactionRow } | { error: unknown };

function toTransaction(posting: IdentifiedPosting, createdAt: Date): TransactionRow {
  const {
    id,
    type,
    amount,
    fromId = null,
    toId = null,
    note = null,
    link = null,
    reversesId = null,
  } = posting;
  return {
    id,
    type,
    fromId,
    toId,
    amount,
    ref: randomReference(TRANSACTION_REFERENCE_LENGTH),
    note,
    link,
    reversesId,
    createdAt,
  };
}

function walletUpdates(entries: Tables['entries'][]): Effect[] {
  return entries.flatMap(({ accountId, transactionId, balanceAfter }) => {
    const part = walletPartOf(accountId);
    return part
      ? [toUser(part.userId, walletUpdated, { transactionId, [part.field]: balanceAfter })]
      : [];
  });
}

async function inSavepoint(trx: Db, work: () => Promise<void>): Promise<void> {
  await sql`savepoint posting`.execute(trx);
  try {
    await work();
  } catch (error) {
    await sql`rollback to savepoint posting`.execute(trx);
    throw error;
  } finally {
    await sql`release savepoint posting`.execute(trx);
  }
}

async function readGuards(
  trx: Db,
  postings: Posting[],
  now: Date,
): Promise<(one: Posting) => void> {
  const checks = new Map<Guard | undefined, (one: Posting) => void>();
  for (const { guard } of postings) {
    if (!guard || checks.has(guard)) continue;
    const guarded = postings.filter((posting) => posting.guard === guard);
    checks.set(guard, await guard(trx, guarded, now));
  }
  return (one) => checks.get(one.guard)?.(one);
}

/** Decides and writes a batch inside one database transaction. A refused posting fails alone. */
export async function postBatch(
  trx: Db,
  bus: Bus,
  postings: IdentifiedPosting[],
  now: Date,
): Promise<Outcome[]> {
  const book = await Book.lock(trx, postings, now);
  // A statement of its own: it must see whatever committed while the locks were awaited.
  const usedKeys = await findUsedKeys(
    trx,
    postings.flatMap(({ payer }) => payer ?? []),
  );
  const checkGuard = await readGuards(trx, postings, now);
  const effects: Effect[] = [];

  async function post(posting: IdentifiedPosting): Promise<TransactionRow> {
    const { payer, alongside, reversesId } = posting;
    const used = payer && usedKeys.get(keyName(payer));
    if (used) return replay(used, payer.fingerprint);

    checkGuard(posting);
    book.check(posting);
    const transaction = toTransaction(posting, now);
    const ownEffects = posting.effects?.(transaction) ?? [];
    const unheld = book.takenFromHold(posting);
    if (alongside || unheld > 0)
      await inSavepoint(trx, async () => {
        if (reversesId && unheld > 0) await releaseHold(trx, reversesId, unheld);
        await alongside?.(trx, transaction);
      });
    effects.push(...walletUpdates(book.record(posting, transaction)), ...ownEffects);
    if (payer) usedKeys.set(keyName(payer), { fingerprint: payer.fingerprint, transaction });
    return transaction;
  }

  async function write(): Promise<void> {
    const signals = await insertRows(trx, effects);
    await book.write(trx, bus.statement(signals));
  }

  const outcomes: Outcome[] = [];
  for (const posting of postings) {
    try {
      outcomes.push({ transaction: await post(posting) });
    } catch (error) {
      outcomes.push({ error });
      continue;
    }
    const { fillsHoldsOn: accountId, amount } = posting;
    if (!accountId || (await findShortHolds(trx, [accountId])).length === 0) continue;
    // A hold can take only money that is written, and the rest of the batch must see it held.
    await write();
    await fillHolds(trx, await findShortHolds(trx, [accountId]), amount);
    return [...outcomes, ...(await postBatch(trx, bus, postings.slice(outcomes.length), now))];
  }
  await write();
  return outcomes;
}
