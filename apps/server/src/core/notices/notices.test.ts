import { noticeRoutes } from '@lcs/contracts/api/notices';
import { links } from '@lcs/contracts/links';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { MAX } from 'uuid';
import { expect, it } from 'vitest';
import { sharedWorld } from '../../testing/world';
import { notify } from './notify';

const world = sharedWorld();
const unreadOf = async (actor) => (await actor.call(noticeRoutes.unread)).count;
const inboxOf = async (actor) => (await actor.call(noticeRoutes.list)).items;
const read = (actor, upTo) => actor.call(noticeRoutes.markRead, { body: { upTo } });
const tell = ({ user }, ...drafts) =>
  notify(
    world.context,
    world.context.db,
    ...drafts.map((draft) => ({ userId: user.id, kind: 'gift_received', ...draft })),
  );

it("marks only the caller's notices as read, only up to the one named, and never later ones", async () => {
  const [reader, other] = [await world.citizen(), await world.citizen()];
  for (const to of [other, reader, reader]) await tell(to, {});
  const [, older] = await inboxOf(reader);
  await read(reader, older.id);
  expect([await unreadOf(reader), await unreadOf(other)]).toEqual([1, 1]);
  await read(reader, MAX);
  await read(reader, older.id);
  await tell(reader, {});
  expect(await inboxOf(reader)).toMatchObject([false, true, true].map((isRead) => ({ isRead })));
});

it('merges unread notices of one key, also within one statement, and starts anew once read', async () => {
  const reader = await world.citizen();
  const merge = { key: 'a', kind: 'gift_earned', link: links.gifts() };
  const of = (amount) => ({ params: { amount }, merge });
  await tell(reader, of(1), of(20));
  await tell(reader, { ...of(7), merge: { ...merge, key: 'b' } }, of(300));
  const inbox = await inboxOf(reader);
  expect(inbox).toMatchObject([
    { kind: 'gift_earned', link: links.gifts(), params: { amount: 321, count: 3 } },
    { kind: 'gift_received', link: null, params: { amount: 7 } },
  ]);
  await read(reader, inbox[0].id);
  await tell(reader, of(5));
  expect((await inboxOf(reader)).map(({ params }) => params.amount)).toEqual([5, 321, 7]);
});

it('forgets a notice after 180 days', async () => {
  const reader = await world.citizen();
  await tell(reader, { params: { amount: 1 } });
  await world.advance(DAY_MS);
  await tell(reader, { params: { amount: 2 } });
  await world.advance(179 * DAY_MS + 1);
  expect(await inboxOf(reader)).toMatchObject([{ params: { amount: 2 } }]);
});
