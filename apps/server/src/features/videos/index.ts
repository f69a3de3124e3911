import { COMMENTS_TOPIC, commentsUpdated } from '@lcs/contracts/api/comments';
import { FEED_TOPIC, videoRoutes, videosGone, videoUpdated } from '@lcs/contracts/api/videos';
import type { Context } from '../../context';
import { addComments } from './comments';
import { foldCounts, FOLD_EVERY_SEC } from './counts';
import { addCreators } from './creators';
import { readFeed } from './feed';
import { addSteering } from './forYou/steering';
import { addGifts } from './gifts';
import { HEADS_EVERY_SEC, makeHeads } from './heads';
import { addKeeping } from './kept';
import { addPartings } from './partings';
import { purgeDeleted, videoData } from './personalData';
import { addPublishing } from './publishing';
import { findVideo, toVideo } from './reading';
import { addReportables } from './reportables';
import { addSharedPage } from './sharedPage';
import { addTranscoding } from './transcoding/index';
import { addViews } from './views';
import { addWeek } from './week';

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
  addKeeping(context);
  addViews(context);
  addSteering(context);
  addPartings(context);
  addSharedPage(context);
  addWeek(context);
  addComments(context);
  addCreators(context);
  addGifts(context);
  addReportables(context);
  addTranscoding(context);

  personalData.push(videoData(context));
  tasks.sweep('video counts', FOLD_EVERY_SEC, () => foldCounts(context));
  tasks.sweep('video heads', HEADS_EVERY_SEC, () => makeHeads(context));
  tasks.sweep('deleted videos and comments', 3600, () => purgeDeleted(context));
}
