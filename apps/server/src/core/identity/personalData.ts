import type { PersonalData } from './personalDataRegistry';
import { forgetDevices } from './signIn/devices';
import { findUser } from './users';

/** The row stays, anonymised by the deletion itself, because the ledger refers to it. */
export const userData: PersonalData = {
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
      .orderBy('id'),
  erase: forgetDevices,
};
