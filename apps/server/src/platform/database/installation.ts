import { sql } from 'kysely';
import type { Config } from '../config';
import { keyedHash } from '../secrets';
import type { Db } from './tables';

const WRONG_MODE = {
  production:
    'The local stand-in has used this database, so anyone may have signed in to it. Use a new one.',
  'stand-in': 'This is a production database. The stand-in would let anyone sign in to it.',
};

function markOf(config: Config): { mode: Config['mode']; secretCheck: string } {
  return { mode: config.mode, secretCheck: keyedHash(config, 'installation', '') };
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

/** A database that has no mark yet passes. */
export async function assertOurs(db: Db, config: Config): Promise<void> {
  const { rows } = await sql`select where to_regclass('installation') is not null`.execute(db);
  const marked =
    rows.length > 0 && (await db.selectFrom('installation').selectAll().executeTakeFirst());
  if (!marked) return;
  const ours = markOf(config);
  if (marked.mode !== ours.mode) throw new Error(WRONG_MODE[ours.mode]);
  if (marked.secretCheck !== ours.secretCheck) {
    throw new Error(
      'APP_SECRET is not the one this database was made with. No PIN would work with it.',
    );
  }
}
