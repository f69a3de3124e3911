import type { Wallet } from '@lcs/contracts/api/security';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWallet } from '../../api/wallet/wallet';
import { Button } from '../../components/common/Button';
import { Loaded } from '../../components/common/Loaded';
import { FreezeBanner } from '../../components/identity/FreezeBanner';
import { blockingFreeze } from '../../components/identity/pin.view';

/** Shows a step that needs the typed PIN, or why the PIN cannot be used now. */
export function PinGate({ children }: { children: (wallet: Wallet) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Loaded query={useWallet()}>
      {(wallet) => {
        const lock = blockingFreeze(wallet, true);
        return (
          <>
            {lock ? <FreezeBanner reason={lock} /> : children(wallet)}
            {wallet.hasPin && lock !== 'reset_hold' && (
              <Button
                kind="quiet"
                label={t('security.forgotPin')}
                onPress={() => navigation.navigate('ResetPin')}
              />
            )}
          </>
        );
      }}
    </Loaded>
  );
}
