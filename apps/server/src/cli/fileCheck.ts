import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { validate as isId } from 'uuid';
import type { Context } from '../context';
import { MEDIA_FOLDER, mediaFiles, mediaKey } from '../core/media/public';
import { storingConfig } from '../platform/config';
import { fromNow } from '../platform/clock';
import type { StoredFile } from '../platform/files/store';
import { createServer } from '../server';

const PAGE_SIZE = 500;
const BEFORE_ANY_ID = '00000000-0000-0000-0000-000000000000';

/** The keys of files that a record needs and the store lacks. */
export async function* missingFiles(context: Context): AsyncIterable<string> {
  const records = context.db
    .selectFrom('media')
    .leftJoin('videos', 'videos.mediaId', 'media.id')
    .select(['media.id', 'name', 'renditions', 'poster'])
    .where('media.deletedAt', 'is', null)
    .orderBy('media.id')
    .limit(PAGE_SIZE);
  async function lacking(
    record: Awaited<ReturnType<typeof records.executeTakeFirstOrThrow>>,
  ): Promise<string[]> {
    const { id, name, renditions, poster } = record;
    const needed = renditions?.length
      ? [...renditions.map((each) => each.name), poster ?? '']
      : [name];
    const stored = (await mediaFiles(context, id)).map((file) => file.name);
    return needed.filter((each) => !stored.includes(each)).map((each) => mediaKey(id, each));
  }
  for (let after: string | undefined = BEFORE_ANY_ID; after;) {
    const page = await records.where('media.id', '>', after).execute();
    for (const record of page) {
      if ((await lacking(record)).length === 0) continue;
      // It may have been finished or deleted since the page was read.
      const now = await records.where('media.id', '=', record.id).executeTakeFirst();
      if (now) yield* await lacking(now);
    }
    after = page.at(-1)?.id;
  }
}

/** Files that belong to no record, and are too old to be waiting for one. */
async function* strayFiles({ db, clock, files }: Context): AsyncIterable<StoredFile> {
  let last = { id: '', isKnown: false };
  for await (const file of files.list(MEDIA_FOLDER)) {
    const id = file.key.split('/')[2] ?? '';
    if (!isId(id) || file.changedAt > fromNow(clock, -DAY_MS)) continue;
    if (id !== last.id) {
      const record = await db
        .selectFrom('media')
        .select('id')
        .where('id', '=', id)
        .executeTakeFirst();
      last = { id, isKnown: record !== undefined };
    }
    if (!last.isKnown) yield file;
  }
}

export async function checkFiles({ removeStrays }: { removeStrays?: boolean }): Promise<void> {
  const config = { ...storingConfig(process.env), metricsPort: undefined };
  const { context, close } = await createServer(config, { runsTasks: false });
  const counts = { missing: 0, strays: 0 };
  try {
    for await (const key of missingFiles(context)) {
      counts.missing++;
      console.log(`missing ${key}`);
    }
    // Against the wrong database, every file would look like a stray.
    if (
      removeStrays &&
      !(await context.db.selectFrom('media').select('id').limit(1).executeTakeFirst())
    )
      throw new Error(
        'This database knows of no files at all, so none is removed. Check DATABASE_URL.',
      );
    for await (const { key } of strayFiles(context)) {
      counts.strays++;
      if (removeStrays) await context.files.remove(key);
      console.log(`${removeStrays ? 'removed' : 'stray'} ${key}`);
    }
  } finally {
    await close();
  }
  console.log(JSON.stringify(counts));
  if (counts.missing > 0) process.exitCode = 1;
}
