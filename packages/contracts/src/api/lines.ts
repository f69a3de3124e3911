import { z } from 'zod';
import { cityId, empty, id, pageOf, pageQuery, text } from '../fields';
import { route } from '../route';
import { point } from './trips';

export const lineDraft = z.object({
  name: text(80),
  city: cityId,
  stops: z
    .array(point.extend({ name: text(60) }))
    .min(2)
    .max(40),
  departures: z
    .array(z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time_malformed'))
    .min(1)
    .max(100),
});

export const publicLine = z.object({
  id,
  name: z.string(),
  city: cityId,
  stops: z.array(point.extend({ name: z.string() })),
  departures: z.array(z.string()),
});
export type PublicLine = z.infer<typeof publicLine>;

export const lineRoutes = {
  list: route({
    method: 'GET',
    path: '/lines',
    summary: 'Public lines, with their stops and times',
    query: pageQuery.extend({ city: cityId.optional() }),
    reply: pageOf(publicLine),
  }),
  add: route({
    method: 'POST',
    path: '/staff/lines',
    desks: ['dispatch'],
    summary: 'Add a line',
    body: lineDraft,
    reply: publicLine,
  }),
  change: route({
    method: 'PUT',
    path: '/staff/lines/:id',
    desks: ['dispatch'],
    summary: 'Change a line',
    body: lineDraft,
    reply: publicLine,
  }),
  remove: route({
    method: 'DELETE',
    path: '/staff/lines/:id',
    desks: ['dispatch'],
    summary: 'Remove a line',
    reply: empty,
  }),
};
