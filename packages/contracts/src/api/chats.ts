import { z } from 'zod';
import { cityId, empty, id, moment, pageOf, pageQuery, person, text } from '../fields';
import { route, serverEvent } from '../route';
import { interest } from './identity';
import { MAX_UNREAD_COUNT } from './notices';

export const MAX_MESSAGE_LENGTH = 1000;

export const message = z.object({
  id,
  roomId: id,
  clientId: id.nullable().describe("The id that the sender's phone gave it."),
  sender: person,
  text: z.string(),
  image: z.object({ url: z.string(), thumbnailUrl: z.string() }).nullable(),
  giftId: z.string().nullable(),
  createdAt: moment,
});
export type Message = z.infer<typeof message>;

export const room = z.object({
  id,
  type: z.enum(['public', 'private', 'group']).describe('A group and its room share one id.'),
  city: cityId.nullable(),
  topic: interest.nullable(),
  name: z.string().nullable().describe("A group's name."),
  other: person.nullable().describe('Who a private chat is with.'),
  isReachable: z
    .boolean()
    .describe('False in a private chat after a block, or once the other account is deleted.'),
  unread: z.int().describe(`Up to ${MAX_UNREAD_COUNT}; 0 in a public room that I never opened.`),
  lastMessage: message.nullable(),
});
export type Room = z.infer<typeof room>;

/** The socket topic that carries a public or group room's events. */
export const ROOM_TOPIC = 'room';

export function roomTopic(roomId: string): string {
  return `${ROOM_TOPIC}:${roomId}`;
}

export const chatRoutes = {
  mine: route({
    method: 'GET',
    path: '/rooms',
    summary:
      'My private chats, group rooms and the public rooms I wrote in, the most recently active first',
    query: pageQuery,
    reply: pageOf(room),
  }),
  public: route({
    method: 'GET',
    path: '/rooms/public',
    summary: "A city's room, or every city's, followed by the topic rooms",
    query: pageQuery.extend({ city: cityId.optional() }),
    reply: pageOf(room),
  }),
  unread: route({
    method: 'GET',
    path: '/rooms/unread',
    summary: `How many of my private chats and group rooms hold unread messages, up to ${MAX_UNREAD_COUNT}`,
    reply: z.object({ count: z.int() }),
  }),
  openPrivate: route({
    method: 'POST',
    path: '/rooms/private',
    summary: 'My private chat with a person, the same one every time',
    body: z.object({ userId: id }),
    reply: room,
  }),
  room: route({ method: 'GET', path: '/rooms/:id', summary: 'One room', reply: room }),
  messages: route({
    method: 'GET',
    path: '/rooms/:id/messages',
    summary: "A room's messages, newest first",
    query: pageQuery,
    reply: pageOf(message),
  }),
  send: route({
    method: 'POST',
    path: '/rooms/:id/messages',
    summary: 'Send text or, in a private chat, an image. A repeated `clientId` returns the first',
    body: z
      .object({
        clientId: id.optional(),
        text: text(MAX_MESSAGE_LENGTH, 0).default(''),
        mediaId: id.optional(),
      })
      .refine((body) => body.text || body.mediaId, { path: ['text'], message: 'required' }),
    reply: message,
  }),
  takeBack: route({
    method: 'DELETE',
    path: '/rooms/messages/:id',
    summary: 'Take back a message of mine, for everyone. A gift stays',
    reply: empty,
  }),
  markRead: route({
    method: 'POST',
    path: '/rooms/:id/read',
    summary: "Mark a room's messages as read, up to and including one",
    body: z.object({ upTo: id }),
    reply: empty,
  }),
};

export const messageArrived = serverEvent({
  name: 'message',
  summary: `A new message in a private chat of mine, or in a room whose topic \`${ROOM_TOPIC}:ID\` I hear`,
  data: message,
});

export const roomChanged = serverEvent({
  name: 'room.update',
  summary:
    "A room's messages changed in a way that needs them fetched again, or a group of mine has new ones",
  data: z.object({ roomId: id }),
});
