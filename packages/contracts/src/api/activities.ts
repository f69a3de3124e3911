import { z } from 'zod';
import { cityId, empty, id, moment, pageOf, pageQuery, person, text, typedMoment } from '../fields';
import { route } from '../route';
import { interest } from './identity';
import { visibility } from './content';
import { draftFields, rankedCursor } from './posts';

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
  goingCount: z.int(),
  isGoing: z.boolean(),
  visibility,
});
export type GroupEvent = z.infer<typeof groupEvent>;

const rankedPageQuery = pageQuery.extend({ cursor: rankedCursor.optional() });

export const groupFields = z.object({
  name: text(60),
  interest,
  city: cityId,
  description: text(500, 0),
});

export const eventFields = z.object({ title: text(100), startsAt: typedMoment, place: text(120) });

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
    body: groupFields.extend({
      description: groupFields.shape.description.default(''),
      ...draftFields,
    }),
    reply: group,
  }),
  editGroup: route({
    method: 'PATCH',
    path: '/groups/:id',
    summary: 'Edit a group that I founded',
    body: groupFields.partial(),
    reply: group,
  }),
  group: route({ method: 'GET', path: '/groups/:id', summary: 'One group', reply: group }),
  removeGroup: route({
    method: 'DELETE',
    path: '/groups/:id',
    summary: 'Delete a group that I founded, with its events, close its room and tell its members',
    reply: empty,
  }),
  join: route({ method: 'POST', path: '/groups/:id/join', summary: 'Join a group', reply: group }),
  leave: route({
    method: 'POST',
    path: '/groups/:id/leave',
    summary: 'Leave a group, its room and its events. Its founder cannot',
    reply: group,
  }),
  members: route({
    method: 'GET',
    path: '/groups/:id/members',
    summary: 'The other members of a group that I founded or, with `removed`, those whom I removed',
    query: pageQuery.extend({ removed: z.stringbool().default(false) }),
    reply: pageOf(person),
  }),
  removeMember: route({
    method: 'DELETE',
    path: '/groups/:id/members/:userId',
    summary: 'Remove a member from a group that I founded. They cannot join again by themselves',
    reply: empty,
  }),
  readmit: route({
    method: 'POST',
    path: '/groups/:id/members/:userId/readmit',
    summary: 'Let someone whom I removed join again',
    reply: empty,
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
    summary: 'Add an event to a group that I joined, and tell its members',
    body: eventFields.extend(draftFields),
    reply: groupEvent,
  }),
  event: route({
    method: 'GET',
    path: '/groups/events/:id',
    summary: 'One event',
    reply: groupEvent,
  }),
  editEvent: route({
    method: 'PATCH',
    path: '/groups/events/:id',
    summary: 'Edit my event. Those who are going hear of a new time or place',
    body: eventFields.partial(),
    reply: groupEvent,
  }),
  joinEvent: route({
    method: 'POST',
    path: '/groups/events/:id/join',
    summary: 'Say that I am going to an event of a group that I joined',
    reply: groupEvent,
  }),
  leaveEvent: route({
    method: 'POST',
    path: '/groups/events/:id/leave',
    summary: 'Say that I am no longer going',
    reply: groupEvent,
  }),
  removeEvent: route({
    method: 'DELETE',
    path: '/groups/events/:id',
    summary: 'Delete my event, or any event of a group that I founded',
    reply: empty,
  }),
};
