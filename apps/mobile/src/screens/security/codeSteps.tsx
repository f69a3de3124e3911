import { useSchemaForm, type Binding } from '@lcs/client/form';
import { formatDuration } from '@lcs/client/format';
import { SPACE } from '@lcs/client/tokens';
import { errorText } from '@lcs/client/translations';
import { useNow } from '@lcs/client/useNow';
import { code, optionalTyped, pin } from '@lcs/contracts/fields';
import { isRefusal } from '@lcs/contracts/refusal';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { z } from 'zod';
import { useIsStandIn } from '../../api/accounts/signIn';
import type { CodeAnswer } from '../../api/security/account';
import { refreshWallet } from '../../api/security/pin';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { DigitBoxes } from '../../components/forms/DigitBoxes';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { secondsLeft } from './pin.view';

const RESEND_AFTER_SEC = 30;
const CODE_AND_PIN = z.object({ code, pin });
export const CODE_ALONE = z.object({ code, pin: optionalTyped(pin) });

export interface CodeSending {
  /** The id of the latest code, once one was sent. */
  id: string | undefined;
  sentAt: number;
  send: () => void;
  isBusy: boolean;
  error: unknown;
}

/** `firstId` is for a code that an earlier step has just sent. */
export function useCodeSending(
  request: () => Promise<{ id: string }>,
  firstId?: string,
): CodeSending {
  const { t } = useTranslation();
  const [sent, setSent] = useState(() => ({ id: firstId, sentAt: firstId ? Date.now() : 0 }));
  const { mutate, isPending, error } = useMutation({
    mutationFn: request,
    onSuccess({ id }) {
      if (sent.id) toast.success(t('auth.resent'));
      setSent({ id, sentAt: Date.now() });
    },
  });
  return { ...sent, send: () => mutate(), isBusy: isPending, error };
}

/** Sends the first code, and after a wait another. */
export function SendCodeButton({ sending }: { sending: CodeSending }): ReactNode {
  const { t } = useTranslation();
  const wait = secondsLeft(RESEND_AFTER_SEC, sending.sentAt, useNow());
  if (wait > 0)
    return (
      <Text variant="caption" centered style={{ paddingVertical: SPACE.md }}>
        {t('auth.resendIn', { time: formatDuration(wait) })}
      </Text>
    );
  return (
    <>
      <Banner tone="red" text={Boolean(sending.error) && errorText(sending.error)} />
      <Button
        kind={sending.id ? 'quiet' : 'primary'}
        label={t(sending.id ? 'auth.resend' : 'auth.sendCode')}
        busy={sending.isBusy}
        onPress={sending.send}
      />
    </>
  );
}

interface CodeFieldProps extends Binding<string> {
  sentTo: string;
  onFilled?: () => void;
}

export function CodeField({ sentTo, ...field }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner text={useIsStandIn() && t('auth.standIn')} />
      <DigitBoxes
        label={t('auth.code')}
        hint={t('auth.codeSent', { destination: isolateLtr(formatPhone(sentTo)) })}
        autoFocus
        {...field}
      />
    </>
  );
}

interface Props {
  codeId: string;
  sentTo: string;
  hasPin: boolean;
  action: string;
  onSubmit: (answer: CodeAnswer) => Promise<void>;
}

/** The last step of a change that needs both the phone and the PIN. */
export function CodeAndPinForm({ codeId, sentTo, hasPin, action, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: hasPin ? CODE_AND_PIN : CODE_ALONE,
    initial: { code: '', pin: '' },
    onSubmit: (typed) =>
      onSubmit({ ...typed, id: codeId }).catch((error: unknown) => {
        if (isRefusal(error, 'wrong_pin')) form.reset({ code: typed.code, pin: '' });
        if (isRefusal(error, 'wrong_code')) form.reset({ code: '', pin: typed.pin ?? '' });
        void refreshWallet();
        throw error;
      }),
  });
  return (
    <>
      <CodeField sentTo={sentTo} {...form.field('code')} />
      {hasPin && (
        <DigitBoxes label={t('auth.pin')} secret onFilled={form.submit} {...form.field('pin')} />
      )}
      <SubmitButton form={form} label={action} />
    </>
  );
}
