import { formatDay, personName } from '@lcs/client/format';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { unblockPerson, useBlockedPeople } from '../../api/people/blocks';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';

export function BlockedPeopleScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('people.blockedPeople')}
      query={useBlockedPeople()}
      renderItem={(person) => (
        <RowCard
          leading={<Avatar name={personName(person)} photoUrl={person.photoUrl} />}
          title={personName(person)}
          meta={t('people.blockedOn', { day: formatDay(person.blockedAt) })}
          trailing={
            <Button
              kind="secondary"
              compact
              label={t('people.unblock.action')}
              onPress={() => unblockPerson(person)}
            />
          }
        />
      )}
      empty={{ icon: Ban, title: t('people.noneBlocked'), help: t('people.noneBlockedHelp') }}
    />
  );
}
