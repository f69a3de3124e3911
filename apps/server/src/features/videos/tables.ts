import type { Visibility } from '@lcs/contracts/api/content';
import type { Video } from '@lcs/contracts/api/videos';
import type { Generated, GeneratedAlways } from 'kysely';

/** One playable size of a video. `name` is a file in the media's folder. */
export interface RenditionFile {
  name: string;
  width: number;
  height: number;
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
      /** Smallest first. Empty until the video can be played. */
      renditions: Generated<RenditionFile[]>;
      allowsComments: Generated<boolean>;
      likes: Generated<number>;
      views: Generated<number>;
      comments: Generated<number>;
      /** Made when it first goes live. Feeds are ordered and paged by it. */
      liveId: string | null;
      liveAt: Date | null;
      createdAt: Date;
      deletedAt: Date | null;
      /** Live and not deleted. */
      isListed: GeneratedAlways<boolean>;
    };
    videoLikes: { userId: string; videoId: string; createdAt: Date };
    videoViews: { userId: string; videoId: string };
    videoComments: {
      id: string;
      videoId: string;
      parentId: string | null;
      authorId: string;
      replyToUserId: string | null;
      clientId: string | null;
      text: string;
      status: Generated<Visibility>;
      /** How many listed replies it has. */
      replies: Generated<number>;
      createdAt: Date;
      deletedAt: Date | null;
      isListed: GeneratedAlways<boolean>;
    };
    follows: { followerId: string; creatorId: string; createdAt: Date };
    creators: {
      userId: string;
      followers: number;
      videos: Generated<number>;
      likes: Generated<number>;
    };
  }
}
