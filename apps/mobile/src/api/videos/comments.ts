import { call } from '@lcs/client/call';
import { refresh, usePages, type PagedQuery } from '@lcs/client/queries';
import { useServerEvent, useTopic } from '@lcs/client/socket';
import {
  commentRoutes,
  COMMENTS_TOPIC,
  commentsUpdated,
  type Comment,
  type NewComment,
} from '@lcs/contracts/api/comments';
import { useEffect, useRef } from 'react';
import { sendOnce } from '../sendOnce';
import { recheckVideo } from './cache';

/** On a busy video, others' comments are fetched in batches this far apart. */
const BATCH_MS = 1000;

function refreshComments(): Promise<void> {
  return refresh(commentRoutes.list.path);
}

/** A video's comments or, with `parentId`, one thread's replies. */
export function useComments(videoId: string, parentId?: string): PagedQuery<Comment> {
  return usePages(
    commentRoutes.list,
    { params: { id: videoId }, query: { parentId } },
    { persist: false },
  );
}

export function useWithheldComments(videoId: string): PagedQuery<Comment> {
  return usePages(commentRoutes.withheld, { params: { id: videoId } }, { persist: false });
}

/** Keeps a video's comments and their count current while mounted. */
export function useLiveComments(videoId: string): void {
  const batch = useRef<ReturnType<typeof setTimeout>>(undefined);
  useTopic(`${COMMENTS_TOPIC}:${videoId}`);
  // The event's count is everyone's. This viewer's leaves out people on either side of a block.
  useServerEvent(commentsUpdated, () => {
    batch.current ??= setTimeout(() => {
      batch.current = undefined;
      void refreshComments();
      void recheckVideo(videoId);
    }, BATCH_MS);
  });
  useEffect(() => () => clearTimeout(batch.current), []);
}

export async function sendComment(
  videoId: string,
  words: Omit<NewComment, 'clientId'>,
): Promise<Comment> {
  const comment = await sendOnce([videoId, words], (clientId) =>
    call(commentRoutes.create, { params: { id: videoId }, body: { ...words, clientId } }),
  );
  await Promise.all([refreshComments(), recheckVideo(videoId)]);
  return comment;
}

export async function deleteComment({ id, videoId }: Comment): Promise<void> {
  await call(commentRoutes.remove, { params: { id } });
  await Promise.all([refreshComments(), recheckVideo(videoId)]);
}
