import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { ProfileForm } from '../../components/identity/ProfileForm';
import { Screen } from '../../components/layout/Screen';
import { useGoBack } from '../../hooks/useGoBack';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const leave = (): void => {
    toast.success(t('common.saved'));
    goBack();
  };
  return (
    <Screen title={t('settings.profile')}>
      <ProfileForm onSaved={leave} />
    </Screen>
  );
}
