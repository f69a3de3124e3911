import { topUpUpdated } from '@lcs/contracts/api/topups';
import type { Context } from '../../context';
import type { PersonalData } from '../../core/identity/public';
import { addPartners } from './partners';
import { addTopUpQueue } from './queue';
import { addTopUpRequests } from './requests';

const personalData: PersonalData = {
  section: 'topups',
  tables: { topups: 'kept' },
  export: (db, userId) =>
    db
      .selectFrom('topups')
      .select(['ref', 'amount', 'arrivedAmount', 'bankRef', 'status', 'createdAt', 'creditedAt'])
      .where('userId', '=', userId)
      .orderBy('id')
      .execute(),
  async holdsMoney(db, userId) {
    const waiting = await db
      .selectFrom('topups')
      .select('id')
      .where('userId', '=', userId)
      .where('status', '=', 'awaiting_approval')
      .executeTakeFirst();
    return waiting !== undefined;
  },
};

export function topups(context: Context): void {
  context.hub.describe(topUpUpdated);
  context.personalData.push(personalData);
  addTopUpRequests(context);
  addTopUpQueue(context);
  addPartners(context);
}
