import { sessionRoutes } from '@lcs/contracts/api/sessions';
import { notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { mapPage, paginate } from '../../platform/database/queries';
import { pinLockOf } from '../security/freezes';
import { checkPinIfSet, readWallet } from '../security/pin';

/**
 * The session whose guesses locked the PIN. It can be ended without one, or a thief could stay
 * signed in just by guessing wrong.
 */
async function guessingSession(context: Context, userId: string): Promise<string | null> {
  const wallet = await readWallet(context, userId);
  const isLocked = wallet.pinFreezes > 0 && pinLockOf(wallet, context.clock);
  return isLocked ? wallet.frozenBySessionId : null;
}

export function addSessions(context: Context): void {
  const { http, db, sessions } = context;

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
    await db
      .deleteFrom('sessions')
      .where((eb) => eb.and({ id: params.id, userId: viewer.id }))
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    await sessions.refresh(viewer.id);
    return {};
  });

  http.handle(sessionRoutes.endOthers, async ({ viewer, body }) => {
    await checkPinIfSet(context, viewer, body);
    await db
      .deleteFrom('sessions')
      .where('userId', '=', viewer.id)
      .where('id', '!=', viewer.sessionId)
      .execute();
    await sessions.refresh(viewer.id);
    return {};
  });
}
