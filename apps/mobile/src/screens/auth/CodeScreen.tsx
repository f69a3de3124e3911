import { useSchemaForm } from '@lcs/client/form';
import { formatDuration } from '@lcs/client/format';
import { useNow } from '@lcs/client/useNow';
import { code, optionalTyped, pin } from '@lcs/contracts/fields';
import { isRefusal } from '@lcs/contracts/refusal';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { z } from 'zod';
import { requestCode, useIsStandIn, verifyCode, type Destination } from '../../api/accounts/signIn';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { DigitBoxes } from '../../components/forms/DigitBoxes';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';

const RESEND_AFTER_MS = 30_000;
const SCHEMA = z.object({ code, pin: optionalTyped(pin) });

export function CodeScreen({
  route,
}: StaticScreenProps<{ id: string; destination: Destination; linkId?: string }>): ReactNode {
  const { destination, linkId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStandIn = useIsStandIn();
  const [sent, setSent] = useState(() => ({ id: route.params.id, at: Date.now() }));
  const [needsPin, setNeedsPin] = useState(false);
  const waitMs = Math.min(RESEND_AFTER_MS, sent.at + RESEND_AFTER_MS - useNow());

  const form = useSchemaForm({
    schema: SCHEMA,
    initial: { code: '', pin: '' },
    async onSubmit(typed) {
      try {
        const emailLink = await verifyCode({ ...typed, id: sent.id, linkId });
        if (emailLink) navigation.dispatch(StackActions.popTo('SignIn', { linkId: emailLink }));
      } catch (error) {
        if (isRefusal(error, 'pin_required') && !needsPin) return setNeedsPin(true);
        if (isRefusal(error, 'wrong_code')) form.reset({ code: '', pin: '' });
        throw error;
      }
    },
  });

  const resend = useMutation({
    mutationFn: () => requestCode(destination),
    onError: toastError,
    onSuccess(id) {
      setSent({ id, at: Date.now() });
      toast.success(t('auth.resent'));
    },
  });

  return (
    <Screen glow title={t('auth.codeTitle')}>
      <Text>
        {t('auth.codeSent', {
          destination: isolateLtr(
            'phone' in destination ? formatPhone(destination.phone) : destination.email,
          ),
        })}
      </Text>
      <Banner text={isStandIn && t('auth.standIn')} />
      <DigitBoxes label={t('auth.code')} autoFocus onFilled={form.submit} {...form.field('code')} />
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
      <Button
        kind="quiet"
        label={
          waitMs > 0
            ? t('auth.resendIn', { time: formatDuration(waitMs / 1000) })
            : t('auth.resend')
        }
        disabled={waitMs > 0}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
    </Screen>
  );
}
