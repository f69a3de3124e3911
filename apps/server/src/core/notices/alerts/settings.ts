import { noticeRoutes, type AlertSettings } from '@lcs/contracts/api/notices';
import type { Context } from '../../../context';
import type { Db } from '../../../platform/database/tables';

export const DEFAULT_SETTINGS: AlertSettings = { language: 'ar', wantsMoneyAlerts: true };

export async function alertSettingsOf(db: Db, userId: string): Promise<AlertSettings> {
  const chosen = await db
    .selectFrom('inboxes')
    .select(['language', 'wantsMoneyAlerts'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return chosen ?? DEFAULT_SETTINGS;
}

export function addAlertSettings({ http, db }: Context): void {
  http.handle(noticeRoutes.alerts, ({ viewer }) => alertSettingsOf(db, viewer.id));

  http.handle(noticeRoutes.changeAlerts, ({ viewer, body }) => {
    const change = { ...body, userId: viewer.id };
    return db
      .insertInto('inboxes')
      .values(change)
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(change))
      .returning(['language', 'wantsMoneyAlerts'])
      .executeTakeFirstOrThrow();
  });
}
