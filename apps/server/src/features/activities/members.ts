import { activityRoutes, type Group } from '@lcs/contracts/api/activities';
import { links } from '@lcs/contracts/links';
import { Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { personIn } from '../../core/identity/public';
import { tellOfPost, type Posts } from '../../core/moderation/public';
import { joinRoom, leaveRoom, membersOf } from '../../core/rooms/public';
import { lockName, mapPage, paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { findGroup } from './groups';

const JOIN_LIMIT = { max: 60, perSec: 3600 };

async function findOwnGroup(db: Db, founderId: string, id: string): Promise<WithDates<Group>> {
  const group = await findGroup(db, founderId, id);
  if (group.owner.id !== founderId) throw new Refusal('forbidden');
  return group;
}

export function handleMembers(context: Context, groups: Posts<'groups'>): void {
  const { http, db } = context;

  /** So that someone who joins as they are removed cannot end up inside. */
  function inTurn<Result>(
    groupId: string,
    userId: string,
    act: (trx: Db) => Promise<Result>,
  ): Promise<Result> {
    return db.transaction().execute(async (trx) => {
      await lockName(trx, `member:${groupId}:${userId}`);
      await groups.hold(trx, groupId);
      return act(trx);
    });
  }

  http.handle(
    activityRoutes.join,
    ({ viewer: { id: userId }, params: { id: groupId } }) =>
      inTurn(groupId, userId, async (trx) => {
        await findGroup(trx, userId, groupId);
        const removal = trx
          .selectFrom('removedMembers')
          .selectAll()
          .where((eb) => eb.and({ groupId, userId }));
        if (await removal.executeTakeFirst()) throw new Refusal('removed_from_group');
        await joinRoom(trx, groupId, userId);
        return findGroup(trx, userId, groupId);
      }),
    { limit: JOIN_LIMIT },
  );

  http.handle(activityRoutes.leave, ({ viewer, params: { id } }) =>
    inTurn(id, viewer.id, async (trx) => {
      const group = await findGroup(trx, viewer.id, id);
      if (group.owner.id === viewer.id) throw new Refusal('founder_stays');
      await leaveRoom(context, trx, id, viewer.id);
      // Not read again: whoever has blocked its founder can no longer see it.
      return { ...group, isMember: false, memberCount: group.memberCount - Number(group.isMember) };
    }),
  );

  http.handle(activityRoutes.members, async ({ viewer, params: { id }, query }) => {
    await findOwnGroup(db, viewer.id, id);
    const removed = db.selectFrom('removedMembers').select('userId').where('groupId', '=', id);
    const people = db
      .selectFrom('users')
      .select(['id', personIn('users.id').as('person')])
      .where('id', 'in', query.removed ? removed : membersOf(db, id))
      .where('id', '!=', viewer.id)
      .where('status', '=', 'active');
    return mapPage(await paginate(people, query), ({ person }) => person);
  });

  http.handle(activityRoutes.removeMember, ({ viewer, params: { id: groupId, userId } }) =>
    inTurn(groupId, userId, async (trx) => {
      const { name } = await findOwnGroup(trx, viewer.id, groupId);
      if (userId === viewer.id) throw new Refusal('founder_stays');
      const member = membersOf(trx, groupId).where('userId', '=', userId);
      if (!(await member.executeTakeFirst())) return {};
      await tellOfPost(context, trx, member, {
        kind: 'member_removed',
        title: name,
        authorId: viewer.id,
        link: links.activityGroup(groupId),
      });
      await leaveRoom(context, trx, groupId, userId);
      await trx.insertInto('removedMembers').values({ groupId, userId }).execute();
      return {};
    }),
  );

  http.handle(activityRoutes.readmit, async ({ viewer, params: { id: groupId, userId } }) => {
    await findOwnGroup(db, viewer.id, groupId);
    await db
      .deleteFrom('removedMembers')
      .where((eb) => eb.and({ groupId, userId }))
      .execute();
    return {};
  });
}
