import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestUnfreezeCode, unfreezeWallet } from '../../api/security/pin';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { useMe } from '../../context/session';
import { CodeAndPinForm, SendCodeButton, useCodeSending } from './codeSteps';
import { PinGate } from './PinGate';
import { useBackToHub } from './useBackToHub';

export function UnfreezeScreen(): ReactNode {
  const { t } = useTranslation();
  const { phone } = useMe();
  const backToHub = useBackToHub();
  const sending = useCodeSending(requestUnfreezeCode);
  return (
    <Screen title={t('security.freeze.lift')}>
      <PinGate>
        {({ hasPin }) => (
          <>
            {sending.id ? (
              <CodeAndPinForm
                codeId={sending.id}
                sentTo={phone}
                hasPin={hasPin}
                action={t('security.freeze.lift')}
                onSubmit={(answer) => unfreezeWallet(answer).then(backToHub)}
              />
            ) : (
              <Text>{t('security.freeze.liftHelp')}</Text>
            )}
            <SendCodeButton sending={sending} />
          </>
        )}
      </PinGate>
    </Screen>
  );
}
