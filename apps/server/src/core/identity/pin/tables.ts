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
      /** The session that asked for it, and so the one that outlasts it. */
      resetSessionId: string | null;
      /** Unlocked sessions' wrong tries at cancelling it. */
      cancelTries: Generated<number>;
      /** The same three counts, for all of the account's locked sessions together. */
      lockedTries: Generated<number>;
      lockedFreezes: Generated<number>;
      lockedUntil: Date | null;
      isDisputed: Generated<boolean>;
      isFrozenByOwner: Generated<boolean>;
      staffFreezeReason: string | null;
    };
  }
}
