import { MODERATION_PATH, moderationRoutes } from '@lcs/contracts/api/moderation';
import type { Target } from '@lcs/contracts/api/reports';
import { links } from '@lcs/contracts/links';
import { notFound } from '@lcs/contracts/refusal';
import { GRAVITY, isAboutPerson, type Ground } from '@lcs/contracts/rules/moderation';
import type { Selectable, Updateable } from 'kysely';
import type { Context } from '../../context';
import { lockName } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { staffRefresh } from '../../platform/realtime/frames';
import { notify } from '../notices/public';
import { textKeyOf } from './floods/textKey';
import type { ContentSummary } from './reportable';

export type CaseRow = Selectable<Tables['moderationCases']>;
type CaseChange = Updateable<Tables['moderationCases']>;

export function findCase(db: Db, { targetType, targetId }: Target): Promise<CaseRow | undefined> {
  return db
    .selectFrom('moderationCases')
    .selectAll()
    .where((eb) => eb.and({ targetType, targetId }))
    .executeTakeFirst();
}

/** Everything that changes a case takes this lock, which works before the case exists. */
export async function lockCase(trx: Db, target: Target): Promise<CaseRow | undefined> {
  await lockName(trx, `case:${target.targetType}:${target.targetId}`);
  return findCase(trx, target);
}

export async function describeTarget(
  { reportables }: Context,
  db: Db,
  { targetType, targetId }: Target,
  reporterId?: string,
): Promise<ContentSummary | undefined> {
  return reportables.get(targetType)?.describe(db, targetId, reporterId);
}

export async function checksumsOf(db: Db, mediaIds: string[]): Promise<string[]> {
  if (mediaIds.length === 0) return [];
  const files = await db.selectFrom('media').select('sha256').where('id', 'in', mediaIds).execute();
  return files.map((file) => file.sha256);
}

/** The item's case, made if need be. Until it is open, it takes a fresh copy of the item. */
export async function caseFor(
  trx: Db,
  { targetType, targetId }: Target,
  { authorId, text, link, mediaIds }: ContentSummary,
): Promise<CaseRow> {
  const existing = await lockCase(trx, { targetType, targetId });
  if (existing?.openedAt || existing?.visibility === 'removed') return existing;
  const textKey = mediaIds.length > 0 || isAboutPerson(targetType) ? null : textKeyOf(text);
  const copy = { text, link, textKey, checksums: await checksumsOf(trx, mediaIds) };
  return trx
    .insertInto('moderationCases')
    .values({ id: newId(), targetType, targetId, authorId, ...copy })
    .onConflict((conflict) => conflict.columns(['targetType', 'targetId']).doUpdateSet(copy))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The locked case of an item, even one that no longer exists. */
export async function caseToDecide(
  context: Context,
  trx: Db,
  target: Target,
): Promise<CaseRow | undefined> {
  const known = await lockCase(trx, target);
  const summary = await describeTarget(context, trx, target);
  return summary ? caseFor(trx, target, summary) : known;
}

export async function lockCaseById(trx: Db, id: string): Promise<CaseRow> {
  const one = trx.selectFrom('moderationCases').selectAll().where('id', '=', id);
  await lockCase(trx, await one.executeTakeFirstOrThrow(notFound));
  return one.executeTakeFirstOrThrow();
}

export async function isDeleted(context: Context, db: Db, target: Target): Promise<boolean> {
  if (isAboutPerson(target.targetType)) return false;
  const summary = await describeTarget(context, db, target);
  return !summary || summary.isDeleted === true;
}

export function refreshConsole({ bus }: Context, db: Db): Promise<void> {
  return bus.send(db, [staffRefresh({ ...moderationRoutes.queue, path: MODERATION_PATH })]);
}

/** An operator may already be reading the case of an item whose files were still being made. */
export async function showNewEvidence(context: Context, target: Target): Promise<void> {
  if (await findCase(context.db, target)) await refreshConsole(context, context.db);
}

/** For a batch, which refreshes the console once for all its cases. */
export async function writeCase(trx: Db, { id }: CaseRow, change: CaseChange): Promise<void> {
  await trx.updateTable('moderationCases').set(change).where('id', '=', id).execute();
}

export async function changeCase(
  context: Context,
  trx: Db,
  item: CaseRow,
  change: CaseChange,
): Promise<void> {
  await writeCase(trx, item, change);
  await refreshConsole(context, trx);
}

/** Puts a case in the queue, or moves it up for a graver ground. */
export function enqueue(
  context: Context,
  trx: Db,
  item: CaseRow,
  ground: Ground,
  change: CaseChange,
): Promise<void> {
  return changeCase(context, trx, item, {
    openedAt: item.openedAt ?? context.clock.now(),
    grounds: [...new Set([...item.grounds, ground])].sort((a, b) => GRAVITY[b] - GRAVITY[a]),
    gravity: Math.max(item.gravity, GRAVITY[ground]),
    ...change,
  });
}

export function tellHidden(context: Context, trx: Db, { authorId }: CaseRow): Promise<void> {
  return notify(context, trx, {
    userId: authorId,
    kind: 'content_hidden',
    link: links.decisions(),
  });
}
