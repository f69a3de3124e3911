import { formatDate, formatTime, metaLine } from '@lcs/client/format';
import type { Group, GroupEvent } from '@lcs/contracts/api/activities';
import { links } from '@lcs/contracts/links';
import type { StaticScreenProps } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteEvent,
  deleteGroup,
  useEvents,
  useGroup,
  useMembership,
} from '../../api/activities/groups';
import { Button } from '../../components/common/Button';
import { confirm } from '../../components/common/confirm';
import { Icon, type Glyph } from '../../components/common/Icon';
import { Loaded, usableData } from '../../components/common/Loaded';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { SectionTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { ListScreen } from '../../components/list/ListScreen';
import { PostCard, PostSkeleton } from '../../components/list/PostCard';
import { useLeaveDeleted } from '../../components/post/useLeaveDeleted';
import { useOpenLink } from '../../hooks/useOpenLink';
import { groupFacts } from './groups.model';

function EventCard({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const { title, startsAt, place } = event;
  const detail = (glyph: Glyph, text: string): ReactNode => (
    <Row>
      <Icon glyph={glyph} ink="accent" size={18} />
      <Stack fill>
        <Text selectable>{text}</Text>
      </Stack>
    </Row>
  );
  return (
    <PostCard
      targetType="event"
      post={event}
      meta={t('activities.organiser')}
      deleteQuestion={{
        title: t('activities.deleteEvent'),
        message: t('activities.deleteEventHelp'),
      }}
      onDelete={() => deleteEvent(event.id)}
    >
      <Text variant="rowTitle">{title}</Text>
      {detail(
        CalendarDays,
        metaLine(formatDate(startsAt, 'dddd D MMMM YYYY'), formatTime(startsAt)),
      )}
      {detail(MapPin, place)}
    </PostCard>
  );
}

function Membership({ group: { id, isMember } }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const membership = useMembership(id);

  async function leave(): Promise<void> {
    const agreed = await confirm({
      title: t('activities.leaveTitle'),
      message: t('activities.leaveHelp'),
      action: t('activities.leave'),
      danger: true,
    });
    if (agreed) membership.mutate('leave', { onError: toastError });
  }

  if (!isMember)
    return (
      <Button
        label={t('activities.join')}
        busy={membership.isPending}
        onPress={() => membership.mutate('join', { onError: toastError })}
      />
    );
  return (
    <Row wrap>
      <Button
        icon={MessagesSquare}
        label={t('activities.room')}
        style={{ flexGrow: 1 }}
        onPress={() => openLink(links.chat(id))}
      />
      <Button
        kind="secondary"
        label={t('activities.leave')}
        busy={membership.isPending}
        onPress={leave}
      />
    </Row>
  );
}

function GroupCard({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const leave = useLeaveDeleted();
  return (
    <PostCard
      targetType="group"
      post={{ ...group, author: group.owner }}
      meta={t('activities.founder')}
      deleteQuestion={{
        title: t('activities.deleteGroup'),
        message: t('activities.deleteGroupHelp'),
      }}
      onDelete={() => deleteGroup(group.id).then(leave)}
    >
      <Text variant="heading">{group.name}</Text>
      {group.description !== '' && <Text selectable>{group.description}</Text>}
      <Text variant="caption">{groupFacts(t, group)}</Text>
      {group.visibility === 'live' && <Membership group={group} />}
    </PostCard>
  );
}

export function GroupScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { id } = route.params;
  const query = useGroup(id);
  const events = useEvents(id);
  const group = usableData(query);
  if (group?.visibility !== 'live')
    return (
      <Screen title={t('activities.group')} onRefresh={query.refetch}>
        <Loaded query={query} skeleton={<PostSkeleton />}>
          {(takenDown) => <GroupCard group={takenDown} />}
        </Loaded>
      </Screen>
    );

  const add = {
    label: t('activities.newEvent'),
    onPress: () => openLink(links.newActivityEvent(id)),
  };
  return (
    <ListScreen
      title={t('activities.group')}
      query={events}
      onRefresh={() => Promise.all([query.refetch(), events.refetch()])}
      header={
        <>
          <GroupCard group={group} />
          <SectionTitle title={t('activities.events')} action={group.isMember ? add : undefined} />
        </>
      }
      renderItem={(event) => <EventCard event={event} />}
      empty={{
        icon: CalendarDays,
        title: t('activities.noEvents'),
        help: t(group.isMember ? 'activities.noEventsHelp' : 'activities.joinToPlan'),
      }}
    />
  );
}
