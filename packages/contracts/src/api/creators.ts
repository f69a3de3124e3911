import { z } from 'zod';
import { cityId, day, money, pageOf, person, searchQuery } from '../fields';
import { route, serverEvent } from '../route';

/** Keeps the following feed, which merges one short list per creator, fast. */
export const MAX_FOLLOWED = 1000;

export const creator = person.extend({
  city: cityId.nullable(),
  followers: z.int(),
  videos: z.int(),
  likes: z.int().describe('Of all their live videos.'),
  isFollowing: z.boolean(),
  isMuted: z.boolean(),
});
export type Creator = z.infer<typeof creator>;

export const STATS_DAYS = 7;

const figures = z.object({
  views: z.int(),
  percentWatched: z.int().nullable().describe('Of a video, on average. Null if none was shown.'),
  earned: money,
});
export const creatorWeek = figures.extend({
  days: z.array(figures.extend({ day })).describe('Oldest first, ending today.'),
});
export type CreatorWeek = z.infer<typeof creatorWeek>;

export const creatorRoutes = {
  search: route({
    method: 'GET',
    path: '/creators',
    summary: 'People with live videos, by name',
    query: searchQuery,
    reply: pageOf(creator),
  }),
  week: route({
    method: 'GET',
    path: '/creators/me/week',
    summary: `How my videos did in the last ${STATS_DAYS} days`,
    reply: creatorWeek,
  }),
  one: route({
    method: 'GET',
    path: '/creators/:id',
    summary: "A person's page in the video feed",
    reply: creator,
  }),
  follow: route({
    method: 'PUT',
    path: '/creators/:id/follow',
    summary: 'Follow a creator, or stop',
    body: z.object({ isFollowing: z.boolean() }),
    reply: creator,
  }),
};

export const creatorBlocked = serverEvent({
  name: 'creator.blocked',
  summary: 'I blocked this person, on this device or another, so their videos leave my feeds',
  data: person.pick({ id: true }),
});
