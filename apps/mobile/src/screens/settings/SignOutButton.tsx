import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { confirm } from '../../components/common/confirm';
import { signOut } from '../../context/session';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const label = t('settings.signOut');
  const ask = async (): Promise<void> => {
    if (
      await confirm({
        title: label,
        message: t('settings.signOutHelp'),
        action: label,
        danger: true,
      })
    )
      await signOut();
  };
  return <Button kind="caution" icon={LogOut} label={label} onPress={ask} />;
}
