import { EXPORT_LIFE_DAYS, privacyRoutes } from '@lcs/contracts/api/privacy';
import { links } from '@lcs/contracts/links';
import { notFound } from '@lcs/contracts/refusal';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { checkPinIfSet } from '../../core/identity/public';
import { notify } from '../../core/notices/public';
import { fromNow } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import { openSealed } from '../../platform/files/sealed';
import { sendOpenFile } from '../../platform/files/send';
import type { Viewer } from '../../platform/http/handler';
import { newId } from '../../platform/ids';
import type { Queue } from '../../platform/tasks';
import { writeArchive } from './archive';

const BUILD: Queue<{ userId: string; id: string }> = {
  name: 'build-export',
  timeLimitSec: 1800,
  isHeavy: true,
};

const REQUEST_LIMIT = { limit: { max: 10, perSec: 3600 } };
const SWEEP_EVERY_SEC = 600;

export const EXPORTS_FOLDER = 'exports';

function folderOf(userId: string): string {
  return `${EXPORTS_FOLDER}/${userId}`;
}

function fileOf({ userId, id }: { userId: string; id: string }): string {
  return `${folderOf(userId)}/${id}.zip`;
}

async function dropExport({ files }: Context, db: Db, userId: string): Promise<void> {
  await files.removeFolder(folderOf(userId));
  await db.deleteFrom('dataExports').where('userId', '=', userId).execute();
}

async function build(
  context: Context,
  { userId, id }: { userId: string; id: string },
): Promise<void> {
  const { db, files } = context;
  const key = fileOf({ userId, id });
  const isWanted = await db
    .selectFrom('dataExports')
    .select('id')
    .where((eb) => eb.and({ userId, id }))
    .where('status', '!=', 'ready')
    .executeTakeFirst();
  if (!isWanted) return;
  try {
    await writeArchive(context, userId, key);
  } catch (error) {
    // The queue tries a few more times. Until one works, the owner is not left waiting.
    await db
      .updateTable('dataExports')
      .set({ status: 'failed' })
      .where((eb) => eb.and({ userId, id }))
      .execute();
    throw error;
  }
  await db.transaction().execute(async (trx) => {
    const ready = await trx
      .updateTable('dataExports')
      .set({ status: 'ready' })
      .where((eb) => eb.and({ userId, id }))
      .returning('id')
      .executeTakeFirst();
    // It may have been replaced, or the account deleted, while it was being written.
    if (ready) await notify(context, trx, { userId, kind: 'export_ready', link: links.privacy() });
    else await files.remove(key);
  });
}

export function addExports(context: Context): void {
  const { http, db, clock, files, tasks, personalData } = context;
  const current = ({ id: userId, sessionId }: Viewer) =>
    db
      .selectFrom('dataExports')
      .selectAll()
      .where((eb) => eb.and({ userId, sessionId }))
      .where('expiresAt', '>', clock.now());

  http.handle(
    privacyRoutes.requestExport,
    async ({ viewer, body }) => {
      await checkPinIfSet(context, viewer, body);
      const row = {
        userId: viewer.id,
        id: newId(),
        sessionId: viewer.sessionId,
        status: 'processing' as const,
        createdAt: clock.now(),
        expiresAt: fromNow(clock, EXPORT_LIFE_DAYS * DAY_MS),
      };
      await db.transaction().execute(async (trx) => {
        await dropExport(context, trx, viewer.id);
        await trx
          .insertInto('dataExports')
          .values(row)
          .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
          .execute();
        await tasks.add(trx, BUILD, { userId: viewer.id, id: row.id });
      });
      return row;
    },
    REQUEST_LIMIT,
  );

  http.handle(privacyRoutes.latestExport, async ({ viewer }) => ({
    export: (await current(viewer).executeTakeFirst()) ?? null,
  }));

  http.handle(privacyRoutes.downloadExport, async ({ viewer, reply }) => {
    const { id } = await current(viewer)
      .where('status', '=', 'ready')
      .executeTakeFirstOrThrow(notFound);
    return sendOpenFile(reply, await openSealed(context, fileOf({ userId: viewer.id, id })));
  });

  tasks.work(BUILD, (task) => build(context, task));
  tasks.sweep('old exports', SWEEP_EVERY_SEC, async () => {
    const expired = await db
      .selectFrom('dataExports')
      .select(['userId', 'id'])
      .where('expiresAt', '<=', clock.now())
      .execute();
    // By id, since its owner may have asked for another meanwhile.
    for (const old of expired) {
      await files.remove(fileOf(old));
      await db
        .deleteFrom('dataExports')
        .where((eb) => eb.and(old))
        .execute();
    }
  });

  personalData.push({
    section: 'exports',
    tables: { dataExports: 'erased', deletions: 'erased' },
    export: (reader, userId) =>
      reader.selectFrom('dataExports').select('createdAt').where('userId', '=', userId).execute(),
    hide: (trx, userId) => dropExport(context, trx, userId),
    // Again, for whatever a build that was under way has left behind.
    erase: (trx, userId) => dropExport(context, trx, userId),
  });
}
