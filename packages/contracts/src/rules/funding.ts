import { dinars } from './money';

/** Past either of these in one day, a top-up needs a second operator. */
export const UNCHECKED_TOPUPS = { toOneUser: dinars(20_000), byOneOperator: dinars(100_000) };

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
