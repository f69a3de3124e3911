import { z } from 'zod';
import { id, moment, pageOf, pageQuery, text } from '../fields';
import { route, serverEvent } from '../route';
import { latitude, longitude } from './trips';

/** Public sources disagree on these, so the owner confirms them and can set others. */
export const BUNDLED_EMERGENCY_NUMBERS = ['1412', '1515', '193'];
/** With no operator on it after this long, the app says to call. */
export const CALL_NOW_AFTER_SEC = 60;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_NOTE_LENGTH = 500;

export const OPEN_AMBULANCE_STATUSES = ['sent', 'dispatched', 'arrived'] as const;

export const ambulanceRequest = z.object({
  id,
  userId: id,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  address: z.string().nullable(),
  note: z.string(),
  status: z.enum([...OPEN_AMBULANCE_STATUSES, 'closed', 'cancelled']),
  createdAt: moment,
});
export type AmbulanceRequest = z.infer<typeof ambulanceRequest>;

export function isOpenRequest({ status }: Pick<AmbulanceRequest, 'status'>): boolean {
  return status !== 'closed' && status !== 'cancelled';
}

export const dispatchCase = ambulanceRequest.extend({
  name: z.string(),
  phone: z.string().nullable(),
});
export type DispatchCase = z.infer<typeof dispatchCase>;

export const ambulanceDetails = z.object({
  lat: latitude.optional(),
  lng: longitude.optional(),
  address: text(MAX_ADDRESS_LENGTH).optional(),
  note: text(MAX_NOTE_LENGTH, 0).optional(),
});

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
      'Call an ambulance, free, to coordinates or an address. It updates my open request, if any',
    allowClosing: true,
    allowLocked: true,
    body: ambulanceDetails,
    reply: ambulanceRequest,
  }),
  list: route({
    method: 'GET',
    path: '/ambulance',
    isUrgent: true,
    summary: 'My requests, newest first',
    allowClosing: true,
    query: pageQuery,
    reply: pageOf(ambulanceRequest),
  }),
  amend: route({
    method: 'PATCH',
    path: '/ambulance/:id',
    isUrgent: true,
    summary: 'Add a better position, an address or a note to my open request',
    allowClosing: true,
    body: ambulanceDetails,
    reply: ambulanceRequest,
  }),
  cancel: route({
    method: 'POST',
    path: '/ambulance/:id/cancel',
    isUrgent: true,
    summary: 'Cancel my request',
    allowClosing: true,
    reply: ambulanceRequest,
  }),
  board: route({
    method: 'GET',
    path: '/staff/ambulance',
    isUrgent: true,
    desks: ['dispatch'],
    summary: 'Open requests, oldest first',
    query: pageQuery,
    reply: pageOf(dispatchCase),
  }),
  advance: route({
    method: 'POST',
    path: '/staff/ambulance/:id/status',
    isUrgent: true,
    desks: ['dispatch'],
    summary: 'Move a request on',
    body: z.object({ status: z.enum(['dispatched', 'arrived', 'closed']) }),
    reply: ambulanceRequest,
  }),
};

export const ambulanceUpdated = serverEvent({
  name: 'ambulance.update',
  summary: 'My request changed',
  data: ambulanceRequest,
});
