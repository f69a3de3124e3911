import { call } from '@lcs/client/call';
import { activityRoutes, eventFields, type GroupEvent } from '@lcs/contracts/api/activities';
import type { StaticScreenProps } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvent } from '../../api/activities/groups';
import { GROUPS } from '../../api/posts/outdated';
import { DateField } from '../../components/forms/DateField';
import { TextField } from '../../components/forms/TextField';
import { EditScreen, PostFormScreen } from '../../components/post/PostFormScreen';
import { usePostForm } from '../../components/post/usePostForm';
import { backTo } from '../../utils/stackActions';

function EventForm({ groupId, event }: { groupId: string; event?: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const form = usePostForm({
    name: `event/${groupId}`,
    id: event?.id,
    schema: eventFields,
    initial: {
      title: event?.title ?? '',
      startsAt: event?.startsAt ?? '',
      place: event?.place ?? '',
    },
    create: (body) => call(activityRoutes.createEvent, { params: { id: groupId }, body }),
    edit: (input) => call(activityRoutes.editEvent, input),
    outdates: GROUPS,
    show: () => backTo('ActivityGroup', { id: groupId }),
  });
  return (
    <PostFormScreen title={t('activities.newEvent')} form={form}>
      <TextField label={t('activities.eventTitle')} {...form.field('title')} />
      <DateField
        label={t('activities.startsAt')}
        mode="datetime"
        min={new Date()}
        {...form.field('startsAt')}
      />
      <TextField label={t('activities.place')} icon={MapPin} {...form.field('place')} />
    </PostFormScreen>
  );
}

export function NewEventScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <EventForm groupId={route.params.id} />;
}

export function EditEventScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <EditScreen query={useEvent(route.params.id)}>
      {(event) => <EventForm groupId={event.groupId} event={event} />}
    </EditScreen>
  );
}
