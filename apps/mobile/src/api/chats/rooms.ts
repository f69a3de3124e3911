import { call } from '@lcs/client/call';
import { useListedRecord, usePages, useRecord, type PagedQuery } from '@lcs/client/queries';
import { useServerEvent, useTopic } from '@lcs/client/socket';
import {
  chatRoutes,
  roomTopic,
  topicHeard,
  type Message,
  type Room,
} from '@lcs/contracts/api/chats';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useBrowsedCity } from '../../context/session';
import { refetchHistory, refreshInbox } from './history';

/** An image's signed URL lasts at least 10 minutes. */
const RENEW_IMAGES_MS = 9 * MINUTE_MS;

let watchedRoomId: string | undefined;

export function isWatching(roomId: string): boolean {
  return roomId === watchedRoomId;
}

export function useMyRooms(): PagedQuery<Room> {
  return usePages(chatRoutes.mine);
}

export function usePublicRooms(enabled: boolean): PagedQuery<Room> {
  return usePages(chatRoutes.public, { query: { city: useBrowsedCity() } }, { enabled });
}

export function useUnreadChats(): number {
  return useRecord(chatRoutes.unread).data?.count ?? 0;
}

export function useRoom(id: string): UseQueryResult<Room> {
  return useListedRecord(chatRoutes.room, id, chatRoutes.mine);
}

/** The call always gives the same room, so it is cached like a read and then works offline. */
export function usePrivateRoom(userId: string): UseQueryResult<Room> {
  return useRecord(chatRoutes.openPrivate, { body: { userId } });
}

function useReadMark({ id, type }: Room, newestId: string | undefined): void {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isInView = useIsFocused() && isAppActive;
  const markRead = useEffectEvent(() => {
    if (!newestId) return;
    // Offline, they simply stay unread until the next visit.
    call(chatRoutes.markRead, { params: { id }, body: { upTo: newestId } }).then(
      refreshInbox,
      () => undefined,
    );
  });

  // A shared room is marked on entering and leaving, or each message would cost a call per listener.
  const progress = type === 'private' ? newestId : newestId !== undefined;
  useEffect(() => {
    if (isInView) markRead();
  }, [isInView, progress]);
  useEffect(() => {
    if (!isInView) return undefined;
    watchedRoomId = id;
    return () => {
      watchedRoomId = undefined;
      markRead();
    };
  }, [isInView, id]);
}

/** A room's history, newest first, kept live and marked as read while it is on screen. */
export function useMessages(room: Room): PagedQuery<Message> {
  const isPrivate = room.type === 'private';
  const history = usePages(chatRoutes.messages, { params: { id: room.id } });
  // Not `refetchInterval`, which would start again with every arriving message.
  useEffect(() => {
    if (!isPrivate) return undefined;
    const timer = setInterval(() => void refetchHistory(room.id), RENEW_IMAGES_MS);
    return () => clearInterval(timer);
  }, [isPrivate, room.id]);
  useTopic(isPrivate ? undefined : roomTopic(room.id));
  // Covers what was said between the first fetch and the start of listening.
  useServerEvent(topicHeard, ({ topic }) => {
    if (topic === roomTopic(room.id)) void refetchHistory(room.id);
  });
  useReadMark(room, history.data?.[0]?.id);
  return history;
}
