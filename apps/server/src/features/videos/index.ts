import { FEED_TOPIC, videoRoutes, videosGone, videoUpdated } from '@lcs/contracts/api/videos';
import type { Context } from '../../context';
import { readFeed } from './feed';
import { setVideoVisibility } from './lifecycle';
import { addPosting } from './posting';
import { findVideo, toVideo } from './reading';

export function videos(context: Context): void {
  const { http, db, hub, reportables } = context;
  hub.describe(videoUpdated, videosGone);
  hub.allowTopic(FEED_TOPIC, () => true);
  addPosting(context);

  http.handle(videoRoutes.feed, ({ viewer, query }) => readFeed(context, viewer.id, query));
  http.handle(videoRoutes.one, async ({ viewer, params }) =>
    toVideo(context, await findVideo(db, viewer, params.id)),
  );

  reportables.set('video', {
    async describe(reader, id, reporterId) {
      const video = await reader
        .selectFrom('videos')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      // Whoever had it on screen may still report it just after others hid it.
      if (!video || (reporterId && (!video.liveId || video.deletedAt))) return undefined;
      const { authorId, caption, mediaId } = video;
      return { authorId, text: caption, mediaIds: [mediaId], link: `/videos/${id}` };
    },
    setVisibility: (trx, id, visibility) => setVideoVisibility(context, trx, id, visibility),
  });
}
