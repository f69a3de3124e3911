import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, inject } from 'vitest';
import { postgresBin } from '../../../../scripts/lib/programs.mjs';
import type { Config } from '../platform/config';
import { createDatabase } from './cluster';
import { World } from './world';

const FOLDER = join(import.meta.dirname, '../recovery/release1');

/** A world for one test file, upgraded from what version 0.1.0 stored. `moreSql` runs before the upgrade. */
export function release1World(moreSql = ''): World {
  const stored: Partial<Config> = {};
  const world = new World(stored, {});
  beforeAll(async () => {
    const databaseUrl = await createDatabase(inject('clusterFolder'), randomUUID());
    const dump = gunzipSync(await readFile(join(FOLDER, 'database.sql.gz')));
    execFileSync(join(postgresBin() ?? '', 'psql'), ['-q', '-v', 'ON_ERROR_STOP=1', databaseUrl], {
      input: `${dump.toString()}\nset search_path = public;\n${moreSql}`,
    });
    const dataDir = await mkdtemp(join(tmpdir(), 'lcs-test-'));
    await cp(join(FOLDER, 'media'), join(dataDir, 'media'), { recursive: true });
    Object.assign(stored, { databaseUrl, dataDir });
    await world.open();
  });
  afterAll(() => world.close());
  return world;
}
