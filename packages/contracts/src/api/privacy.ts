import { z } from 'zod';
import { id, moment, pinFields } from '../fields';
import { route } from '../route';
import { user } from './identity';

export const EXPORT_LIFE_DAYS = 7;
/** Well inside the promised 30, and long enough for staff to decide a report on the content. */
export const ERASE_AFTER_DAYS = 14;

/** How long after an account closes money that comes back, such as a bounced deposit, reopens it. */
export const LATE_MONEY_DAYS = 28;

export const dataExport = z.object({
  id,
  status: z.enum(['processing', 'ready', 'failed']),
  createdAt: moment,
  expiresAt: moment,
});
export type DataExport = z.infer<typeof dataExport>;

export const privacyRoutes = {
  requestExport: route({
    method: 'POST',
    path: '/me/export',
    summary: 'Start building a ZIP of everything held about me. It replaces an earlier one',
    body: z.object(pinFields),
    reply: dataExport,
  }),
  latestExport: route({
    method: 'GET',
    path: '/me/export',
    summary: 'The export that this session asked for, if there is one',
    reply: z.object({ export: dataExport.nullable() }),
  }),
  downloadExport: route({
    method: 'GET',
    path: '/me/export/file',
    summary: 'My finished export, as a ZIP',
    reply: z.unknown(),
    fileTypes: ['application/zip'],
  }),
  deleteMe: route({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete my account. With money in it, it stays `closing` until that is cashed out',
    body: z.object(pinFields),
    reply: user.pick({ status: true }),
  }),
};
