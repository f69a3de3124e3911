import { json } from 'node:stream/consumers';
import type { TargetType, Visibility } from '@lcs/contracts/api/content';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import type { PersonalData } from '../core/identity/personalDataRegistry';
import type { Actor } from '../demo/cast';
import { sectionJson } from '../features/privacy/sectionJson';
import type { World } from './world';

export async function moderate(
  { context }: World,
  type: TargetType,
  id: string,
  visibility: Visibility,
): Promise<void> {
  await context.reportables.get(type)?.setVisibility(context.db, id, visibility);
}

export async function block({ context, now }: World, one: Actor, other: Actor): Promise<void> {
  await context.db
    .insertInto('blocks')
    .values({ blockerId: one.user.id, blockedId: other.user.id, createdAt: now })
    .execute();
}

export function personalData({ context }: World, section: string): Required<PersonalData> {
  return context.personalData.find((entry) => entry.section === section) as Required<PersonalData>;
}

export function idsOf({ items }: { items: { id: string }[] }): string[] {
  return items.map(({ id }) => id);
}

/** One section of a user's export, as its file holds it. */
export function exported(world: World, section: string, userId: string): Promise<unknown> {
  return world.context.db
    .transaction()
    .execute(async (trx) =>
      json(sectionJson(trx, await personalData(world, section).export(trx, userId))),
    );
}

/** What a person has been told of these kinds, newest first. */
export async function toldTo(actor: Actor, kinds: RegExp): Promise<object[]> {
  const { items } = await actor.call(noticeRoutes.list);
  return items
    .filter(({ kind }) => kinds.test(kind))
    .map(({ kind, params }) => ({ kind, post: params.post }));
}
