import BadgeCheck from 'lucide-react-native/icons/badge-check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { ListRow } from '../../components/list/ListRow';

const RULES = [
  { name: 'useful', icon: Lightbulb, tone: 'amber' },
  { name: 'respect', icon: HeartHandshake, tone: 'green' },
  { name: 'family', icon: Users, tone: 'blue' },
  { name: 'own', icon: BadgeCheck, tone: 'purple' },
] as const;

export function ContentRules(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        {RULES.map(({ name, ...look }) => (
          <ListRow
            key={name}
            title={t(`upload.rules.${name}`)}
            meta={t(`upload.rules.${name}Help`)}
            {...look}
          />
        ))}
      </RowGroup>
      <Text variant="caption">{t('upload.rules.consequence')}</Text>
    </>
  );
}
