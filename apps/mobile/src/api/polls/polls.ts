import { call } from '@lcs/client/call';
import {
  keyOf,
  queryClient,
  refresh,
  useListedRecord,
  usePages,
  type PagedQuery,
} from '@lcs/client/queries';
import { pollRoutes, type Answer, type Poll } from '@lcs/contracts/api/polls';
import type { QueryOf } from '@lcs/contracts/route';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { POLLS } from '../posts/outdated';
import { sendOnce } from '../sendOnce';

const refreshPolls = (): Promise<void> => refresh(...POLLS);

function keepPoll(poll: Poll): void {
  queryClient.setQueryData(keyOf(pollRoutes.poll, { params: { id: poll.id } }), poll);
  void refreshPolls();
}

export function usePolls(query: Partial<QueryOf<typeof pollRoutes.list>>): PagedQuery<Poll> {
  return usePages(pollRoutes.list, { query });
}

export function usePoll(id: string): UseQueryResult<Poll> {
  return useListedRecord(pollRoutes.poll, id, pollRoutes.list);
}

export function useAnswers(id: string): PagedQuery<Answer> {
  return usePages(pollRoutes.answers, { params: { id } });
}

/** A refused vote stays busy until the poll is read again, since its results may now be shown. */
export function useVote({ id, revision }: Poll): UseMutationResult<Poll, Error, number> {
  return useMutation({
    mutationFn: (optionIndex) =>
      call(pollRoutes.vote, { params: { id }, body: { optionIndex, revision } }),
    onSuccess: keepPoll,
    onError: refreshPolls,
  });
}

/** The box under a question keeps its text, and so its draft, under the question's id. */
export async function postAnswer(id: string, text: string): Promise<void> {
  await sendOnce(id, (clientId, attempt) =>
    call(pollRoutes.answer, { params: { id }, body: { text, clientId, attempt } }),
  ).finally(() => void refreshPolls());
}
