import { keyOf, queryClient, refresh } from '@lcs/client/queries';
import { chatRoutes, type Message } from '@lcs/contracts/api/chats';
import type { Page } from '@lcs/contracts/fields';
import type { InfiniteData } from '@tanstack/react-query';

type History = InfiniteData<Page<Message>>;

function historyKey(roomId: string): unknown[] {
  return keyOf(chatRoutes.messages, { params: { id: roomId } });
}

function withMessage(history: History | undefined, message: Message): History | undefined {
  const [newest, ...older] = history?.pages ?? [];
  if (!history || !newest) return undefined;
  if (history.pages.some(({ items }) => items.some(({ id }) => id === message.id)))
    return undefined;
  const items = [message, ...newest.items].sort((a, b) => (a.id < b.id ? 1 : -1));
  return { ...history, pages: [{ ...newest, items }, ...older] };
}

/** Adds a message to its room's cached history, so that a busy room costs no fetches. */
export function addToHistory(message: Message): void {
  const queryKey = historyKey(message.roomId);
  const add = (): void =>
    void queryClient.setQueryData<History>(queryKey, (history) => withMessage(history, message), {
      // One message says nothing of others that were missed, so the history keeps its age.
      updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt,
    });
  add();
  // A fetch that began before the message would replace the history without it.
  const fetching = queryClient.getQueryCache().find({ queryKey, fetchStatus: 'fetching' });
  fetching?.promise?.then(add, () => undefined);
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
