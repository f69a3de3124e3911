import type { PersonalData } from '../personalDataRegistry';
import { NO_RESET } from './freezes';

/** The row stays beside the ledger's accounts, with nothing personal left in it. */
export const walletData: PersonalData = {
  section: 'wallet-security',
  isNeededToCashOut: true,
  tables: { wallets: 'kept' },
  export: (db, userId) =>
    db
      .selectFrom('wallets')
      .select(['wrongTries', 'frozenUntil', 'resetHeldUntil'])
      .select(['isFrozenByOwner', 'isDisputed', 'staffFreezeReason'])
      .select((eb) => eb('pinHash', 'is not', null).as('hasPin'))
      .where('userId', '=', userId)
      .executeTakeFirst(),
  async erase(trx, userId) {
    await trx
      .updateTable('wallets')
      .set({ pinHash: null, ...NO_RESET, staffFreezeReason: null })
      .where('userId', '=', userId)
      .execute();
  },
};
