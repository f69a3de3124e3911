import { isRefusal } from '@lcs/contracts/refusal';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addressOf,
  dropEmailLink,
  requestCode,
  verifyCode,
  type Destination,
  type SentCode,
} from '../../api/identity/signIn';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { toastError } from '../../components/common/toasts';
import { CodeAndPinForm } from '../../components/identity/CodeAndPinForm';
import { HelpButton } from '../../components/identity/HelpButton';
import { SendCodeButton, useCodeSending } from '../../components/identity/SendCodeButton';
import { Screen } from '../../components/layout/Screen';

// After any of these the code is right and unspent: only the linking of the e-mail stands in the way.
const LINK_WAITS = ['pin_required', 'frozen'] as const;
const LINK_FAILURES = ['email_link_expired', 'email_taken'] as const;

export function CodeScreen({
  route,
}: StaticScreenProps<SentCode & { destination: Destination }>): ReactNode {
  const { destination } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sending = useCodeSending<SentCode>(() => requestCode(destination), route.params);
  const id = sending.id ?? route.params.id;
  const [needsPin, setNeedsPin] = useState(false);
  const [hasLinkFailed, setLinkFailed] = useState(false);
  const [rightCode, setRightCode] = useState<{ id: string; code: string }>();
  const withoutEmail = useMutation({
    mutationFn: verifyCode,
    onMutate: dropEmailLink,
    onError: toastError,
  });

  async function verify({ code, pin }: { code: string; pin?: string }): Promise<void> {
    try {
      if ((await verifyCode({ id, code, pin })) === 'needsPhone') navigation.goBack();
    } catch (error) {
      if (LINK_FAILURES.some((refusal) => isRefusal(error, refusal))) {
        dropEmailLink();
        setLinkFailed(true);
      }
      if (LINK_WAITS.some((refusal) => isRefusal(error, refusal))) setRightCode({ id, code });
      if (!isRefusal(error, 'pin_required')) throw error;
      setNeedsPin(true);
    }
  }

  return (
    <Screen glow title={t('auth.codeTitle')}>
      <Banner tone="amber" text={sending.latest?.isForAccountsOnly && t('auth.accountsOnly')} />
      <CodeAndPinForm
        sentTo={addressOf(destination)}
        needsPin={needsPin && !hasLinkFailed}
        pinHint={t('auth.pinToLink')}
        action={t(hasLinkFailed ? 'auth.withoutEmail' : 'auth.signIn')}
        onSubmit={verify}
      />
      {rightCode && !hasLinkFailed && (
        <Button
          kind="secondary"
          label={t('auth.withoutEmail')}
          busy={withoutEmail.isPending}
          onPress={() => withoutEmail.mutate(rightCode)}
        />
      )}
      <SendCodeButton sending={sending} />
      <HelpButton topic="code" />
    </Screen>
  );
}
