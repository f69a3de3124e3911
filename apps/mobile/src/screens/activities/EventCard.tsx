import { formatDate, formatTime, metaLine } from '@lcs/client/format';
import { activityRoutes, type Group, type GroupEvent } from '@lcs/contracts/api/activities';
import { links } from '@lcs/contracts/links';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupAction } from '../../api/activities/groups';
import { GROUPS } from '../../api/posts/outdated';
import { withdraw } from '../../api/posts/withdraw';
import { Button } from '../../components/common/Button';
import { Icon, type Glyph } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { Row, Stack } from '../../components/layout/Stack';
import { PostCard } from '../../components/list/PostCard';
import { useMe } from '../../context/session';

function Detail({ glyph, text }: { glyph: Glyph; text: string }): ReactNode {
  return (
    <Row>
      <Icon glyph={glyph} ink="accent" size={18} />
      <Stack fill>
        <Text selectable>{text}</Text>
      </Stack>
    </Row>
  );
}

export function EventCard({ event, group }: { event: GroupEvent; group: Group }): ReactNode {
  const { t } = useTranslation();
  const { id, title, startsAt, place, goingCount, isGoing, visibility } = event;
  const step = isGoing ? 'leaveEvent' : 'joinEvent';
  const going = useGroupAction(activityRoutes[step]);
  return (
    <PostCard
      targetType="event"
      post={event}
      meta={t('activities.organiser')}
      isOverseen={useMe().id === group.owner.id}
      ownership={{
        editLink: group.isMember ? links.editActivityEvent(id) : undefined,
        deleteQuestion: {
          title: t('activities.deleteEvent'),
          message: t('activities.deleteEventHelp'),
        },
        onDelete: () => withdraw(activityRoutes.removeEvent, id, ...GROUPS),
      }}
    >
      <Text variant="rowTitle">{title}</Text>
      <Detail
        glyph={CalendarDays}
        text={metaLine(formatDate(startsAt, 'dddd D MMMM YYYY'), formatTime(startsAt))}
      />
      <Detail glyph={MapPin} text={place} />
      <Detail
        glyph={UsersRound}
        text={metaLine(
          t('activities.going', { going: goingCount }),
          isGoing && t('activities.youToo'),
        )}
      />
      {group.isMember && visibility === 'live' && (
        <Button
          compact
          kind={isGoing ? 'quiet' : 'secondary'}
          label={t(`activities.${step}`)}
          busy={going.isPending}
          onPress={() => going.mutate({ params: { id } }, { onError: toastError })}
        />
      )}
    </PostCard>
  );
}
