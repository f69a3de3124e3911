import { formatPhone } from '@lcs/contracts/rules/phone';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addressOf, type Destination } from '../../api/identity/signIn';
import { confirmContact, removeEmail, requestContactCode } from '../../api/security/account';
import { askPin } from '../../api/security/askPin';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { AddressForm, type Channel } from '../../components/identity/AddressForm';
import { CodeAndPinForm } from '../../components/identity/CodeAndPinForm';
import { SendCodeButton, useCodeSending } from '../../components/identity/SendCodeButton';
import { Screen } from '../../components/layout/Screen';
import { useMe } from '../../context/session';
import { PinGate } from './PinGate';
import { useBackToHub } from './useBackToHub';

interface ConfirmProps {
  channel: Channel;
  destination: Destination;
  firstId: string;
  onEdit: () => void;
}

function ConfirmContact({ channel, destination, firstId, onEdit }: ConfirmProps): ReactNode {
  const { t } = useTranslation();
  const backToHub = useBackToHub();
  const sending = useCodeSending(() => requestContactCode(destination), { id: firstId });
  const id = sending.id ?? firstId;
  return (
    <PinGate>
      {({ hasPin }) => (
        <>
          <CodeAndPinForm
            sentTo={addressOf(destination)}
            needsPin={hasPin}
            action={t('common.confirm')}
            onSubmit={(typed) => confirmContact(destination, { ...typed, id }).then(backToHub)}
          />
          <SendCodeButton sending={sending} />
          <Button kind="quiet" label={t(`security.${channel}.edit`)} onPress={onEdit} />
        </>
      )}
    </PinGate>
  );
}

/** Asks for the new number or address, above `children`, then for its code and the PIN. */
function ContactScreen({
  channel,
  children,
}: {
  channel: Channel;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const current = useMe()[channel];
  const [sent, setSent] = useState<{ destination: Destination; id?: string }>();

  async function send(destination: Destination): Promise<void> {
    setSent({ destination, ...(await requestContactCode(destination)) });
  }

  return (
    <Screen title={t(`security.${channel}.title`)}>
      {sent?.id ? (
        <ConfirmContact
          channel={channel}
          destination={sent.destination}
          firstId={sent.id}
          onEdit={() => setSent({ destination: sent.destination })}
        />
      ) : (
        <>
          <Text>{t(`security.${channel}.help`)}</Text>
          {current && (
            <Card>
              <Fact
                label={t(`security.${channel}.current`)}
                value={isolateLtr(formatPhone(current))}
              />
            </Card>
          )}
          <AddressForm
            channel={channel}
            label={t(current ? `security.${channel}.label` : 'auth.email')}
            initial={sent && formatPhone(addressOf(sent.destination))}
            onSubmit={send}
          />
          {children}
        </>
      )}
    </Screen>
  );
}

export function ChangePhoneScreen(): ReactNode {
  return <ContactScreen channel="phone" />;
}

export function LinkEmailScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useMe();
  const backToHub = useBackToHub();
  const title = t('security.email.remove');

  async function remove(): Promise<void> {
    if (await askPin({ title, message: t('security.email.removeHelp'), run: removeEmail }))
      backToHub();
  }

  return (
    <ContactScreen channel="email">
      {email && <Button kind="caution" label={title} onPress={remove} />}
    </ContactScreen>
  );
}
