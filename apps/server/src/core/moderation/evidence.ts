import type { TargetType } from '@lcs/contracts/api/content';
import type { Evidence } from '@lcs/contracts/api/moderation';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { APPEAL_DAYS } from '@lcs/contracts/rules/moderation';
import { maxBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { fromNow, type Clock } from '../../platform/clock';
import {
  COVER_PREFIX,
  FRAMES_FILE,
  HIGH_VIDEO_FILE,
  LOW_VIDEO_FILE,
  mediaFiles,
  PDF_FILE,
  PHOTO_FILE,
  POSTER_FILE,
  signedUrl,
} from '../media/public';

async function describeFiles(context: Context, id: string): Promise<Evidence> {
  const files = await mediaFiles(context, id);
  const names = files.map(({ name }) => name);
  const urlOf = (name: string): string | null =>
    names.includes(name) ? signedUrl(context, id, name) : null;
  const still = { id, posterUrl: null, framesUrl: null };
  if (names.includes(PHOTO_FILE)) return { ...still, kind: 'photo', url: urlOf(PHOTO_FILE) };
  if (names.includes(PDF_FILE)) return { ...still, kind: 'document', url: urlOf(PDF_FILE) };
  const covers = files.filter(({ name }) => name.startsWith(COVER_PREFIX));
  const shownCover = maxBy(covers, ({ changedAt }) => changedAt.getTime());
  return {
    id,
    kind: 'video',
    url: urlOf(HIGH_VIDEO_FILE) ?? urlOf(LOW_VIDEO_FILE),
    posterUrl: urlOf(shownCover?.name ?? POSTER_FILE),
    framesUrl: urlOf(FRAMES_FILE),
  };
}

/** An item's files by signed URLs, which still work while it is hidden or removed. */
export async function evidenceOf(context: Context, mediaIds: string[]): Promise<Evidence[]> {
  if (mediaIds.length === 0) return [];
  const kept = await context.db
    .selectFrom('media')
    .select('id')
    .where('id', 'in', mediaIds)
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .execute();
  return Promise.all(kept.map(({ id }) => describeFiles(context, id)));
}

/** For a purge: false while the row's case waits, or its removal is under appeal or still can be. */
export function needsNoJudging(
  clock: Clock,
  targetType: TargetType,
  idColumn: string,
): RawBuilder<boolean> {
  return sql<boolean>`not exists (
    select from moderation_cases c
    left join moderation_decisions d on d.case_id = c.id and d.revision = c.revision
    where c.target_type = ${targetType} and c.target_id = ${sql.ref(idColumn)}
      and (c.opened_at is not null or d.appeal_status = 'open' or (c.visibility = 'removed'
        and d.appeal_status is null and d.created_at > ${fromNow(clock, -APPEAL_DAYS * DAY_MS)})))`;
}
