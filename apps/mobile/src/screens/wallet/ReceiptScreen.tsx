import { refresh } from '@lcs/client/queries';
import { MOTION_MS, SPACE } from '@lcs/client/tokens';
import type { Transaction } from '@lcs/contracts/api/wallet';
import type { StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useMistake } from '../../api/wallet/mistakes';
import { useReceipt } from '../../api/wallet/wallet';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { IconSquare } from '../../components/common/Icon';
import { Loaded, usableData } from '../../components/common/Loaded';
import { StatusTag } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { Screen } from '../../components/layout/Screen';
import { ButtonRow, Stack } from '../../components/layout/Stack';
import { BigAmount } from '../../components/money/BigAmount';
import { useMe } from '../../context/session';
import { useGoBack } from '../../hooks/useGoBack';
import { shareText } from '../../services/share';
import { MistakeCard } from './MistakeCard';
import { ReceiptActions } from './ReceiptActions';
import { kindOf, receiptFacts, receiptText, statusOf } from './transaction.model';
import { lookOf } from './TransactionRow';

function Receipt({ receipt, isFresh }: { receipt: Transaction; isFresh: boolean }): ReactNode {
  const { t } = useTranslation();
  const { name } = useMe();
  const { id, type, change, status } = receipt;
  const isTransfer = type === 'transfer';
  const isReported = Boolean(useMistake(id, { enabled: isTransfer }).data?.mistake);
  const { icon, tone } = isFresh ? { icon: Check, tone: 'green' as const } : lookOf(receipt);
  return (
    <>
      <Stack gap="sm" style={styles.head}>
        <Animated.View entering={isFresh ? ZoomIn.duration(MOTION_MS) : undefined}>
          <IconSquare glyph={icon} tone={tone} size={64} />
        </Animated.View>
        <Text variant="heading" centered>
          {isFresh ? t('wallet.sent') : kindOf(t, receipt)}
        </Text>
        {isFresh ? (
          <BigAmount amount={Math.abs(change)} />
        ) : (
          <BigAmount amount={change} signed ink={change > 0 ? 'green' : 'strong'} />
        )}
      </Stack>
      {isReported && <MistakeCard transfer={receipt} />}
      <Card title={t('common.details')} icon={ReceiptText}>
        <Fact
          label={t('common.status')}
          value={<StatusTag status={status} label={statusOf(receipt)} />}
        />
        {receiptFacts(t, receipt, name).map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </Card>
      {isTransfer && !isReported && <MistakeCard transfer={receipt} />}
      {!isFresh && <ReceiptActions receipt={receipt} isReported={isReported} />}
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
  const isFresh = params.just === 'paid' && receipt?.type === 'transfer' && receipt.change < 0;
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
