import { cashOutUpdated } from '@lcs/contracts/api/cashouts';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { PersonalData } from '../../../core/identity/public';
import type { Receipt } from '../../../core/payments/public';
import { addBulkApproval } from './approval';
import { bounceApproval } from './bounces';
import { expirePickups } from './pickup';
import { addCashOutQueue } from './queue';
import { addCashOutRequests } from './requests';
import { addSavedIbans } from './savedIbans';

const EXPIRY_SWEEP_SEC = 60;

const personalData: PersonalData = {
  section: 'cashouts',
  tables: { cashouts: 'kept', savedIbans: 'erased' },
  isNeededToCashOut: true,
  export: (db, userId) => ({
    cashOuts: db
      .selectFrom('cashouts')
      .select(['ref', 'amount', 'method', 'source', 'iban', 'accountName', 'status', 'reason'])
      .select(['bankRef', 'createdAt', 'approvedAt', 'paidAt', 'refundedAt'])
      .where('userId', '=', userId)
      .orderBy('id'),
    savedIbans: db.selectFrom('savedIbans').selectAll().where('userId', '=', userId),
  }),
  async holdsMoney(db, userId) {
    const open = await db
      .selectFrom('cashouts')
      .select('id')
      .where('userId', '=', userId)
      .where('status', 'in', ['requested', 'approved'])
      .executeTakeFirst();
    return open !== undefined;
  },
  async erase(trx, userId) {
    await trx.deleteFrom('savedIbans').where('userId', '=', userId).execute();
  },
};

const RECEIPT_STATUS = sql<Receipt['status']>`case when status = 'paid' then 'done'
  when status in ('requested', 'approved') then 'pending' else 'failed' end`;

export function cashOuts(context: Context): void {
  context.receiptDescribers.set('cashout', (db, ids) =>
    db
      .selectFrom('cashouts')
      .select(['id', RECEIPT_STATUS.as('status')])
      .where('id', 'in', ids)
      .execute(),
  );
  context.approvalKinds.push(bounceApproval);
  context.hub.describe(cashOutUpdated);
  context.personalData.push(personalData);
  context.tasks.sweep('pickup expiry', EXPIRY_SWEEP_SEC, () => expirePickups(context));
  addCashOutRequests(context);
  addSavedIbans(context);
  addCashOutQueue(context);
  addBulkApproval(context);
}
