import { call } from '@lcs/client/call';
import { refresh, useListedRecord, usePages, type PagedQuery } from '@lcs/client/queries';
import { pollRoutes, type Answer, type Poll, type PollKind } from '@lcs/contracts/api/polls';
import type { BodyOf } from '@lcs/contracts/route';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

const refreshPolls = (): Promise<void> => refresh(pollRoutes.list.path);

export function usePolls(kind: PollKind | undefined): PagedQuery<Poll> {
  return usePages(pollRoutes.list, { query: { kind } });
}

export function usePoll(id: string): UseQueryResult<Poll> {
  return useListedRecord(pollRoutes.poll, id, pollRoutes.list);
}

export function useAnswers(id: string): PagedQuery<Answer> {
  return usePages(pollRoutes.answers, { params: { id } });
}

/** Stays busy until the results are in. A refused vote fetches them too. */
export function useVote(id: string): UseMutationResult<Poll, Error, number> {
  return useMutation({
    mutationFn: (optionIndex) => call(pollRoutes.vote, { params: { id }, body: { optionIndex } }),
    onSettled: refreshPolls,
  });
}

export async function createPoll(body: BodyOf<typeof pollRoutes.create>): Promise<Poll> {
  const poll = await call(pollRoutes.create, { body });
  void refreshPolls();
  return poll;
}

export async function postAnswer(id: string, text: string): Promise<void> {
  await call(pollRoutes.answer, { params: { id }, body: { text } });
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
