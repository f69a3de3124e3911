import { pin } from '@lcs/contracts/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { renewFingerprint } from '../../api/security/fingerprint';
import { savePin } from '../../api/security/pin';
import { useWallet } from '../../api/wallet/wallet';
import { DigitBoxes } from '../../components/forms/DigitBoxes';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { NEW_PIN, NEW_PIN_ROWS, NewPinFields } from '../../components/identity/NewPinFields';
import { SetPinForm } from '../../components/identity/SetPinForm';
import { useDigitsForm } from '../../components/identity/useDigitsForm';
import { Screen } from '../../components/layout/Screen';
import { PinGate } from './PinGate';
import { useBackToHub } from './useBackToHub';

const SCHEMA = NEW_PIN.safeExtend({ currentPin: pin }).refine(
  (typed) => typed.pin !== typed.currentPin,
  { path: ['pin'], message: 'pin_unchanged' },
);

function ChangePinForm({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useDigitsForm({
    schema: SCHEMA,
    rows: ['currentPin', ...NEW_PIN_ROWS],
    async onSubmit(typed) {
      await savePin({ pin: typed.pin, currentPin: typed.currentPin });
      await renewFingerprint(typed.pin);
      onDone();
    },
  });
  return (
    <>
      <DigitBoxes label={t('security.currentPin')} secret {...form.row('currentPin')} />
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
