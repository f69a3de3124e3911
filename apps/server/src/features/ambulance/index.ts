import { ambulanceUpdated } from '@lcs/contracts/api/ambulance';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import { addCalls } from './calls';
import { addDispatch } from './dispatch';
import { requestsWith } from './requests';

export function ambulance(context: Context): void {
  context.hub.describe(ambulanceUpdated);
  addCalls(context);
  addDispatch(context);
  context.personalData.push({
    section: 'ambulance',
    tables: { ambulanceRequests: 'erased' },
    export: (db, userId) => requestsWith(db, { userId }),
    // A closing account can call on the day of its erasure. That call goes with the final one.
    async erase(trx, userId) {
      const dayAgo = fromNow(context.clock, -DAY_MS);
      await trx
        .deleteFrom('ambulanceRequests')
        .where('userId', '=', userId)
        .where(
          sql<boolean>`not (is_on_board and coalesce(called_again_at, created_at) > ${dayAgo})`,
        )
        .execute();
    },
  });
}
