import { z } from 'zod';

/** What staff can do to an account short of a ban. Each one is a case of its own. */
export const SANCTIONS = ['warning', 'suspension'] as const;

/** Everything that a case can be about. All but the sanctions can be reported. */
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
  ...SANCTIONS,
] as const;
export const targetType = z.enum(TARGET_TYPES);
export type TargetType = z.infer<typeof targetType>;

/** `hidden` waits for an operator; `removed` is an operator's decision. */
export const visibility = z.enum(['live', 'hidden', 'removed']);
export type Visibility = z.infer<typeof visibility>;
