import { useSchemaForm } from '@lcs/client/form';
import { useLanguage } from '@lcs/client/language';
import { SPACE } from '@lcs/client/tokens';
import { email, phone } from '@lcs/contracts/fields';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Languages from 'lucide-react-native/icons/languages';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requestCode } from '../../api/accounts/signIn';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chips';
import { EmailField } from '../../components/forms/EmailField';
import { PhoneField } from '../../components/forms/PhoneField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { PageTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { changeLanguage, LANGUAGE_NAMES } from '../../services/language';
import { EmergencyCalls } from '../ambulance/EmergencyCalls';
import { Emblem } from './Emblem';

const BY_PHONE = z.object({ phone });
const BY_EMAIL = z.object({ email });

export function SignInScreen({
  route,
}: StaticScreenProps<{ linkId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';
  const linkId = route.params?.linkId;
  const [prefersEmail, setPrefersEmail] = useState(false);
  const byEmail = prefersEmail && !linkId;
  const form = useSchemaForm({
    schema: byEmail ? BY_EMAIL : BY_PHONE,
    initial: { phone: '', email: '' },
    onSubmit: async (destination) =>
      navigation.navigate('Code', { ...(await requestCode(destination)), destination, linkId }),
  });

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
      <PageTitle title={t('auth.welcome')} caption={t('auth.tagline')} />
      <Stack style={{ flexGrow: 1, marginTop: SPACE.md }}>
        <Banner tone="green" text={linkId && t('auth.linkPhone')} />
        {byEmail ? (
          <EmailField
            label={t('auth.email')}
            onSubmitEditing={form.submit}
            {...form.field('email')}
          />
        ) : (
          <PhoneField
            label={t('auth.phone')}
            onSubmitEditing={form.submit}
            {...form.field('phone')}
          />
        )}
        <SubmitButton form={form} label={t('auth.sendCode')} />
        {!linkId && (
          <Button
            kind="quiet"
            label={t(byEmail ? 'auth.usePhone' : 'auth.useEmail')}
            onPress={() => setPrefersEmail(!byEmail)}
          />
        )}
      </Stack>
      <Row>
        <Button
          kind="secondary"
          icon={BookOpen}
          label={t('home.sections.Quran')}
          style={{ flex: 1 }}
          onPress={() => navigation.navigate('Quran')}
        />
        <Button
          kind="secondary"
          icon={Sunrise}
          label={t('home.sections.Adhkar')}
          style={{ flex: 1 }}
          onPress={() => navigation.navigate('Adhkar')}
        />
      </Row>
      <EmergencyCalls />
    </Screen>
  );
}
