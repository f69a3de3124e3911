import type { Db } from '../../platform/database/tables';
import type { PersonalData } from '../../platform/registries';
import { findUser } from './users';

/** Call `sessions.refresh` once this has committed. */
export async function forgetDevices(trx: Db, userId: string): Promise<void> {
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
  await trx.deleteFrom('knownDevices').where('userId', '=', userId).execute();
}

/** The row stays, anonymised by the deletion itself, because the ledger refers to it. */
export const accountData: PersonalData = {
  section: 'account',
  tables: { users: 'kept' },
  async export(db, userId) {
    const { searchName: _searchName, ...user } = await findUser(db, userId);
    return user;
  },
};

export const sessionData: PersonalData = {
  section: 'sessions',
  isNeededToCashOut: true,
  tables: { sessions: 'erased', knownDevices: 'erased' },
  export: (db, userId) =>
    db
      .selectFrom('sessions')
      .select(['deviceName', 'createdAt', 'lastSeenAt'])
      .where('userId', '=', userId)
      .orderBy('id')
      .execute(),
  erase: forgetDevices,
};
