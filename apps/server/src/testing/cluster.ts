import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { postgresBin } from '../../../../scripts/lib/programs.mjs';

const run = promisify(execFile);

export interface Cluster {
  /** The folder with its data and its socket. */
  folder: string;
  start(): Promise<void>;
  /** Ends it as a power cut would. */
  crash(): Promise<void>;
  remove(): Promise<void>;
}

export function databaseUrl(clusterFolder: string, name = 'postgres'): string {
  return `postgres://postgres@localhost/${name}?host=${encodeURIComponent(clusterFolder)}`;
}

export async function createDatabase(clusterFolder: string, name: string): Promise<string> {
  const admin = new pg.Client(databaseUrl(clusterFolder));
  await admin.connect();
  await admin.query(`create database ${pg.escapeIdentifier(name)}`).finally(() => admin.end());
  return databaseUrl(clusterFolder, name);
}

/** PostgreSQL refuses to run as root. */
async function runningUser(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag: string): Promise<number> =>
    Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A private PostgreSQL server that listens on a socket only. Benchmarks keep `fsync` on. */
export async function startCluster({ fsync }: { fsync: boolean }): Promise<Cluster> {
  const folder = await mkdtemp(join(tmpdir(), 'lcs-pg-'));
  const user = await runningUser();
  if (user) await chown(folder, user.uid, user.gid);
  const data = join(folder, 'data');
  const tool = async (name: string, ...args: string[]): Promise<void> => {
    await run(join(postgresBin() ?? '', name), ['-D', data, ...args], { ...user, cwd: folder });
  };
  const locale = process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8';
  await tool(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    `--locale=${locale}`,
    '--no-sync',
  );

  const settings = `-k ${folder} -h '' -c max_connections=300 -c shared_buffers=256MB -c fsync=${fsync}`;
  const start = (): Promise<void> =>
    tool('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', settings);
  const crash = (): Promise<void> => tool('pg_ctl', 'stop', '-w', '-m', 'immediate');
  await start();
  return {
    folder,
    start,
    crash,
    remove: () => crash().finally(() => rm(folder, { recursive: true, force: true })),
  };
}
