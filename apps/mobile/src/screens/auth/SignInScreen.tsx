import { useLanguage } from '@lcs/client/language';
import { SPACE } from '@lcs/client/tokens';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Languages from 'lucide-react-native/icons/languages';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  dropEmailLink,
  requestCode,
  useEmailLink,
  type Destination,
} from '../../api/identity/signIn';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chips';
import { EmergencyCalls } from '../../components/common/EmergencyCalls';
import { Text } from '../../components/common/Text';
import { AddressForm } from '../../components/identity/AddressForm';
import { PageTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ButtonRow, Row, Stack } from '../../components/layout/Stack';
import { changeLanguage, LANGUAGE_NAMES } from '../../services/language';
import { Emblem } from './Emblem';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';
  const { linkId } = useEmailLink();
  const [prefersEmail, setPrefersEmail] = useState(false);
  const byEmail = prefersEmail && !linkId;
  const channel = byEmail ? 'email' : 'phone';

  async function sendCode(destination: Destination): Promise<void> {
    navigation.navigate('Code', { ...(await requestCode(destination)), destination });
  }

  return (
    <Screen glow>
      <Row spread style={{ marginTop: SPACE.section, alignItems: 'flex-start' }}>
        <Emblem />
        <Chip
          icon={Languages}
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => void changeLanguage(otherLanguage)}
        />
      </Row>
      <Stack gap="none">
        <Text variant="label" ink="accent">
          {t('common.appName')}
        </Text>
        <PageTitle title={t('auth.welcome')} caption={t('auth.tagline')} />
      </Stack>
      <Stack style={{ flexGrow: 1, marginTop: SPACE.md }}>
        <Banner tone="green" text={linkId && t('auth.linkPhone')} />
        <AddressForm
          key={channel}
          channel={channel}
          label={t(`auth.${channel}`)}
          onSubmit={sendCode}
        />
        <Button
          kind="quiet"
          label={t(linkId ? 'auth.otherEmail' : byEmail ? 'auth.usePhone' : 'auth.useEmail')}
          onPress={linkId ? dropEmailLink : () => setPrefersEmail(!byEmail)}
        />
      </Stack>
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
      <EmergencyCalls />
    </Screen>
  );
}
