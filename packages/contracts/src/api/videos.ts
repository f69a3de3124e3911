import { z } from 'zod';
import {
  cityId,
  empty,
  id,
  moment,
  money,
  pageOf,
  pageQuery,
  person,
  searchQuery,
  text,
} from '../fields';
import type { Phrase } from '../messages/phrase';
import { route, serverEvent } from '../route';
import { VIDEO_FAILURES, videoCut } from './uploads';

export const MAX_CAPTION_LENGTH = 500;

export const VIDEO_TOPICS = {
  education: { en: 'Education', ar: 'تعليم' },
  religion: { en: 'Religion', ar: 'دين' },
  health: { en: 'Health', ar: 'صحة' },
  skills: { en: 'Skills', ar: 'مهارات' },
  community: { en: 'Community', ar: 'مجتمع' },
  culture: { en: 'Culture', ar: 'ثقافة وتراث' },
  business: { en: 'Business', ar: 'أعمال' },
  sports: { en: 'Sports', ar: 'رياضة' },
  other: { en: 'Other', ar: 'أخرى' },
} satisfies Record<string, Phrase>;
export type VideoTopic = keyof typeof VIDEO_TOPICS;
export const VIDEO_TOPIC_IDS = Object.keys(VIDEO_TOPICS) as [VideoTopic, ...VideoTopic[]];
export const videoTopic = z.enum(VIDEO_TOPIC_IDS);

export const videoStatus = z.enum(['processing', 'live', 'hidden', 'removed', 'failed']);
export type VideoStatus = z.infer<typeof videoStatus>;

export const rendition = z.object({
  url: z.string(),
  width: z.int(),
  height: z.int(),
  bytes: z.int().optional(),
  headUrl: z.string().optional().describe("The file's index and first frames, gzipped."),
});
export type Rendition = z.infer<typeof rendition>;

export const RANK_REASONS = [
  'topic',
  'creator',
  'following',
  'interest',
  'city',
  'popular',
  'recent',
  'discovery',
  'again',
] as const;
export type RankReason = (typeof RANK_REASONS)[number];

/** This much playing counts as a view. */
export const VIEW_MS = 2000;

export const video = z.object({
  id,
  authorId: id,
  author: person,
  caption: z.string(),
  topic: videoTopic,
  city: cityId.nullable().describe("The author's city when they posted it."),
  status: videoStatus,
  failure: z
    .enum(VIDEO_FAILURES)
    .nullable()
    .describe('Why it failed, as a key that clients translate.'),
  url: z.string().nullable().describe('The largest rendition. Signed unless the video is live.'),
  posterUrl: z.string().nullable(),
  coverMs: z.int().nullable().describe('The moment that its author chose as the cover, if any.'),
  placeholder: z.string().nullable().describe('A tiny picture to show until the poster loads.'),
  renditions: z.array(rendition).describe('Smallest first.'),
  durationSec: z.int(),
  likes: z.int(),
  views: z.int().describe('How many people have watched it, besides its author.'),
  comments: z.int(),
  allowsComments: z.boolean(),
  gifts: z.array(z.object({ giftId: id, count: z.int() })).describe('The most sent first.'),
  isLiked: z.boolean(),
  isSaved: z.boolean(),
  reason: z.enum(RANK_REASONS).optional().describe('Why For you chose it.'),
  isFollowing: z.boolean().describe('Whether the caller follows its author.'),
  createdAt: moment,
  liveAt: moment.nullable(),
});
export type Video = z.infer<typeof video>;

export const ownVideo = video.extend({ earned: money.describe('My share of its gifts.') });
export type OwnVideo = z.infer<typeof ownVideo>;

export const newVideo = videoCut.extend({
  mediaId: id,
  caption: text(MAX_CAPTION_LENGTH, 0),
  topic: videoTopic.optional(),
  allowsComments: z.boolean().optional(),
});

export const feedQuery = searchQuery.extend({
  city: cityId.optional(),
  topic: videoTopic.optional(),
  authorId: id.optional(),
  from: z.enum(['everyone', 'following', 'for_you', 'liked', 'saved']).optional(),
});
export type FeedQuery = z.infer<typeof feedQuery>;

export const videoRoutes = {
  create: route({
    method: 'POST',
    path: '/videos',
    summary: 'Post an uploaded video. It is `processing` until it can be played',
    body: newVideo,
    reply: video,
  }),
  feed: route({
    method: 'GET',
    path: '/videos',
    summary: 'Live videos: the latest first, ranked for me, or those that I liked or saved',
    query: feedQuery,
    reply: pageOf(video),
  }),
  mine: route({
    method: 'GET',
    path: '/videos/mine',
    summary: 'My videos in every status, with what their gifts earned',
    query: pageQuery,
    reply: pageOf(ownVideo),
  }),
  one: route({
    method: 'GET',
    path: '/videos/:id',
    summary: 'A live video. Its author and staff see it in any status',
    reply: video,
  }),
  update: route({
    method: 'PATCH',
    path: '/videos/:id',
    summary: 'Edit my video. A new caption is screened like a new post',
    body: newVideo
      .pick({ caption: true, topic: true, allowsComments: true, coverMs: true })
      .partial(),
    reply: video,
  }),
  remove: route({
    method: 'DELETE',
    path: '/videos/:id',
    summary: 'Delete my video',
    reply: empty,
  }),
  withdraw: route({
    method: 'DELETE',
    path: '/videos/uploads/:id',
    summary: 'Take back my upload by its media id, with its video if it was already posted',
    reply: empty,
  }),
  like: route({
    method: 'PUT',
    path: '/videos/:id/like',
    summary: 'Like a video, or take the like back',
    body: z.object({ isLiked: z.boolean() }),
    reply: video.pick({ isLiked: true, likes: true }),
  }),
  save: route({
    method: 'PUT',
    path: '/videos/:id/save',
    summary: 'Save a video for later, or stop keeping it. Nobody else sees this',
    body: z.object({ isSaved: z.boolean() }),
    reply: video.pick({ isSaved: true }),
  }),
  shared: route({
    method: 'GET',
    path: '/watch/:id',
    summary: 'A page that plays a live video, with a preview for messaging apps',
    isPublic: true,
    reply: z.unknown(),
    fileTypes: ['text/html'],
  }),
  view: route({
    method: 'POST',
    path: '/videos/:id/views',
    summary: `Say that I was shown a video. ${VIEW_MS} ms, or no figure, counts one view a person`,
    body: z.object({ watchedMs: z.number().min(0).optional() }).nullish(),
    reply: empty,
  }),
};

/** The socket topic that carries `video.gone`. */
export const FEED_TOPIC = 'videos';

export const videoUpdated = serverEvent({
  name: 'video.update',
  summary: 'One of my videos changed status',
  data: video.pick({ id: true, status: true }),
});

export const videosGone = serverEvent({
  name: 'video.gone',
  summary: `On the topic \`${FEED_TOPIC}\`: these videos were hidden, removed or deleted`,
  data: z.object({ ids: z.array(id) }),
});
