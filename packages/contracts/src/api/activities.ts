import { z } from 'zod';
import { cityId, empty, id, moment, pageOf, pageQuery, person, text, typedMoment } from '../fields';
import { route } from '../route';
import { interest } from './identity';
import { visibility } from './content';
import { clientId } from './posts';

export const group = z.object({
  id: id.describe("Also the id of the group's room."),
  owner: person,
  interest,
  city: cityId,
  name: z.string(),
  description: z.string(),
  memberCount: z.int(),
  isMember: z.boolean(),
  visibility,
  createdAt: moment,
});
export type Group = z.infer<typeof group>;

export const groupEvent = z.object({
  id,
  groupId: id,
  author: person,
  title: z.string(),
  startsAt: moment,
  place: z.string(),
  visibility,
});
export type GroupEvent = z.infer<typeof groupEvent>;

/** The cursor is `RANK_ID`, so it keeps its place when its row is deleted or changes rank. */
const rankedPageQuery = pageQuery.extend({
  cursor: z
    .string()
    .regex(/^\d{1,14}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
    .optional(),
});

export const activityRoutes = {
  groups: route({
    method: 'GET',
    path: '/groups',
    summary: "Groups that I joined, then a city's groups of my interests, then its others",
    query: rankedPageQuery.extend({ city: cityId.optional(), interest: interest.optional() }),
    reply: pageOf(group),
  }),
  createGroup: route({
    method: 'POST',
    path: '/groups',
    summary: 'Start a group, as its first member',
    body: z.object({
      name: text(60),
      interest,
      city: cityId,
      description: text(500, 0).default(''),
      clientId,
    }),
    reply: group,
  }),
  group: route({ method: 'GET', path: '/groups/:id', summary: 'One group', reply: group }),
  removeGroup: route({
    method: 'DELETE',
    path: '/groups/:id',
    summary: 'Delete a group that I founded, with its events, and close its room',
    reply: empty,
  }),
  join: route({ method: 'POST', path: '/groups/:id/join', summary: 'Join a group', reply: group }),
  leave: route({
    method: 'POST',
    path: '/groups/:id/leave',
    summary: 'Leave a group and its room',
    reply: group,
  }),
  events: route({
    method: 'GET',
    path: '/groups/:id/events',
    summary: "A group's coming events, soonest first",
    query: rankedPageQuery,
    reply: pageOf(groupEvent),
  }),
  createEvent: route({
    method: 'POST',
    path: '/groups/:id/events',
    summary: 'Add an event to a group that I joined',
    body: z.object({ title: text(100), startsAt: typedMoment, place: text(120), clientId }),
    reply: groupEvent,
  }),
  removeEvent: route({
    method: 'DELETE',
    path: '/groups/events/:id',
    summary: 'Delete my event',
    reply: empty,
  }),
};
