import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { expect, it } from 'vitest';
import { signInBySim } from '../../testing/security';
import { outcome, PIN, sharedWorld, tally } from '../../testing/world';

const world = sharedWorld({ emergencyNumbers: ['191'] });
const here = { lat: 32.88, lng: 13.19 };
const sos = (citizen, body = here) => citizen.call(ambulanceRoutes.request, { body });
const advance = (operator, { id }, status) =>
  operator.call(ambulanceRoutes.advance, { params: { id }, body: { status } });
const staff = (step, { id }, status) =>
  world.operator.call(ambulanceRoutes[step], { params: { id }, body: status && { status } });
const listed = async (list, { id }) =>
  (await world.operator.call(ambulanceRoutes[list], { query: { limit: 50 } })).items.find(
    (row) => row.id === id,
  );
const notices = async (citizen) => (await citizen.call(noticeRoutes.list)).items;

it('is free and works with a frozen, empty wallet, by coordinates or by address', async () => {
  const citizen = await world.citizen();
  for (let tries = 0; tries < 5; tries++) {
    await outcome(
      citizen.call(walletRoutes.transfer, { body: { to: '0910000001', amount: 1, pin: '135790' } }),
    );
  }
  expect(await citizen.call(walletRoutes.wallet)).toMatchObject({ frozen: true, balance: 0 });
  expect(await outcome(sos(citizen, { note: 'بسرعة' }))).toMatchObject({
    field: 'address',
    cause: 'required',
  });
  expect(await sos(citizen, { address: 'شارع النصر' })).toMatchObject({
    status: 'sent',
    lat: null,
  });
});

it('gives the board the number of a caller whose place is not known yet', async () => {
  const citizen = await world.citizen();
  const request = await sos(citizen, { isPlaceUnknown: true });
  const { phone } = citizen.user;
  expect(await listed('board', request)).toMatchObject({ lat: null, address: null, phone });
  await citizen.call(ambulanceRoutes.amend, { params: { id: request.id }, body: here });
  expect(await sos(citizen, { isPlaceUnknown: true })).toMatchObject({ id: request.id, ...here });
});

it('keeps one open request a person, however often they tap', async () => {
  const citizen = await world.citizen();
  await Promise.all([sos(citizen), sos(citizen), sos(citizen, { address: 'قرب الجامع' })]);
  expect((await citizen.call(ambulanceRoutes.list)).items).toMatchObject([
    { ...here, address: 'قرب الجامع' },
  ]);
});

it('keeps the note of an open request when a later tap has none', async () => {
  const citizen = await world.citizen();
  await sos(citizen, { ...here, note: 'نزيف' });
  expect(await sos(citizen, { address: 'قرب الجامع', note: '' })).toMatchObject({ note: 'نزيف' });
});

it('reaches the board live, is dispatched once, and reports back', async () => {
  const citizen = await world.citizen();
  const [board, phone] = [await world.socket(world.operator), await world.socket(citizen)];
  const request = await sos(citizen);
  await expect
    .poll(() => board.received('staff.update'))
    .toContainEqual({ path: '/staff/ambulance' });
  expect((await world.operator.call(ambulanceRoutes.board)).items.at(-1)).toMatchObject({
    id: request.id,
    phone: citizen.user.phone,
  });
  expect(
    await tally(
      [world.operator, world.secondOperator].map((operator) =>
        advance(operator, request, 'dispatched'),
      ),
    ),
  ).toEqual({ ok: 1, conflict: 1 });
  await expect
    .poll(() => phone.received('ambulance.update').at(-1))
    .toMatchObject({ status: 'dispatched' });
});

it('lets only its owner cancel it, and a late position cannot reopen it', async () => {
  const citizen = await world.citizen();
  const params = { id: (await sos(citizen)).id };
  expect(
    await outcome((await world.citizen()).call(ambulanceRoutes.cancel, { params })),
  ).toMatchObject({ code: 'not_found' });
  await citizen.call(ambulanceRoutes.cancel, { params });
  expect(await outcome(citizen.call(ambulanceRoutes.amend, { params, body: here }))).toMatchObject({
    code: 'closed',
  });
});

it("gives anyone the owner's emergency numbers", async () => {
  expect(await world.guest.call(ambulanceRoutes.numbers)).toEqual({ numbers: ['191'] });
});

it('shows the board every tap: on the same request until an arrival, then on a new one', async () => {
  const citizen = await world.citizen();
  const first = await sos(citizen, { ...here, note: 'نزيف' });
  await staff('advance', first, 'dispatched');
  await sos(citizen, {});
  expect(await listed('board', first)).toMatchObject({
    ...here,
    status: 'dispatched',
    calledAgainAt: world.now.toISOString(),
  });
  await staff('advance', first, 'arrived');
  const second = await sos(citizen);
  expect(await listed('board', second)).toMatchObject({ status: 'sent', note: '' });
  expect(await listed('board', first)).toMatchObject({ status: 'arrived' });
});

it("keeps a position's accuracy with that position alone", async () => {
  const citizen = await world.citizen();
  const request = await sos(citizen, { ...here, accuracyM: 3000 });
  await sos(citizen, { address: 'قرب الجامع' });
  expect(await listed('board', request)).toMatchObject({ accuracyM: 3000 });
  expect(await sos(citizen)).toMatchObject({ accuracyM: null });
});

it('takes back one step at a time, and tells the caller what is true now', async () => {
  const citizen = await world.citizen();
  const request = await sos(citizen);
  for (const step of ['dispatched', 'arrived', 'closed']) await staff('advance', request, step);
  expect(await staff('takeBack', request, 'closed')).toMatchObject({ status: 'arrived' });
  expect(await tally([1, 2].map(() => staff('takeBack', request, 'arrived')))).toEqual({
    ok: 1,
    conflict: 1,
  });
  await staff('takeBack', request, 'dispatched');
  expect(await listed('board', request)).toMatchObject({ status: 'sent', endedAt: null });
  expect((await notices(citizen)).map(({ kind }) => kind)).toEqual([
    'ambulance_waiting',
    'ambulance_dispatched',
    'ambulance_dispatched',
  ]);
});

it('keeps a call cancelled after dispatch on the board until acknowledged, then lists it', async () => {
  const citizen = await world.citizen();
  const params = await sos(citizen);
  await staff('advance', params, 'dispatched');
  expect(await outcome(staff('acknowledge', params))).toMatchObject({ code: 'conflict' });
  expect(await tally([1, 2].map(() => citizen.call(ambulanceRoutes.cancel, { params })))).toEqual({
    ok: 2,
  });
  const cancelled = { status: 'cancelled', endedFrom: 'dispatched', phone: citizen.user.phone };
  expect(await listed('board', params)).toMatchObject(cancelled);
  await staff('acknowledge', params);
  expect(await listed('board', params)).toBeUndefined();
  expect(await listed('ended', params)).toMatchObject(cancelled);
});

it('tells a caller whose request is closed before an arrival to phone', async () => {
  const citizen = await world.citizen();
  await staff('advance', await sos(citizen), 'closed');
  expect(await notices(citizen)).toMatchObject([
    { kind: 'ambulance_not_coming', params: { number: '191' } },
  ]);
});

it("keeps an open call's number through the account's deletion, and no longer", async () => {
  const citizen = await world.citizen();
  const request = await sos(citizen);
  await citizen.call(privacyRoutes.deleteMe, { body: { pin: PIN } });
  expect(await listed('board', request)).toMatchObject({ name: '', phone: citizen.user.phone });
  await staff('advance', request, 'closed');
  expect(await listed('ended', request)).toMatchObject({ phone: null });
});

it("lets a locked session follow, add to and cancel its own call, and never the owner's", async () => {
  const owner = await world.citizen();
  const locked = await signInBySim(world, owner.user.phone);
  const params = await sos(locked, { address: 'سوق الجمعة' });
  const owners = await sos(owner);
  await sos(locked, { address: 'تاجوراء' });
  await locked.call(ambulanceRoutes.amend, { params, body: { note: 'حادث' } });
  expect(await outcome(locked.call(ambulanceRoutes.cancel, { params: owners }))).toMatchObject({
    code: 'not_found',
  });
  await locked.call(ambulanceRoutes.cancel, { params });
  expect((await locked.call(ambulanceRoutes.list)).items).toMatchObject([
    { status: 'cancelled', address: 'تاجوراء', note: 'حادث', lat: null },
  ]);
  expect(await listed('board', owners)).toMatchObject({ status: 'sent', address: null });
});
