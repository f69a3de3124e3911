import { randomUUID } from 'node:crypto';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { links } from '@lcs/contracts/links';
import { Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import type { Context } from '../../../context';
import { fromNow } from '../../../platform/clock';
import type { Db } from '../../../platform/database/tables';
import { keyedHash } from '../../../platform/secrets';
import { notify } from '../../notices/public';
import { setContact } from '../contact';
import { checkPinIfSet } from '../pin/pin';
import { toUserRecord, userForPhone, type UserRow } from '../users';
import { CODE_LIFE_MS, redeemCode, sendCode, type CodeRow } from './codes';
import { isKnownDevice, rememberDevice } from './devices';

const PURPOSE = 'sign-in';
// Loose, because a mobile network puts many people behind one address.
const PER_ADDRESS = { limit: { max: 1200, perSec: 60 } };

type Verification = BodyOf<typeof identityRoutes.verify>;
type Verified = { token: string; user: ReturnType<typeof toUserRecord> } | { linkId: string };

function isEmail(destination: string): boolean {
  return destination.includes('@');
}

/** The e-mail address that an earlier step proved. It can be claimed once. */
async function claimEmail({ clock }: Context, trx: Db, linkId: string): Promise<string> {
  const { destination } = await trx
    .updateTable('codes')
    .set({ linkId: null })
    .where('linkId', '=', linkId)
    .where('usedAt', '>', fromNow(clock, -CODE_LIFE_MS))
    .returning('destination')
    .executeTakeFirstOrThrow(() => new Refusal('email_link_expired'));
  return destination;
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
      link: links.sessions(),
    });
  const deviceHash = code.deviceHash ?? undefined;
  if (deviceHash) await rememberDevice(trx, user.id, deviceHash);
  const token = await context.sessions.create(trx, user.id, deviceName, deviceHash);
  return { token, user: toUserRecord(user) };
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
      const email = await claimEmail(context, trx, body.linkId);
      user = await setContact(context, trx, user.id, 'email', email);
    }
    return openSession(context, trx, user, code, body.deviceName);
  });
}

export function addSignIn(context: Context): void {
  const { http, db, config, sessions } = context;

  http.handle(
    identityRoutes.requestCode,
    async ({ body }) => {
      const destination = body.phone ?? body.email ?? '';
      const deviceHash = body.deviceId && keyedHash(config, 'device', body.deviceId);
      const isKnown =
        deviceHash !== undefined &&
        (await isKnownDevice(db, body.phone ? 'phone' : 'email', destination, deviceHash));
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
    identityRoutes.verify,
    ({ body }) =>
      verify(context, body).catch(async (error: unknown) => {
        if (!(error instanceof PinNeeded)) throw error;
        await checkPinIfSet(context, { id: error.userId }, body);
        return verify(context, body, error.userId);
      }),
    PER_ADDRESS,
  );

  http.handle(identityRoutes.signOut, async ({ viewer }) => {
    await db.deleteFrom('sessions').where('id', '=', viewer.sessionId).execute();
    await sessions.refresh(viewer.id);
    return {};
  });
}
