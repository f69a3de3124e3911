import { useIsFocused } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWallet } from '../../api/wallet/wallet';
import { Banner } from '../../components/common/Banner';
import { Sheet } from '../../components/common/Sheet';
import { SetPinForm } from '../../components/identity/SetPinForm';

/** Opens the PIN form when a wallet has none. It can be put off, as receiving needs no PIN. */
export function FirstPin(): ReactNode {
  const { t } = useTranslation();
  const { data: wallet } = useWallet();
  const needsPin = wallet?.hasPin === false && !wallet.freezes.includes('reset_hold');
  const isFocused = useIsFocused();
  const [isPutOff, setPutOff] = useState(false);
  return (
    <>
      <Banner
        tone="amber"
        icon={KeyRound}
        text={needsPin && t('wallet.pinNeeded')}
        action={{ label: t('wallet.setPin'), onPress: () => setPutOff(false) }}
      />
      <Sheet
        visible={needsPin && isFocused && !isPutOff}
        title={t('wallet.protect')}
        onClose={() => setPutOff(true)}
      >
        <SetPinForm />
      </Sheet>
    </>
  );
}
