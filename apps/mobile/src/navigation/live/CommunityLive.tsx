import { personName } from '@lcs/client/format';
import { onConnected, useServerEvent } from '@lcs/client/socket';
import { messageArrived, roomChanged } from '@lcs/contracts/api/chats';
import { links } from '@lcs/contracts/links';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { addToHistory, refetchHistory, refreshInbox } from '../../api/chats/history';
import { flushOutbox } from '../../api/chats/outbox';
import { isWatching } from '../../api/chats/rooms';
import { usePreferences } from '../../context/preferences';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';

/** Files arriving messages, and sends what was written offline. */
export function CommunityLive(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const openLink = useOpenLink();

  useServerEvent(messageArrived, (message) => {
    const { roomId, sender, giftId } = message;
    addToHistory(message);
    if (isWatching(roomId)) return;
    refreshInbox();
    // A gift comes with a notice of its own.
    if (sender.id === me.id || giftId || !usePreferences.getState().showsToasts) return;
    toast(t('chats.newMessage', { name: personName(sender) }), {
      id: roomId,
      onPress: () => openLink(links.chat(roomId)),
    });
  });
  useServerEvent(roomChanged, ({ roomId }) => {
    void refetchHistory(roomId);
    refreshInbox();
  });
  useEffect(() => {
    void flushOutbox();
    // Some networks pass calls but no socket.
    const stops = [onConnected, onlineManager.subscribe].map((listen) =>
      listen(() => void flushOutbox()),
    );
    return () => stops.forEach((stop) => stop());
  }, []);
  return null;
}
