import { noticeArrived } from '@lcs/contracts/api/notices';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { addAlertSending } from './alerts/sending';
import { addAlertSettings, alertSettingsOf } from './alerts/settings';
import { addInbox, NAMELESS, noticesOf } from './inbox';

export function notices(context: Context): void {
  context.hub.describe(noticeArrived);
  addInbox(context);
  addAlertSettings(context);
  addAlertSending(context);

  context.personalData.push({
    section: 'notices',
    tables: { notices: 'erased' },
    export: noticesOf,
    async erase(trx, userId) {
      await trx.deleteFrom('notices').where('userId', '=', userId).execute();
      await trx
        .updateTable('notices')
        .set({ params: NAMELESS })
        .where(sql`(params ->> 'personId') collate "C"`, '=', userId)
        .execute();
    },
  });
  context.personalData.push({
    section: 'alerts',
    tables: { inboxes: 'erased' },
    isNeededToCashOut: true,
    export: alertSettingsOf,
    async erase(trx, userId) {
      for (const table of ['inboxes', 'alerts'] as const)
        await trx.deleteFrom(table).where('userId', '=', userId).execute();
    },
  });
}
