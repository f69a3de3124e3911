import { z } from 'zod';
import { amount, cityId, empty, id, money, pageOf, pageQuery, person, text } from '../fields';
import { route, serverEvent } from '../route';
import { latitude, longitude, trip, TRIP_MODES, VEHICLE_TYPES } from './trips';

export const DRIVER_SILENCE_SEC = 90;
export const MAX_SEATS = 60;

export const driver = z.object({
  userId: id,
  plate: z.string(),
  seats: z.int(),
  vehicleType: z.enum(VEHICLE_TYPES),
  licencePhoto: z.string().describe('A signed URL.'),
  online: z.boolean(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  active: z.boolean(),
});
export type Driver = z.infer<typeof driver>;

export const rideRequest = trip.pick({
  id: true,
  kind: true,
  mode: true,
  pickup: true,
  dropoff: true,
  fareEstimate: true,
  expiresAt: true,
});
export type RideRequest = z.infer<typeof rideRequest>;

export const seatOffer = z.object({
  id,
  from: cityId,
  to: cityId,
  price: money,
  seats: z.int(),
  vehicleType: z.enum(VEHICLE_TYPES),
  driver: person,
});
export type SeatOffer = z.infer<typeof seatOffer>;

export const listedDriver = driver
  .pick({ plate: true, seats: true, vehicleType: true, online: true, active: true })
  .extend({ id, name: z.string(), phone: z.string().nullable(), city: cityId.nullable() });

export const driverRoutes = {
  all: route({
    method: 'GET',
    path: '/staff/drivers',
    desks: ['dispatch'],
    summary: 'Every driver, newest account first',
    query: pageQuery.extend({ only: z.literal('online').optional() }),
    reply: pageOf(listedDriver),
  }),
  me: route({ method: 'GET', path: '/drivers/me', summary: 'My driver record', reply: driver }),
  register: route({
    method: 'PUT',
    path: '/drivers/me',
    summary: 'Register or change my vehicle. A new driver is active at once',
    body: z.object({
      plate: text(20, 3),
      seats: z.int().min(1).max(MAX_SEATS),
      vehicleType: z.enum(VEHICLE_TYPES),
      licencePhoto: id.optional().describe('Needed the first time.'),
    }),
    reply: driver,
  }),
  report: route({
    method: 'PATCH',
    path: '/drivers/me',
    summary: `Go online or offline, and give my position. ${DRIVER_SILENCE_SEC} seconds of silence is offline`,
    body: z.object({ online: z.boolean(), lat: latitude.optional(), lng: longitude.optional() }),
    reply: driver,
  }),
  requests: route({
    method: 'GET',
    path: '/drivers/me/requests',
    summary: 'Requests that I may accept, with both ends rounded to about 500 m',
    query: pageQuery,
    reply: pageOf(rideRequest),
  }),
  myOffers: route({
    method: 'GET',
    path: '/drivers/me/offers',
    summary: 'My seat prices',
    query: pageQuery,
    reply: pageOf(seatOffer),
  }),
  setOffer: route({
    method: 'PUT',
    path: '/drivers/me/offers',
    summary: 'Post my seat price between two cities, in either direction',
    body: z.object({ from: cityId, to: cityId, price: amount }),
    reply: seatOffer,
  }),
  removeOffer: route({
    method: 'DELETE',
    path: '/drivers/me/offers/:id',
    summary: 'Withdraw a seat price',
    reply: empty,
  }),
  offers: route({
    method: 'GET',
    path: '/seat-offers',
    summary: 'The seat prices between two cities of drivers who are online and have room',
    query: pageQuery.extend({
      from: cityId,
      to: cityId,
      mode: z.enum(TRIP_MODES).default('public'),
    }),
    reply: pageOf(seatOffer),
  }),
};

export const rideRequestsChanged = serverEvent({
  name: 'trip.request',
  summary: 'To drivers nearby: a request has arrived or gone',
  data: z.object({ id, isOpen: z.boolean() }),
});
