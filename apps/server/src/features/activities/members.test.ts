import { activityRoutes as routes } from '@lcs/contracts/api/activities';
import { chatRoutes, roomTopic } from '@lcs/contracts/api/chats';
import { expect, test } from 'vitest';
import { block, idsOf, toldTo } from '../../testing/posts';
import { outcome, sharedWorld } from '../../testing/world';

const world = sharedWorld();
const [name, title] = ['نادي القراءة', 'لقاء الشهر'];
const EVENT = { title, place: 'المكتبة', startsAt: '2027-03-08T10:00:00Z' };

async function club() {
  const [founder, one, two] = await Promise.all([1, 2, 3].map(() => world.citizen()));
  const params = await founder.call(routes.createGroup, {
    body: { name, interest: 'arts', city: 'tripoli' },
  });
  for (const member of [one, two]) await member.call(routes.join, { params });
  return { founder, one, two, params };
}

test('members hear of an event and join it, and its founder can remove it', async () => {
  const { founder, one, two, params } = await club();
  const [outsider, blocker] = [await world.citizen(), await world.citizen()];
  await blocker.call(routes.join, { params });
  await block(world, blocker, one);
  const event = { params: await one.call(routes.createEvent, { params, body: EVENT }) };
  expect(await outcome(outsider.call(routes.joinEvent, event))).toMatchObject({
    code: 'members_only',
  });
  await founder.call(routes.joinEvent, event);
  await Promise.all([1, 2].map(() => two.call(routes.joinEvent, event)));
  expect(await founder.call(routes.leaveEvent, event)).toMatchObject({
    goingCount: 1,
    isGoing: false,
  });

  await one.call(routes.editEvent, { ...event, body: { place: 'المقهى' } });
  expect(await outcome(two.call(routes.removeEvent, event))).toMatchObject({ code: 'forbidden' });
  await block(world, one, founder);
  expect(idsOf(await founder.call(routes.events, { params }))).toEqual([event.params.id]);
  await founder.call(routes.removeEvent, event);
  const heard = (...kinds) => kinds.map((kind) => ({ kind: `event_${kind}`, post: title }));
  expect(await toldTo(two, /event/)).toEqual(heard('cancelled', 'changed', 'added'));
  expect(await toldTo(one, /event/)).toEqual([]);
  expect(await toldTo(founder, /event/)).toEqual(heard('added'));
  expect(await toldTo(blocker, /event/)).toEqual([]);
});

test('a removed member hears no more of the room, and returns only if the founder lets them', async () => {
  const { founder, one, two, params } = await club();
  const event = { params: await founder.call(routes.createEvent, { params, body: EVENT }) };
  await one.call(routes.joinEvent, event);
  const socket = await world.socket(one);
  socket.subscribe(roomTopic(params.id));
  await expect.poll(() => socket.received('subscribed')).toHaveLength(1);

  const member = { params: { id: params.id, userId: one.user.id } };
  for (const route of [routes.removeMember, routes.readmit, routes.members])
    expect(await outcome(two.call(route, member))).toMatchObject({ code: 'forbidden' });
  await Promise.all([1, 2].map(() => founder.call(routes.removeMember, member)));
  await two.call(chatRoutes.send, { params, body: { text: 'سرّ' } });
  const room = await two.call(chatRoutes.openPrivate, { body: { userId: one.user.id } });
  await two.call(chatRoutes.send, { params: room, body: { text: 'خاص' } });
  await expect.poll(() => socket.received('message')).toMatchObject([{ text: 'خاص' }]);

  const listed = async (removed) =>
    idsOf(await founder.call(routes.members, { params, query: { removed } }));
  expect([await listed(false), await listed(true)]).toEqual([[two.user.id], [one.user.id]]);
  expect(await founder.call(routes.event, event)).toMatchObject({ goingCount: 0 });
  expect(await toldTo(one, /member/)).toEqual([{ kind: 'member_removed', post: name }]);
  expect(await outcome(one.call(routes.join, { params }))).toMatchObject({
    code: 'removed_from_group',
  });
  await founder.call(routes.readmit, member);
  expect(await one.call(routes.join, { params })).toMatchObject({ memberCount: 3 });
});

test('a founder cannot leave, a new name reaches the room, and members hear of a deletion', async () => {
  const { founder, one, params } = await club();
  expect(await outcome(founder.call(routes.leave, { params }))).toMatchObject({
    code: 'founder_stays',
  });
  await founder.call(routes.editGroup, { params, body: { name: 'الكتاب' } });
  expect(await one.call(chatRoutes.room, { params })).toMatchObject({ name: 'الكتاب' });
  await founder.call(routes.removeGroup, { params });
  expect(await toldTo(one, /group/)).toEqual([{ kind: 'group_deleted', post: 'الكتاب' }]);
});

test("a group's first unread message reaches a member's badge, and later ones cost nothing", async () => {
  const { founder, one, params } = await club();
  const socket = await world.socket(one);
  const say = (text) => founder.call(chatRoutes.send, { params, body: { text } });
  await say('أ');
  await one.call(chatRoutes.markRead, { params, body: { upTo: (await say('ب')).id } });
  await say('ج');
  await founder.call(routes.createEvent, { params, body: EVENT });
  await expect.poll(() => socket.received('notice')).toHaveLength(1);
  expect(socket.received('room.update')).toEqual([{ roomId: params.id }, { roomId: params.id }]);
});
