import type { Generated } from 'kysely';

declare module '../../../platform/database/tables' {
  interface Tables {
    wallets: {
      userId: string;
      pinHash: string | null;
      /** Both count from the last correct PIN. */
      wrongTries: Generated<number>;
      pinFreezes: Generated<number>;
      frozenUntil: Date | null;
      /** The session whose wrong PIN caused the last freeze. */
      frozenBySessionId: string | null;
      /** A reset's new PIN waits here, so that cancelling leaves the old one and its counts. */
      resetPinHash: string | null;
      resetHeldUntil: Date | null;
      isFrozenByOwner: Generated<boolean>;
      staffFreezeReason: string | null;
    };
  }
}
