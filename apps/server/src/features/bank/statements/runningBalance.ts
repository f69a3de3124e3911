import { Refusal } from '@lcs/contracts/refusal';

export interface Figures {
  line: number;
  /** Negative for a debit. */
  amount: number;
  /** After it. Some banks print one only at the end of each day. */
  balance: number | null;
}

function firstBreak(oldestFirst: Figures[]): Refusal | undefined {
  let running: number | undefined;
  for (const { line, amount, balance } of oldestFirst) {
    const expected = running === undefined ? undefined : running + amount;
    if (balance !== null && expected !== undefined && balance !== expected)
      return new Refusal('statement_balance_breaks', { line, expected, found: balance });
    running = balance ?? expected;
  }
  return undefined;
}

/** Checks the running balance, and says whether the file runs from its newest line to its oldest. */
export function runsBackwards(figures: Figures[], seemsNewestFirst: boolean): boolean {
  const breakWhen = (isReversed: boolean): Refusal | undefined =>
    firstBreak(isReversed ? figures.toReversed() : figures);
  const fault = breakWhen(seemsNewestFirst);
  if (!fault) return seemsNewestFirst;
  if (breakWhen(!seemsNewestFirst)) throw fault;
  return !seemsNewestFirst;
}
