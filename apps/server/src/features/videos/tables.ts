import type { Visibility } from '@lcs/contracts/api/content';
import type { Video } from '@lcs/contracts/api/videos';
import type { Generated, GeneratedAlways } from 'kysely';

/** One playable size of a video. `name` is a file in the media's folder. */
export interface RenditionFile {
  name: string;
  width: number;
  height: number;
  /** Names its compressed start. This and its size are added soon after it is listed. */
  head?: string;
  bytes?: number;
}

interface KeptVideo {
  /** Rises with time, so that a list of them is in the order they were kept. */
  id: string;
  userId: string;
  videoId: string;
  createdAt: Date;
}

declare module '../../platform/database/tables' {
  interface Tables {
    videos: {
      id: string;
      authorId: string;
      mediaId: string;
      caption: string;
      search: string;
      topic: Video['topic'];
      city: Video['city'];
      status: Generated<Video['status']>;
      failure: Video['failure'];
      durationSec: Generated<number>;
      placeholder: string | null;
      /** The cover's file in the media's folder, and the moment that its author chose for it. */
      poster: Generated<string>;
      coverMs: number | null;
      /** Smallest first. Empty until the video can be played. */
      renditions: Generated<RenditionFile[]>;
      allowsComments: Generated<boolean>;
      likes: Generated<number>;
      views: Generated<number>;
      comments: Generated<number>;
      /** How many people it was shown to, and the percents of it that they watched, summed. */
      shown: Generated<number>;
      watched: Generated<number>;
      /** `shown`, up to the figure past which a video no longer counts as little seen. */
      exposure: GeneratedAlways<number>;
      /** The percent that people watch, drawn toward the usual one while few have seen it. */
      appeal: GeneratedAlways<number>;
      /** Removed only because its author is banned, so that lifting the ban brings it back. */
      isDownByBan: Generated<boolean>;
      hasHeads: Generated<boolean>;
      /** Made when it first goes live. Feeds are ordered and paged by it. */
      liveId: string | null;
      liveAt: Date | null;
      createdAt: Date;
      deletedAt: Date | null;
      /** Live and not deleted. */
      isListed: GeneratedAlways<boolean>;
    };
    videoLikes: KeptVideo;
    videoSaves: KeptVideo;
    videoViews: {
      userId: string;
      videoId: string;
      shownAt: Date;
      /** The most of it that they have watched. */
      percent: number;
      isCounted: boolean;
      isDismissed: Generated<boolean>;
    };
    videoGifts: { videoId: string; giftId: string; count: number };
    mutedCreators: { userId: string; creatorId: string; createdAt: Date };
    /** A page of For you as it was sent. Its id is the cursor of the next. */
    feedPages: {
      id: string;
      userId: string;
      previousId: string | null;
      videoIds: string[];
      createdAt: Date;
    };
    /** What has yet to be added to the counts of a video, its creator and their day. */
    countChanges: {
      creatorId: string;
      videoId: string | null;
      day: string | null;
      giftId: string | null;
      quantity: Generated<number>;
    } & Record<
      'likes' | 'views' | 'comments' | 'shown' | 'watched' | 'followers' | 'earned',
      Generated<number>
    >;
    creatorDays: { userId: string; day: string } & Record<
      'views' | 'shown' | 'watched' | 'earned',
      number
    >;
    videoComments: {
      id: string;
      videoId: string;
      parentId: string | null;
      authorId: string;
      replyToUserId: string | null;
      clientId: string | null;
      text: string;
      status: Generated<Visibility>;
      /** Its writer is banned, or they and the video's author have blocked one another. */
      isWithheld: Generated<boolean>;
      /** How many listed replies it has. */
      replies: Generated<number>;
      createdAt: Date;
      deletedAt: Date | null;
      isListed: GeneratedAlways<boolean>;
    };
    /** A banned person's follows are kept, but not counted. */
    follows: {
      followerId: string;
      creatorId: string;
      isCounted: Generated<boolean>;
      createdAt: Date;
    };
    creators: {
      userId: string;
      followers: number;
      videos: Generated<number>;
      likes: Generated<number>;
      searchName: Generated<string>;
    };
  }
}
