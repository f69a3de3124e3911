import { refresh } from '@lcs/client/queries';
import { MOTION_MS, SPACE } from '@lcs/client/tokens';
import type { Transaction } from '@lcs/contracts/api/wallet';
import type { StaticScreenProps } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useReceipt, useRecentRecipients } from '../../api/wallet/wallet';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { IconSquare } from '../../components/common/Icon';
import { Loaded, usableData } from '../../components/common/Loaded';
import { StatusTag } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { RowCard } from '../../components/list/ListRow';
import { useMe } from '../../context/session';
import { useGoBack } from '../../hooks/useGoBack';
import { useOpenLink } from '../../hooks/useOpenLink';
import { shareText } from '../../services/share';
import { BigAmount } from './BigAmount';
import { MistakeCard } from './MistakeCard';
import { kindOf, receiptFacts, receiptText, statusOf } from './transaction.model';
import { lookOf } from './TransactionRow';
import { transferPath } from './wallet.model';

function SendAgain({ toId }: Pick<Transaction, 'toId'>): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const recipient = useRecentRecipients().find(({ id }) => id === toId);
  if (!recipient) return null;
  return (
    <RowCard
      icon={ArrowUpRight}
      title={t('wallet.sendAgain')}
      onPress={() => openLink(transferPath(recipient.walletNumber))}
    />
  );
}

function Receipt({ receipt, isFresh }: { receipt: Transaction; isFresh: boolean }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { name } = useMe();
  const { type, change, status, link } = receipt;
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
      {type === 'transfer' && change > 0 && <MistakeCard transfer={receipt} />}
      <Card title={t('common.details')} icon={ReceiptText}>
        <Fact
          label={t('common.status')}
          value={<StatusTag status={status} label={statusOf(receipt)} />}
        />
        {receiptFacts(t, receipt, name).map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </Card>
      {link !== null && (
        <RowCard
          {...lookOf(receipt)}
          title={t(`wallet.related.${type}`)}
          onPress={() => openLink(link)}
        />
      )}
      {type === 'transfer' && change < 0 && (
        <>
          {!isFresh && <SendAgain toId={receipt.toId} />}
          <MistakeCard transfer={receipt} />
        </>
      )}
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
  const isFresh = params.just === 'paid';
  const footer = receipt && (
    <Row>
      {isFresh && <Button style={styles.action} label={t('common.done')} onPress={goBack} />}
      <Button
        kind="secondary"
        style={styles.action}
        icon={Share}
        label={t('common.share')}
        onPress={() => shareText(receiptText(t, receipt, name)).catch(toastError)}
      />
    </Row>
  );
  return (
    <Screen title={t('wallet.receipt')} footer={footer} onRefresh={() => refresh('/wallet')}>
      <Loaded query={query}>{(loaded) => <Receipt receipt={loaded} isFresh={isFresh} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', paddingBottom: SPACE.sm },
  action: { flex: 1 },
});
