import BookOpen from 'lucide-react-native/icons/book-open';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';

const SOURCES = [
  ['quran', BookOpen],
  ['adhkar', Sunrise],
  ['places', MapPin],
  ['type', Type],
  ['wording', Languages],
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.credits')}>
      {SOURCES.map(([source, icon]) => (
        <Card key={source} icon={icon} title={t(`settings.sources.${source}.title`)}>
          <Text>{t(`settings.sources.${source}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
