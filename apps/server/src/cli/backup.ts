import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { link, mkdir, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import pg from 'pg';
import { BACKUP_LOCK, MEDIA_FOLDER, mediaFolder } from '../core/media/public';
import { EXPORTS_FOLDER } from '../features/privacy/exports';
import { storingConfig } from '../platform/config';
import { DiskStore } from '../platform/files/disk';
import { openFiles } from '../platform/files/open';
import { Scratch } from '../platform/files/scratch';
import { unlessMissing, type FileStore, type StoredFile } from '../platform/files/store';

const DUMP = 'database.dump';
/** The dump gets its real name last, which marks a backup as whole. */
const UNFINISHED_DUMP = 'unfinished.dump';
const SCRATCH = 'scratch';
const COPIED_AT_ONCE = 8;

interface Installation {
  databaseUrl: string;
  client: pg.Client;
  files: FileStore;
}

/** Opens the database as it is. A backup made before an upgrade must not migrate it. */
async function withInstallation(
  work: (installation: Installation) => Promise<void>,
): Promise<void> {
  const config = storingConfig(process.env);
  const { databaseUrl = '' } = config;
  const { files } = await openFiles(config);
  // A lost connection fails the next query.
  const client = new pg.Client({ connectionString: databaseUrl, keepAlive: true }).on(
    'error',
    () => {},
  );
  await client.connect();
  try {
    await work({ databaseUrl, client, files });
  } finally {
    files.close();
    await client.end();
  }
}

async function runTool(name: string, databaseUrl: string, args: string[]): Promise<void> {
  // Every user of the machine can read a command line.
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  const tool = spawn(name, [`--dbname=${url.href}`, ...args], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const [code] = await once(tool, 'exit').catch(() =>
    Promise.reject(new Error(`${name} is not on the PATH. Install PostgreSQL's client programs.`)),
  );
  if (code !== 0) throw new Error(`${name} failed.`);
}

function storeIn(folder: string): DiskStore {
  return new DiskStore(folder, new Scratch(join(folder, SCRATCH)));
}

async function eachAtOnce<Item>(
  items: AsyncIterable<Item>,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const shared = async (): Promise<void> => {
    for await (const item of items) await work(item);
  };
  await Promise.all(Array.from({ length: COPIED_AT_ONCE }, shared));
}

/** Dumps the database, and resolves to the media records that are in that very dump. */
async function dump({ client, databaseUrl }: Installation, path: string): Promise<string[]> {
  await client.query('begin isolation level repeatable read');
  const snapshot = await client.query<{ id: string }>('select pg_export_snapshot() as id');
  const media = await client.query<{ id: string }>('select id from media where deleted_at is null');
  await runTool('pg_dump', databaseUrl, [
    '--format=custom',
    `--snapshot=${snapshot.rows[0]?.id}`,
    `--file=${path}`,
  ]);
  await client.query('commit');
  return media.rows.map(({ id }) => id);
}

/** True if the earlier backup holds this very file, which the new one then shares. */
async function reuse(earlier: string, folder: string, file: StoredFile): Promise<boolean> {
  const kept = await storeIn(earlier).find(file.key);
  if (kept?.size !== file.size || kept.changedAt <= file.changedAt) return false;
  await mkdir(dirname(join(folder, file.key)), { recursive: true, mode: 0o700 });
  await link(join(earlier, file.key), join(folder, file.key));
  return true;
}

export function backUp(typed: string, options: { linkTo?: string }): Promise<void> {
  const folder = resolve(typed);
  if (existsSync(folder)) throw new Error(`${folder} already exists. Name a new folder.`);
  return withInstallation(async (installation) => {
    const { client, files } = installation;
    await mkdir(folder, { recursive: true, mode: 0o700 });
    // Until this connection ends, no server removes a file that the dump may refer to.
    await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [BACKUP_LOCK]);
    const mediaIds = await dump(installation, join(folder, UNFINISHED_DUMP));

    const backup = storeIn(folder);
    const withoutFiles = new Set(mediaIds);
    async function* needed(): AsyncIterable<StoredFile> {
      for (const id of mediaIds)
        for await (const file of files.list(mediaFolder(id))) {
          withoutFiles.delete(id);
          yield file;
        }
      yield* files.list(EXPORTS_FOLDER);
    }
    await eachAtOnce(needed(), async (file) => {
      if (options.linkTo && (await reuse(resolve(options.linkTo), folder, file))) return;
      // Only an export, or a file that no record ever referred to, can vanish now.
      const bytes = await files.read(file.key).catch(unlessMissing);
      if (bytes) await backup.put(file.key, bytes);
    });
    // It fails if the lock was lost on the way.
    await client.query('select');
    await rm(join(folder, SCRATCH), { recursive: true, force: true });
    await backup.adopt(DUMP, join(folder, UNFINISHED_DUMP));
    console.log(
      `${folder} holds the database and the files of ${mediaIds.length - withoutFiles.size} uploads.`,
    );
    if (withoutFiles.size > 0)
      throw new Error(
        `${withoutFiles.size} uploads have no files. Check DATA_DIR and S3_URL, then run lcs files check.`,
      );
  });
}

export function restore(typed: string): Promise<void> {
  const folder = resolve(typed);
  if (!existsSync(join(folder, DUMP))) throw new Error(`${folder} holds no finished backup.`);
  return withInstallation(async ({ client, databaseUrl, files }) => {
    const tables = await client.query(`select from pg_tables where schemaname = 'public' limit 1`);
    if (tables.rowCount)
      throw new Error('This database is in use. Point DATABASE_URL at a new, empty one.');
    // The files go first, so that a restore that was cut short can simply be run again.
    await files.prepare();
    const backup = storeIn(folder);
    for (const top of [MEDIA_FOLDER, EXPORTS_FOLDER])
      await eachAtOnce(backup.list(top), async ({ key }) => files.put(key, await backup.read(key)));
    await runTool('pg_restore', databaseUrl, [
      '--no-owner',
      '--single-transaction',
      join(folder, DUMP),
    ]);
    await client.query('analyze');
    console.log('Restored. Run lcs ledger check and lcs files check, then start the servers.');
  });
}
