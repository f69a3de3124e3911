import { randomUUID } from 'node:crypto';
import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { tripRoutes } from '@lcs/contracts/api/trips';
import { expect, it } from 'vitest';
import { release1World } from '../testing/release1';
import stored from './release1/facts.json';

const { salma, omar } = stored.people;
const [tripId, callId] = [randomUUID(), randomUUID()];
const PLACE = `'{"lat": 32.8012, "lng": 13.2013}'`;
/** As the first release stored a driver on the way and an ambulance on the road. */
const UNDER_WAY = `
  delete from pgboss.job;
  insert into drivers (user_id, plate, seats, vehicle_type, licence_id, licence_name)
    values ('${omar.id}', '5-777', 4, 'taxi', gen_random_uuid(), 'photo.jpg');
  insert into trips (id, rider_id, driver_id, kind, mode, pickup, dropoff, fare_estimate, status, expires_at, created_at)
    values ('${tripId}', '${salma.id}', '${omar.id}', 'city', 'private', ${PLACE}, ${PLACE}, 9000, 'accepted', now(), now());
  insert into ambulance_requests (id, user_id, address, status, created_at)
    values ('${callId}', '${salma.id}', 'السوق', 'dispatched', now());`;

const world = release1World(UNDER_WAY);

it('keeps an open ambulance call on the board, and a driver on the way', async () => {
  await world.advance(10_000);
  expect((await world.operator.call(ambulanceRoutes.board)).items).toMatchObject([
    { id: callId, status: 'dispatched', phone: salma.phone },
  ]);
  const params = { id: tripId };
  expect(await world.withToken(salma.token).call(tripRoutes.one, { params })).toMatchObject({
    status: 'accepted',
    pickup: { lat: 32.8012 },
    driver: { plate: '5-777', vehicleType: 'taxi' },
  });
});
