import { activityRoutes, type Group } from '@lcs/contracts/api/activities';
import { links } from '@lcs/contracts/links';
import type { StaticScreenProps } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvents, useGroup, useMembership } from '../../api/activities/groups';
import { GROUPS } from '../../api/posts/outdated';
import { withdraw } from '../../api/posts/withdraw';
import { Button } from '../../components/common/Button';
import { confirm } from '../../components/common/confirm';
import { Loaded, usableData } from '../../components/common/Loaded';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { SectionTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ButtonRow } from '../../components/layout/Stack';
import { ListScreen } from '../../components/list/ListScreen';
import { PostCard, PostSkeleton } from '../../components/list/PostCard';
import { useLeaveDeleted } from '../../components/post/useLeaveDeleted';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { EventCard } from './EventCard';
import { groupFacts } from './groups.model';

function Membership({ group: { id, isMember, owner } }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const membership = useMembership(id);
  const isFounder = useMe().id === owner.id;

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
    <ButtonRow>
      <Button
        icon={MessagesSquare}
        label={t('activities.room')}
        onPress={() => openLink(links.chat(id))}
      />
      {isFounder ? (
        <Button
          kind="secondary"
          label={t('activities.memberViews.current')}
          onPress={() => openLink(links.activityMembers(id))}
        />
      ) : (
        <Button
          kind="secondary"
          label={t('activities.leave')}
          busy={membership.isPending}
          onPress={leave}
        />
      )}
    </ButtonRow>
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
      ownership={{
        editLink: links.editActivityGroup(group.id),
        deleteQuestion: {
          title: t('activities.deleteGroup'),
          message: t('activities.deleteGroupHelp'),
        },
        onDelete: () => withdraw(activityRoutes.removeGroup, group.id, ...GROUPS).then(leave),
      }}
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
      renderItem={(event) => <EventCard event={event} group={group} />}
      empty={{
        icon: CalendarDays,
        title: t('activities.noEvents'),
        help: t(group.isMember ? 'activities.noEventsHelp' : 'activities.joinToPlan'),
      }}
    />
  );
}
