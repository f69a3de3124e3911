import { useSchemaForm } from '@lcs/client/form';
import { pin } from '@lcs/contracts/fields';
import { isRefusal } from '@lcs/contracts/refusal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { renewFingerprint } from '../../api/security/fingerprint';
import { savePin } from '../../api/security/pin';
import { useWallet } from '../../api/wallet/wallet';
import { DigitBoxes } from '../../components/forms/DigitBoxes';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { NEW_PIN, NewPinFields, NO_NEW_PIN } from './NewPinFields';
import { PinGate } from './PinGate';
import { SetPinForm } from './SetPinForm';
import { useBackToHub } from './useBackToHub';

const SCHEMA = NEW_PIN.safeExtend({ currentPin: pin });

function ChangePinForm({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: SCHEMA,
    initial: { currentPin: '', ...NO_NEW_PIN },
    async onSubmit(typed) {
      await savePin({ pin: typed.pin, currentPin: typed.currentPin }).catch((error: unknown) => {
        // So that a second tap does not spend another try on the same PIN.
        if (isRefusal(error, 'wrong_pin')) form.reset({ ...typed, currentPin: '' });
        throw error;
      });
      await renewFingerprint(typed.pin, t('security.fingerprintPrompt'));
      onDone();
    },
  });
  return (
    <>
      <DigitBoxes label={t('security.currentPin')} secret autoFocus {...form.field('currentPin')} />
      <NewPinFields form={form} />
      <SubmitButton form={form} label={t('security.savePin')} />
    </>
  );
}

export function ChangePinScreen(): ReactNode {
  const { t } = useTranslation();
  const backToHub = useBackToHub();
  const isFirst = useWallet().data?.hasPin === false;
  return (
    <Screen title={t(isFirst ? 'security.setPin' : 'security.changePin')}>
      <PinGate>
        {() => (isFirst ? <SetPinForm onDone={backToHub} /> : <ChangePinForm onDone={backToHub} />)}
      </PinGate>
    </Screen>
  );
}
