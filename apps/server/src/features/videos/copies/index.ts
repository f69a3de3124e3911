import { copyRoutes, type Original } from '@lcs/contracts/api/copies';
import type { Context } from '../../../context';
import { personIn } from '../../../core/identity/public';
import { evidenceOf, lastRemovalOf } from '../../../core/moderation/public';
import type { WithDates } from '../../../platform/http/handler';
import { COPY_SEARCHES, queueCopiesOf } from './matching';
import { fingerprintStoredVideos, forgetGoneVideos } from './stored';

const ORIGINALS_SHOWN = 3;
const STORED_SWEEP_SEC = 20;
const GONE_SWEEP_SEC = 3600;

async function originalsOf(context: Context, videoId: string): Promise<WithDates<Original>[]> {
  const { db } = context;
  const originals = await db
    .selectFrom('videoCopies')
    .innerJoin('fingerprints', 'fingerprints.videoId', 'originalId')
    .leftJoin('videos', 'videos.id', 'originalId')
    .select(['originalId as id', 'isRemoved', 'mediaId', personIn('videos.authorId').as('author')])
    .where('videoCopies.videoId', '=', videoId)
    .orderBy('isRemoved', 'desc')
    .orderBy('originalId')
    .limit(ORIGINALS_SHOWN)
    .execute();
  return Promise.all(
    originals.map(async ({ mediaId, ...original }) => ({
      ...original,
      removal: await lastRemovalOf(db, { targetType: 'video', targetId: original.id }),
      evidence: (await evidenceOf(context, mediaId ? [mediaId] : []))[0] ?? null,
    })),
  );
}

export function addCopies(context: Context, stopping: AbortSignal): void {
  const { http, tasks } = context;
  http.handle(copyRoutes.originals, async ({ params }) => ({
    originals: await originalsOf(context, params.id),
  }));
  tasks.work(COPY_SEARCHES, ({ videoId }) => queueCopiesOf(context, videoId));
  tasks.sweep(
    'videos without a fingerprint',
    STORED_SWEEP_SEC,
    () => fingerprintStoredVideos(context, stopping),
    'worker',
  );
  tasks.sweep('fingerprints of gone videos', GONE_SWEEP_SEC, () => forgetGoneVideos(context));
}
