import { call } from '@lcs/client/call';
import { activityRoutes, groupFields, type Group } from '@lcs/contracts/api/activities';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../api/activities/groups';
import { GROUPS } from '../../api/posts/outdated';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { CityField } from '../../components/forms/cityPickers';
import { TextField } from '../../components/forms/TextField';
import { EditScreen, PostFormScreen } from '../../components/post/PostFormScreen';
import { usePostForm } from '../../components/post/usePostForm';
import { useBrowsedCity } from '../../context/session';
import { backTo, replaceWith } from '../../utils/stackActions';
import { useInterestOptions } from './interests';

function GroupForm({ group }: { group?: Group }): ReactNode {
  const { t } = useTranslation();
  const city = useBrowsedCity();
  const form = usePostForm({
    name: 'group',
    id: group?.id,
    schema: groupFields,
    initial: {
      name: group?.name ?? '',
      interest: group?.interest ?? '',
      city: group?.city ?? city,
      description: group?.description ?? '',
    },
    create: (body) => call(activityRoutes.createGroup, { body }),
    edit: (input) => call(activityRoutes.editGroup, input),
    outdates: GROUPS,
    show: ({ id }) => (group ? backTo : replaceWith)('ActivityGroup', { id }),
  });
  return (
    <PostFormScreen
      title={t('activities.newGroup')}
      submitLabel={t('activities.create')}
      form={form}
    >
      <TextField label={t('activities.name')} {...form.field('name')} />
      <ChoiceField
        label={t('activities.interest')}
        options={useInterestOptions()}
        {...form.field('interest')}
      />
      <CityField {...form.field('city')} />
      <TextField label={t('activities.about')} multiline {...form.field('description')} />
    </PostFormScreen>
  );
}

export function NewGroupScreen(): ReactNode {
  return <GroupForm />;
}

export function EditGroupScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <EditScreen query={useGroup(route.params.id)}>
      {(group) => <GroupForm group={group} />}
    </EditScreen>
  );
}
