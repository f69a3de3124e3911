import { z } from 'zod';
import { id, moment, text } from '../fields';
import { visibility } from './content';

export const MAX_TITLE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 4000;

/** What the author of a job post, a listing or a project writes. */
export const postText = z.object({
  title: text(MAX_TITLE_LENGTH),
  description: text(MAX_DESCRIPTION_LENGTH),
});

export const clientId = id
  .optional()
  .describe('Sending the same one again, as after a lost reply, returns the first post.');

export const post = z.object({
  id,
  title: z.string(),
  description: z.string(),
  visibility,
  createdAt: moment,
});
export type Post = z.infer<typeof post>;
