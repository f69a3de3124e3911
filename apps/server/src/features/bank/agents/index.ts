import { agentUpdated } from '@lcs/contracts/api/agents';
import type { Context } from '../../../context';
import type { PersonalData } from '../../../core/identity/public';
import { account } from '../../../ledger/accounts';
import { floatApproval, floatPayoutApproval } from './approvals';
import { addCounter } from './counter';
import { addDaySheets } from './daySheet';
import { addStaffAgents } from './staff';

const personalData: PersonalData = {
  section: 'agent',
  tables: { agents: 'kept', agentMovements: 'kept' },
  export: (db, userId) => ({
    appointment: db
      .selectFrom('agents')
      .select(['ref', 'status', 'reason', 'dailyLimit', 'createdAt'])
      .where('userId', '=', userId),
    movements: db
      .selectFrom('agentMovements')
      .select(['kind', 'change', 'ref', 'createdAt'])
      .where('agentUserId', '=', userId)
      .orderBy('id'),
  }),
  // Customers stop being sent to them, and staff see that the float must be paid out.
  async hide(trx, userId) {
    await trx
      .updateTable('agents')
      .set({ status: 'suspended' })
      .where((eb) => eb.and({ userId, status: 'active' }))
      .execute();
  },
  async holdsMoney(db, userId) {
    const float = await db
      .selectFrom('accounts')
      .select('balance')
      .where('id', '=', account.float(userId))
      .executeTakeFirst();
    return (float?.balance ?? 0) > 0;
  },
};

export function agents(context: Context): void {
  context.hub.describe(agentUpdated);
  context.personalData.push(personalData);
  context.approvalKinds.push(floatApproval, floatPayoutApproval);
  addStaffAgents(context);
  addCounter(context);
  addDaySheets(context);
}
