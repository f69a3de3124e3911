import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../components/common/Pill';
import { ListRow } from '../../components/list/ListRow';
import { useMe } from '../../context/session';

export function SessionsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={MonitorSmartphone}
      tone="blue"
      title={t('security.sessions.title')}
      onPress={() => navigation.navigate('Sessions')}
    />
  );
}

export function VerificationRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={BadgeCheck}
      tone="teal"
      title={t('security.verification.title')}
      trailing={<StatusTag status={useMe().kycStatus} />}
      onPress={() => navigation.navigate('Verification')}
    />
  );
}
