import { z } from 'zod';
import { serverEvent } from '../route';

export const staffQueueChanged = serverEvent({
  name: 'staff.update',
  summary: 'To operators: replies under this path have changed',
  data: z.object({ path: z.string() }),
});
