import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@lcs/contracts/api/accounts';
import { Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import { keyedHash } from '../../platform/secrets';
import { notify } from '../notices/notify';
import { checkPinIfSet } from '../security/pin';
import { CODE_LIFE_MS, redeemCode, sendCode, type CodeRow } from './codes';
import { toAccount, userForPhone, type UserRow } from './users';

const PURPOSE = 'sign-in';
// Loose, because a mobile network puts many people behind one address.
const PER_ADDRESS = { limit: { max: 1200, perSec: 60 } };

type Verification = BodyOf<typeof accountRoutes.verify>;
type Verified = { token: string; user: ReturnType<typeof toAccount> } | { linkId: string };

function isEmail(destination: string): boolean {
  return destination.includes('@');
}

async function isKnownDevice(db: Db, destination: string, deviceHash: string): Promise<boolean> {
  const known = await db
    .selectFrom('knownDevices')
    .innerJoin('users', 'users.id', 'userId')
    .select('userId')
    .where(isEmail(destination) ? 'email' : 'phone', '=', destination)
    .where('deviceHash', '=', deviceHash)
    .executeTakeFirst();
  return known !== undefined;
}

async function linkEmail(
  { clock }: Context,
  trx: Db,
  userId: string,
  linkId: string,
): Promise<UserRow> {
  const link = await trx
    .updateTable('codes')
    .set({ linkId: null })
    .where('linkId', '=', linkId)
    .where('usedAt', '>', fromNow(clock, -CODE_LIFE_MS))
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('users').select('id').whereRef('email', '=', 'destination'))),
    )
    .returning('destination')
    .executeTakeFirstOrThrow(() => new Refusal('wrong_code'));
  return trx
    .updateTable('users')
    .set({ email: link.destination })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function openSession(
  context: Context,
  trx: Db,
  user: UserRow,
  code: CodeRow,
  deviceName?: string,
): Promise<Verified> {
  for (const hook of context.signInHooks) await hook(trx, user);
  const other = await trx
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', user.id)
    .limit(1)
    .executeTakeFirst();
  if (other)
    await notify(context, trx, {
      userId: user.id,
      kind: 'new_sign_in',
      link: '/settings/sessions',
    });
  if (code.deviceHash) {
    await trx
      .insertInto('knownDevices')
      .values({ userId: user.id, deviceHash: code.deviceHash })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return { token: await context.sessions.create(trx, user.id, deviceName), user: toAccount(user) };
}

async function signInByEmail(
  context: Context,
  trx: Db,
  code: CodeRow,
  body: Verification,
): Promise<Verified> {
  const user = await trx
    .selectFrom('users')
    .selectAll()
    .where('email', '=', code.destination)
    .executeTakeFirst();
  if (user) return openSession(context, trx, user, code, body.deviceName);
  const linkId = randomUUID();
  await trx.updateTable('codes').set({ linkId }).where('id', '=', code.id).execute();
  return { linkId };
}

/** Thrown to leave the code unspent while the PIN is checked outside its transaction. */
class PinNeeded extends Error {
  constructor(readonly userId: string) {
    super();
  }
}

function verify(context: Context, body: Verification, pinCheckedFor?: string): Promise<Verified> {
  return redeemCode(context, { ...body, purpose: PURPOSE }, async (trx, code) => {
    if (isEmail(code.destination)) return signInByEmail(context, trx, code, body);
    let user = await userForPhone(context.clock, trx, code.destination);
    if (body.linkId) {
      const { pinHash } = await trx
        .selectFrom('wallets')
        .select('pinHash')
        .where('userId', '=', user.id)
        .executeTakeFirstOrThrow();
      if (pinHash && pinCheckedFor !== user.id) throw new PinNeeded(user.id);
      user = await linkEmail(context, trx, user.id, body.linkId);
    }
    return openSession(context, trx, user, code, body.deviceName);
  });
}

export function addSignIn(context: Context): void {
  const { http, db, config, sessions } = context;

  http.handle(
    accountRoutes.requestCode,
    async ({ body }) => {
      const destination = body.phone ?? body.email ?? '';
      const deviceHash = body.deviceId && keyedHash(config, 'device', body.deviceId);
      const isKnown =
        deviceHash !== undefined && (await isKnownDevice(db, destination, deviceHash));
      return {
        id: await sendCode(context, {
          purpose: PURPOSE,
          destination,
          deviceHash,
          isKnownDevice: isKnown,
        }),
      };
    },
    PER_ADDRESS,
  );

  http.handle(
    accountRoutes.verify,
    ({ body }) =>
      verify(context, body).catch(async (error: unknown) => {
        if (!(error instanceof PinNeeded)) throw error;
        await checkPinIfSet(context, { id: error.userId }, body);
        return verify(context, body, error.userId);
      }),
    PER_ADDRESS,
  );

  http.handle(accountRoutes.signOut, async ({ viewer }) => {
    await db.deleteFrom('sessions').where('id', '=', viewer.sessionId).execute();
    await sessions.refresh(viewer.id);
    return {};
  });
}
