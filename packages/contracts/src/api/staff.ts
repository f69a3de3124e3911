import { z } from 'zod';
import { text } from '../fields';
import { serverEvent } from '../route';

export const staffReason = z.object({ reason: text(300) });

export const staffQueueChanged = serverEvent({
  name: 'staff.update',
  summary: 'To operators: replies under this path have changed',
  data: z.object({ path: z.string() }),
});
