import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { bankRefKey } from '@lcs/contracts/rules/funding';
import { chunk, sumBy } from 'es-toolkit';
import type { Db } from '../../../platform/database/tables';
import { findCreditedRefs, findOpenRecords, type OpenRecord } from './openRecords';
import { findQuotes, type Quote } from './quotes';
import { findRepeats } from './repeats';
import type { LineRow } from './tables';

export type Plan = Pick<LineRow, 'outcome' | 'hint' | 'match' | 'quoted' | 'payeeId'>;
export type Plannable = Pick<
  LineRow,
  'day' | 'amount' | 'balance' | 'bankRef' | 'refKey' | 'description'
>;

type Verdict = Omit<Plan, 'quoted'>;
type Line = Plannable & { quotes: Quote[]; quoted: string; verdict?: Verdict };

const LINES_A_TURN = 1000;
/** A bank may book a deposit this long after its slip was shown to staff. */
const BOOKING_DELAY_MS = 7 * DAY_MS;
const REPEATED: Verdict = { outcome: 'repeated', hint: null, match: null, payeeId: null };

function forStaff(hint: Plan['hint']): Verdict {
  return { outcome: 'unmatched', hint, match: null, payeeId: null };
}

function matched(match: Plan['match'], payeeId: string | null = null): Verdict {
  return { outcome: 'matched', hint: null, match, payeeId };
}

function quoted({ quotes }: Line, ...kinds: Quote['kind'][]): Quote[] {
  return quotes.filter(({ kind }) => kinds.includes(kind));
}

const totalOf = (records: OpenRecord[]): number => sumBy(records, ({ amount }) => amount);

/** Decides what accounts for each line. Every record and bank reference serves one line at most. */
class Matcher {
  private readonly byKey = new Map<string, OpenRecord[]>();
  private readonly taken = new Set<OpenRecord>();
  private readonly payoutIds = new Set<string>();
  /** A bank reference, alone for this partner's lines and with the amount for another's. */
  private readonly usedRefs = new Set<string>();

  constructor(
    private readonly partnerId: string,
    private readonly operatorIds: string[],
    records: OpenRecord[],
    credited: Awaited<ReturnType<typeof findCreditedRefs>>,
  ) {
    for (const record of records) {
      for (const key of [record.id, record.refKey, record.payoutId, record.agentId])
        if (key && !this.byKey.get(key)?.push(record)) this.byKey.set(key, [record]);
      if (record.payoutId && !record.isEntered) this.payoutIds.add(record.payoutId);
    }
    for (const { refKey, amount, partnerId: at } of credited)
      this.usedRefs.add(at === partnerId ? refKey : `${refKey} ${amount}`);
  }

  /** Records that add up to the very amount, by a cash-out's reference, the bank's or a file's. */
  exactly(line: Line): Verdict | undefined {
    const cashOuts = quoted(line, 'cashout').map(({ id }) => id);
    const groups = [cashOuts, [line.refKey], quoted(line, 'payout').map(({ id }) => id)];
    const records = groups
      .map((keys) => this.open(line, keys))
      .find((group) => totalOf(group) === line.amount && this.isSameOwner(line, group));
    return records && this.take(line, records);
  }

  credit(line: Line): Verdict {
    const entered = this.open(line, [line.refKey]).filter(
      ({ partnerId }) => (partnerId ?? this.partnerId) === this.partnerId,
    );
    // It was credited by hand, with another amount.
    if (entered.length > 0)
      return this.isSameOwner(line, entered) ? this.take(line, entered) : forStaff('ref_used');

    const [quote, another] = quoted(line, 'topup', 'agent', 'cashout');
    if (!quote?.userId) return forStaff('no_reference');
    if (another) return forStaff('several_references');
    if (this.operatorIds.includes(quote.userId)) return forStaff('own_case');
    const { id, userId, kind, status } = quote;
    if (kind === 'cashout') {
      const isReturn = status === 'paid' && quote.amount === line.amount;
      return isReturn ? matched({ kind: 'bounce', id }, userId) : forStaff('amount_differs');
    }
    const { refKey, amount } = line;
    const byHand = this.enteredUnder(line, id);
    // Under another bank reference, it is either a mistyped entry or a second deposit.
    const hasOwnReference = refKey !== '' && refKey !== bankRefKey(quote.ref);
    if (byHand) return hasOwnReference ? forStaff('maybe_by_hand') : this.take(line, [byHand]);
    if (this.usedRefs.has(refKey) || this.usedRefs.has(`${refKey} ${amount}`))
      return forStaff('ref_used');
    if (refKey) this.usedRefs.add(refKey);
    return matched(kind === 'topup' ? { kind, id } : { kind: 'float', userId }, userId);
  }

  debit(line: Line): Verdict {
    const references = quoted(line, 'payout', 'cashout').map(({ id }) => id);
    if (references.length > 0) {
      // A bank may take its charge in the same line, or pay a whole file of which some has bounced.
      const cashOuts = quoted(line, 'cashout').map(({ id }) => id);
      const records = this.open(line, cashOuts.length > 0 ? cashOuts : references);
      const isCovered = records.length > 0 && totalOf(records) > line.amount;
      return isCovered ? this.take(line, records) : forStaff('amount_differs');
    }
    // The total of several cash-outs names their file well enough. One alone could be a charge.
    const [file, another] = [...this.payoutIds]
      .map((id) => this.open(line, [id]))
      .filter((records) => records.length > 1 && totalOf(records) === line.amount);
    return file && !another ? this.take(line, file) : forStaff('no_reference');
  }

  private open({ amount }: Line, keys: string[]): OpenRecord[] {
    return keys
      .flatMap((key) => this.byKey.get(key) ?? [])
      .filter((record) => record.isCredit === amount > 0 && !this.taken.has(record));
  }

  /** A credit by hand that no line backs, and that has this line's slip and amount and about its day. */
  private enteredUnder(line: Line, slipId: string): OpenRecord | undefined {
    return this.open(line, [slipId]).find(
      ({ amount, enteredDay }) =>
        amount === line.amount &&
        Date.parse(enteredDay ?? '') >= Date.parse(line.day) - BOOKING_DELAY_MS,
    );
  }

  /** A credit by hand that went to someone other than the slip's owner needs staff. */
  private isSameOwner(line: Line, records: OpenRecord[]): boolean {
    const owners = quoted(line, 'topup', 'agent').map(({ userId }) => userId);
    return owners.length === 0 || records.every(({ userId }) => owners.includes(userId));
  }

  private take(line: Line, records: OpenRecord[]): Verdict {
    for (const record of records) this.taken.add(record);
    if (line.amount > 0 && line.refKey) this.usedRefs.add(line.refKey);
    const idsOf = (isEntered: boolean): string[] =>
      records.filter((record) => record.isEntered === isEntered).map(({ id }) => id);
    const payeeId = records.length === 1 ? records[0]?.userId : null;
    const verdict = matched(
      { kind: 'records', entered: idsOf(true), cashOuts: idsOf(false) },
      payeeId,
    );
    if (totalOf(records) === line.amount) return verdict;
    return { ...verdict, outcome: 'unmatched', hint: 'amount_differs' };
  }
}

async function withQuotes(db: Db, lines: Plannable[]): Promise<Line[]> {
  const quotes = await findQuotes(
    db,
    lines.map(({ description, bankRef }) => `${description} ${bankRef}`),
  );
  return lines.map((line, index) => {
    const own = quotes[index] ?? [];
    return {
      ...line,
      quotes: own,
      quoted: own
        .map(({ ref }) => ref)
        .sort()
        .join(),
    };
  });
}

async function decide(
  db: Db,
  partnerId: string,
  lines: Line[],
  operatorIds: string[],
): Promise<void> {
  const refKeys = lines.map(({ refKey }) => refKey).filter(Boolean);
  const records = await findOpenRecords(
    db,
    partnerId,
    refKeys,
    lines.flatMap(({ quotes }) => quotes),
  );
  const matcher = new Matcher(partnerId, operatorIds, records, await findCreditedRefs(db, refKeys));
  const passes = [
    (line: Line) => matcher.exactly(line),
    (line: Line) => (line.amount > 0 ? matcher.credit(line) : matcher.debit(line)),
  ];
  for (const pass of passes)
    for (const some of chunk(lines, LINES_A_TURN)) {
      for (const line of some) line.verdict ??= pass(line);
      await nextTurn();
    }
}

/** What posting these lines would do now. None goes to the operators who import and approve them. */
export async function planLines<Read extends Plannable>(
  db: Db,
  partnerId: string,
  read: Read[],
  operatorIds: string[],
): Promise<(Read & Plan)[]> {
  const lines = await withQuotes(db, read);
  const repeats = await findRepeats(db, partnerId, lines);
  for (const line of lines)
    if (repeats.get(line) === 'doubtful') line.verdict = forStaff('maybe_repeat');
  await decide(
    db,
    partnerId,
    lines.filter((line) => !repeats.has(line)),
    operatorIds,
  );
  return read.map((line, index) => ({
    ...line,
    ...(lines[index]?.verdict ?? REPEATED),
    quoted: lines[index]?.quoted ?? '',
  }));
}

/** What a line in suspense would match, had it held the reference that staff have found for it. */
export async function matchByReference(
  db: Db,
  { partnerId, day, unassigned }: LineRow,
  reference: Pick<Plannable, 'bankRef' | 'refKey'>,
  operatorId: string,
): Promise<Verdict | undefined> {
  const lines = await withQuotes(db, [
    { ...reference, day, amount: unassigned, balance: null, description: '' },
  ]);
  await decide(db, partnerId, lines, [operatorId]);
  return lines[0]?.verdict;
}
