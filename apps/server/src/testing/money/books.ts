import type { TransactionType } from '@lcs/contracts/api/wallet';
import type { RefusalCode } from '@lcs/contracts/messages/index';
import { Refusal } from '@lcs/contracts/refusal';

// The model restates the rules' figures, so that a wrong constant in the server cannot agree with itself.
export const LYD = 1000;
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
const TRIPOLI_OFFSET = 2 * HOUR;

export type Source = 'balance' | 'giftBalance';

/** One row of a wallet's history. */
export interface Line {
  step: number;
  type: TransactionType;
  change: number;
  status: 'pending' | 'done' | 'failed';
  counterpartyId: string | null;
}

export interface Hold {
  shortBy(): number;
  add(amount: number): void;
}

export interface Holder {
  id: string;
  isVerified: boolean;
  isFrozen: boolean;
  balance: number;
  giftBalance: number;
  held: number;
  /** The holds that stand on the main balance, by their transfers' ids. */
  holds: Map<string, Hold>;
  spentToday: number;
  toppedUpToday: number;
  history: Line[];
}

export function refuseIf(condition: boolean, code: RefusalCode): void {
  if (condition) throw new Refusal(code);
}

export function dailyLimitOf({ isVerified }: Holder): number {
  return (isVerified ? 50_000 : 5_000) * LYD;
}

/** Everyone's money as plain numbers, with no ledger, locks or database. */
export class Books {
  step = 0;
  enteredToday = 0;
  readonly platform = { bank: 0, held: 0, revenue: 0, escrow: 0, float: 0, suspense: 0 };
  readonly holders: Holder[] = [];

  constructor(public now: number) {}

  get nextMidnight(): number {
    return this.now + DAY - ((this.now + TRIPOLI_OFFSET) % DAY);
  }

  open(id: string, isVerified: boolean): Holder {
    const amounts = { balance: 0, giftBalance: 0, held: 0, spentToday: 0, toppedUpToday: 0 };
    const holder = { id, isVerified, isFrozen: false, history: [], holds: new Map(), ...amounts };
    this.holders.push(holder);
    return holder;
  }

  moveClockTo(moment: number): void {
    if (moment >= this.nextMidnight) {
      this.enteredToday = 0;
      for (const holder of this.holders) Object.assign(holder, { spentToday: 0, toppedUpToday: 0 });
    }
    this.now = moment;
  }

  change(
    holder: Holder,
    change: number,
    type: TransactionType,
    { source = 'balance', other }: { source?: Source; other?: Pick<Holder, 'id'> } = {},
  ): Line {
    const counterpartyId = other?.id ?? null;
    const line: Line = { step: this.step, type, change, status: 'done', counterpartyId };
    holder[source] += change;
    holder.history.push(line);
    return line;
  }

  /** The last two checks of a payment, in their order. */
  spend(holder: Holder, amount: number, source: Source = 'balance'): void {
    const held = source === 'balance' ? holder.held : 0;
    refuseIf(amount > holder[source] - held, 'insufficient_balance');
    refuseIf(holder.spentToday + amount > dailyLimitOf(holder), 'limit_exceeded');
    holder.spentToday += amount;
  }

  /** Money that comes back on the day that it was spent frees its part of the limit. */
  free(holder: Holder, amount: number, spentAt: number): void {
    if (spentAt >= this.nextMidnight - DAY) holder.spentToday -= amount;
  }

  move(from: Holder, to: Holder, amount: number, type: TransactionType): void {
    this.change(from, -amount, type, { other: to });
    this.change(to, amount, type, { other: from });
  }
}
