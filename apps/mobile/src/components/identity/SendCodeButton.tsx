import { formatDuration } from '@lcs/client/format';
import { SPACE } from '@lcs/client/tokens';
import { errorText } from '@lcs/client/translations';
import { useNow } from '@lcs/client/useNow';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { secondsLeft } from './pin.view';

const RESEND_AFTER_SEC = 30;

interface CodeSending {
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
