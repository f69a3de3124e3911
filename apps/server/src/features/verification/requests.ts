import { verificationRoutes, type Verification } from '@lcs/contracts/api/verification';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import { ageOn, birthYearIn, MIN_VERIFIED_AGE } from '@lcs/contracts/rules/age';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import {
  checkOwner,
  findUser,
  once,
  openVerification,
  sealNationalNumber,
  type UserRow,
} from '../../core/identity/public';
import { attachMedia } from '../../core/media/public';
import type { Db } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { newId } from '../../platform/ids';
import { staffRefresh } from '../../platform/realtime/frames';

const SUBMIT_LIMIT = { limit: { max: 10, perSec: 3600 } };

async function standingOf(db: Db, userId: string): Promise<WithDates<Verification>> {
  const latest = await db
    .selectFrom('verifications')
    .select(['status', 'reason', 'createdAt as sentAt'])
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest ?? { status: (await findUser(db, userId)).kycStatus, reason: null, sentAt: null };
}

function assertMayVerify(today: string, { birthDate }: UserRow, nationalNumber: string): void {
  if (Number(birthYearIn(nationalNumber)) > parseInt(today, 10))
    throw invalid('nationalNumber', 'national_number_impossible');
  // With no birth date in the profile, the number's year stands in, as early in it as can be.
  if (ageOn(birthDate ?? `${birthYearIn(nationalNumber)}-01-01`, today) < MIN_VERIFIED_AGE)
    throw new Refusal('too_young_to_verify', { age: MIN_VERIFIED_AGE });
}

async function submit(
  { clock, config, bus }: Context,
  trx: Db,
  userId: string,
  body: BodyOf<typeof verificationRoutes.submit>,
): Promise<WithDates<Verification>> {
  await openVerification(trx, {
    id: newId(),
    userId,
    ...sealNationalNumber(config, body.nationalNumber),
    documentId: body.document,
    selfieId: body.selfie,
    createdAt: clock.now(),
  });
  // After opening, which fixes the birth date.
  assertMayVerify(libyanDay(clock.now()), await findUser(trx, userId), body.nationalNumber);
  for (const purpose of ['document', 'selfie'] as const)
    await attachMedia(trx, { ownerId: userId, purpose, ids: [body[purpose]], field: purpose });
  await bus.send(trx, [staffRefresh(verificationRoutes.queue)]);
  return standingOf(trx, userId);
}

export function addRequests(context: Context): void {
  const { http, db } = context;
  http.handle(verificationRoutes.mine, ({ viewer }) => standingOf(db, viewer.id));

  // A number that is taken is accepted here, so that nobody can learn who has an account.
  http.handle(
    verificationRoutes.submit,
    ({ viewer, body }) => {
      const attempt = { ...body, action: `verify ${viewer.id}`, choice: body.nationalNumber };
      return once<Verification>(context, attempt, async (remember) => {
        // The national number later vouches for a PIN reset, so the SIM alone must not choose it.
        await checkOwner(context, viewer, body);
        return db
          .transaction()
          .execute(async (trx) => remember(trx, await submit(context, trx, viewer.id, body)));
      });
    },
    SUBMIT_LIMIT,
  );
}
