import type { Wallet } from '@lcs/contracts/api/security';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import { useNavigation } from '@react-navigation/native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { askPin } from '../../api/security/askPin';
import {
  turnFingerprintOff,
  turnFingerprintOn,
  useFingerprint,
} from '../../api/security/fingerprint';
import { useWallet } from '../../api/wallet/wallet';
import { RowGroup } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { askToFreeze } from '../../components/identity/askToFreeze';
import { SectionTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ListRow, SwitchRow } from '../../components/list/ListRow';
import { useMe } from '../../context/session';
import { biometrics } from '../../services/biometrics';
import { SessionsRow, VerificationRow } from './accountRows';
import { WalletGuard } from './WalletGuard';

function WalletRows({ wallet: { hasPin, freezes } }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFingerprint = useFingerprint(({ isOn }) => isOn);
  const isPinWaiting = freezes.includes('reset_hold');

  function offerFingerprint(): Promise<unknown> {
    return askPin({
      title: t('security.fingerprint'),
      message: t('security.fingerprintWarning'),
      run: ({ pin = '' }) => turnFingerprintOn(pin),
    });
  }

  return (
    <RowGroup>
      <ListRow
        icon={LockKeyhole}
        title={t(hasPin ? 'security.changePin' : 'security.setPin')}
        onPress={() => navigation.navigate('ChangePin')}
      />
      {hasPin && (hasFingerprint || biometrics.isAvailable()) && (
        <SwitchRow
          icon={FingerprintPattern}
          title={t('security.fingerprint')}
          meta={t('security.fingerprintHelp')}
          value={hasFingerprint}
          onChange={(isOn) => void (isOn ? offerFingerprint() : turnFingerprintOff())}
        />
      )}
      {hasPin && (
        <ListRow
          icon={KeyRound}
          title={t('security.forgotPin')}
          onPress={() => navigation.navigate('ResetPin')}
        />
      )}
      {!freezes.includes(isPinWaiting ? 'disputed' : 'owner') && (
        <ListRow
          icon={Snowflake}
          tone="red"
          title={t('security.freeze.title')}
          meta={t('security.freeze.help')}
          onPress={() => askToFreeze(isPinWaiting)}
        />
      )}
    </RowGroup>
  );
}

function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone, email, status } = useMe();
  const isActive = status === 'active';
  return (
    <RowGroup>
      <SessionsRow />
      {isActive && [
        <VerificationRow key="verification" />,
        <ListRow
          key="phone"
          icon={Smartphone}
          tone="blue"
          title={t('security.phone.title')}
          meta={isolateLtr(formatPhone(phone))}
          onPress={() => navigation.navigate('ChangePhone')}
        />,
        <ListRow
          key="email"
          icon={Mail}
          tone="blue"
          title={t('auth.email')}
          meta={email ? isolateLtr(email) : t('security.email.none')}
          onPress={() => navigation.navigate('LinkEmail')}
        />,
      ]}
    </RowGroup>
  );
}

export function SecurityHubScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useWallet();
  return (
    <Screen title={t('security.title')} onRefresh={query.refetch}>
      <Loaded query={query} skeleton={<RowsSkeleton count={3} />}>
        {(wallet) => (
          <>
            <WalletGuard wallet={wallet} />
            <SectionTitle title={t('security.wallet')} />
            <WalletRows wallet={wallet} />
          </>
        )}
      </Loaded>
      <SectionTitle title={t('security.account')} />
      <AccountRows />
    </Screen>
  );
}
