import { staffProjectRoutes } from '@lcs/contracts/api/projects';
import { sql } from 'kysely';
import type { RecordFinder } from '../../core/oversight/public';

/** A project has no reference, so staff find it by its id and know it by its title. */
export const projectFinder: RecordFinder = {
  desks: staffProjectRoutes.list.desks,
  async find(db, { ids }) {
    const rows = await db
      .selectFrom('projects')
      .select(['id', 'title as name', 'status', 'ownerId', 'createdAt'])
      .where(sql<boolean>`id = any(${ids}::uuid[])`)
      .execute();
    const title = { en: 'Project', ar: 'مشروع' };
    return rows.map((row) => ({ ...row, title, ref: null, userIds: [row.ownerId] }));
  },
};
