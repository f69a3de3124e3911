import { randomInt } from 'node:crypto';
import type { User } from '@lcs/contracts/api/identity';
import type { Person } from '@lcs/contracts/fields';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { BANNED_UNTIL, isBan } from '@lcs/contracts/rules/moderation';
import { withCheckDigit } from '@lcs/contracts/rules/walletNumber';
import { sql, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import { account, openAccounts } from '../../ledger/accounts';
import type { Clock } from '../../platform/clock';
import { lockName, tryShareName } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { isEmail } from '../../platform/senders/sender';

export type UserRow = Selectable<Tables['users']>;

export function findUser(db: Db, userId: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(notFound);
}

/** The account that a phone number or an e-mail address opens. */
export function findByAddress(db: Db, address: string): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where(isEmail(address) ? 'email' : 'phone', '=', address)
    .executeTakeFirst();
}

/** For replies to the user themselves, or to staff. */
export function toUserRecord(row: UserRow): UserRow & Pick<User, 'phone'> {
  return { ...row, phone: row.phone ?? '' };
}

/** Finds the account that holds a phone number, or makes it with an empty wallet. */
export async function userForPhone(clock: Clock, trx: Db, phone: string): Promise<UserRow> {
  await lockName(trx, `phone:${phone}`);
  let user = await findByAddress(trx, phone);
  if (user) return user;
  while (!user) {
    // Never starting with 0 or 9 keeps it apart from a mobile number.
    const walletNumber = withCheckDigit(String(randomInt(1_000_000, 9_000_000)));
    user = await trx
      .insertInto('users')
      .values({ id: newId(), phone, walletNumber, createdAt: clock.now() })
      .onConflict((conflict) => conflict.column('walletNumber').doNothing())
      .returningAll()
      .executeTakeFirst();
  }
  await trx.insertInto('wallets').values({ userId: user.id }).execute();
  await openAccounts(trx, [account.balance(user.id), account.gifts(user.id)]);
  return user;
}

/** Selects the `Person` in a column. The name is empty for a deleted account. */
export function personIn(column: string): RawBuilder<Person> {
  return sql<Person>`(select json_strip_nulls(json_build_object('id', p.id, 'name', p.name, 'photoUrl', p.photo_url)) from users p where p.id = ${sql.ref(column)})`;
}

export function isBannedIn(column: string): RawBuilder<boolean> {
  return sql<boolean>`exists (select from users p where p.id = ${sql.ref(column)} and p.suspended_until = ${BANNED_UNTIL})`;
}

/** True unless the user in a column is banned, or they and the viewer have blocked each other. */
export function notBlocked(viewerId: string, column: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} not in (
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all select blocker_id from blocks where blocked_id = ${viewerId}
    union all select id from users
      where suspended_until = ${sql.lit(BANNED_UNTIL.toISOString())} and id <> ${viewerId})`;
}

export async function areBlocked(db: Db, oneId: string, otherId: string): Promise<boolean> {
  const { rows } = await sql`select from blocks
    where (blocker_id, blocked_id) in ((${oneId}, ${otherId}), (${otherId}, ${oneId}))`.execute(db);
  return rows.length > 0;
}

/** Makes a block between two people and what passes between them take turns. */
export function lockPair(trx: Db, oneId: string, otherId: string): Promise<void> {
  return lockName(trx, `pair:${[oneId, otherId].sort().join()}`);
}

export async function setPhotoUrl(trx: Db, userId: string, photoUrl: string | null): Promise<void> {
  await trx.updateTable('users').set({ photoUrl }).where('id', '=', userId).execute();
}

export async function assertNotBlocked(db: Db, oneId: string, otherId: string): Promise<void> {
  if (await areBlocked(db, oneId, otherId)) throw new Refusal('blocked');
}

/** Waits for the posts that are being stored, and turns later ones away. */
export function stopPosting(trx: Db, userId: string): Promise<void> {
  return lockName(trx, `author:${userId}`);
}

/** The author of what this transaction stores. Their deletion waits for it, and so hides it too. */
export async function holdAuthor(trx: Db, userId: string): Promise<UserRow> {
  const user = (await tryShareName(trx, `author:${userId}`)) && (await findUser(trx, userId));
  if (!user || user.status !== 'active') throw new Refusal('account_closing');
  return user;
}

/** Call in the transaction that publishes anything. The wallet, SOS and the Qur'an never ask. */
export async function assertMayPost(clock: Clock, trx: Db, userId: string): Promise<void> {
  const { suspendedUntil } = await holdAuthor(trx, userId);
  if (isBan(suspendedUntil)) throw new Refusal('banned');
  if (suspendedUntil && suspendedUntil > clock.now()) {
    throw new Refusal('suspended', { until: suspendedUntil.toISOString() });
  }
}

/** `business` and `driver` are labels with no powers, and never replace `operator`. */
export async function labelUser(
  db: Db,
  userId: string,
  role: 'business' | 'driver',
): Promise<void> {
  await db
    .updateTable('users')
    .set({ role })
    .where('id', '=', userId)
    .where('role', '!=', 'operator')
    .execute();
}

export async function suspendUser(trx: Db, userId: string, until: Date | null): Promise<void> {
  await trx.updateTable('users').set({ suspendedUntil: until }).where('id', '=', userId).execute();
}
