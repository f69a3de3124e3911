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

interface CodeSending<Sent = { id: string }> {
  /** The id of the latest code, once one was sent, and all that the server said of it. */
  id: string | undefined;
  latest: Sent | undefined;
  sentAt: number;
  send: () => void;
  isBusy: boolean;
  error: unknown;
}

/** `first` is for a code that an earlier step has just sent. */
export function useCodeSending<Sent extends { id: string }>(
  request: () => Promise<Sent>,
  first?: Sent,
): CodeSending<Sent> {
  const { t } = useTranslation();
  const [sent, setSent] = useState(() => ({ latest: first, sentAt: first ? Date.now() : 0 }));
  const { mutate, isPending, error } = useMutation({
    mutationFn: request,
    onSuccess(latest) {
      if (sent.latest) toast.success(t('auth.resent'));
      setSent({ latest, sentAt: Date.now() });
    },
  });
  return { ...sent, id: sent.latest?.id, send: () => mutate(), isBusy: isPending, error };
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
