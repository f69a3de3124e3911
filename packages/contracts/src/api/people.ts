import { z } from 'zod';
import { cityId, empty, moment, pageOf, pageQuery, person } from '../fields';
import { route } from '../route';

export const publicProfile = person.extend({
  city: cityId.nullable(),
  isVerified: z.boolean(),
  joinedAt: moment,
  isBlocked: z.boolean().describe('I have blocked them.'),
  isReachable: z.boolean().describe('Neither of us has blocked the other.'),
});
export type PublicProfile = z.infer<typeof publicProfile>;

export const peopleRoutes = {
  profile: route({
    method: 'GET',
    path: '/people/:id',
    summary: 'What anyone may see of a person',
    reply: publicProfile,
  }),
  blocked: route({
    method: 'GET',
    path: '/blocks',
    summary: 'The people I have blocked',
    query: pageQuery,
    reply: pageOf(person.extend({ blockedAt: moment })),
  }),
  block: route({
    method: 'PUT',
    path: '/blocks/:id',
    summary: 'Block a person. They are not told',
    reply: empty,
  }),
  unblock: route({
    method: 'DELETE',
    path: '/blocks/:id',
    summary: 'Lift my block on a person',
    reply: empty,
  }),
};
