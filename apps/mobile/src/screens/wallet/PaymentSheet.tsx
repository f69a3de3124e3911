import { useIsOnline } from '@lcs/client/queries';
import type { Transaction } from '@lcs/contracts/api/wallet';
import { links } from '@lcs/contracts/links';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  closePayment,
  submitPayment,
  usePaymentSheet,
  type PaymentSummary,
} from '../../api/wallet/payment';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { Placard } from '../../components/common/Placard';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { PinPrompt } from '../../components/identity/PinPrompt';
import { BigAmount } from '../../components/money/BigAmount';
import { Celebration } from '../../components/money/Celebration';
import { OfflineBlock } from '../../components/money/OfflineBlock';
import { useOpenLink } from '../../hooks/useOpenLink';

function Confirm({
  summary: { facts = [], action },
  wasVoided,
}: {
  summary: PaymentSummary;
  wasVoided: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSending = usePaymentSheet((sheet) => sheet.isSending);
  return (
    <>
      {facts.length > 0 && (
        <Card>
          {facts.map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </Card>
      )}
      <Banner tone="amber" text={wasVoided && t('wallet.payment.voidedRetry')} />
      {isOnline || isSending ? (
        <PinPrompt action={action} onSubmit={submitPayment} onLeave={closePayment} />
      ) : (
        <OfflineBlock />
      )}
    </>
  );
}

function Checking(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Placard
      icon={isOnline ? Hourglass : WifiOff}
      tone="amber"
      title={t('wallet.payment.checking')}
      help={t('wallet.payment.checkingHelp')}
    />
  );
}

function Settled({ transaction }: { transaction: Transaction | null }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  if (!transaction)
    return (
      <Placard
        icon={CircleX}
        tone="grey"
        title={t('wallet.payment.voided')}
        help={t('wallet.payment.voidedHelp')}
        action={{ label: t('common.done'), onPress: closePayment }}
      />
    );
  const openReceipt = (): void => {
    closePayment();
    // An agent must next see how much cash to hand over.
    openLink((transaction.type === 'pickup' ? links.agentMovement : links.receipt)(transaction.id));
  };
  return (
    <>
      <Celebration />
      <Text variant="heading" ink="green" centered>
        {t('wallet.payment.landed')}
      </Text>
      <Text ink="muted" centered>
        {t('wallet.payment.landedHelp', { ref: transaction.ref })}
      </Text>
      <Button label={t('wallet.viewReceipt')} onPress={openReceipt} />
    </>
  );
}

/** The one sheet in which every payment is confirmed, sent and, if in doubt, checked. */
export function PaymentSheet(): ReactNode {
  const { isOpen, stage, summary } = usePaymentSheet();
  if (!summary) return null;
  return (
    <Sheet visible={isOpen} title={summary.title} onClose={closePayment}>
      <BigAmount amount={summary.amount} />
      {stage.name === 'confirm' && <Confirm summary={summary} wasVoided={stage.wasVoided} />}
      {stage.name === 'checking' && <Checking />}
      {stage.name === 'settled' && <Settled transaction={stage.transaction} />}
    </Sheet>
  );
}
