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

/** What lets a draft be sent again, as after a lost reply, without making a second post. */
export const draftFields = {
  clientId: id.optional().describe('Sending the same one again edits the post that it made.'),
  attempt: z
    .int32()
    .min(0)
    .optional()
    .describe('Counts the sendings of one `clientId`, so that a late one undoes no newer one.'),
};
export type DraftId = z.infer<z.ZodObject<typeof draftFields>>;

export const revision = z.int().describe('How often its author has edited it.');
export const SEEN_REVISION = 'The one that was read. After a later edit, the answer is `conflict`.';

/** The cursor of a list that a number orders. It keeps its place when its row is deleted. */
export const rankedCursor = z.string().regex(/^\d{1,14}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

export const post = z.object({
  id,
  title: z.string(),
  description: z.string(),
  visibility,
  createdAt: moment,
});
export type Post = z.infer<typeof post>;
