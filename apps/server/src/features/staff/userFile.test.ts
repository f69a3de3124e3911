import { driverRoutes } from '@lcs/contracts/api/drivers';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { securityRoutes } from '@lcs/contracts/api/security';
import { userFileRoutes } from '@lcs/contracts/api/userFile';
import { DAY_MS, HOUR_MS } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { describe, expect, it } from 'vitest';
import { send } from '../../testing/payments';
import { samplePhoto } from '../../testing/photo';
import { outcome, PIN, sharedWorld } from '../../testing/world';

const world = sharedWorld();
const body = { reason: 'بلاغ عن سرقة الهاتف' };
const log = (query) => world.operator.call(oversightRoutes.auditLog, { query });

it('finds a receipt by its reference however it is quoted, and by its id', async () => {
  const [from, to] = [await world.citizen({ balance: 9000 }), await world.citizen()];
  const { id, ref } = await send(from, to, 7000);
  const find = async (q) =>
    (await world.operator.call(userFileRoutes.findRecords, { query: { q } })).items;
  const eastern = ref.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  for (const q of [ref, ` #${ref.slice(0, 4)}-${ref.slice(4).toLowerCase()}`, eastern, id])
    expect(await find(q)).toMatchObject([
      {
        ref,
        amount: 7000,
        title: { en: 'Transfer' },
        people: [{ id: from.user.id }, { id: to.user.id }],
      },
    ]);
  expect([await find('%'), await find(ref.slice(1))]).toEqual([[], []]);
  expect((await log({ action: 'lookup.reference' })).items).toMatchObject([{ ref, isRead: true }]);
});

it('tells what happened to an account in order, with no repeat or gap at any page size', async () => {
  const actor = await world.citizen({ balance: dinars(50) });
  const [params, other] = [actor.user, await world.citizen()];
  await send(actor, other, dinars(5));
  await actor.call(securityRoutes.setPin, { body: { currentPin: PIN, pin: '736204' } });
  const licencePhoto = (await actor.upload('licence', await samplePhoto())).id;
  await actor.call(driverRoutes.register, {
    body: { plate: '5-1234567', seats: 4, vehicleType: 'car', licencePhoto },
  });
  const target = { targetType: 'driver', targetId: params.id };
  await other.call(reportRoutes.create, { body: { ...target, reason: 'abuse' } });
  await world.operator.call(moderationRoutes.decide, {
    params: target,
    body: { ...body, decision: 'remove' },
  });
  await world.operator.call(oversightRoutes.freeze, { params, body });
  await actor.call(identityRoutes.signOut);

  const read = (query) => world.operator.call(userFileRoutes.timeline, { params, query });
  const { items } = await read();
  expect(items.map(({ section }) => section).filter((section) => section !== 'moderation')).toEqual(
    ['staff', 'staff', 'driving', 'security', 'money', 'money', 'sessions'],
  );
  expect(items.at(-1)).toMatchObject({ status: 'closed' });
  expect((await read({ section: 'moderation' })).items).toMatchObject([
    { facts: [{ phrase: { en: 'Driver account' } }, { text: body.reason }] },
  ]);
  for (const limit of [1, 3]) {
    const paged = [];
    for (let cursor = undefined; cursor !== null;) {
      const page = await read({ limit, cursor });
      paged.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(paged).toEqual(items);
  }
});

it('keeps a note from its subject and out of the log, and lets only its author withdraw it', async () => {
  const subject = await world.operatorOf('support');
  const [params, text] = [subject.user, 'يغيّر روايته في كل اتصال'];
  const add = (operator) => operator.call(userFileRoutes.addNote, { params, body: { text } });
  const [note, repeat] = await Promise.all([add(world.operator), add(world.operator)]);
  expect(repeat).toEqual(note);
  const notes = async () =>
    (await world.secondOperator.call(userFileRoutes.notes, { params })).items;
  expect(await notes()).toEqual([note]);
  for (const route of [userFileRoutes.notes, userFileRoutes.timeline])
    expect(await outcome(subject.call(route, { params }))).toMatchObject({ code: 'own_case' });
  expect(JSON.stringify(await log({ userId: params.id }))).not.toContain(text);

  const remove = (operator) => outcome(operator.call(userFileRoutes.removeNote, { params: note }));
  expect(await remove(world.secondOperator)).toMatchObject({ code: 'forbidden' });
  expect(await notes()).toEqual([note]);
  await remove(world.operator);
  expect(await notes()).toEqual([]);
});

describe('the audit log', () => {
  it('records each read once in a while, without what was typed', async () => {
    const { user: params } = await world.citizen({ name: 'نجاة المقرحي' });
    const look = async () => {
      await world.operator.call(oversightRoutes.users, { query: { q: params.phone } });
      for (const route of [oversightRoutes.user, oversightRoutes.history])
        await world.operator.call(route, { params });
    };
    await look();
    await look();
    const { items } = await log({ userId: params.id, only: 'reads' });
    expect(items).toMatchObject(
      ['lookup.history', 'lookup.file', 'lookup.users'].map((action) => ({
        action,
        people: [{ name: 'نجاة المقرحي' }],
      })),
    );
    expect(JSON.stringify(items)).not.toContain(params.phone.slice(-9));
    expect((await log({ userId: params.id, only: 'changes' })).items).toEqual([]);
    await world.advance(HOUR_MS);
    await look();
    expect((await log({ userId: params.id })).items).toHaveLength(6);
  });

  it('records ledger checks, and counts the entries of days in Libya', async () => {
    world.now = new Date('2027-03-20T21:59:00Z');
    for (const wait of [0, HOUR_MS, 0, DAY_MS]) {
      await world.advance(wait);
      await world.operator.call(oversightRoutes.checkLedger);
    }
    expect(await log({ from: '2027-03-21', to: '2027-03-21', limit: 1 })).toMatchObject({
      total: 2,
      items: [{ title: { en: 'Checked the ledger' }, facts: [{ phrase: { en: 'Yes' } }] }],
    });
  });

  it('says who last changed a record, to the desks whose work it is', async () => {
    const { user: params } = await world.citizen();
    await world.secondOperator.call(oversightRoutes.freeze, { params, body });
    await world.operator.call(oversightRoutes.user, { params });
    const latest = (operator) =>
      operator.call(oversightRoutes.latestDeeds, { query: { recordId: params.id } });
    const deed = {
      title: { en: 'Froze a wallet' },
      operator: { id: world.secondOperator.user.id },
    };
    expect(await latest(world.secondOperator)).toMatchObject({ mine: deed, onRecord: deed });
    expect(await latest(await world.operatorOf('support'))).toMatchObject({
      mine: null,
      onRecord: deed,
    });
    expect(await latest(await world.operatorOf('moderation'))).toEqual({
      mine: null,
      onRecord: null,
    });
  });
});
