import type { Interest } from '@lcs/contracts/api/identity';
import { activityRoutes } from '@lcs/contracts/api/activities';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createGroup } from '../../api/activities/groups';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { CityField } from '../../components/forms/cityPickers';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { useBrowsedCity } from '../../context/session';
import { useDraftForm } from '../../hooks/useDraftForm';
import { replaceWith } from '../../utils/stackActions';
import { useInterestOptions } from './interests';

export function NewGroupScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useDraftForm('group', {
    schema: activityRoutes.createGroup.body,
    initial: { name: '', interest: '' as Interest | '', city: useBrowsedCity(), description: '' },
    async onSubmit(body) {
      const { id } = await createGroup(body);
      navigation.dispatch(replaceWith('ActivityGroup', { id }));
    },
  });
  return (
    <Screen
      title={t('activities.newGroup')}
      footer={<SubmitButton form={form} isLong label={t('activities.create')} />}
    >
      <TextField label={t('activities.name')} {...form.field('name')} />
      <ChoiceField
        label={t('activities.interest')}
        options={useInterestOptions()}
        {...form.field('interest')}
      />
      <CityField {...form.field('city')} />
      <TextField label={t('activities.about')} multiline {...form.field('description')} />
    </Screen>
  );
}
