import { z } from 'zod';
import { cityId, person } from '../fields';
import { route } from '../route';

/** Keeps the following feed, which merges one short list per creator, fast. */
export const MAX_FOLLOWED = 1000;

export const creator = person.extend({
  city: cityId.nullable(),
  followers: z.int(),
  videos: z.int(),
  likes: z.int().describe('Of all their live videos.'),
  isFollowing: z.boolean(),
});
export type Creator = z.infer<typeof creator>;

export const creatorRoutes = {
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
