import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmergencyCalls } from '../../components/common/EmergencyCalls';
import { ProfileForm } from '../../components/identity/ProfileForm';
import { PageTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { signOut } from '../../context/session';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen glow>
      <PageTitle title={t('auth.profileTitle')} caption={t('auth.profileHelp')} />
      <ProfileForm />
      <Button kind="quiet" label={t('auth.otherAccount')} onPress={signOut} />
      <EmergencyCalls />
    </Screen>
  );
}
