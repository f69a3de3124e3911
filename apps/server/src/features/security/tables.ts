import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    wallets: {
      userId: string;
      pinHash: string | null;
      wrongTries: Generated<number>;
      frozenUntil: Date | null;
    };
  }
}
