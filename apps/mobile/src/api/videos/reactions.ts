import { call } from '@lcs/client/call';
import { refresh, useRecord } from '@lcs/client/queries';
import { creatorRoutes, type Creator } from '@lcs/contracts/api/creators';
import { videoRoutes, type Video } from '@lcs/contracts/api/videos';
import type { UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { toastError } from '../../components/common/toasts';
import { onSignOut } from '../../context/session';

/** Likes by video id and follows by creator id. They show at once, and outrank any cached reply. */
const useChoices = create<Record<string, boolean | undefined>>(() => ({}));
/** What the server last accepted, to go back to when it refuses. */
const accepted = new Map<string, boolean>();
const watched = new Set<string>();
let lastWrite = Promise.resolve();

onSignOut(() => {
  useChoices.setState({}, true);
  accepted.clear();
  watched.clear();
});

/** Writes go one at a time, so that quick taps end as the last one left them. */
function choose(id: string, choice: boolean, write: () => Promise<unknown>): void {
  useChoices.setState({ [id]: choice });
  lastWrite = lastWrite.then(write).then(
    () => void accepted.set(id, choice),
    (error: unknown) => {
      if (useChoices.getState()[id] === choice) useChoices.setState({ [id]: accepted.get(id) });
      toastError(error);
    },
  );
}

/** A yes or no, and the count that includes it, as they stand after the user's own taps. */
export function useChoice(id: string, isOn: boolean, count = 0): { isOn: boolean; count: number } {
  const choice = useChoices((choices) => choices[id]) ?? isOn;
  return { isOn: choice, count: count + Number(choice) - Number(isOn) };
}

export function setLiked({ id }: Video, isLiked: boolean): void {
  if (useChoices.getState()[id] !== isLiked)
    choose(id, isLiked, () => call(videoRoutes.like, { params: { id }, body: { isLiked } }));
}

export function setFollowing(id: string, isFollowing: boolean): void {
  choose(id, isFollowing, async () => {
    await call(creatorRoutes.follow, { params: { id }, body: { isFollowing } });
    void refresh(creatorRoutes.one.path);
  });
}

export function countView(id: string): void {
  if (watched.has(id)) return;
  watched.add(id);
  call(videoRoutes.view, { params: { id }, body: {} }).catch(() => watched.delete(id));
}

export function useCreator(id: string): UseQueryResult<Creator> {
  return useRecord(creatorRoutes.one, { params: { id } });
}
