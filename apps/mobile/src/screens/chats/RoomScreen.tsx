import { personName } from '@lcs/client/format';
import { MAX_MESSAGE_LENGTH, type Room } from '@lcs/contracts/api/chats';
import { links } from '@lcs/contracts/links';
import type { StaticScreenProps } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Gift from 'lucide-react-native/icons/gift';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queueMessage } from '../../api/chats/outbox';
import { useRoom } from '../../api/chats/rooms';
import { openGiftSheet } from '../../api/gifts/giftSheet';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/Button';
import { Loaded, usableData } from '../../components/common/Loaded';
import { Composer } from '../../components/forms/Composer';
import { Frame, Screen } from '../../components/layout/Screen';
import { PayButton } from '../../components/money/PayButton';
import { MayPost } from '../../components/post/MayPost';
import { useOpenLink } from '../../hooks/useOpenLink';
import { roomTitle } from './chats.model';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageList } from './MessageList';
import { PhotoButton } from './PhotoButton';

function RoomActions({ room: { id, type, other, isReachable } }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  if (type === 'group')
    return (
      <IconButton
        glyph={UsersRound}
        label={t('activities.group')}
        onPress={() => openLink(links.activityGroup(id))}
      />
    );
  if (!other) return null;
  const giftTarget = { toId: other.id, name: personName(other), context: `chat:${id}` };
  return (
    <>
      {isReachable && <PayButton iconOnly userId={other.id} />}
      {isReachable && (
        <IconButton
          glyph={Gift}
          label={t('chats.sendGift')}
          onPress={() => openGiftSheet(giftTarget)}
        />
      )}
      <IconButton
        glyph={UserRound}
        label={t('chats.profile')}
        onPress={() => openLink(links.person(other.id))}
      />
    </>
  );
}

export function RoomScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useRoom(route.params.id);
  const room = usableData(query);
  if (!room)
    return (
      <Screen title={t('home.sections.Chats')}>
        <Loaded query={query} skeleton={<ChatSkeleton />}>
          {() => null}
        </Loaded>
      </Screen>
    );

  const composer = (
    <Composer
      draftId={room.id}
      label={t('chats.write')}
      maxLength={MAX_MESSAGE_LENGTH}
      onSend={(text) => queueMessage({ roomId: room.id, text })}
    >
      {room.other && <PhotoButton roomId={room.id} />}
    </Composer>
  );
  return (
    <Frame
      key={room.id}
      title={roomTitle(t, room)}
      actions={<RoomActions room={room} />}
      footer={
        room.isReachable ? (
          room.other ? (
            composer
          ) : (
            <MayPost>{composer}</MayPost>
          )
        ) : (
          <Banner tone="grey" icon={Ban} text={t('chats.unreachable')} />
        )
      }
    >
      <MessageList room={room} />
    </Frame>
  );
}
