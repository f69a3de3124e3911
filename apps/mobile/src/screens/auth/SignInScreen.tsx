import { useLanguage } from '@lcs/client/language';
import { SPACE } from '@lcs/client/tokens';
import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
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
import { HelpButton } from '../../components/identity/HelpButton';
import { WorshipButtons } from '../../components/identity/WorshipButtons';
import { PageTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { useSignedOutReason } from '../../context/sessionEnding';
import { changeLanguage, LANGUAGE_NAMES } from '../../services/language';
import { Emblem } from './Emblem';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';
  const { linkId } = useEmailLink();
  const { reason } = useSignedOutReason();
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
        <Banner tone="amber" text={reason && t(`auth.signedOut.${reason}`)} />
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
      <WorshipButtons />
      <HelpButton />
      <EmergencyCalls />
    </Screen>
  );
}
