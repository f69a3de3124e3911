import { useListedRecord, usePages, useRecord, type PagedQuery } from '@lcs/client/queries';
import { useServerEvent, useTopic } from '@lcs/client/socket';
import { chatRoutes, roomTopic, type Message, type Room } from '@lcs/contracts/api/chats';
import { topicHeard } from '@lcs/contracts/route';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useBrowsedCity } from '../../context/session';
import { forgetOlderPages, refetchHistory } from './history';
import { markRead } from './readMarks';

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

function useIsInView(): boolean {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && isAppActive;
}

function useReadMark({ id, other }: Room, messages: Message[], isInView: boolean): void {
  const markNewest = useEffectEvent(() => {
    if (messages[0]) markRead(id, messages[0].id);
  });

  // A shared room is marked on entering and leaving, or each message would cost a call per listener.
  const progress = other
    ? messages.find(({ sender }) => sender.id === other.id)?.id
    : messages.length > 0;
  useEffect(() => {
    if (isInView && progress) markNewest();
  }, [isInView, progress]);
  useEffect(() => {
    if (!isInView) return undefined;
    watchedRoomId = id;
    return () => {
      if (watchedRoomId === id) watchedRoomId = undefined;
      markNewest();
    };
  }, [isInView, id]);
}

/** A room's history, newest first, kept live and marked as read while it is on screen. */
export function useMessages(room: Room): PagedQuery<Message> {
  const { id, type } = room;
  const isInView = useIsInView();
  const history = usePages(chatRoutes.messages, { params: { id } });
  const messages = history.data ?? [];
  useEffect(() => () => forgetOlderPages(id), [id]);

  const hasImages = messages.some(({ image }) => image);
  // Not `refetchInterval`, which would start again with every arriving message.
  useEffect(() => {
    if (!hasImages) return undefined;
    const timer = setInterval(() => void refetchHistory(id), RENEW_IMAGES_MS);
    return () => clearInterval(timer);
  }, [hasImages, id]);

  // Beneath another screen, a busy room would go on costing data.
  useTopic(isInView && type !== 'private' ? roomTopic(id) : undefined);
  // Covers what was said before the start of listening.
  useServerEvent(topicHeard, ({ topic }) => {
    if (topic === roomTopic(id)) void refetchHistory(id);
  });
  useReadMark(room, messages, isInView);
  return history;
}
