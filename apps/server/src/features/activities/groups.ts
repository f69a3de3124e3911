import { INTERESTS, type Interest } from '@lcs/contracts/api/identity';
import { activityRoutes, type Group } from '@lcs/contracts/api/activities';
import type { Page } from '@lcs/contracts/fields';
import { notFound } from '@lcs/contracts/refusal';
import type { QueryOf } from '@lcs/contracts/route';
import { partition } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { findUser, personIn } from '../../core/identity/public';
import { deleteOwnPost, publish, sentBefore, visibleTo } from '../../core/moderation/public';
import { createGroupRoom, isMember, joinRoom, leaveRoom } from '../../core/rooms/public';
import { paginate } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { fromCursor, toCursor, type Place } from './cursors';
import { GROUPS } from './tables';

const CREATE_LIMIT = { max: 10, perSec: 3600 };
const JOIN_LIMIT = { max: 60, perSec: 3600 };

type GroupRow = WithDates<Group>;

export function groupText({ name, description }: Pick<Group, 'name' | 'description'>): string {
  return `${name}\n${description}`.trim();
}

function groupsSeenBy(db: Db, viewerId: string): SelectQueryBuilder<Tables, 'groups', GroupRow> {
  const joined = isMember(viewerId, 'groups.id');
  return (
    db
      .selectFrom('groups')
      .selectAll()
      .select([personIn('groups.ownerId').as('owner'), joined.$castTo<boolean>().as('isMember')])
      // Blocking a group's founder must not trap a member in it.
      .where(
        sql<boolean>`(${visibleTo(viewerId, 'groups', 'ownerId')} or visibility = 'live' and ${joined})`,
      )
  );
}

export function findGroup(db: Db, viewerId: string, id: string): Promise<GroupRow> {
  return groupsSeenBy(db, viewerId).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

/** Pages through three bands in turn, each newest first. */
async function listGroups(
  db: Db,
  viewerId: string,
  { city, interest, cursor, limit }: QueryOf<typeof activityRoutes.groups>,
): Promise<Page<GroupRow>> {
  const { interests } = await findUser(db, viewerId);
  const seen = groupsSeenBy(db, viewerId);
  const all = interest ? seen.where('interest', '=', interest) : seen;
  const joined = isMember(viewerId, 'groups.id');
  const others = (city ? all.where('city', '=', city) : all).where((eb) => eb.not(joined));
  // The planner would read every group to find that a band is empty.
  const among = (some: Interest[]): typeof others =>
    some.length > 0 ? others.where('interest', 'in', some) : others.where(sql.lit(false));
  const byLiking = partition(interest ? [interest] : INTERESTS, (each) => interests.includes(each));
  const bands = [all.where(joined), ...byLiking.map(among)];

  const after = fromCursor(cursor);
  const found: (GroupRow & Place)[] = [];
  for (const [rank, band] of bands.entries()) {
    if (found.length > limit || rank < (after?.rank ?? 0)) continue;
    const page = await paginate(band, {
      cursor: rank === after?.rank ? after.id : undefined,
      limit: limit + 1,
    });
    found.push(...page.items.map((group) => ({ ...group, rank })));
  }
  const items = found.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && found.length > limit ? toCursor(last) : null };
}

export function handleGroups(context: Context): void {
  const { http, db } = context;

  http.handle(activityRoutes.groups, ({ viewer, query }) => listGroups(db, viewer.id, query));
  http.handle(activityRoutes.group, ({ viewer, params }) => findGroup(db, viewer.id, params.id));

  http.handle(
    activityRoutes.createGroup,
    async ({ viewer: { id: authorId }, body }) => {
      const findSent = sentBefore(GROUPS, authorId, body.clientId);
      const draft = { targetType: 'group', authorId, text: groupText(body), findSent } as const;
      const id = await publish(context, draft, async (trx, row) => {
        await createGroupRoom(trx, row.id, body.name);
        await trx
          .insertInto('groups')
          .values({ ...body, ...row, ownerId: authorId })
          .execute();
        await joinRoom(trx, row.id, authorId);
      });
      return findGroup(db, authorId, id);
    },
    { limit: CREATE_LIMIT },
  );

  http.handle(activityRoutes.removeGroup, ({ viewer, params }) =>
    deleteOwnPost(db, GROUPS, params.id, viewer.id),
  );

  http.handle(
    activityRoutes.join,
    async ({ viewer, params }) => {
      await findGroup(db, viewer.id, params.id);
      await joinRoom(db, params.id, viewer.id);
      return findGroup(db, viewer.id, params.id);
    },
    { limit: JOIN_LIMIT },
  );

  http.handle(activityRoutes.leave, async ({ viewer, params }) => {
    const group = await findGroup(db, viewer.id, params.id);
    await leaveRoom(db, params.id, viewer.id);
    // Not read again: whoever has blocked its founder can no longer see it.
    return { ...group, isMember: false, memberCount: group.memberCount - Number(group.isMember) };
  });
}
