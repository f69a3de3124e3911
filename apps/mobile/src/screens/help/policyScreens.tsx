import { formatDate } from '@lcs/client/format';
import { TERMS_VERSION } from '@lcs/contracts/api/identity';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { PrivacyFacts } from '../../components/identity/PrivacyFacts';
import { Screen } from '../../components/layout/Screen';
import { help } from '../../i18n/help';

const CLAUSES = Object.keys(help.terms.clauses) as (keyof typeof help.terms.clauses)[];

function Policy({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      {children}
      <Text variant="caption" centered>
        {t('help.updated', { date: formatDate(TERMS_VERSION) })}
      </Text>
    </Screen>
  );
}

export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Policy title={t('help.terms.title')}>
      {CLAUSES.map((clause) => (
        <Card key={clause} title={t(`help.terms.clauses.${clause}.title`)}>
          <Text>{t(`help.terms.clauses.${clause}.text`)}</Text>
        </Card>
      ))}
    </Policy>
  );
}

export function PrivacyPolicyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Policy title={t('help.privacy')}>
      <PrivacyFacts />
      <Card icon={UserRoundCheck} title={t('help.rights')}>
        <Text>{t('help.rightsText')}</Text>
        <Text>{t('settings.deleteText')}</Text>
      </Card>
    </Policy>
  );
}
