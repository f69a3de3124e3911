import { systemRoutes } from '@lcs/contracts/api/system';
import { staffQueueChanged } from '@lcs/contracts/api/staff';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { forgetEndedWindows } from '../../platform/http/rateWindows';

export function system({ http, db, config, hub, jobs, clock }: Context): void {
  hub.describe(staffQueueChanged);
  jobs.sweep('ended rate windows', 600, () => forgetEndedWindows(db, clock));
  http.handle(systemRoutes.health, async () => {
    await sql`select 1`.execute(db);
    return { standIn: config.mode === 'stand-in' };
  });
}
