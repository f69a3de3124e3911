import { noticeArrived } from '@lcs/contracts/api/notices';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { addInbox, NAMELESS, noticesOf } from './inbox';

export function notices(context: Context): void {
  context.hub.describe(noticeArrived);
  addInbox(context);

  context.personalData.push({
    section: 'notices',
    tables: { notices: 'erased', inboxes: 'erased' },
    export: (reader, userId) => noticesOf(reader, userId).execute(),
    async erase(trx, userId) {
      await trx.deleteFrom('notices').where('userId', '=', userId).execute();
      await trx.deleteFrom('inboxes').where('userId', '=', userId).execute();
      await trx
        .updateTable('notices')
        .set({ params: NAMELESS })
        .where(sql`(params ->> 'personId') collate "C"`, '=', userId)
        .execute();
    },
  });
}
