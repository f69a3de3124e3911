import { personName } from '@lcs/client/format';
import { refresh } from '@lcs/client/queries';
import { onConnected, useServerEvent } from '@lcs/client/socket';
import { messageArrived, roomChanged } from '@lcs/contracts/api/chats';
import { noticeArrived } from '@lcs/contracts/api/notices';
import { links } from '@lcs/contracts/links';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { addToHistory, refetchHistory, refreshInbox } from '../../api/chats/history';
import { flushOutbox, useOutbox } from '../../api/chats/outbox';
import { flushReadMarks } from '../../api/chats/readMarks';
import { isWatching } from '../../api/chats/rooms';
import { outdatedBy } from '../../api/posts/outdated';
import { prunePhotos } from '../../api/posts/photos';
import { usePreferences } from '../../context/preferences';
import { useMe } from '../../context/session';
import { useDrafts } from '../../hooks/useDraftForm';
import { useOpenLink } from '../../hooks/useOpenLink';

function sendWhatWaits(): void {
  void flushOutbox();
  void flushReadMarks();
}

/** Files arriving messages, refreshes what a notice is about, and sends what was done offline. */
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
  useServerEvent(noticeArrived, (notice) => void refresh(...outdatedBy(notice)));
  useEffect(() => {
    void prunePhotos(useDrafts.getState(), useOutbox.getState());
    sendWhatWaits();
    // Some networks pass calls but no socket.
    const stops = [onConnected, onlineManager.subscribe].map((listen) => listen(sendWhatWaits));
    return () => stops.forEach((stop) => stop());
  }, []);
  return null;
}
