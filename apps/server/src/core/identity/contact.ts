import { contactRoutes } from '@lcs/contracts/api/contact';
import type { User } from '@lcs/contracts/api/identity';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { isUniqueViolation, lockName } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import type { Call, WithDates } from '../../platform/http/handler';
import { alertFormerAddress, alertSettingsOf } from '../notices/public';
import { once } from './attempts';
import { announce } from './pin/freezes';
import { checkOwner } from './pin/lateSessions';
import { checkPinIfSet } from './pin/pin';
import { redeemCode, sendCode } from './signIn/codes';
import { findUser, toUserRecord, type UserRow } from './users';

type Channel = 'phone' | 'email';

/** The caller chooses where these codes go, so without it one account could text any number of people. */
const SENDING_LIMIT = { limit: { max: 10, perSec: 3600 } };

/** Names the account, so that no other can use the code or spend its count. */
function purposeOf(channel: Channel, userId: string): string {
  return `new ${channel}:${userId}`;
}

export async function setContact(
  context: Context,
  trx: Db,
  userId: string,
  channel: Channel,
  address: string,
): Promise<UserRow> {
  // The lock that a first sign-in takes before it makes an account for a number.
  await lockName(trx, `${channel}:${address}`);
  const former = (await findUser(trx, userId))[channel];
  const user = await trx
    .updateTable('users')
    .set(channel, address)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch((error: unknown) => {
      throw isUniqueViolation(error) ? new Refusal(`${channel}_taken`) : error;
    });
  if (channel === 'phone') for (const hook of context.signInHooks) await hook(trx, user);
  const kind = channel === 'phone' ? 'phone_changed' : 'email_linked';
  await announce(context, trx, userId, kind);
  if (former && former !== address) await alertFormerAddress(context, trx, userId, kind, former);
  return user;
}

export async function unlinkEmail(context: Context, trx: Db, userId: string): Promise<void> {
  const { email } = await findUser(trx, userId);
  if (!email) return;
  await trx.updateTable('users').set({ email: null }).where('id', '=', userId).execute();
  await announce(context, trx, userId, 'email_removed');
  await alertFormerAddress(context, trx, userId, 'email_removed', email);
}

/** That an address is taken is told only here, to someone who has proved that it is theirs. */
function confirmContact(
  context: Context,
  channel: Channel,
  { viewer, body }: Call<typeof contactRoutes.changePhone | typeof contactRoutes.linkEmail>,
): Promise<WithDates<User>> {
  const answer = { id: body.id, code: body.code, purpose: purposeOf(channel, viewer.id) };
  const action = `${answer.purpose} ${body.id}`;
  return once<User>(context, { ...body, action }, async (remember) => {
    await checkOwner(context, viewer, body);
    return redeemCode(context, answer, async (trx, { destination }) =>
      remember(trx, toUserRecord(await setContact(context, trx, viewer.id, channel, destination))),
    );
  });
}

export function addContact(context: Context): void {
  const { http, db } = context;
  const sendTo = async (
    channel: Channel,
    userId: string,
    destination: string,
  ): Promise<{ id: string }> => {
    const { language } = await alertSettingsOf(db, userId);
    const purpose = purposeOf(channel, userId);
    return sendCode(context, { purpose, destination, language, standing: 'stranger' });
  };

  http.handle(
    contactRoutes.requestPhoneCode,
    async ({ viewer, body: { phone } }) => {
      if (phone === (await findUser(db, viewer.id)).phone)
        throw invalid('phone', 'phone_unchanged');
      return sendTo('phone', viewer.id, phone);
    },
    SENDING_LIMIT,
  );
  http.handle(contactRoutes.changePhone, (call) => confirmContact(context, 'phone', call));

  http.handle(
    contactRoutes.requestEmailCode,
    ({ viewer, body }) => sendTo('email', viewer.id, body.email),
    SENDING_LIMIT,
  );
  http.handle(contactRoutes.linkEmail, (call) => confirmContact(context, 'email', call));

  http.handle(contactRoutes.removeEmail, async ({ viewer, body }) => {
    await checkPinIfSet(context, viewer, body);
    return db.transaction().execute(async (trx) => {
      await unlinkEmail(context, trx, viewer.id);
      return toUserRecord(await findUser(trx, viewer.id));
    });
  });
}
