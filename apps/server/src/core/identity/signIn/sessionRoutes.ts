import { sessionRoutes } from '@lcs/contracts/api/sessions';
import { notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../../context';
import { mapPage, paginate } from '../../../platform/database/queries';
import { guessingLockOf } from '../pin/freezes';
import { checkOwner } from '../pin/lateSessions';
import { readWallet } from '../pin/pin';
import { endSessions } from './ending';
import { idleLimit } from './sessions';

/**
 * The session whose guesses locked the PIN. It can be ended without one, or a thief could stay
 * signed in just by guessing wrong.
 */
async function guessingSession(context: Context, userId: string): Promise<string | null> {
  const wallet = await readWallet(context, userId);
  return guessingLockOf(wallet, context.clock) ? wallet.frozenBySessionId : null;
}

async function endFromHere(
  { db, clock, sessions }: Context,
  userId: string,
  which: { only: string } | { except: string },
): Promise<number> {
  const ended = await db
    .transaction()
    .execute((trx) => endSessions(clock, trx, userId, 'other_device', which));
  await sessions.refresh(userId);
  return ended;
}

export function addSessions(context: Context): void {
  const { http, db } = context;

  http.handle(sessionRoutes.list, async ({ viewer, query }) => {
    const guessingId = await guessingSession(context, viewer.id);
    const mine = db
      .selectFrom('sessions')
      .select(['id', 'deviceName', 'isLocked', 'createdAt', 'lastSeenAt'])
      .where('userId', '=', viewer.id)
      .where('lastSeenAt', '>', idleLimit(context.clock));
    return mapPage(await paginate(mine, query), (session) => ({
      ...session,
      isCurrent: session.id === viewer.sessionId,
      frozeWallet: session.id === guessingId,
    }));
  });

  http.handle(sessionRoutes.end, async ({ viewer, params, body }) => {
    const endsFreely = [viewer.sessionId, await guessingSession(context, viewer.id)];
    if (!endsFreely.includes(params.id)) await checkOwner(context, viewer, body);
    if ((await endFromHere(context, viewer.id, { only: params.id })) === 0) throw notFound();
    return {};
  });

  http.handle(sessionRoutes.endOthers, async ({ viewer, body }) => {
    await checkOwner(context, viewer, body);
    await endFromHere(context, viewer.id, { except: viewer.sessionId });
    return {};
  });
}
