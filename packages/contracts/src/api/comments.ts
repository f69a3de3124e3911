import { z } from 'zod';
import { empty, id, moment, pageOf, pageQuery, person, text } from '../fields';
import { route, serverEvent } from '../route';

export const MAX_COMMENT_LENGTH = 500;

export const comment = z.object({
  id,
  videoId: id,
  parentId: id.nullable().describe('The comment at the head of its thread.'),
  author: person,
  replyTo: person.nullable().describe('Whose reply it answers, inside a thread.'),
  text: z.string(),
  replies: z.int(),
  createdAt: moment,
});
export type Comment = z.infer<typeof comment>;

export const newComment = z.object({
  text: text(MAX_COMMENT_LENGTH),
  replyToId: id.optional().describe('The comment or reply that it answers.'),
  clientId: id.optional().describe('Sending the same one again returns the first comment.'),
});
export type NewComment = z.infer<typeof newComment>;

export const commentRoutes = {
  withheld: route({
    method: 'GET',
    path: '/videos/:id/withheld-comments',
    summary: 'Comments that a block took off my video, so that I can still report them',
    query: pageQuery,
    reply: pageOf(comment),
  }),
  list: route({
    method: 'GET',
    path: '/videos/:id/comments',
    summary:
      "A video's comments, newest first; with `parentId`, one thread's replies, oldest first",
    query: pageQuery.extend({ parentId: id.optional() }),
    reply: pageOf(comment),
  }),
  create: route({
    method: 'POST',
    path: '/videos/:id/comments',
    summary: 'Comment on a video, or reply to a comment',
    body: newComment,
    reply: comment,
  }),
  remove: route({
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete my comment, or any comment on my video',
    reply: empty,
  }),
};

/** The socket topic `comments:VIDEO_ID` carries `comments.update`. */
export const COMMENTS_TOPIC = 'comments';

export const commentsUpdated = serverEvent({
  name: 'comments.update',
  summary: `On the topic \`${COMMENTS_TOPIC}:VIDEO_ID\`: a comment came or went`,
  data: z.object({ videoId: id, comments: z.int() }),
});
