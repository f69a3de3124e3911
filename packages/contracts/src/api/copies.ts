import { z } from 'zod';
import { id, moment, person } from '../fields';
import { route } from '../route';
import { evidence } from './moderation';

/** A removed video that another was found to be a copy of. */
export const original = z.object({
  id,
  author: person.nullable().describe('Null once the video has been erased.'),
  isRemoved: z.boolean().describe('False when it has been restored since.'),
  removal: z.object({ reason: z.string(), createdAt: moment }).nullable(),
  evidence: evidence.nullable().describe('Null once its files have been deleted.'),
});
export type Original = z.infer<typeof original>;

export const copyRoutes = {
  originals: route({
    method: 'GET',
    path: '/staff/moderation/videos/:id/originals',
    desks: ['moderation'],
    summary: 'The removed videos that this one looks like a copy of',
    reply: z.object({ originals: z.array(original) }),
  }),
};
