import { nationalNumber } from '@lcs/contracts/api/security';
import { code, optionalTyped } from '@lcs/contracts/fields';
import { HOUR_MS, SECOND_MS } from '@lcs/contracts/rules/calendar';
import { PIN_RESET_HOLD_HOURS } from '@lcs/contracts/rules/pin';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestResetCode, resetPin } from '../../api/security/pin';
import { Placard } from '../../components/common/Placard';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { CodeField } from '../../components/identity/CodeField';
import { NationalNumberField } from '../../components/identity/NationalNumberField';
import { NEW_PIN, NEW_PIN_ROWS, NewPinFields } from '../../components/identity/NewPinFields';
import { SendCodeButton, useCodeSending } from '../../components/identity/SendCodeButton';
import { useDigitsForm } from '../../components/identity/useDigitsForm';
import { Screen } from '../../components/layout/Screen';
import { useAccount } from '../../context/session';
import { useBackToHub } from './useBackToHub';

const HOLD_SEC = (PIN_RESET_HOLD_HOURS * HOUR_MS) / SECOND_MS;
const SCHEMA = NEW_PIN.safeExtend({ code, nationalNumber: optionalTyped(nationalNumber) });

function ResetForm({
  id,
  needsNationalNumber: isVerified,
}: {
  id: string;
  needsNationalNumber: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const phone = useAccount(({ user }) => user?.phone);
  const backToHub = useBackToHub();
  const form = useDigitsForm({
    schema: SCHEMA,
    rows: isVerified ? ['nationalNumber', 'code', ...NEW_PIN_ROWS] : ['code', ...NEW_PIN_ROWS],
    onSubmit: ({ repeated: _repeated, ...body }) => resetPin({ ...body, id }).then(backToHub),
  });
  return (
    <>
      {isVerified && <NationalNumberField {...form.row('nationalNumber')} />}
      <CodeField sentTo={phone} {...form.row('code')} />
      <NewPinFields form={form} />
      <SubmitButton form={form} isLong={isVerified} label={t('security.reset.title')} />
    </>
  );
}

export function ResetPinScreen(): ReactNode {
  const { t } = useTranslation();
  const sending = useCodeSending(requestResetCode);
  return (
    <Screen title={t('security.reset.title')}>
      {sending.latest ? (
        <ResetForm {...sending.latest} />
      ) : (
        <Placard
          icon={KeyRound}
          title={t('security.forgotPin')}
          help={t('security.reset.help', { seconds: HOLD_SEC })}
        />
      )}
      <SendCodeButton sending={sending} />
    </Screen>
  );
}
