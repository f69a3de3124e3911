import { join } from 'node:path';
import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import type { Logger } from 'pino';
import { MIGRATIONS } from '../../migrations/index';
import type { Config } from '../config';
import { inLane } from '../lanes';
import type { Engine } from './engine';
import { assertOurs } from './installation';
import { openPostgres } from './postgres';
import type { Db, Tables } from './tables';

export interface Database {
  db: Db;
  /** The same database, always by the urgent lane's connections. */
  urgentDb: Db;
  engine: Engine;
}

export async function openDatabase(config: Config, log: Logger): Promise<Database> {
  const engine = config.databaseUrl
    ? openPostgres(config.databaseUrl, config.databaseTimeoutMs, log)
    : await (
        await import('./embedded')
      ).openEmbedded(config.inMemory ? undefined : join(config.dataDir, 'database'));
  const over = (pool: Engine['pool']): Db =>
    new Kysely<Tables>({
      dialect: new PostgresDialect({ pool }),
      plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
  const urgentPool = { ...engine.pool, connect: () => inLane('urgent', engine.pool.connect) };
  return { db: over(engine.pool), urgentDb: over(urgentPool), engine };
}

/** Brings this installation's database up to date, and leaves another's as it is. */
export async function migrate(db: Db, config: Config): Promise<void> {
  await assertOurs(db, config);
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, step]) => [
      name,
      {
        up: async (trx: Db) =>
          void (await (typeof step === 'string' ? sql.raw(step).execute(trx) : step(trx, config))),
      },
    ]),
  );
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;

  const { rows } = await sql<{
    count: number;
  }>`select cardinality(show_trgm('ليبيا')) as count`.execute(db);
  if (!rows[0]?.count) {
    throw new Error('This database cannot search Arabic. Create it with the C.UTF-8 locale.');
  }
}
