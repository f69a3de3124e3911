import { personName } from '@lcs/client/format';
import { refresh } from '@lcs/client/queries';
import { SPACE } from '@lcs/client/tokens';
import type { Transaction } from '@lcs/contracts/api/wallet';
import { standingOf } from '@lcs/contracts/messages/receipts';
import type { StaticScreenProps } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMistake } from '../../api/wallet/mistakes';
import { useReceipt } from '../../api/wallet/wallet';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { IconSquare } from '../../components/common/Icon';
import { Loaded, usableData } from '../../components/common/Loaded';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { HelpButton } from '../../components/identity/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { ButtonRow, Stack } from '../../components/layout/Stack';
import { BigAmount } from '../../components/money/BigAmount';
import { Celebration } from '../../components/money/Celebration';
import { useMe } from '../../context/session';
import { useGoBack } from '../../hooks/useGoBack';
import { shareText } from '../../services/share';
import { MistakeCard } from './MistakeCard';
import { ReceiptActions } from './ReceiptActions';
import { Returns } from './Returns';
import { kindOf, receiptFacts, receiptText } from './transaction.model';
import { lookOf, StandingTag } from './TransactionRow';

/** The moment after paying, which should feel like good news. */
function JustPaid({
  receipt: { type, amount, counterparty },
}: {
  receipt: Transaction;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" role="status" style={styles.head}>
      <Celebration />
      <Text variant="heading" ink="green" centered>
        {t(
          type === 'transfer'
            ? 'wallet.sent'
            : type === 'reversal'
              ? 'wallet.refund.done'
              : 'wallet.paid',
        )}
      </Text>
      <BigAmount amount={amount} />
      {counterparty && (
        <Text centered>{t('wallet.toName', { name: personName(counterparty) })}</Text>
      )}
    </Stack>
  );
}

function Head({ receipt }: { receipt: Transaction }): ReactNode {
  const { icon, tone } = lookOf(receipt);
  const { change } = receipt;
  const stands = standingOf(receipt) !== 'returned';
  return (
    <Stack gap="sm" style={styles.head}>
      <IconSquare glyph={icon} tone={tone} size={64} />
      <Text variant="heading" centered>
        {kindOf(receipt)}
      </Text>
      <BigAmount amount={change} signed ink={!stands ? 'muted' : change > 0 ? 'green' : 'strong'} />
    </Stack>
  );
}

function Receipt({ receipt, isFresh }: { receipt: Transaction; isFresh: boolean }): ReactNode {
  const { t } = useTranslation();
  const { name } = useMe();
  const { id, type, returned } = receipt;
  const isTransfer = type === 'transfer';
  const isReported = Boolean(useMistake(id, { enabled: isTransfer }).data?.mistake);
  return (
    <>
      {isFresh ? <JustPaid receipt={receipt} /> : <Head receipt={receipt} />}
      {isReported && <MistakeCard transfer={receipt} />}
      <Card title={t('common.details')} icon={ReceiptText}>
        <Fact label={t('common.status')} value={<StandingTag transaction={receipt} />} />
        {receiptFacts(t, receipt, name).map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </Card>
      {returned > 0 && <Returns id={id} />}
      {isTransfer && !isReported && <MistakeCard transfer={receipt} />}
      {!isFresh && <ReceiptActions receipt={receipt} isReported={isReported} />}
      <HelpButton topic="receipt" />
    </>
  );
}

export function ReceiptScreen({
  route: { params },
}: StaticScreenProps<{ id: string; just?: 'paid' }>): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { name } = useMe();
  const query = useReceipt(params.id);
  const receipt = usableData(query);
  const isFresh =
    params.just === 'paid' && receipt !== undefined && receipt.change < 0 && !receipt.returned;
  const footer = receipt && (
    <ButtonRow>
      {isFresh && <Button label={t('common.done')} onPress={goBack} />}
      <Button
        kind="secondary"
        icon={Share}
        label={t('common.share')}
        onPress={() => shareText(receiptText(t, receipt, name)).catch(toastError)}
      />
    </ButtonRow>
  );
  return (
    <Screen title={t('wallet.receipt')} footer={footer} onRefresh={() => refresh('/wallet')}>
      <Loaded query={query}>{(loaded) => <Receipt receipt={loaded} isFresh={isFresh} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', paddingBottom: SPACE.sm },
});
