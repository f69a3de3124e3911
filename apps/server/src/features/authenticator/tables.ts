import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    /** The key is derived from the salt and the server's secret, so the database alone cannot make codes. */
    authenticators: { userId: string; salt: string; lastStep: Generated<number> };
  }
}
