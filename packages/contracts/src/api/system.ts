import { z } from 'zod';
import { route } from '../route';

export const systemRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    summary: 'Answers once the server and its database are ready',
    isPublic: true,
    reply: z.object({ standIn: z.boolean().describe('True where the code 000000 signs in.') }),
  }),
};
