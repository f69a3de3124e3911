import { systemRoutes } from '@lcs/contracts/api/system';
import { staffQueueChanged } from '@lcs/contracts/api/staff';
import { sql } from 'kysely';
import type { Context } from '../../context';

export function system({ http, db, config, hub }: Context): void {
  hub.describe(staffQueueChanged);
  http.handle(systemRoutes.health, async () => {
    await sql`select 1`.execute(db);
    return { standIn: config.mode === 'stand-in' };
  });
}
