import type { Config } from '../config';
import { keyedHash } from '../secrets';
import type { Db } from './tables';

const WRONG_MODE = {
  production:
    'The local stand-in has used this database, so anyone may have signed in to it. Use a new one.',
  'stand-in': 'This is a production database. The stand-in would let anyone sign in to it.',
};

/** Marks a new database as this installation's, and refuses one that is another's. */
export async function claimDatabase(db: Db, config: Config): Promise<void> {
  const ours = { mode: config.mode, secretCheck: keyedHash(config, 'installation', '') };
  await db
    .insertInto('installation')
    .values(ours)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const marked = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  if (marked.mode !== ours.mode) throw new Error(WRONG_MODE[ours.mode]);
  if (marked.secretCheck !== ours.secretCheck) {
    throw new Error(
      'APP_SECRET is not the one this database was made with. No PIN would work with it.',
    );
  }
}
