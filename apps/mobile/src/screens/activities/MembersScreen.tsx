import { personName } from '@lcs/client/format';
import { activityRoutes } from '@lcs/contracts/api/activities';
import type { Person } from '@lcs/contracts/fields';
import type { StaticScreenProps } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupAction, useMembers } from '../../api/activities/groups';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FilterChips } from '../../components/common/Chips';
import { confirm } from '../../components/common/confirm';
import { toastError } from '../../components/common/toasts';
import { AuthorLine } from '../../components/list/AuthorLine';
import { ListScreen } from '../../components/list/ListScreen';

const VIEWS = ['current', 'removed'] as const;

/** For a founder: removes a member, or lets one who was removed join again. */
export function MembersScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const [view, setView] = useState<(typeof VIEWS)[number]>('current');
  const step = view === 'current' ? 'removeMember' : 'readmit';
  const change = useGroupAction(activityRoutes[step]);

  async function ask(person: Person): Promise<void> {
    const agreed = await confirm({
      title: personName(person),
      message: t(`activities.${step}Help`),
      action: t(`activities.${step}`),
      danger: step === 'removeMember',
    });
    if (agreed) change.mutate({ params: { id, userId: person.id } }, { onError: toastError });
  }

  return (
    <ListScreen
      title={t('activities.memberViews.current')}
      query={useMembers(id, view === 'removed')}
      controls={
        <FilterChips
          options={VIEWS.map((value) => ({ value, label: t(`activities.memberViews.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
      renderItem={(person) => (
        <Card>
          <AuthorLine author={person} meta={t(`activities.memberStates.${view}`)}>
            <Button
              compact
              kind={step === 'removeMember' ? 'caution' : 'secondary'}
              label={t(`activities.${step}`)}
              onPress={() => ask(person)}
            />
          </AuthorLine>
        </Card>
      )}
      empty={{
        icon: UsersRound,
        title: t(`activities.noMembers.${view}`),
        help: t('activities.noMembersHelp'),
      }}
    />
  );
}
