import type { Comment } from '@lcs/contracts/api/comments';

export interface SentReply {
  reply: Comment;
  answeredId: string | undefined;
}

/** A reply that was just sent shows beneath what it answers, since its own place may be pages away. */
export function withSentReplies(headId: string, loaded: Comment[], sent: SentReply[]): Comment[] {
  const here = sent.filter(({ reply }) => reply.parentId === headId);
  const shown = loaded.filter(({ id }) => !here.some(({ reply }) => reply.id === id));
  for (const { reply, answeredId } of here)
    shown.splice(shown.findIndex(({ id }) => id === answeredId) + 1, 0, reply);
  return shown;
}
