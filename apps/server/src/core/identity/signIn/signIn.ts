import { randomUUID } from 'node:crypto';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { links } from '@lcs/contracts/links';
import { Refusal } from '@lcs/contracts/refusal';
import type { BodyOf, ReplyOf } from '@lcs/contracts/route';
import type { Context } from '../../../context';
import { fromNow } from '../../../platform/clock';
import type { Db } from '../../../platform/database/tables';
import type { WithDates } from '../../../platform/http/handler';
import { keyedHash } from '../../../platform/secrets';
import { isEmail } from '../../../platform/senders/sender';
import { notify } from '../../notices/public';
import { once, type Remember } from '../attempts';
import { setContact } from '../contact';
import { checkLockedPin } from '../pin/pin';
import { findByAddress, toUserRecord, userForPhone } from '../users';
import { CODE_LIFE_MS, redeemCode, sendCode, type CodeRow } from './codes';
import { rememberDevice, standingOf } from './devices';

const PURPOSE = 'sign-in';
// Loose, because a mobile network puts many people behind one address.
const PER_ADDRESS = { limit: { max: 1200, perSec: 60 } };

type Verification = BodyOf<typeof identityRoutes.verify>;
type Reply = ReplyOf<typeof identityRoutes.verify>;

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

async function hasPin(trx: Db, userId: string): Promise<boolean> {
  const { pinHash } = await trx
    .selectFrom('wallets')
    .select('pinHash')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return pinHash !== null;
}

/** Thrown to leave the code unspent while the PIN is checked outside its transaction. */
class PinNeeded extends Error {
  constructor(readonly userId: string) {
    super();
  }
}

async function signInWith(
  context: Context,
  trx: Db,
  { id, destination, deviceHash }: CodeRow,
  { linkId, deviceName }: Verification,
  pinCheckedFor?: string,
): Promise<WithDates<Reply>> {
  const known = await findByAddress(trx, destination);
  if (!known && isEmail(destination)) {
    const proof = { linkId: randomUUID() };
    await trx.updateTable('codes').set(proof).where('id', '=', id).execute();
    return proof;
  }
  let user = known ?? (await userForPhone(context.clock, trx, destination));
  const isLocked = pinCheckedFor !== user.id && (await hasPin(trx, user.id));
  if (linkId && !isEmail(destination)) {
    if (isLocked) throw new PinNeeded(user.id);
    user = await setContact(context, trx, user.id, 'email', await claimEmail(context, trx, linkId));
  }

  for (const hook of context.signInHooks) await hook(trx, user);
  if (known)
    await notify(context, trx, { userId: user.id, kind: 'new_sign_in', link: links.sessions() });
  if (deviceHash) await rememberDevice(trx, user.id, deviceHash);
  const token = await context.sessions.create(trx, user.id, { deviceName, deviceHash, isLocked });
  return { token, locked: isLocked, user: isLocked ? { id: user.id } : toUserRecord(user) };
}

function verify(
  context: Context,
  body: Verification,
  remember: Remember<Reply>,
  pinCheckedFor?: string,
): Promise<WithDates<Reply>> {
  return redeemCode(context, { ...body, purpose: PURPOSE }, async (trx, code) =>
    remember(trx, await signInWith(context, trx, code, body, pinCheckedFor)),
  );
}

export function addSignIn(context: Context): void {
  const { http, db, config, sessions } = context;

  http.handle(
    identityRoutes.requestCode,
    async ({ body }) => {
      const destination = body.phone ?? body.email ?? '';
      const deviceHash = body.deviceId && keyedHash(config, 'device', body.deviceId);
      const standing = await standingOf(db, destination, deviceHash);
      const request = { purpose: PURPOSE, destination, deviceHash, language: body.language };
      return sendCode(context, { ...request, standing, hidesStanding: true });
    },
    PER_ADDRESS,
  );

  http.handle(
    identityRoutes.verify,
    ({ body }) =>
      once<Reply>(context, { ...body, action: `sign in ${body.id}` }, (remember) =>
        verify(context, body, remember).catch(async (error: unknown) => {
          if (!(error instanceof PinNeeded)) throw error;
          await checkLockedPin(context, error.userId, body.pin);
          return verify(context, body, remember, error.userId);
        }),
      ),
    PER_ADDRESS,
  );

  http.handle(identityRoutes.signOut, async ({ viewer }) => {
    await db.deleteFrom('sessions').where('id', '=', viewer.sessionId).execute();
    await sessions.refresh(viewer.id);
    return {};
  });
}
