import { COMMENTS_TOPIC, commentsUpdated } from '@lcs/contracts/api/comments';
import { FEED_TOPIC, videoRoutes, videosGone, videoUpdated } from '@lcs/contracts/api/videos';
import type { Context } from '../../context';
import { addComments } from './comments';
import { addCreators } from './creators';
import { readFeed } from './feed';
import { addGifts } from './gifts';
import { purgeDeleted, videoData } from './personalData';
import { addPublishing } from './publishing';
import { addReactions } from './reactions';
import { findVideo, toVideo } from './reading';
import { addReportables } from './reportables';
import { addTranscoding } from './transcoding/index';

export function videos(context: Context): void {
  const { http, db, hub, tasks, personalData } = context;
  hub.describe(videoUpdated, videosGone, commentsUpdated);
  // These topics carry only ids and counts, so anyone signed in may hear them.
  hub.allowTopic(FEED_TOPIC, () => true);
  hub.allowTopic(COMMENTS_TOPIC, () => true);

  http.handle(videoRoutes.feed, ({ viewer, query }) => readFeed(context, viewer.id, query));
  http.handle(videoRoutes.one, async ({ viewer, params }) =>
    toVideo(context, await findVideo(db, viewer, params.id)),
  );
  addPublishing(context);
  addReactions(context);
  addComments(context);
  addCreators(context);
  addGifts(context);
  addReportables(context);
  addTranscoding(context);

  personalData.push(videoData(context));
  tasks.sweep('deleted videos and comments', 3600, () => purgeDeleted(context));
}
