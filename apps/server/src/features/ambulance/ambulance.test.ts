import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { expect, it } from 'vitest';
import { outcome, sharedWorld, tally } from '../../testing/world';

const world = sharedWorld({ emergencyNumbers: ['191'] });
const here = { lat: 32.88, lng: 13.19 };
const sos = (citizen, body = here) => citizen.call(ambulanceRoutes.request, { body });
const advance = (operator, { id }, status) =>
  operator.call(ambulanceRoutes.advance, { params: { id }, body: { status } });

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
