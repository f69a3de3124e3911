import { randomUUID } from 'node:crypto';
import { chatRoutes, MAX_MESSAGE_LENGTH, roomTopic } from '@lcs/contracts/api/chats';
import { giftRoutes } from '@lcs/contracts/api/gifts';
import { peopleRoutes } from '@lcs/contracts/api/people';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { DAY_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { CITY_IDS, type CityId } from '@lcs/contracts/rules/cities';
import { BANNED_UNTIL } from '@lcs/contracts/rules/moderation';
import { describe, expect, it } from 'vitest';
import type { Actor } from '../../demo/cast';
import { samplePhoto } from '../../testing/photo';
import { exported } from '../../testing/posts';
import { outcome, PIN, sharedWorld } from '../../testing/world';

const world = sharedWorld();

const say = (actor: Actor, id: string, text: string, more = {}) =>
  actor.call(chatRoutes.send, { params: { id }, body: { text, ...more } });
const history = (actor: Actor, id: string, query = {}) =>
  actor.call(chatRoutes.messages, { params: { id }, query });
const texts = async (actor: Actor, id: string) =>
  (await history(actor, id)).items.map(({ text }) => text);
const open = (actor: Actor, other: Actor) =>
  actor.call(chatRoutes.openPrivate, { body: { userId: other.user.id } });
const report = (actor: Actor, targetId: string) =>
  actor.call(reportRoutes.create, { body: { targetType: 'message', targetId, reason: 'abuse' } });
const block = (blocker: Actor, { user }: Actor) =>
  blocker.call(peopleRoutes.block, { params: { id: user.id } });
const isReachable = async (actor: Actor, id: string) =>
  (await actor.call(chatRoutes.room, { params: { id } })).isReachable;

async function privateChat(balance = 0) {
  const [one, other] = [await world.citizen({ balance }), await world.citizen({ name: 'هدى' })];
  return { one, other, id: (await open(one, other)).id };
}

async function cityRoom(actor: Actor, city: CityId) {
  return (await actor.call(chatRoutes.public, { query: { city } })).items[0]!;
}

async function listen(actor: Actor, roomId: string) {
  const socket = await world.socket(actor);
  socket.subscribe(roomTopic(roomId));
  await expect.poll(() => socket.received('subscribed')).toHaveLength(1);
  return socket;
}

describe('a private chat', () => {
  it('is one room, whoever opens it and however many at once, and never with oneself', async () => {
    const [one, other] = [await world.citizen(), await world.citizen()];
    const rooms = await Promise.all([open(one, other), open(other, one), open(one, other)]);
    expect(new Set(rooms.map(({ id }) => id)).size).toBe(1);
    expect(rooms[0].other).toEqual({ id: other.user.id, name: other.user.name });
    expect((await other.call(chatRoutes.mine)).items).toEqual([]);
    expect(await outcome(open(one, one))).toMatchObject({ code: 'chat_with_self' });
  });

  it('reaches its two members live, and nobody else in any way', async () => {
    const { one, other, id } = await privateChat();
    const stranger = await world.citizen();
    const [theirs, strangers] = [await world.socket(other), await world.socket(stranger)];
    strangers.subscribe(roomTopic(id));
    const sent = await say(one, id, 'سرّ');
    await expect.poll(() => theirs.received('message')).toEqual([sent]);

    const params = { id };
    for (const attempt of [
      () => stranger.call(chatRoutes.room, { params }),
      () => history(stranger, id),
      () => history(world.operator, id),
      () => say(stranger, id, 'أنا هنا'),
      () => stranger.call(chatRoutes.markRead, { params, body: { upTo: sent.id } }),
      () => report(stranger, sent.id),
    ])
      expect(await outcome(attempt())).toMatchObject({ code: 'not_found' });
    expect([...strangers.received('subscribed'), ...strangers.received('message')]).toEqual([]);
    expect(await outcome(report(other, sent.id))).toEqual({ code: 'ok' });
  });

  it('stores a repeated client id once, and pages with no repeat or gap', async () => {
    const { one, other, id } = await privateChat();
    const clientId = randomUUID();
    const copies = await Promise.all([1, 2, 3, 4].map(() => say(one, id, '1', { clientId })));
    expect(new Set(copies.map((copy) => copy.id)).size).toBe(1);
    await say(other, id, '2', { clientId });
    await say(one, id, '3');

    const first = await history(other, id, { limit: 2 });
    await say(one, id, '4');
    const rest = await history(other, id, { limit: 2, cursor: first.nextCursor });
    expect([...first.items, ...rest.items].map(({ text }) => text)).toEqual(['3', '2', '1']);
    expect(rest.nextCursor).toBeNull();
  });

  it('counts unread messages, and lists the latest chat first', async () => {
    const { one, other, id } = await privateChat();
    const third = await world.citizen();
    const laterId = (await open(third, other)).id;
    const seen = await say(one, id, 'أ');
    await say(third, laterId, 'ب');
    const newest = await say(one, id, 'ج');

    const first = await other.call(chatRoutes.mine, { query: { limit: 1 } });
    const second = await other.call(chatRoutes.mine, { query: { cursor: first.nextCursor! } });
    expect([...first.items, ...second.items]).toMatchObject([
      { id, unread: 2, lastMessage: { text: 'ج' } },
      { id: laterId, unread: 1 },
    ]);
    expect(await other.call(chatRoutes.unread)).toEqual({ count: 2 });
    expect(await one.call(chatRoutes.unread)).toEqual({ count: 0 });

    for (const upTo of [newest.id, seen.id])
      await other.call(chatRoutes.markRead, { params: { id }, body: { upTo } });
    expect(await other.call(chatRoutes.unread)).toEqual({ count: 1 });
  });

  it("serves an image only by a short-lived signed URL, and only its uploader's", async () => {
    const { one, other, id } = await privateChat();
    const { id: mediaId } = await one.upload('chat', await samplePhoto());
    const publicId = (await cityRoom(one, 'hun')).id;
    expect(await outcome(say(other, id, '', { mediaId }))).toMatchObject({ field: 'mediaId' });
    expect(await outcome(say(one, publicId, '', { mediaId }))).toMatchObject({
      cause: 'image_private_only',
    });

    const { url } = (await say(one, id, '', { mediaId })).image!;
    const isServed = async (path = '') => (await fetch(`${world.origin}${path}`)).ok;
    expect([await isServed(url), await isServed(url.split('?')[0])]).toEqual([true, false]);
    await world.advance(21 * MINUTE_MS);
    expect(await isServed(url)).toBe(false);
    expect(await isServed((await history(other, id)).items[0]?.image?.url)).toBe(true);
  });

  it('shows a gift as one message, and takes no gift for someone outside it', async () => {
    const { one, other, id } = await privateChat(100_000);
    const gift = (await one.call(giftRoutes.catalogue)).items.find(({ price }) => price <= 10_000)!;
    const give = (to: Actor, key: string) =>
      one.call(giftRoutes.send, {
        key,
        body: { giftId: gift.id, toId: to.user.id, context: `chat:${id}`, pin: PIN },
      });
    const socket = await world.socket(other);
    const key = randomUUID();
    await give(other, key);
    await give(other, key);
    await expect.poll(() => socket.received('message')).toMatchObject([{ giftId: gift.id }]);
    expect((await other.call(chatRoutes.mine)).items).toMatchObject([{ id, unread: 1 }]);
    expect(await outcome(give(await world.citizen(), randomUUID()))).toMatchObject({
      code: 'not_found',
    });
  });

  it('passes nothing after a block, but keeps its history', async () => {
    const { one, other, id } = await privateChat();
    await say(one, id, 'قبل');
    expect(await isReachable(one, id)).toBe(true);
    await block(other, one);
    expect([await isReachable(one, id), await isReachable(other, id)]).toEqual([false, false]);
    for (const attempt of [
      () => say(one, id, 'بعد'),
      () => say(other, id, 'بعد'),
      () => open(one, other),
    ])
      expect(await outcome(attempt())).toMatchObject({ code: 'blocked' });
    expect(await texts(other, id)).toEqual(['قبل']);
  });

  it("hides and then erases a deleted member's messages", async () => {
    const { one, other, id } = await privateChat();
    await say(other, id, 'يبقى');
    await say(one, id, 'يُمحى');
    const { db, personalData } = world.context;
    const records = personalData.find(({ section }) => section === 'messages')!;
    await one.call(privacyRoutes.deleteMe, { body: { pin: PIN } });
    expect(await texts(other, id)).toEqual(['يبقى']);
    await records.erase!(db, one.user.id);
    expect(await exported(world, 'messages', one.user.id)).toEqual([]);
    expect((await other.call(chatRoutes.mine)).items).toMatchObject([
      { id, other: { id: one.user.id }, isReachable: false },
    ]);
  });
});

describe('a public room', () => {
  it('exists for every city and for topics', async () => {
    const reader = await world.citizen();
    const all = await reader.call(chatRoutes.public, { query: { limit: 50 } });
    expect(all.items.flatMap(({ city }) => city ?? [])).toEqual(CITY_IDS);
    const [own, ...topics] = (await reader.call(chatRoutes.public, { query: { city: 'sabha' } }))
      .items;
    expect(own?.city).toBe('sabha');
    expect(topics.map(({ topic }) => topic)).toContain('sports');
  });

  it('reaches its listeners, except across a block', async () => {
    const [writer, reader, blocker] = await Promise.all([
      world.citizen(),
      world.citizen(),
      world.citizen(),
    ]);
    const { id } = await cityRoom(writer, 'ghat');
    await block(blocker, writer);
    const [readers, blockers] = [await listen(reader, id), await listen(blocker, id)];
    await say(writer, id, 'أول');
    await say(reader, id, 'ثانٍ');
    await expect.poll(() => readers.received('message')).toHaveLength(2);
    await expect.poll(() => blockers.received('message')).toMatchObject([{ text: 'ثانٍ' }]);
    expect(await texts(blocker, id)).toEqual(['ثانٍ']);
  });

  it('counts unread messages only once it has been opened', async () => {
    const [writer, reader] = [await world.citizen(), await world.citizen()];
    const { id } = await cityRoom(writer, 'jalu');
    const first = await say(writer, id, 'أول');
    expect((await cityRoom(reader, 'jalu')).unread).toBe(0);
    await reader.call(chatRoutes.markRead, { params: { id }, body: { upTo: first.id } });
    await say(writer, id, 'ثانٍ');
    expect((await cityRoom(reader, 'jalu')).unread).toBe(1);
    expect((await reader.call(chatRoutes.mine)).items).toEqual([]);
  });

  it('drops a message that three people report, from open screens too', async () => {
    const [writer, reader] = [await world.citizen(), await world.citizen()];
    const { id } = await cityRoom(writer, 'brak');
    const sent = await say(writer, id, 'إعلان مزعج');
    const socket = await listen(reader, id);
    for (const reporter of [reader, await world.citizen(), await world.citizen()])
      await report(reporter, sent.id);
    await expect.poll(() => socket.received('room.update')).toEqual([{ roomId: id }]);
    expect(await texts(reader, id)).toEqual([]);
  });

  it('refuses empty and long text, and carries the heaviest text allowed', async () => {
    const writer = await world.citizen();
    const { id } = await cityRoom(writer, 'mizda');
    for (const text of ['  ', '\u200F \u200B', 'ا'.repeat(MAX_MESSAGE_LENGTH + 1)])
      expect(await outcome(say(writer, id, text))).toMatchObject({
        code: 'invalid',
        field: 'text',
      });
    const heaviest = '\u0001'.repeat(MAX_MESSAGE_LENGTH);
    expect((await say(writer, id, heaviest)).text).toBe(heaviest);
  });

  it('is closed to a suspended writer, who can write privately unless banned', async () => {
    const { one, id } = await privateChat();
    const suspend = (suspendedUntil: Date) =>
      world.context.db
        .updateTable('users')
        .set({ suspendedUntil })
        .where('id', '=', one.user.id)
        .execute();
    await suspend(new Date(world.now.getTime() + DAY_MS));
    const publicId = (await cityRoom(one, 'hun')).id;
    expect(await outcome(say(one, publicId, 'مرحبًا'))).toMatchObject({ code: 'suspended' });
    expect(await outcome(say(one, id, 'مرحبًا'))).toEqual({ code: 'ok' });
    await suspend(BANNED_UNTIL);
    expect(await outcome(say(one, id, 'مرحبًا'))).toMatchObject({ code: 'banned' });
  });
});
