import { cashOutRoutes, type SavedIban } from '@lcs/contracts/api/cashouts';
import { notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../../context';
import { paginate } from '../../../platform/database/queries';
import type { Db } from '../../../platform/database/tables';

/** Saving again takes the newer id, which brings the account to the top of the list. */
export async function saveIban(db: Db, userId: string, saved: SavedIban): Promise<void> {
  await db
    .insertInto('savedIbans')
    .values({ ...saved, userId })
    .onConflict((conflict) => conflict.columns(['userId', 'iban']).doUpdateSet(saved))
    .execute();
}

export function addSavedIbans({ http, db }: Context): void {
  http.handle(cashOutRoutes.ibans, ({ viewer, query }) =>
    paginate(db.selectFrom('savedIbans').selectAll().where('userId', '=', viewer.id), query),
  );

  http.handle(cashOutRoutes.forgetIban, async ({ viewer, params }) => {
    await db
      .deleteFrom('savedIbans')
      .where('id', '=', params.id)
      .where('userId', '=', viewer.id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    return {};
  });
}
