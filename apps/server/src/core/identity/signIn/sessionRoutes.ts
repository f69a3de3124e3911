import { sessionRoutes } from '@lcs/contracts/api/sessions';
import { notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../../context';
import { mapPage, paginate } from '../../../platform/database/queries';
import { guessingLockOf } from '../pin/freezes';
import { checkPinIfSet, readWallet } from '../pin/pin';
import { forgetSignedOutDevices } from './devices';

/**
 * The session whose guesses locked the PIN. It can be ended without one, or a thief could stay
 * signed in just by guessing wrong.
 */
async function guessingSession(context: Context, userId: string): Promise<string | null> {
  const wallet = await readWallet(context, userId);
  return guessingLockOf(wallet, context.clock) ? wallet.frozenBySessionId : null;
}

/** Ends that session, or all but that one, and says how many ended. */
async function endSessions(
  { db, sessions }: Context,
  userId: string,
  match: '=' | '!=',
  sessionId: string,
): Promise<number> {
  const ended = await db.transaction().execute(async (trx) => {
    const rows = await trx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', match, sessionId)
      .returning('id')
      .execute();
    await forgetSignedOutDevices(trx, userId);
    return rows.length;
  });
  await sessions.refresh(userId);
  return ended;
}

export function addSessions(context: Context): void {
  const { http, db } = context;

  http.handle(sessionRoutes.list, async ({ viewer, query }) => {
    const guessingId = await guessingSession(context, viewer.id);
    const mine = db
      .selectFrom('sessions')
      .select(['id', 'deviceName', 'createdAt', 'lastSeenAt'])
      .where('userId', '=', viewer.id);
    return mapPage(await paginate(mine, query), (session) => ({
      ...session,
      isCurrent: session.id === viewer.sessionId,
      frozeWallet: session.id === guessingId,
    }));
  });

  http.handle(sessionRoutes.end, async ({ viewer, params, body }) => {
    const endsFreely = [viewer.sessionId, await guessingSession(context, viewer.id)];
    if (!endsFreely.includes(params.id)) await checkPinIfSet(context, viewer, body);
    if ((await endSessions(context, viewer.id, '=', params.id)) === 0) throw notFound();
    return {};
  });

  http.handle(sessionRoutes.endOthers, async ({ viewer, body }) => {
    await checkPinIfSet(context, viewer, body);
    await endSessions(context, viewer.id, '!=', viewer.sessionId);
    return {};
  });
}
