import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestUnfreezeCode, unfreezeWallet } from '../../api/security/pin';
import { Placard } from '../../components/common/Placard';
import { CodeAndPinForm } from '../../components/identity/CodeAndPinForm';
import { SendCodeButton, useCodeSending } from '../../components/identity/SendCodeButton';
import { Screen } from '../../components/layout/Screen';
import { useMe } from '../../context/session';
import { PinGate } from './PinGate';
import { useBackToHub } from './useBackToHub';

export function UnfreezeScreen(): ReactNode {
  const { t } = useTranslation();
  const { phone } = useMe();
  const backToHub = useBackToHub();
  const sending = useCodeSending(requestUnfreezeCode);
  const { id } = sending;
  return (
    <Screen title={t('security.freeze.lift')}>
      <PinGate>
        {({ hasPin }) => (
          <>
            {id ? (
              <CodeAndPinForm
                sentTo={phone}
                needsPin={hasPin}
                action={t('security.freeze.lift')}
                onSubmit={(typed) => unfreezeWallet({ ...typed, id }).then(backToHub)}
              />
            ) : (
              <Placard
                icon={Snowflake}
                title={t('security.freeze.liftQuestion')}
                help={t('security.freeze.liftHelp')}
              />
            )}
            <SendCodeButton sending={sending} />
          </>
        )}
      </PinGate>
    </Screen>
  );
}
