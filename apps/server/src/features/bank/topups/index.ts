import { topUpUpdated } from '@lcs/contracts/api/topups';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { TOPUP_OPEN_DAYS } from '@lcs/contracts/rules/funding';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { PersonalData } from '../../../core/identity/public';
import { fromNow } from '../../../platform/clock';
import { announceTopUp } from './changes';
import { topUpApproval } from './credit';
import { addTopUpQueue } from './queue';
import { addTopUpRequests } from './requests';

const EXPIRY_SWEEP_SEC = 600;
const EXPIRIES_AT_ONCE = 500;

const personalData: PersonalData = {
  section: 'topups',
  tables: { topups: 'kept' },
  export: (db, userId) =>
    db
      .selectFrom('topups')
      .select(['ref', 'amount', 'bankRef', 'status', 'createdAt', 'creditedAt'])
      .select(sql`case when status = 'credited' then arrived_amount end`.as('arrivedAmount'))
      .where('userId', '=', userId)
      .orderBy('id'),
  async holdsMoney(db, userId) {
    const waiting = await db
      .selectFrom('topups')
      .select('id')
      .where('userId', '=', userId)
      .where('status', 'in', ['awaiting_approval', 'sent_back'])
      .executeTakeFirst();
    return waiting !== undefined;
  },
};

async function expireTopUps(context: Context): Promise<void> {
  const { db, clock } = context;
  const open = ['pending', 'sent_back'] as const;
  const due = db
    .selectFrom('topups')
    .select('id')
    .where(sql<boolean>`status in (${sql.join(open.map(sql.lit))})`)
    .where(sql`coalesce(arrived_at, created_at)`, '<=', fromNow(clock, -TOPUP_OPEN_DAYS * DAY_MS))
    .limit(EXPIRIES_AT_ONCE);
  const expired = await db
    .updateTable('topups')
    .set({ status: 'expired' })
    .where('id', 'in', due)
    .where('status', 'in', open)
    .returningAll()
    .execute();
  for (const topUp of expired) await announceTopUp(context, db, topUp);
}

export function topUps(context: Context): void {
  context.approvalKinds.push(topUpApproval);
  context.tasks.sweep('top-up expiry', EXPIRY_SWEEP_SEC, () => expireTopUps(context));
  context.hub.describe(topUpUpdated);
  context.personalData.push(personalData);
  addTopUpRequests(context);
  addTopUpQueue(context);
}
