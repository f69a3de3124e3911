import { z } from 'zod';

/** Everything that can be reported. */
export const TARGET_TYPES = [
  'video',
  'comment',
  'listing',
  'job',
  'project',
  'group',
  'event',
  'poll',
  'answer',
  'message',
  'profile',
  'introduction',
  'driver',
] as const;
export const targetType = z.enum(TARGET_TYPES);
export type TargetType = z.infer<typeof targetType>;

/** `hidden` waits for an operator; `removed` is an operator's decision. */
export const visibility = z.enum(['live', 'hidden', 'removed']);
export type Visibility = z.infer<typeof visibility>;
