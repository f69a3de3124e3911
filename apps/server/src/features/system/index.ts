import { staffQueueChanged } from '@lcs/contracts/api/staff';
import { systemRoutes } from '@lcs/contracts/api/system';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { forgetEndedWindows } from '../../platform/http/rateWindows';

export function system({ http, db, config, hub, tasks, clock }: Context): void {
  hub.describe(staffQueueChanged);
  tasks.sweep('ended rate windows', 600, () => forgetEndedWindows(db, clock));
  http.handle(systemRoutes.health, async () => {
    await sql`select 1`.execute(db);
    return { standIn: config.mode === 'stand-in' };
  });
}
