import { activityRoutes } from '@lcs/contracts/api/activities';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createEvent } from '../../api/activities/groups';
import { DateField } from '../../components/forms/DateField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { backTo } from '../../utils/stackActions';

export function NewEventScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = route.params;
  const form = useDraftForm(`event/${id}`, {
    schema: activityRoutes.createEvent.body,
    initial: { title: '', startsAt: '', place: '' },
    async onSubmit(body) {
      await createEvent(id, body);
      navigation.dispatch(backTo('ActivityGroup', { id }));
    },
  });
  return (
    <Screen
      title={t('activities.newEvent')}
      footer={<SubmitButton form={form} label={t('common.publish')} />}
    >
      <TextField label={t('activities.eventTitle')} {...form.field('title')} />
      <DateField
        label={t('activities.startsAt')}
        mode="datetime"
        min={new Date()}
        {...form.field('startsAt')}
      />
      <TextField label={t('activities.place')} icon={MapPin} {...form.field('place')} />
    </Screen>
  );
}
