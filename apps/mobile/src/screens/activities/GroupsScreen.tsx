import type { Interest } from '@lcs/contracts/api/identity';
import type { Group } from '@lcs/contracts/api/activities';
import { links } from '@lcs/contracts/links';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroups } from '../../api/activities/groups';
import { FilterChips } from '../../components/common/Chips';
import { Pill, StatusTag } from '../../components/common/Pill';
import { CitySwitch } from '../../components/forms/cityPickers';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { groupFacts } from './groups.model';
import { useInterestOptions } from './interests';

function GroupRow({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const joined = group.isMember ? <Pill tone="green" label={t('activities.joined')} /> : undefined;
  return (
    <RowCard
      icon={UsersRound}
      tone="purple"
      title={group.name}
      meta={groupFacts(t, group)}
      trailing={group.visibility === 'live' ? joined : <StatusTag status={group.visibility} />}
      onPress={() => openLink(links.activityGroup(group.id))}
    />
  );
}

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [interest, setInterest] = useState<Interest>();
  const options = [{ value: undefined, label: t('common.all') }, ...useInterestOptions()];
  const add = {
    label: t('activities.newGroup'),
    onPress: () => openLink(links.newActivityGroup()),
  };
  return (
    <ListScreen
      title={t('home.sections.Activities')}
      query={useGroups(interest)}
      controls={
        <FilterChips options={options} value={interest} onChange={setInterest}>
          <CitySwitch />
        </FilterChips>
      }
      renderItem={(group) => <GroupRow group={group} />}
      empty={{
        icon: UsersRound,
        title: t('activities.noGroups'),
        help: t('activities.noGroupsHelp'),
        action: add,
      }}
      add={add}
    />
  );
}
