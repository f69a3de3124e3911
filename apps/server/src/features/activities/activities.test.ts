import { randomUUID } from 'node:crypto';
import { identityRoutes, type Interest } from '@lcs/contracts/api/identity';
import { activityRoutes } from '@lcs/contracts/api/activities';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import type { CityId } from '@lcs/contracts/rules/cities';
import { expect, it } from 'vitest';
import type { Actor } from '../../demo/cast';
import { moderate, toldTo } from '../../testing/posts';
import { outcome, sharedWorld } from '../../testing/world';

const world = sharedWorld();

const found = (actor: Actor, name: string, interest: Interest = 'arts', city: CityId = 'tripoli') =>
  actor.call(activityRoutes.createGroup, { body: { name, interest, city } });
const plan = (actor: Actor, id: string, title: string, inDays: number) =>
  actor.call(activityRoutes.createEvent, {
    params: { id },
    body: {
      title,
      place: 'الميدان',
      startsAt: new Date(world.now.getTime() + inDays * DAY_MS).toISOString(),
    },
  });

it("lists my groups, then my interests' in the city, then the rest, across pages", async () => {
  const [founder, viewer] = [await world.citizen(), await world.citizen()];
  await viewer.call(identityRoutes.updateMe, { body: { interests: ['sports'] } });
  const joined = await found(founder, 'joined', 'arts', 'derna');
  await found(founder, 'sports 1', 'sports', 'sirte');
  await found(founder, 'arts 1', 'arts', 'sirte');
  await found(founder, 'sports 2', 'sports', 'sirte');
  await found(founder, 'arts 2', 'arts', 'sirte');
  await found(founder, 'elsewhere', 'sports', 'derna');
  await viewer.call(activityRoutes.join, { params: { id: joined.id } });

  for (const limit of [1, 2, 20]) {
    const names: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await viewer.call(activityRoutes.groups, {
        query: { city: 'sirte', limit, cursor },
      });
      names.push(...page.items.map(({ name }) => name));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(names).toEqual(['joined', 'sports 2', 'sports 1', 'arts 2', 'arts 1']);
  }
  const sports = await viewer.call(activityRoutes.groups, {
    query: { city: 'sirte', interest: 'sports' },
  });
  expect(sports.items.map(({ name }) => name)).toEqual(['sports 2', 'sports 1']);
});

it('goes on from a page whose last group or event has since been deleted', async () => {
  const founder = await world.citizen();
  const { id } = await found(founder, 'first', 'arts', 'ghat');
  const second = await found(founder, 'second', 'arts', 'ghat');
  const groups = (query = {}) =>
    founder.call(activityRoutes.groups, { query: { city: 'ghat', limit: 1, ...query } });
  const afterGroup = (await groups()).nextCursor;
  await founder.call(activityRoutes.removeGroup, { params: { id: second.id } });
  expect((await groups({ cursor: afterGroup })).items).toMatchObject([{ name: 'first' }]);

  const sooner = await plan(founder, id, 'sooner', 1);
  await plan(founder, id, 'later', 2);
  const events = (query = {}) =>
    founder.call(activityRoutes.events, { params: { id }, query: { limit: 1, ...query } });
  const afterEvent = (await events()).nextCursor;
  await founder.call(activityRoutes.removeEvent, { params: { id: sooner.id } });
  expect((await events({ cursor: afterEvent })).items).toMatchObject([{ title: 'later' }]);
});

it('makes one group and one event when each is sent twice', async () => {
  const founder = await world.citizen();
  const clientId = randomUUID();
  const body = { name: 'مرة', interest: 'arts', city: 'hun', clientId } as const;
  const [group] = await Promise.all(
    [1, 2].map(() => founder.call(activityRoutes.createGroup, { body })),
  );
  expect((await founder.call(chatRoutes.mine)).items).toHaveLength(1);
  const params = { id: group!.id };
  const event = { title: 'لقاء', place: 'هون', startsAt: '2030-01-01T10:00:00Z', clientId };
  await Promise.all(
    [1, 2].map(() => founder.call(activityRoutes.createEvent, { params, body: event })),
  );
  expect((await founder.call(activityRoutes.events, { params })).items).toHaveLength(1);
});

it('counts a member once, and opens the room to members only', async () => {
  const [founder, guest] = [await world.citizen(), await world.citizen()];
  const params = { id: (await found(founder, 'مرسم')).id };
  const enterRoom = () => outcome(guest.call(chatRoutes.messages, { params }));
  expect(await enterRoom()).toMatchObject({ code: 'not_found' });

  await Promise.all([1, 2, 3].map(() => guest.call(activityRoutes.join, { params })));
  expect(await guest.call(activityRoutes.group, { params })).toMatchObject({
    memberCount: 2,
    isMember: true,
  });
  await founder.call(chatRoutes.send, { params, body: { text: 'أهلًا' } });
  expect((await guest.call(chatRoutes.mine)).items).toMatchObject([{ name: 'مرسم', unread: 1 }]);

  await Promise.all([1, 2].map(() => guest.call(activityRoutes.leave, { params })));
  expect((await founder.call(activityRoutes.group, { params })).memberCount).toBe(1);
  expect(await enterRoom()).toMatchObject({ code: 'not_found' });
});

it("takes members' future events, and lists them soonest first until they pass", async () => {
  const [founder, guest] = [await world.citizen(), await world.citizen()];
  const { id } = await found(founder, 'رحلات');
  expect(await outcome(plan(guest, id, 'x', 1))).toMatchObject({ code: 'members_only' });
  expect(await outcome(plan(founder, id, 'x', 0))).toMatchObject({ cause: 'must_be_future' });
  for (const days of [5, 1, 3]) await plan(founder, id, `day ${days}`, days);

  const list = (query = {}) => guest.call(activityRoutes.events, { params: { id }, query });
  const first = await list({ limit: 2 });
  const rest = await list({ cursor: first.nextCursor });
  expect([...first.items, ...rest.items].map(({ title }) => title)).toEqual([
    'day 1',
    'day 3',
    'day 5',
  ]);
  await world.advance(2 * DAY_MS);
  expect((await list()).items).toHaveLength(2);
});

it('hides a reported group with its room, and brings both back on restore', async () => {
  const [founder, member] = [await world.citizen(), await world.citizen()];
  const params = { id: (await found(founder, 'مشبوهة')).id };
  await member.call(activityRoutes.join, { params });
  const reach = async () => [
    (await outcome(member.call(activityRoutes.group, { params }))).code,
    (await outcome(member.call(chatRoutes.room, { params }))).code,
  ];
  for (const reporter of [member, await world.citizen(), await world.citizen()])
    await reporter.call(reportRoutes.create, {
      body: { targetType: 'group', targetId: params.id, reason: 'spam' },
    });
  expect(await reach()).toEqual(['not_found', 'not_found']);
  expect((await founder.call(activityRoutes.group, { params })).visibility).toBe('hidden');

  const { reportables, db } = world.context;
  await reportables.get('group')!.setVisibility(db, params.id, 'live');
  expect(await reach()).toEqual(['ok', 'ok']);
});

it("erases a deleted founder's group, with others' events and its room", async () => {
  const [founder, member] = [await world.citizen(), await world.citizen()];
  const params = { id: (await found(founder, 'زائلة')).id };
  await member.call(activityRoutes.join, { params });
  await plan(member, params.id, 'لقاء', 1);
  const { personalData, db } = world.context;
  await personalData.find(({ section }) => section === 'groups')!.erase!(db, founder.user.id);
  expect(await outcome(member.call(activityRoutes.events, { params }))).toMatchObject({
    code: 'not_found',
  });
  expect((await member.call(chatRoutes.mine)).items).toEqual([]);
});

it('lets only its author delete an event, and only its founder a group', async () => {
  const [founder, member] = [await world.citizen(), await world.citizen()];
  const params = { id: (await found(founder, 'مؤقتة')).id };
  await member.call(activityRoutes.join, { params });
  const event = { params: { id: (await plan(founder, params.id, 'ملغاة', 1)).id } };
  await plan(member, params.id, 'باقية', 2);
  expect((await outcome(member.call(activityRoutes.removeEvent, event))).code).toBe('forbidden');
  await founder.call(activityRoutes.removeEvent, event);
  expect((await member.call(activityRoutes.events, { params })).items).toMatchObject([
    { title: 'باقية' },
  ]);

  const removeAs = async (actor: Actor) =>
    (await outcome(actor.call(activityRoutes.removeGroup, { params }))).code;
  expect([await removeAs(member), await removeAs(founder)]).toEqual(['forbidden', 'ok']);
  expect((await member.call(chatRoutes.mine)).items).toEqual([]);
});

it("takes a removed event's title out of the members' notices", async () => {
  const [founder, spammer] = [await world.citizen(), await world.citizen()];
  const { id } = await found(founder, 'قرّاء');
  await spammer.call(activityRoutes.join, { params: { id } });
  const scam = await plan(spammer, id, 'حوّل مئة واربح ألفًا', 1);
  expect(await toldTo(founder, /event/)).toEqual([{ kind: 'event_added', post: scam.title }]);
  await moderate(world, 'event', scam.id, 'removed');
  expect(await toldTo(founder, /event/)).toEqual([{ kind: 'event_added', post: '…' }]);
});
