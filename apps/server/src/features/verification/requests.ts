import { verificationRoutes, type Verification } from '@lcs/contracts/api/verification';
import type { Context } from '../../context';
import { checkPinIfSet, findUser, openVerification } from '../../core/identity/public';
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

export function addRequests(context: Context): void {
  const { http, db, clock, bus } = context;
  http.handle(verificationRoutes.mine, ({ viewer }) => standingOf(db, viewer.id));

  // A number that is taken is accepted here, so that nobody can learn who has an account.
  http.handle(
    verificationRoutes.submit,
    async ({ viewer, body }) => {
      // The national number later vouches for a PIN reset, so the SIM alone must not choose it.
      await checkPinIfSet(context, viewer, body);
      return db.transaction().execute(async (trx) => {
        await openVerification(trx, {
          id: newId(),
          userId: viewer.id,
          nationalNumber: body.nationalNumber,
          documentId: body.document,
          selfieId: body.selfie,
          createdAt: clock.now(),
        });
        for (const purpose of ['document', 'selfie'] as const) {
          const ids = [body[purpose]];
          await attachMedia(trx, { ownerId: viewer.id, purpose, ids, field: purpose });
        }
        await bus.send(trx, [staffRefresh(verificationRoutes.queue)]);
        return standingOf(trx, viewer.id);
      });
    },
    SUBMIT_LIMIT,
  );
}
