import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ButtonRow } from '../layout/Stack';

/** The two sections that need no account. */
export function WorshipButtons(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        kind="secondary"
        icon={BookOpen}
        label={t('home.sections.Quran')}
        onPress={() => navigation.navigate('Quran')}
      />
      <Button
        kind="secondary"
        icon={Sunrise}
        label={t('home.sections.Adhkar')}
        onPress={() => navigation.navigate('Adhkar')}
      />
    </ButtonRow>
  );
}
