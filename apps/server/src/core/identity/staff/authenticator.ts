import { authenticatorRoutes, STAFF_SHIFT_HOURS } from '@lcs/contracts/api/authenticator';
import { Refusal } from '@lcs/contracts/refusal';
import { HOUR_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../../context';
import { fromNow } from '../../../platform/clock';
import { audit } from './audit';
import { totpFor } from './totp';

/** A code of the step before or after still passes, for a phone whose clock is a little off. */
const DRIFT_STEPS = 1;
const GUESS_LIMIT = { limit: { max: 10, perSec: 3600 } };

export function addAuthenticator({
  http,
  db,
  clock,
  config,
  sessions,
  personalData,
}: Context): void {
  http.handle(authenticatorRoutes.powers, ({ viewer }) => Promise.resolve(viewer));

  http.handle(
    authenticatorRoutes.confirm,
    async ({ viewer, body }) => {
      const staffUntil = fromNow(clock, STAFF_SHIFT_HOURS * HOUR_MS);
      await db.transaction().execute(async (trx) => {
        const enrolled = await trx
          .selectFrom('authenticators')
          .selectAll()
          .where('userId', '=', viewer.id)
          .forUpdate()
          .executeTakeFirst();
        if (!enrolled) throw new Refusal('forbidden');
        const totp = totpFor(config, enrolled.salt);
        const timestamp = clock.now().getTime();
        const drift = totp.validate({ token: body.code, timestamp, window: DRIFT_STEPS });
        const lastStep = totp.counter({ timestamp }) + (drift ?? 0);
        // A code works once, so one seen over a shoulder is already spent.
        if (drift === null || lastStep <= enrolled.lastStep) throw new Refusal('wrong_code');
        await trx
          .updateTable('authenticators')
          .set({ lastStep })
          .where('userId', '=', viewer.id)
          .execute();
        await trx
          .insertInto('staffShifts')
          .values({ sessionId: viewer.sessionId, endsAt: staffUntil })
          .onConflict((conflict) =>
            conflict.column('sessionId').doUpdateSet({ endsAt: staffUntil }),
          )
          .execute();
        await audit(clock, trx, {
          operatorId: viewer.id,
          action: 'operator.sign_in',
          targetId: viewer.id,
        });
      });
      await sessions.refresh(viewer.id);
      return { staffUntil };
    },
    GUESS_LIMIT,
  );

  personalData.push({
    section: 'authenticator',
    tables: { authenticators: 'erased' },
    async export(reader, userId) {
      const keys = reader.selectFrom('authenticators').select('userId');
      return { isEnrolled: Boolean(await keys.where('userId', '=', userId).executeTakeFirst()) };
    },
    hide: async (trx, userId) =>
      void (await trx.deleteFrom('authenticators').where('userId', '=', userId).execute()),
  });
}
