import { z } from 'zod';
import { id, moment, money, pageOf, pageQuery, person, text } from '../fields';
import { route, serverEvent } from '../route';

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lng: longitude });

export const TRIP_KINDS = ['city', 'intercity'] as const;
export const TRIP_MODES = ['private', 'public'] as const;
export const VEHICLE_TYPES = ['car', 'taxi', 'van', 'minibus', 'bus'] as const;
export const ACTIVE_TRIP_STATUSES = ['requested', 'accepted', 'started'] as const;
export const MAX_LANDMARK_LENGTH = 200;

export const trip = z.object({
  id,
  riderId: id,
  driverId: id.nullable(),
  kind: z.enum(TRIP_KINDS),
  mode: z.enum(TRIP_MODES),
  pickup: point,
  dropoff: point,
  note: z.string().describe('A landmark, which only the driver who accepts sees.'),
  fareEstimate: money.describe('Paid in cash.'),
  status: z.enum([...ACTIVE_TRIP_STATUSES, 'completed', 'cancelled']),
  cancelledBy: z.enum(['rider', 'driver', 'timeout']).nullable(),
  rider: person,
  driver: person.extend({ plate: z.string(), vehicleType: z.enum(VEHICLE_TYPES) }).nullable(),
  driverPosition: point
    .extend({ at: moment.describe('When the phone last gave it.') })
    .nullable()
    .describe('Only while the trip is under way.'),
  expiresAt: moment,
  createdAt: moment,
});
export type Trip = z.infer<typeof trip>;

export function isActiveTrip({ status }: Pick<Trip, 'status'>): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

function step<const Name extends string>(name: Name, summary: string) {
  return route({ method: 'POST', path: `/trips/:id/${name}`, summary, reply: trip });
}

export const tripRoutes = {
  request: route({
    method: 'POST',
    path: '/trips',
    summary: 'Ask for a ride. An intercity one names the offer that the rider chose',
    body: z.object({
      kind: z.enum(TRIP_KINDS),
      mode: z.enum(TRIP_MODES),
      pickup: point,
      dropoff: point,
      note: text(MAX_LANDMARK_LENGTH, 0).optional(),
      offerId: id.optional(),
    }),
    reply: trip,
  }),
  list: route({
    method: 'GET',
    path: '/trips',
    summary: 'My trips as a rider or as a driver, newest first',
    query: pageQuery.extend({
      as: z.enum(['rider', 'driver']).default('rider'),
      only: z.literal('active').optional(),
    }),
    reply: pageOf(trip),
  }),
  one: route({
    method: 'GET',
    path: '/trips/:id',
    summary: 'A trip, for its two parties and staff',
    reply: trip,
  }),
  accept: step('accept', 'Take a request. The first driver wins'),
  start: step('start', 'As the driver, start the trip'),
  end: step('end', 'As the driver, end the trip'),
  cancel: step('cancel', 'As either party, cancel the trip'),
};

export const tripUpdated = serverEvent({
  name: 'trip.update',
  summary: "To a trip's two parties: its state or its driver's position changed",
  data: trip,
});
