import { sql } from 'kysely';
import type { Config } from '../config';
import { signature, unwrapKeys, wrapKeys } from '../secrets';
import type { Db } from './tables';

declare module './tables' {
  interface Tables {
    keyring: { wrapped: string };
  }
}

const WRONG_MODE = {
  production:
    'The local stand-in has used this database, so anyone may have signed in to it. Use a new one.',
  'stand-in': 'This is a production database. The stand-in would let anyone sign in to it.',
};

function markOf(config: Config): { mode: Config['mode']; secretCheck: string } {
  return { mode: config.mode, secretCheck: signature(config, 'installation', '') };
}

async function hasTable(db: Db, name: string): Promise<boolean> {
  return (await sql`select where to_regclass(${name}) is not null`.execute(db)).rows.length > 0;
}

/** Refuses another installation's database, and gives `config` its keys. One with no mark passes. */
export async function assertOurs(db: Db, config: Config): Promise<void> {
  const marked =
    (await hasTable(db, 'installation')) &&
    (await db.selectFrom('installation').selectAll().executeTakeFirst());
  if (!marked) return;
  const ours = markOf(config);
  if (marked.mode !== ours.mode) throw new Error(WRONG_MODE[ours.mode]);
  if (marked.secretCheck !== ours.secretCheck) {
    throw new Error(
      "APP_SECRET is not this database's. To change it, run `lcs secret replace` with the present one.",
    );
  }
  if (!(await hasTable(db, 'keyring'))) return;
  const { wrapped } = await db.selectFrom('keyring').selectAll().executeTakeFirstOrThrow();
  config.keys = unwrapKeys(config, wrapped);
}

/** Marks a new database as this installation's, and refuses one that is another's. */
export async function claimDatabase(db: Db, config: Config): Promise<void> {
  await db
    .insertInto('installation')
    .values(markOf(config))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await assertOurs(db, config);
}

/** Wraps the keys with a new secret. From then on, only that secret opens the database. */
export function replaceSecret(db: Db, config: Config, secret: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await trx
      .updateTable('keyring')
      .set({ wrapped: wrapKeys(config, secret) })
      .execute();
    await trx
      .updateTable('installation')
      .set(markOf({ ...config, secret }))
      .execute();
  });
}

/** Throws unless the database answers and takes writes. It changes no row. */
export async function assertWritable(db: Db): Promise<void> {
  await sql`delete from installation where false`.execute(db);
}
