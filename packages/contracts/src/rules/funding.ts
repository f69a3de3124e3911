import { dinars } from './money';
import { cleanTyped } from './typedInput';

/** Past either of these in one day, a top-up needs a second operator. */
export const UNCHECKED_TOPUPS = { toOneUser: dinars(20_000), byOneOperator: dinars(100_000) };

/** A top-up that nobody paid in leaves the open lists after this. Its reference still works. */
export const TOPUP_OPEN_DAYS = 14;
/** What an agent may put into customers' wallets in one day, unless staff set another figure. */
export const AGENT_DAILY_LIMIT = dinars(100_000);

export const MIN_CASHOUT = dinars(20);
export const PICKUP_DAYS = 7;
export const PICKUP_CODE_LENGTH = 8;
export const PICKUP_MAX_TRIES = 5;

interface Holder {
  status: string;
  kycStatus: string;
}

/** What a user may cash out. A closing account must be able to take every last dirham. */
export function cashOutTerms({ status, kycStatus }: Holder): {
  minimum: number;
  mayUseBalance: boolean;
} {
  const isClosing = status === 'closing';
  return {
    minimum: isClosing ? 0 : MIN_CASHOUT,
    mayUseBalance: isClosing || kycStatus === 'verified',
  };
}

/** A bank's reference without its punctuation, or the leading zeros that a spreadsheet drops. */
export function bankRefKey(bankRef: string): string {
  return cleanTyped(bankRef)
    .toUpperCase()
    .replace(/[^A-Z0-9\u0621-\u064A]/g, '')
    .replace(/^0+(?=\d*$)/, '');
}
