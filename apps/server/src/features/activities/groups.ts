import { INTERESTS, type Interest } from '@lcs/contracts/api/identity';
import { activityRoutes, type Group } from '@lcs/contracts/api/activities';
import type { Page } from '@lcs/contracts/fields';
import { links } from '@lcs/contracts/links';
import { notFound } from '@lcs/contracts/refusal';
import type { QueryOf } from '@lcs/contracts/route';
import { partition } from 'es-toolkit';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { findUser, personIn } from '../../core/identity/public';
import {
  PUBLISHING_LIMIT,
  registerPosts,
  tellOfPost,
  visibleTo,
  type Posts,
} from '../../core/moderation/public';
import { createGroupRoom, isMember, joinRoom, membersOf } from '../../core/rooms/public';
import { paginate } from '../../platform/database/queries';
import { fromCursor, toCursor, type Place } from '../../platform/database/ranked';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';

const CREATE_LIMIT = { max: 10, perSec: 3600 };

type GroupRow = WithDates<Group>;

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

export async function tellGroupIsGone(
  context: Context,
  trx: Db,
  { id, name, ownerId, visibility }: Selectable<Tables['groups']>,
): Promise<void> {
  if (visibility === 'removed') return;
  await tellOfPost(context, trx, membersOf(trx, id), {
    kind: 'group_deleted',
    title: name,
    authorId: ownerId,
    link: links.activities(),
  });
}

export function registerGroups(context: Context): Posts<'groups'> {
  return registerPosts(context, {
    targetType: 'group',
    table: 'groups',
    author: 'ownerId',
    text: ({ name, description }) => `${name}\n${description}`.trim(),
    link: ({ id }) => links.activityGroup(id),
    async prepare(trx, { id, name }, before) {
      if (!before) await createGroupRoom(trx, id, name);
    },
    async onStored(trx, { id, ownerId }, before) {
      if (!before) await joinRoom(trx, id, ownerId);
    },
    async onWithdrawal(trx, group) {
      await tellGroupIsGone(context, trx, group);
    },
  });
}

export function handleGroups({ http, db }: Context, posts: Posts<'groups'>): void {
  http.handle(activityRoutes.groups, ({ viewer, query }) => listGroups(db, viewer.id, query));
  http.handle(activityRoutes.group, ({ viewer, params }) => findGroup(db, viewer.id, params.id));

  http.handle(
    activityRoutes.createGroup,
    async ({ viewer, body }) =>
      findGroup(db, viewer.id, await posts.publish({ ...body, ownerId: viewer.id })),
    { limit: CREATE_LIMIT },
  );

  http.handle(
    activityRoutes.editGroup,
    async ({ viewer, params: { id }, body }) => {
      await posts.edit(viewer.id, id, body);
      return findGroup(db, viewer.id, id);
    },
    PUBLISHING_LIMIT,
  );

  http.handle(activityRoutes.removeGroup, ({ viewer, params }) =>
    posts.withdraw(viewer.id, params.id),
  );
}
