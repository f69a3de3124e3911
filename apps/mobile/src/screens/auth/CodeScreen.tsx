import { useSchemaForm } from '@lcs/client/form';
import { isRefusal } from '@lcs/contracts/refusal';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addressOf, requestCode, verifyCode, type Destination } from '../../api/accounts/signIn';
import { DigitBoxes } from '../../components/forms/DigitBoxes';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { CODE_ALONE, CodeField, SendCodeButton, useCodeSending } from '../security/codeSteps';

export function CodeScreen({
  route,
}: StaticScreenProps<{ id: string; destination: Destination; linkId?: string }>): ReactNode {
  const { id, destination, linkId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sending = useCodeSending(() => requestCode(destination), id);
  const [needsPin, setNeedsPin] = useState(false);

  const form = useSchemaForm({
    schema: CODE_ALONE,
    initial: { code: '', pin: '' },
    async onSubmit(typed) {
      try {
        const emailLink = await verifyCode({ ...typed, id: sending.id ?? id, linkId });
        if (emailLink) navigation.dispatch(StackActions.popTo('SignIn', { linkId: emailLink }));
      } catch (error) {
        if (isRefusal(error, 'pin_required') && !needsPin) return setNeedsPin(true);
        if (isRefusal(error, 'wrong_code')) form.reset({ code: '', pin: '' });
        throw error;
      }
    },
  });

  return (
    <Screen glow title={t('auth.codeTitle')}>
      <CodeField sentTo={addressOf(destination)} onFilled={form.submit} {...form.field('code')} />
      {needsPin && (
        <DigitBoxes
          label={t('auth.pin')}
          hint={t('auth.pinToLink')}
          secret
          autoFocus
          onFilled={form.submit}
          {...form.field('pin')}
        />
      )}
      <SubmitButton form={form} label={t('auth.signIn')} />
      <SendCodeButton sending={sending} />
    </Screen>
  );
}
