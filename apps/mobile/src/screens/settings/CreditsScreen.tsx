import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';

const SOURCES = ['quran', 'adhkar', 'places', 'type', 'wording'] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.credits')}>
      {SOURCES.map((source) => (
        <Card key={source} title={t(`settings.sources.${source}.title`)}>
          <Text>{t(`settings.sources.${source}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
