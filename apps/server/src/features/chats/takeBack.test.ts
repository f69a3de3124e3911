import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { expect, test } from 'vitest';
import { findCase } from '../../core/moderation/public';
import { samplePhoto } from '../../testing/photo';
import { idsOf, moderate } from '../../testing/posts';
import { outcome, sharedWorld } from '../../testing/world';

const world = sharedWorld();
const statusOf = async (url) => (await world.context.http.app.inject(url)).statusCode;

async function chatWithPhoto() {
  const [sender, reader] = [await world.citizen(), await world.citizen()];
  const room = await sender.call(chatRoutes.openPrivate, { body: { userId: reader.user.id } });
  const { id: mediaId } = await sender.upload('chat', await samplePhoto());
  const body = { text: 'زلة', mediaId, clientId: randomUUID() };
  const send = () => sender.call(chatRoutes.send, { params: room, body });
  const history = async () => idsOf(await reader.call(chatRoutes.messages, { params: room }));
  return { sender, reader, room, send, history, message: await send() };
}

test('a message that is taken back is erased for everyone, and a resend does not revive it', async () => {
  const { sender, reader, room, send, history, message } = await chatWithPhoto();
  const socket = await world.socket(reader);
  expect(await outcome(reader.call(chatRoutes.takeBack, { params: message }))).toMatchObject({
    code: 'not_found',
  });
  await Promise.all([1, 2].map(() => sender.call(chatRoutes.takeBack, { params: message })));
  await expect.poll(() => socket.received('room.update')).toContainEqual({ roomId: room.id });

  expect(await send()).toMatchObject({ id: message.id, text: '', image: null });
  expect(await history()).toEqual([]);
  expect(await statusOf(message.image.url)).toBe(404);
  expect(await reader.call(chatRoutes.unread)).toEqual({ count: 0 });
});

test('a reported message leaves its case the words and the image', async () => {
  const { sender, reader, history, message } = await chatWithPhoto();
  const target = { targetType: 'message', targetId: message.id };
  await reader.call(reportRoutes.create, { body: { ...target, reason: 'abuse' } });
  await sender.call(chatRoutes.takeBack, { params: message });

  const params = await findCase(world.context.db, target);
  const { text, evidence } = await world.operator.call(moderationRoutes.case, { params });
  expect([text, await statusOf(evidence[0].url)]).toEqual(['زلة', 200]);
  await moderate(world, 'message', message.id, 'live');
  expect(await history()).toEqual([]);
});

test('a public room is among my chats once I wrote in it, and never lights the badge', async () => {
  const [writer, reader] = [await world.citizen(), await world.citizen()];
  const [params] = (await writer.call(chatRoutes.public)).items;
  const { id: upTo } = await writer.call(chatRoutes.send, { params, body: { text: 'سلام' } });
  await reader.call(chatRoutes.markRead, { params, body: { upTo } });
  expect(idsOf(await reader.call(chatRoutes.mine))).toEqual([]);

  await reader.call(chatRoutes.send, { params, body: { text: 'وعليكم' } });
  for (const each of [writer, reader])
    expect(idsOf(await each.call(chatRoutes.mine))).toEqual([params.id]);
  expect(await writer.call(chatRoutes.unread)).toEqual({ count: 0 });
});
