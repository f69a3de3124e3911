import { call } from '@lcs/client/call';
import { keyOf, queryClient } from '@lcs/client/queries';
import { creatorRoutes } from '@lcs/contracts/api/creators';
import { videoRoutes, type Video } from '@lcs/contracts/api/videos';
import { notifyManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { toastError } from '../../components/common/toasts';
import { onSignOut } from '../../context/session';
import { patchVideo, patchVideos } from './cache';

type Kind = 'like' | 'save' | 'follow';

/** Taps that the server has yet to answer. They show at once, and outrank any cached reply. */
const useChoices = create<Record<string, { isOn: boolean } | undefined>>(() => ({}));
let lastWrite = Promise.resolve();

onSignOut(() => useChoices.setState({}, true));

/** Writes go one at a time, so that quick taps end as the last one left them. */
function choose(kind: Kind, id: string, isOn: boolean, write: () => Promise<void>): void {
  const key = `${kind} ${id}`;
  if (useChoices.getState()[key]?.isOn === isOn) return;
  const choice = { isOn };
  useChoices.setState({ [key]: choice });
  lastWrite = lastWrite
    .then(write)
    .catch(toastError)
    // Cached reads reach the screen a moment after they change, and the tap must show until then.
    .then(() =>
      notifyManager.schedule(() => {
        if (useChoices.getState()[key] === choice) useChoices.setState({ [key]: undefined });
      }),
    );
}

/** A yes or no, and the count that includes it, as they stand after the user's own taps. */
export function useChoice(
  kind: Kind,
  id: string,
  isOn: boolean,
  count = 0,
): { isOn: boolean; count: number } {
  const choice = useChoices((choices) => choices[`${kind} ${id}`]?.isOn) ?? isOn;
  return { isOn: choice, count: count + Number(choice) - Number(isOn) };
}

export function setLiked({ id }: Video, isLiked: boolean): void {
  choose('like', id, isLiked, async () =>
    patchVideo(id, await call(videoRoutes.like, { params: { id }, body: { isLiked } })),
  );
}

export function setSaved({ id }: Video, isSaved: boolean): void {
  choose('save', id, isSaved, async () =>
    patchVideo(id, await call(videoRoutes.save, { params: { id }, body: { isSaved } })),
  );
}

export function setFollowing(id: string, isFollowing: boolean): void {
  choose('follow', id, isFollowing, async () => {
    const params = { id };
    const creator = await call(creatorRoutes.follow, { params, body: { isFollowing } });
    queryClient.setQueryData(keyOf(creatorRoutes.one, { params }), creator);
    patchVideos(({ authorId }) => authorId === id, { isFollowing });
  });
}

/** Losing one costs only a little of the ranking's knowledge, so it is not tried again. */
export function reportWatching(id: string, watchedMs: number): void {
  call(videoRoutes.view, { params: { id }, body: { watchedMs } }).catch(() => undefined);
}
