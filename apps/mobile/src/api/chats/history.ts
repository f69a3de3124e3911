import { keyOf, queryClient, refresh } from '@lcs/client/queries';
import { chatRoutes, type Message } from '@lcs/contracts/api/chats';
import { MAX_PAGE_SIZE, type Page } from '@lcs/contracts/fields';
import type { InfiniteData } from '@tanstack/react-query';

type History = InfiniteData<Page<Message>>;

function historyKey(roomId: string): unknown[] {
  return keyOf(chatRoutes.messages, { params: { id: roomId } });
}

function withMessage(history: History, message: Message): History | undefined {
  const [newest, ...older] = history.pages;
  if (!newest) return undefined;
  if (history.pages.some(({ items }) => items.some(({ id }) => id === message.id)))
    return undefined;
  const items = [message, ...newest.items].sort((a, b) => (a.id < b.id ? 1 : -1));
  if (items.length <= MAX_PAGE_SIZE) return { ...history, pages: [{ ...newest, items }, ...older] };

  // The first page is saved to disk, so a busy room's overflow moves to the second.
  const overflow = items.splice(MAX_PAGE_SIZE);
  const nextCursor = items.at(-1)?.id ?? null;
  const [second = { ...newest, items: [] }, ...rest] = older;
  return {
    pages: [{ items, nextCursor }, { ...second, items: [...overflow, ...second.items] }, ...rest],
    pageParams: [undefined, nextCursor, ...history.pageParams.slice(2)],
  };
}

/** Changes the cached history without making it count as freshly fetched. */
function amendHistory(roomId: string, change: (history: History) => History | undefined): void {
  const queryKey = historyKey(roomId);
  queryClient.setQueryData<History>(queryKey, (history) => history && change(history), {
    updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt,
  });
}

/** Adds a message to its room's cached history, so that a busy room costs no fetches. */
export function addToHistory(message: Message): void {
  const queryKey = historyKey(message.roomId);
  const add = (): void => amendHistory(message.roomId, (history) => withMessage(history, message));
  add();
  // A fetch that began before the message would replace the history without it.
  const fetching = queryClient.getQueryCache().find({ queryKey, fetchStatus: 'fetching' });
  fetching?.promise?.then(add, () => undefined);
}

/** A refetch asks for every cached page, so a room that is left keeps only its newest. */
export function forgetOlderPages(roomId: string): void {
  amendHistory(roomId, ({ pages, pageParams }) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }));
}

export async function refetchHistory(roomId: string): Promise<void> {
  const queryKey = historyKey(roomId);
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** The lists of rooms and the unread count, but no room's history. */
export function refreshInbox(): void {
  void queryClient.invalidateQueries({ queryKey: [chatRoutes.mine.path] });
  void refresh(chatRoutes.public.path, chatRoutes.unread.path);
}
