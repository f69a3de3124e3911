import { call } from '@lcs/client/call';
import {
  keyOf,
  queryClient,
  refresh,
  useListedRecord,
  usePages,
  type PagedQuery,
} from '@lcs/client/queries';
import { pollRoutes, type Answer, type Poll, type PollKind } from '@lcs/contracts/api/polls';
import type { BodyOf } from '@lcs/contracts/route';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { sendOnce } from '../sendOnce';

const refreshPolls = (): Promise<void> => refresh(pollRoutes.list.path);

function keepPoll(poll: Poll): void {
  queryClient.setQueryData(keyOf(pollRoutes.poll, { params: { id: poll.id } }), poll);
  void refreshPolls();
}

export function usePolls(kind: PollKind | undefined): PagedQuery<Poll> {
  return usePages(pollRoutes.list, { query: { kind } });
}

export function usePoll(id: string): UseQueryResult<Poll> {
  return useListedRecord(pollRoutes.poll, id, pollRoutes.list);
}

export function useAnswers(id: string): PagedQuery<Answer> {
  return usePages(pollRoutes.answers, { params: { id } });
}

/** A refused vote stays busy until the poll is read again, since its results may now be shown. */
export function useVote(id: string): UseMutationResult<Poll, Error, number> {
  return useMutation({
    mutationFn: (optionIndex) => call(pollRoutes.vote, { params: { id }, body: { optionIndex } }),
    onSuccess: keepPoll,
    onError: refreshPolls,
  });
}

export async function createPoll(body: BodyOf<typeof pollRoutes.create>): Promise<Poll> {
  const poll = await sendOnce(body, (clientId) =>
    call(pollRoutes.create, { body: { ...body, clientId } }),
  );
  keepPoll(poll);
  return poll;
}

export async function postAnswer(id: string, text: string): Promise<void> {
  await sendOnce([id, text], (clientId) =>
    call(pollRoutes.answer, { params: { id }, body: { text, clientId } }),
  );
  void refreshPolls();
}

export async function deletePoll(id: string): Promise<void> {
  await call(pollRoutes.remove, { params: { id } });
  void refreshPolls();
}

export async function deleteAnswer(id: string): Promise<void> {
  await call(pollRoutes.removeAnswer, { params: { id } });
  void refreshPolls();
}
