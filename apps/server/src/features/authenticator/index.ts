import { authenticatorRoutes, STAFF_SHIFT_HOURS } from '@lcs/contracts/api/authenticator';
import { Refusal } from '@lcs/contracts/refusal';
import { HOUR_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { audit } from '../../platform/audit';
import { fromNow } from '../../platform/clock';
import { totpFor } from './totp';

export function authenticator({ http, db, clock, config, sessions, personalData }: Context): void {
  http.handle(authenticatorRoutes.powers, () => Promise.resolve({}));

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
        const drift = totp.validate({ token: body.code, timestamp, window: 1 });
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
    { limit: { max: 10, perSec: 3600 } },
  );

  personalData.push({
    section: 'authenticator',
    tables: { authenticators: 'erased' },
    export: async (reader, userId) => ({
      isEnrolled:
        (
          await reader
            .selectFrom('authenticators')
            .select('userId')
            .where('userId', '=', userId)
            .execute()
        ).length > 0,
    }),
    hide: async (trx, userId) =>
      void (await trx.deleteFrom('authenticators').where('userId', '=', userId).execute()),
  });
}
