import { z } from 'zod';
import { cityId, empty, id, moment, pageOf, pageQuery, person, text } from '../fields';
import { route } from '../route';
import { visibility } from './content';

export const MAX_BIO_LENGTH = 160;

/** Each is reported by its id, as an `introduction`. Only its owner sees one that is not live. */
const part = z.object({ id, visibility });
export const introduction = z.object({
  photo: part.extend({ url: z.string() }).nullable(),
  bio: part.extend({ text: z.string() }).nullable(),
});
export type Introduction = z.infer<typeof introduction>;

export const introductionChange = z.object({
  bio: text(MAX_BIO_LENGTH, 0).optional().describe('Empty, it removes the bio.'),
  photoId: id.nullish().describe('An upload with the purpose `avatar`. Null removes the photo.'),
});
export type IntroductionChange = z.infer<typeof introductionChange>;

export const publicProfile = person.extend({
  ...introduction.shape,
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
  introduce: route({
    method: 'PATCH',
    path: '/me/introduction',
    summary: 'Change my profile photo or my bio',
    body: introductionChange,
    reply: introduction,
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
