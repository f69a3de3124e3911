import { z } from 'zod';
import { id, moment, pageOf, pageQuery, text } from '../fields';
import { route, serverEvent } from '../route';
import { latitude, longitude } from './trips';

/** Public sources disagree on these, so the owner confirms them and can set others. */
export const BUNDLED_EMERGENCY_NUMBERS = ['1412', '1515', '193'];
/** With no operator on it after this long, the app says to call. */
export const CALL_NOW_AFTER_SEC = 60;
/** A position less sure than this will not find a door, so both sides ask for an address. */
export const ROUGH_FROM_M = 100;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_NOTE_LENGTH = 500;

export const OPEN_AMBULANCE_STATUSES = ['sent', 'dispatched', 'arrived'] as const;

export const ambulanceRequest = z.object({
  id,
  userId: id,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable().describe('How far from the point the caller may be.'),
  address: z.string().nullable(),
  note: z.string(),
  status: z.enum([...OPEN_AMBULANCE_STATUSES, 'closed', 'cancelled']),
  endedFrom: z.enum(OPEN_AMBULANCE_STATUSES).nullable().describe('Its status when it ended.'),
  endedAt: moment.nullable(),
  calledAgainAt: moment.nullable().describe('The latest tap on SOS after the first.'),
  createdAt: moment,
});
export type AmbulanceRequest = z.infer<typeof ambulanceRequest>;

export function isOpenRequest({ status }: Pick<AmbulanceRequest, 'status'>): boolean {
  return status !== 'closed' && status !== 'cancelled';
}

/** The caller still waits, so another tap on SOS belongs to this request. */
export function isAwaited({ status }: Pick<AmbulanceRequest, 'status'>): boolean {
  return status === 'sent' || status === 'dispatched';
}

export function hasPlace({ lat, address }: Pick<AmbulanceRequest, 'lat' | 'address'>): boolean {
  return lat !== null || Boolean(address);
}

export function isRough({ accuracyM }: Pick<AmbulanceRequest, 'accuracyM'>): boolean {
  return (accuracyM ?? 0) > ROUGH_FROM_M;
}

export const dispatchCase = ambulanceRequest.extend({
  name: z.string(),
  phone: z.string().nullable(),
});
export type DispatchCase = z.infer<typeof dispatchCase>;

export const ambulanceDetails = z.object({
  lat: latitude.optional(),
  lng: longitude.optional(),
  accuracyM: z.number().min(0).optional(),
  address: text(MAX_ADDRESS_LENGTH).optional(),
  note: text(MAX_NOTE_LENGTH, 0).optional(),
});

const staffStep = z.object({ status: z.enum(['dispatched', 'arrived', 'closed']) });

export const ambulanceRoutes = {
  numbers: route({
    method: 'GET',
    path: '/emergency-numbers',
    isUrgent: true,
    summary: 'The numbers to call',
    isPublic: true,
    reply: z.object({ numbers: z.array(z.string()) }),
  }),
  request: route({
    method: 'POST',
    path: '/ambulance',
    isUrgent: true,
    summary:
      'Call an ambulance, free, to coordinates or an address. It updates my request that is sent or dispatched, if any',
    allowClosing: true,
    allowLocked: true,
    body: ambulanceDetails.extend({
      isPlaceUnknown: z
        .boolean()
        .optional()
        .describe(
          'Lets a new request go with no place, so that a dispatcher can phone its caller.',
        ),
    }),
    reply: ambulanceRequest,
  }),
  list: route({
    method: 'GET',
    path: '/ambulance',
    isUrgent: true,
    summary: 'My requests, newest first. A locked session has only its own',
    allowLocked: true,
    allowClosing: true,
    query: pageQuery,
    reply: pageOf(ambulanceRequest),
  }),
  amend: route({
    method: 'PATCH',
    path: '/ambulance/:id',
    isUrgent: true,
    summary: 'Add a better position, an address or a note to my open request',
    allowLocked: true,
    allowClosing: true,
    body: ambulanceDetails,
    reply: ambulanceRequest,
  }),
  cancel: route({
    method: 'POST',
    path: '/ambulance/:id/cancel',
    isUrgent: true,
    summary: 'Cancel my request',
    allowLocked: true,
    allowClosing: true,
    reply: ambulanceRequest,
  }),
  board: route({
    method: 'GET',
    path: '/staff/ambulance',
    isUrgent: true,
    desks: ['dispatch'],
    summary: 'Open requests, and those cancelled after dispatch until acknowledged, oldest first',
    query: pageQuery,
    reply: pageOf(dispatchCase),
  }),
  ended: route({
    method: 'GET',
    path: '/staff/ambulance/ended',
    desks: ['dispatch'],
    summary: 'Requests that have left the board, newest first',
    query: pageQuery,
    reply: pageOf(dispatchCase),
  }),
  advance: route({
    method: 'POST',
    path: '/staff/ambulance/:id/status',
    isUrgent: true,
    desks: ['dispatch'],
    summary: 'Move a request on',
    body: staffStep,
    reply: ambulanceRequest,
  }),
  takeBack: route({
    method: 'POST',
    path: '/staff/ambulance/:id/take-back',
    isUrgent: true,
    desks: ['dispatch'],
    summary: 'Take back the last step, named by the status that it gave',
    body: staffStep,
    reply: ambulanceRequest,
  }),
  acknowledge: route({
    method: 'POST',
    path: '/staff/ambulance/:id/acknowledge',
    isUrgent: true,
    desks: ['dispatch'],
    summary: 'Take a cancelled request off the board, once its crew has been told',
    reply: ambulanceRequest,
  }),
};

export const ambulanceUpdated = serverEvent({
  name: 'ambulance.update',
  summary: 'My request changed',
  data: ambulanceRequest,
});
