import { z } from 'zod';
import { route } from '../route';

export const supportRoutes = {
  contact: route({
    method: 'GET',
    path: '/support',
    summary: 'The number to call for help',
    isPublic: true,
    reply: z.object({ phone: z.string().nullable() }),
  }),
};
