import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { snakeCase } from 'es-toolkit';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { fromBufferPromise } from 'yauzl';
import type { Context } from '../../context';
import type { Actor } from '../../demo/cast';
import { PIN, type World } from '../world';

/** Every `table.column` of any schema in which one of these texts appears, in any letter case. */
export async function columnsHolding({ db }: Context, texts: string[]): Promise<string[]> {
  const { rows: tables } = await sql<{ schema: string; name: string }>`
    select schemaname as schema, tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(db);
  const patterns = texts.map((text) => `%${text}%`);
  const found: string[] = [];
  for (const { schema, name } of tables) {
    const { rows } = await sql<{ key: string }>`
      select distinct cell.key from ${sql.id(schema, name)} whole, jsonb_each_text(to_jsonb(whole)) cell
      where cell.value ilike any(${patterns}::text[])`.execute(db);
    const table = schema === 'public' ? name : `${schema}.${name}`;
    found.push(...rows.map(({ key }) => `${table}.${key}`));
  }
  return found.sort();
}

export async function tablesReferringToUsers({ db }: Context): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid = 'users'::regclass`.execute(db);
  return rows.map(({ name }) => name);
}

/** The tables that the features declare, by their names in the database. */
export function declaredTables({ personalData }: Context, fate?: 'erased' | 'kept'): string[] {
  return personalData
    .flatMap(({ tables }) => Object.entries(tables))
    .filter(([, declared]) => declared === (fate ?? declared))
    .map(([name]) => snakeCase(name));
}

export async function dataFiles({ config: { dataDir } }: Context): Promise<string[]> {
  const entries = await readdir(dataDir, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => relative(dataDir, join(parentPath, name)))
    .sort();
}

export async function buildExport(actor: Actor): Promise<void> {
  await actor.call(privacyRoutes.requestExport, { body: { pin: PIN } });
  await expect
    .poll(async () => (await actor.call(privacyRoutes.latestExport)).export?.status)
    .toBe('ready');
}

export function downloadExport({ origin }: World, token: string | undefined): Promise<Response> {
  return fetch(origin + privacyRoutes.downloadExport.path, {
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
}

export async function unzip(response: Response): Promise<Map<string, Buffer>> {
  const zip = await fromBufferPromise(Buffer.from(await response.arrayBuffer()));
  const files = new Map<string, Buffer>();
  for await (const entry of zip.eachEntry())
    files.set(entry.fileName, await buffer(await zip.openReadStreamPromise(entry)));
  return files;
}
