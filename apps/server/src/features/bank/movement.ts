import { bookRoutes } from '@lcs/contracts/api/books';
import { Refusal } from '@lcs/contracts/refusal';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { bankRefKey } from '@lcs/contracts/rules/funding';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { account } from '../../ledger/accounts';
import type { Posting } from '../../ledger/posting';
import type { TransactionRow } from '../../ledger/tables';
import { lockName } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { applyEffects, newRow, type Effect } from '../../platform/effects';
import { newId } from '../../platform/ids';
import { staffRefresh } from '../../platform/realtime/frames';
import type { EntryRow } from './books/tables';

export type EntryDraft = Pick<EntryRow, 'kind' | 'amount'> & Partial<EntryRow>;

/** Our side of money that moved at a bank. An operator or a statement line gives the bank's side. */
export interface Movement {
  /** They add up to what the bank gained. */
  legs: [accountId: string, amount: number][];
  entries: EntryDraft[];
  posting?: Partial<Omit<Posting, 'legs' | 'alongside' | 'effects'>>;
  effects?: (now: Date) => Effect[];
  /** Changes its records, or throws if they are no longer as they were read. */
  apply?: (trx: Db, transaction: Pick<TransactionRow, 'id' | 'ref'>) => Promise<void>;
}

export interface BankSide {
  partnerId?: string | null;
  bankRef?: string | null;
  enteredBy?: string;
  /** The statement line that shows it, and that line's day. */
  line?: { id: string; day: string };
}

/** What must commit with a movement: checks before its records change, and checks after. */
export interface Steps {
  before?: (trx: Db) => Promise<void>;
  after?: (trx: Db) => Promise<void>;
}

/** Every page of the bank desk's books. */
export const booksChanged = staffRefresh({ ...bookRoutes.dayClose, path: '/staff/bank' });

export function amountOf({ legs }: Movement): number {
  return legs.reduce((sum, [, amount]) => sum + amount, 0);
}

export function together(one: Movement, other: Movement): Movement {
  return {
    legs: [...one.legs, ...other.legs],
    entries: [...one.entries, ...other.entries],
    posting: { ...other.posting, ...one.posting },
    effects: (now) => [...(one.effects?.(now) ?? []), ...(other.effects?.(now) ?? [])],
    async apply(trx, transaction) {
      await one.apply?.(trx, transaction);
      await other.apply?.(trx, transaction);
    },
  };
}

/** Entries by hand and the matching of statements take turns, so each sees the other's references. */
export function lockReferences(trx: Db): Promise<void> {
  return lockName(trx, 'bank references');
}

/** A bank's reference is used once each way, however it is punctuated, unless all was taken back. */
export async function claimBankRef(
  trx: Db,
  bankRef: string,
  isCredit: boolean,
  ownTargetId?: string,
): Promise<void> {
  await lockReferences(trx);
  const key = bankRefKey(bankRef);
  const { rows } = await sql<{ isInSuspense: boolean | null; isUsed: boolean }>`
    select bool_or(unassigned <> 0) as is_in_suspense, count(*) > 0
      or (select coalesce(sum(amount), 0) <> 0 from bank_entries where ref_key = ${key} and is_credit = ${isCredit})
      or exists (select from approvals where status = 'pending' and details->>'refKey' = ${key}
        and target_id <> ${ownTargetId ?? ''}) as is_used
    from bank_lines where ref_key = ${key} and stage <> 'read' and (amount > 0) = ${isCredit}`.execute(
    trx,
  );
  if (rows[0]?.isInSuspense) throw new Refusal('bank_ref_in_suspense');
  if (rows[0]?.isUsed) throw new Refusal('bank_ref_used');
}

function entryRows({ entries }: Movement, side: BankSide, now: Date): Effect[] {
  const { partnerId = null, bankRef = null, enteredBy = null, line } = side;
  const today = libyanDay(now);
  return entries.map((entry) => {
    const id = newId();
    const row: EntryRow = {
      id,
      partnerId,
      day: line?.day ?? today,
      isCredit: entry.amount > 0,
      bankRef,
      refKey: bankRef && (bankRefKey(bankRef) || null),
      recordId: id,
      userId: null,
      lineId: line?.id ?? null,
      isCarried: false,
      enteredBy,
      enteredDay: today,
      ...entry,
    };
    return newRow('bankEntries', row);
  });
}

/** Posts a movement against its partner's account, with its entries, in one commit. */
export async function postMovement(
  { ledger, db, bus, clock }: Context,
  movement: Movement,
  side: BankSide,
  { before, after }: Steps = {},
): Promise<void> {
  const legs: Posting['legs'] = { [account.partner(side.partnerId ?? null)]: -amountOf(movement) };
  for (const [id, amount] of movement.legs) legs[id] = (legs[id] ?? 0) + amount;
  const moved = Object.values(legs).reduce((sum, amount) => sum + Math.max(amount, 0), 0);

  // A statement's many entries share one statement. Others are written at once, for checks to see.
  const isShared = side.line !== undefined && moved > 0;
  const rows = (): Effect[] => entryRows(movement, side, clock.now());
  const effects = (): Effect[] => movement.effects?.(clock.now()) ?? [];
  const alongside: NonNullable<Movement['apply']> = async (trx, transaction) => {
    await before?.(trx);
    await movement.apply?.(trx, transaction);
    if (!isShared) await applyEffects(bus, trx, [...rows(), ...effects()]);
    if (!side.line) await bus.send(trx, [booksChanged]);
    await after?.(trx);
  };

  // A line that only confirms an entry by hand moves nothing.
  if (moved === 0)
    return db.transaction().execute((trx) => alongside(trx, { id: newId(), ref: '' }));
  await ledger.post({
    type: 'bank',
    amount: moved,
    ...movement.posting,
    legs,
    alongside,
    effects: () => (isShared ? [...rows(), ...effects()] : []),
  });
}
