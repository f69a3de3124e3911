import { call } from '@lcs/client/call';
import { keyOf, queryClient } from '@lcs/client/queries';
import { chatRoutes, type Room } from '@lcs/contracts/api/chats';
import type { Page } from '@lcs/contracts/fields';
import { isRefusal } from '@lcs/contracts/refusal';
import type { InfiniteData } from '@tanstack/react-query';
import { savedStore } from '../../storage/savedStore';
import { refreshInbox } from './history';

/** For each room, the last message that was read, until the server knows. */
const useReadMarks = savedStore<Record<string, string | undefined>>('user', 'readMarks', {});

/** Changes a cached read without making it count as freshly fetched. */
function amend<Data>(queryKey: readonly unknown[], change: (data: Data) => Data): void {
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
  queryClient.setQueryData<Data>(queryKey, (data) => data && change(data), { updatedAt });
}

/** Clears the room's count on the phone, which may be offline. */
function showAsRead(roomId: string, upTo: string): void {
  let wasInBadge = false;
  function read(room: Room): Room {
    if (room.id !== roomId || room.unread === 0 || (room.lastMessage?.id ?? '') > upTo) return room;
    wasInBadge = room.type !== 'public';
    return { ...room, unread: 0 };
  }
  for (const { path } of [chatRoutes.mine, chatRoutes.public])
    for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: [path] }))
      amend<InfiniteData<Page<Room>>>(queryKey, (list) => ({
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: page.items.map(read) })),
      }));
  if (wasInBadge)
    amend<{ count: number }>(keyOf(chatRoutes.unread), ({ count }) => ({
      count: Math.max(count - 1, 0),
    }));
}

async function send(id: string, upTo: string): Promise<void> {
  try {
    await call(chatRoutes.markRead, { params: { id }, body: { upTo } });
    refreshInbox();
  } catch (error) {
    if (!isRefusal(error, 'not_found')) return;
  }
  if (useReadMarks.getState()[id] === upTo) useReadMarks.setState({ [id]: undefined });
}

export function markRead(roomId: string, upTo: string): void {
  useReadMarks.setState({ [roomId]: upTo });
  showAsRead(roomId, upTo);
  void send(roomId, upTo);
}

export async function flushReadMarks(): Promise<void> {
  for (const [roomId, upTo] of Object.entries(useReadMarks.getState()))
    if (upTo) await send(roomId, upTo);
}
