import { peopleRoutes } from '@lcs/contracts/api/people';
import { notFound } from '@lcs/contracts/refusal';
import { isBan } from '@lcs/contracts/rules/moderation';
import type { Context } from '../../context';
import { findUser } from '../../core/identity/public';
import { addIntroductions, readIntroduction } from './introductions';

export function people(context: Context): void {
  const { http, db } = context;
  addIntroductions(context);
  http.handle(peopleRoutes.profile, async ({ viewer, params }) => {
    const { id, name, photoUrl, city, status, kycStatus, createdAt, suspendedUntil } =
      await findUser(db, params.id);
    if (status !== 'active' || (isBan(suspendedUntil) && id !== viewer.id)) throw notFound();
    const blocks = await db
      .selectFrom('blocks')
      .select('blockerId')
      .where(({ or, and }) =>
        or([
          and({ blockerId: viewer.id, blockedId: id }),
          and({ blockerId: id, blockedId: viewer.id }),
        ]),
      )
      .execute();
    return {
      id,
      name,
      photoUrl,
      ...(await readIntroduction(context, db, id, id === viewer.id)),
      city,
      isVerified: kycStatus === 'verified',
      joinedAt: createdAt,
      isBlocked: blocks.some(({ blockerId }) => blockerId === viewer.id),
      isReachable: blocks.length === 0,
    };
  });
}
