import { driverRoutes } from '@lcs/contracts/api/drivers';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { lineRoutes } from '@lcs/contracts/api/lines';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { tripRoutes } from '@lcs/contracts/api/trips';
import { assertInLibya } from '@lcs/contracts/rules/border';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { CITIES, CITY_BY_ID } from '@lcs/contracts/rules/cities';
import { dinars } from '@lcs/contracts/rules/money';
import { beforeEach, expect, it } from 'vitest';
import { samplePhoto } from '../../testing/photo';
import { outcome, PIN, sharedWorld, tally } from '../../testing/world';

const world = sharedWorld();
const pickup = { lat: 32.8012, lng: 13.2013 };
const dropoff = { lat: 32.7012, lng: 13.2013 };
const ask = (rider, extra = {}) =>
  rider.call(tripRoutes.request, {
    body: { kind: 'city', mode: 'private', pickup, dropoff, ...extra },
  });
const on = (actor, step, { id }) => actor.call(tripRoutes[step], { params: { id } });
const report = (driver, body) =>
  driver.call(driverRoutes.report, { body: { online: true, ...body } });

async function register(driver, seats = 2) {
  const { id } = await driver.upload('licence', await samplePhoto());
  return driver.call(driverRoutes.register, {
    body: { plate: '5-123456', seats, vehicleType: 'car', licencePhoto: id },
  });
}

async function onlineDriver(position = pickup) {
  const driver = await world.citizen();
  await register(driver);
  await report(driver, position);
  return driver;
}

// Ends the last test's requests, and puts its drivers offline.
beforeEach(() => world.advance(3 * MINUTE_MS));

it('takes every city as inside Libya, and not its neighbours or the open sea', () => {
  for (const city of CITIES) expect(() => assertInLibya('pickup', city)).not.toThrow();
  for (const point of [
    { lat: 36.8, lng: 10.18 },
    { lat: 33.2, lng: 13.2 },
  ])
    expect(() => assertInLibya('pickup', point)).toThrow();
});

it('estimates the fare, and allows one active trip each', async () => {
  const rider = await world.citizen();
  expect(await tally([ask(rider), ask(rider)])).toEqual({ ok: 1, trip_active: 1 });
  expect((await rider.call(tripRoutes.list)).items).toMatchObject([
    { fareEstimate: 18_343, status: 'requested' },
  ]);
});

it('cancels a request that nobody takes in 3 minutes, across a restart, and tells the rider', async () => {
  let rider = await world.citizen();
  const trip = await ask(rider);
  await world.restart();
  rider = world.resume(rider);
  await world.advance(3 * MINUTE_MS - 1);
  expect(await on(rider, 'one', trip)).toMatchObject({ status: 'requested' });
  await world.advance(1);
  expect(await on(rider, 'one', trip)).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'timeout',
  });
  expect((await rider.call(noticeRoutes.list)).items).toMatchObject([{ kind: 'trip_unanswered' }]);
});

it('shows nearby drivers a rounded pickup, and lets one of two win', async () => {
  const [one, other, far] = [
    await onlineDriver(),
    await onlineDriver(),
    await onlineDriver(CITY_BY_ID.misrata),
  ];
  const trip = await ask(await world.citizen());
  expect((await one.call(driverRoutes.requests)).items).toMatchObject([
    { id: trip.id, pickup: { lat: 32.8, lng: 13.2 } },
  ]);
  expect((await far.call(driverRoutes.requests)).items).toEqual([]);
  expect(await outcome(on(one, 'one', trip))).toMatchObject({ code: 'not_found' });
  expect(await tally([one, other, far].map((driver) => on(driver, 'accept', trip)))).toEqual({
    ok: 1,
    trip_taken: 2,
  });
});

it("sends a driver's position to the other party alone, and only during the trip", async () => {
  const [rider, driver, rival] = [
    await world.citizen(),
    await onlineDriver(),
    await onlineDriver(),
  ];
  const [riderSocket, rivalSocket] = [await world.socket(rider), await world.socket(rival)];
  const trip = await ask(rider);
  await on(driver, 'accept', trip);
  await report(driver, { lat: 32.79, lng: 13.21 });
  await expect
    .poll(() => riderSocket.received('trip.update').at(-1))
    .toMatchObject({ driverPosition: { lat: 32.79, lng: 13.21 }, driver: { plate: '5-123456' } });

  // A report with no position keeps the driver online, and leaves the old one as old as it is.
  const at = world.now.toISOString();
  await world.advance(MINUTE_MS);
  await report(driver);
  expect((await on(rider, 'one', trip)).driverPosition).toEqual({ lat: 32.79, lng: 13.21, at });

  expect(await outcome(on(driver, 'end', trip))).toMatchObject({ code: 'conflict' });
  for (const step of ['start', 'cancel'])
    expect(await outcome(on(rival, step, trip))).toMatchObject({ code: 'not_found' });
  await on(driver, 'start', trip);
  await on(driver, 'end', trip);
  expect(await on(rider, 'one', trip)).toMatchObject({ status: 'completed', driverPosition: null });
  expect(rivalSocket.received('trip.request')).toEqual(
    [true, false].map((isOpen) => ({ id: trip.id, isOpen })),
  );
  expect(rivalSocket.received('trip.update')).toEqual([]);
});

it('seats public riders until the vehicle is full, and gives a private one all of it', async () => {
  const driver = await onlineDriver();
  const trips = [];
  for (const mode of ['public', 'private', 'public', 'public'])
    trips.push(await ask(await world.citizen(), { mode }));
  const codes = [];
  for (const trip of trips) codes.push((await outcome(on(driver, 'accept', trip))).code);
  expect(codes).toEqual(['ok', 'vehicle_full', 'ok', 'vehicle_full']);
  expect((await driver.call(driverRoutes.requests)).items).toEqual([]);
});

it('prices an intercity trip by the chosen offer, and asks only that driver', async () => {
  const [rider, driver, other] = [
    await world.citizen(),
    await onlineDriver(),
    await onlineDriver(),
  ];
  await driver.call(driverRoutes.setOffer, {
    body: { from: 'misrata', to: 'tripoli', price: dinars(30) },
  });
  const [offer] = (
    await rider.call(driverRoutes.offers, { query: { from: 'tripoli', to: 'misrata' } })
  ).items;
  const intercity = { kind: 'intercity', mode: 'public', offerId: offer.id };
  expect(await outcome(ask(rider, { ...intercity, dropoff: CITY_BY_ID.sabha }))).toMatchObject({
    cause: 'offer_needed',
  });
  const trip = await ask(rider, { ...intercity, dropoff: CITY_BY_ID.misrata });
  expect(trip.fareEstimate).toBe(dinars(30));
  expect(await tally([on(other, 'accept', trip)])).toEqual({ trip_taken: 1 });
  expect(await on(driver, 'accept', trip)).toMatchObject({ status: 'accepted' });

  const offered = async (mode) =>
    (await other.call(driverRoutes.offers, { query: { from: 'tripoli', to: 'misrata', mode } }))
      .items.length;
  expect([await offered('public'), await offered('private')]).toEqual([1, 0]);
});

it('answers a step that is sent again with the trip, and tells the other party once', async () => {
  const [rider, driver] = [await world.citizen(), await onlineDriver()];
  const twice = (actor, step, trip) => tally([on(actor, step, trip), on(actor, step, trip)]);
  const trip = await ask(rider);
  for (const step of ['accept', 'start', 'end'])
    expect(await twice(driver, step, trip)).toEqual({ ok: 2 });
  expect(await twice(rider, 'cancel', trip)).toEqual({ conflict: 2 });
  expect(await twice(rider, 'cancel', await ask(rider))).toEqual({ ok: 2 });
  expect((await rider.call(noticeRoutes.list)).items).toMatchObject([{ kind: 'trip_accepted' }]);
});

it('measures its range to the rounded pickup, so its edge gives nothing away', async () => {
  // 14.9 km from the pickup, and just over 15 from its rounding.
  const driver = await onlineDriver({ lat: 32.7, lng: 13.2013 });
  await ask(await world.citizen(), { pickup: { lat: 32.834, lng: 13.2013 } });
  expect((await driver.call(driverRoutes.requests)).items).toEqual([]);
});

it("keeps a driver's position through a shift, and never shows it in the next", async () => {
  const driver = await onlineDriver(dropoff);
  expect(await report(driver)).toMatchObject(dropoff);
  await world.advance(90_000);
  expect(await report(driver)).toMatchObject({ online: true, lat: null });
  const trip = await ask(await world.citizen());
  expect(await on(driver, 'accept', trip)).toMatchObject({ driverPosition: null });
});

it('needs a licence to register, and keeps it when the vehicle changes', async () => {
  const driver = await world.citizen();
  const change = () =>
    driver.call(driverRoutes.register, { body: { plate: '8-77', seats: 7, vehicleType: 'van' } });
  expect(await outcome(change())).toMatchObject({ field: 'licencePhoto', cause: 'required' });
  const { licencePhoto } = await register(driver);
  expect(await change()).toMatchObject({ seats: 7, licencePhoto });
});

it('counts a driver silent for 90 seconds as offline', async () => {
  const driver = await onlineDriver();
  const trip = await ask(await world.citizen());
  await world.advance(90_000);
  expect(await driver.call(driverRoutes.me)).toMatchObject({ online: false });
  expect(await outcome(on(driver, 'accept', trip))).toMatchObject({ code: 'driver_offline' });
});

it('keeps a deactivated driver off the road, even after registering again', async () => {
  const [rider, driver] = [await world.citizen(), await onlineDriver()];
  const trip = await on(driver, 'accept', await ask(rider));
  await world.operator.call(
    { method: 'POST', path: `/staff/moderation/driver/${driver.user.id}` },
    { body: { decision: 'remove', reason: 'قيادة متهورة' } },
  );
  expect(await on(rider, 'one', trip)).toMatchObject({ status: 'cancelled' });
  expect(await register(driver)).toMatchObject({ active: false, online: false });
  expect(await outcome(report(driver))).toMatchObject({ code: 'driver_inactive' });
});

it('never books a fare other than the one that was seen', async () => {
  const [rider, driver] = [await world.citizen(), await onlineDriver()];
  const cities = { from: 'tripoli', to: 'benghazi' };
  const far = { dropoff: CITY_BY_ID.benghazi };
  expect(await outcome(ask(rider, far))).toMatchObject({ field: 'kind', cause: 'not_one_city' });

  const seen = await driver.call(driverRoutes.setOffer, { body: { ...cities, price: 25_250 } });
  await register(driver, 7);
  const book = ({ id }) => ask(rider, { ...far, kind: 'intercity', offerId: id });
  expect(await outcome(book(seen))).toMatchObject({ cause: 'offer_needed' });
  const [fresh] = (await rider.call(driverRoutes.offers, { query: cities })).items;
  expect(await book(fresh)).toMatchObject({ fareEstimate: 7 * 25_250 });
});

it('shows a new plate on a trip under way, and never on a past one', async () => {
  const [rider, driver] = [await world.citizen(), await onlineDriver()];
  const past = await ask(rider);
  for (const step of ['accept', 'start', 'end']) await on(driver, step, past);
  await on(driver, 'accept', await ask(rider));
  await driver.call(driverRoutes.register, {
    body: { plate: '8-77', seats: 7, vehicleType: 'van' },
  });
  expect((await rider.call(tripRoutes.list)).items).toMatchObject([
    { driver: { plate: '8-77', vehicleType: 'van' } },
    { driver: { plate: '5-123456', vehicleType: 'car' } },
  ]);
});

it('cancels the trip of a driver who signs out on the way, and tells the rider', async () => {
  const [rider, driver] = [await world.citizen(), await onlineDriver()];
  const trip = await on(driver, 'accept', await ask(rider));
  await world.advance(5000);
  expect(await on(rider, 'one', trip)).toMatchObject({ status: 'accepted' });
  await driver.call(identityRoutes.signOut);
  await world.advance(5000);
  expect(await on(rider, 'one', trip)).toMatchObject({ cancelledBy: 'driver' });
  expect((await rider.call(noticeRoutes.list)).items[0]).toMatchObject({ kind: 'trip_cancelled' });
});

it('takes a driver who signs out offline, with no trip in hand', async () => {
  const [leaving, staying] = [await onlineDriver(), await onlineDriver()];
  await leaving.call(identityRoutes.signOut);
  await world.advance(5000);
  const { items } = await world.operator.call(driverRoutes.all, { query: { only: 'online' } });
  expect(items).toMatchObject([{ id: staying.user.id }]);
});

it('shows the landmark and exact points only after accepting, and not once the rider is deleted', async () => {
  const [rider, driver] = [await world.citizen(), await onlineDriver()];
  const note = 'أمام الصيدلية';
  const trip = await ask(rider, { note });
  expect((await driver.call(driverRoutes.requests)).items[0]).not.toHaveProperty('note');
  expect(await on(driver, 'accept', trip)).toMatchObject({ note, pickup });
  await rider.call(privacyRoutes.deleteMe, { body: { pin: PIN } });
  expect(await on(driver, 'one', trip)).toMatchObject({
    note: '',
    pickup: { lat: 32.8, lng: 13.2 },
    dropoff: { lat: 32.7, lng: 13.2 },
  });
});

it('lists drivers for staff, or only those online', async () => {
  const [{ user }, resting] = [await onlineDriver(), await world.citizen()];
  await register(resting);
  const list = async (query) => (await world.operator.call(driverRoutes.all, { query })).items;
  expect(await list({ only: 'online' })).toMatchObject([{ phone: user.phone, online: true }]);
  expect(await list({ limit: 1 })).toMatchObject([{ id: resting.user.id, online: false }]);
});

it("lists a city's lines as operators edit them", async () => {
  const body = {
    name: 'الخط 1',
    city: 'sabha',
    stops: [
      { name: 'أ', ...pickup },
      { name: 'ب', ...dropoff },
    ],
    departures: ['09:00', '07:30'],
  };
  const { id } = await world.operator.call(lineRoutes.add, { body });
  await world.operator.call(lineRoutes.change, {
    params: { id },
    body: { ...body, name: 'الخط 2' },
  });
  const linesIn = async (city) =>
    (await world.operator.call(lineRoutes.list, { query: { city } })).items;
  expect([await linesIn('sabha'), await linesIn('tripoli')]).toMatchObject([
    [{ name: 'الخط 2', departures: ['07:30', '09:00'] }],
    [],
  ]);
});
