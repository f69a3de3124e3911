import { formatDate, formatDay, formatTime } from '@lcs/client/format';
import type { Room } from '@lcs/contracts/api/chats';
import { links } from '@lcs/contracts/links';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../api/chats/outbox';
import { useMyRooms, usePublicRooms } from '../../api/chats/rooms';
import { Avatar } from '../../components/common/Avatar';
import { radioChips } from '../../components/common/Chips';
import { CountBadge } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { CitySwitch } from '../../components/forms/cityPickers';
import { Row } from '../../components/layout/Stack';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { roomPreview, roomTitle } from './chats.model';

function timeOrDate(moment: string): string {
  const isToday = formatDay(moment) === formatDay(new Date());
  return isToday ? formatTime(moment) : formatDate(moment, 'D MMM');
}

function PreviewLine({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const queue = useOutbox((outbox) => outbox.queue);
  const { text, isRefused } = roomPreview(t, room, queue, useMe().id);
  const ink = isRefused ? 'red' : room.unread > 0 ? 'body' : 'muted';
  return (
    <Text variant="caption" ink={ink} numberOfLines={1}>
      {text}
    </Text>
  );
}

function RoomRow({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { id, other, city, topic, lastMessage, unread } = room;
  const title = roomTitle(t, room);
  const status = lastMessage && (
    <>
      <Text variant="caption">{timeOrDate(lastMessage.createdAt)}</Text>
      {unread > 0 && <CountBadge count={unread} />}
    </>
  );
  return (
    <RowCard
      leading={other ? <Avatar name={title} photoUrl={other.photoUrl} size={40} /> : undefined}
      icon={city ? MapPin : topic ? Hash : UsersRound}
      tone={city ? 'accent' : topic ? 'blue' : 'purple'}
      title={title}
      titleLines={1}
      detail={<PreviewLine room={room} />}
      trailing={status ?? undefined}
      onPress={() => openLink(links.chat(id))}
    />
  );
}

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const [showsPublic, setShowsPublic] = useState(false);
  const mine = useMyRooms();
  const publicRooms = usePublicRooms(showsPublic);
  const views = [
    { value: false, label: t('chats.mine') },
    { value: true, label: t('chats.public') },
  ];
  return (
    <ListScreen
      title={t('home.sections.Chats')}
      query={showsPublic ? publicRooms : mine}
      controls={
        <Row spread wrap>
          <Row role="radiogroup">
            {radioChips({ options: views, value: showsPublic, onChange: setShowsPublic })}
          </Row>
          {showsPublic && <CitySwitch />}
        </Row>
      }
      renderItem={(room) => <RoomRow room={room} />}
      empty={{
        icon: MessagesSquare,
        title: t('chats.noChats'),
        help: t('chats.noChatsHelp'),
        action: { label: t('chats.browsePublic'), onPress: () => setShowsPublic(true) },
      }}
    />
  );
}
