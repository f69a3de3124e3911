import type { User } from '@lcs/contracts/api/identity';
import { ERASE_AFTER_DAYS, LATE_MONEY_DAYS } from '@lcs/contracts/api/privacy';
import { Refusal } from '@lcs/contracts/refusal';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { lockWallet } from '../../ledger/locks';
import { fromNow } from '../../platform/clock';
import { lockName } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import { endSessions } from './signIn/ending';
import { findByAddress, findUser, stopPosting, type UserRow } from './users';

type Deletion = Selectable<Tables['deletions']>;

const ANONYMOUS = {
  name: '',
  searchName: '',
  email: null,
  city: null,
  birthDate: null,
  interests: [],
  role: 'citizen' as const,
};

/** Every step blanks the profile anew, since a closing account can still link an e-mail address. */
function anonymise(
  trx: Db,
  userId: string,
  changes: Partial<Pick<UserRow, 'status' | 'phone' | 'deletedAt'>> = {},
): Promise<UserRow> {
  return trx
    .updateTable('users')
    .set({ ...ANONYMOUS, ...changes })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function lockDeletion(trx: Db, userId: string): Promise<Deletion | undefined> {
  return trx
    .selectFrom('deletions')
    .selectAll()
    .where('userId', '=', userId)
    .forUpdate()
    .executeTakeFirst();
}

async function holdsMoney({ personalData }: Context, trx: Db, userId: string): Promise<boolean> {
  for (const data of personalData) {
    if (await data.holdsMoney?.(trx, userId)) return true;
  }
  return false;
}

/** Frees the number at once, and remembers it in case money comes back. */
async function close({ clock }: Context, trx: Db, { id, phone }: UserRow): Promise<UserRow> {
  await endSessions(clock, trx, id, 'closed');
  if (phone) await trx.updateTable('deletions').set({ phone }).where('userId', '=', id).execute();
  return anonymise(trx, id, { status: 'deleted', phone: null, deletedAt: clock.now() });
}

/** With its number in another's hands, the account waits without one, for staff to move it. */
async function reopen(trx: Db, { userId, phone }: Deletion): Promise<UserRow> {
  await lockName(trx, `phone:${phone}`);
  const holder = phone && (await findByAddress(trx, phone));
  return anonymise(trx, userId, {
    status: 'closing',
    phone: holder ? null : phone,
    deletedAt: null,
  });
}

/**
 * Call as money from outside reaches an account. A deleted one opens again at once, before a new
 * sign-in can take its number, and one whose owner could never collect the money refuses it.
 */
export async function admitLateMoney(trx: Db, userId: string): Promise<void> {
  const { status, kycStatus } = await findUser(trx, userId);
  if (status !== 'deleted') return;
  const deletion = await lockDeletion(trx, userId);
  const reopened = deletion && (await reopen(trx, deletion));
  if (!reopened || (!reopened.phone && kycStatus !== 'verified')) throw new Refusal('closed');
}

/** Content goes on its day. What a cash-out needs goes once no money can be expected back. */
async function eraseWhatIsDue(
  { clock, personalData }: Context,
  trx: Db,
  { userId, eraseAt, isContentErased }: Deletion,
  closedAt: Date | null,
): Promise<void> {
  const isFinal = closedAt !== null && closedAt <= fromNow(clock, -LATE_MONEY_DAYS * DAY_MS);
  if (eraseAt > clock.now() || (isContentErased && !isFinal)) return;
  for (const data of personalData) {
    if (isFinal || !data.isNeededToCashOut) await data.erase?.(trx, userId);
  }
  await anonymise(trx, userId);
  const done = isFinal
    ? trx.deleteFrom('deletions').where('userId', '=', userId)
    : trx.updateTable('deletions').set({ isContentErased: true }).where('userId', '=', userId);
  await done.execute();
}

/** Takes one deletion as far as it can go now. It is safe to repeat, and from any process. */
export async function advanceDeletion(
  context: Context,
  trx: Db,
  userId: string,
): Promise<{ status: User['status']; hasChanged: boolean }> {
  await lockWallet(trx, userId);
  const deletion = await lockDeletion(trx, userId);
  if (!deletion) return { status: 'deleted', hasChanged: false };
  const before = await findUser(trx, userId);
  const hasMoney = await holdsMoney(context, trx, userId);

  let user = before;
  if (!hasMoney && user.status === 'closing') user = await close(context, trx, user);
  if (hasMoney && user.phone === null) user = await reopen(trx, deletion);
  await eraseWhatIsDue(context, trx, deletion, user.deletedAt);
  return { status: user.status, hasChanged: user.status !== before.status };
}

export async function beginDeletion(context: Context, trx: Db, userId: string): Promise<void> {
  const { clock, personalData } = context;
  await lockWallet(trx, userId);
  await stopPosting(trx, userId);
  const isNew = await trx
    .insertInto('deletions')
    .values({ userId, eraseAt: fromNow(clock, ERASE_AFTER_DAYS * DAY_MS), createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!isNew) return;
  for (const data of personalData) await data.hide?.(trx, userId);
  await anonymise(trx, userId, { status: 'closing' });
}
