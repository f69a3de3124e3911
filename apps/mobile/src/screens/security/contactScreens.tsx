import { useSchemaForm } from '@lcs/client/form';
import { contactRoutes } from '@lcs/contracts/api/contact';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addressOf, type Destination } from '../../api/accounts/signIn';
import { confirmContact, removeEmail, requestContactCode } from '../../api/security/account';
import { askPin } from '../../api/security/askPin';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { EmailField } from '../../components/forms/EmailField';
import { PhoneField } from '../../components/forms/PhoneField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { useMe } from '../../context/session';
import { CodeAndPinForm, SendCodeButton, useCodeSending } from './codeSteps';
import { PinGate } from './PinGate';
import { useBackToHub } from './useBackToHub';

interface Sent {
  destination: Destination;
  id: string;
}

async function send(destination: Destination): Promise<Sent> {
  return { destination, ...(await requestContactCode(destination)) };
}

function ConfirmContact({ destination, id, onBack }: Sent & { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const backToHub = useBackToHub();
  const sending = useCodeSending(() => requestContactCode(destination), id);
  return (
    <PinGate>
      {({ hasPin }) => (
        <>
          <CodeAndPinForm
            codeId={sending.id ?? id}
            sentTo={addressOf(destination)}
            hasPin={hasPin}
            action={t('common.confirm')}
            onSubmit={(answer) => confirmContact(destination, answer).then(backToHub)}
          />
          <SendCodeButton sending={sending} />
          <Button kind="quiet" label={t('security.otherDestination')} onPress={onBack} />
        </>
      )}
    </PinGate>
  );
}

export function ChangePhoneScreen(): ReactNode {
  const { t } = useTranslation();
  const [sent, setSent] = useState<Sent>();
  const form = useSchemaForm({
    schema: contactRoutes.requestPhoneCode.body,
    initial: { phone: '' },
    onSubmit: (destination) => send(destination).then(setSent),
  });
  return (
    <Screen title={t('security.phone.title')}>
      {sent ? (
        <ConfirmContact {...sent} onBack={() => setSent(undefined)} />
      ) : (
        <>
          <Text>{t('security.phone.help')}</Text>
          <PhoneField
            label={t('security.phone.label')}
            onSubmitEditing={form.submit}
            {...form.field('phone')}
          />
          <SubmitButton form={form} label={t('auth.sendCode')} />
        </>
      )}
    </Screen>
  );
}

export function LinkEmailScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useMe();
  const backToHub = useBackToHub();
  const [sent, setSent] = useState<Sent>();
  const form = useSchemaForm({
    schema: contactRoutes.requestEmailCode.body,
    initial: { email: '' },
    onSubmit: (destination) => send(destination).then(setSent),
  });

  async function remove(): Promise<void> {
    if (await askPin({ title: t('security.email.remove'), run: removeEmail })) backToHub();
  }

  return (
    <Screen title={t('security.email.title')}>
      {sent ? (
        <ConfirmContact {...sent} onBack={() => setSent(undefined)} />
      ) : (
        <>
          <Text>{t('security.email.help')}</Text>
          <Banner text={email && t('security.email.replaces', { email: isolateLtr(email) })} />
          <EmailField
            label={t('auth.email')}
            onSubmitEditing={form.submit}
            {...form.field('email')}
          />
          <SubmitButton form={form} label={t('auth.sendCode')} />
          {email && <Button kind="caution" label={t('security.email.remove')} onPress={remove} />}
        </>
      )}
    </Screen>
  );
}
