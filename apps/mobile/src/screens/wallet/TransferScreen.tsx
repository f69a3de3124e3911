import { formatTime, personName } from '@lcs/client/format';
import { addressKind, walletRoutes } from '@lcs/contracts/api/wallet';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPaymentInDoubt, requestSpending } from '../../api/wallet/payment';
import { lastRepeatedAt, useWallet } from '../../api/wallet/wallet';
import { Card, Fact } from '../../components/common/Card';
import { confirm } from '../../components/common/confirm';
import { leftToday, spendable } from '../../components/money/spending.model';
import { SpendingWarnings } from '../../components/money/SpendingWarnings';
import { formatAddress } from '../../components/money/walletCode.model';
import { usePrivateMoney } from '../../context/hiddenAmounts';
import { replaceWith } from '../../utils/stackActions';
import { RecipientAndAmount, type Order } from './RecipientAndAmount';
import type { RecipientParams } from './RecipientPicker';

function WhatCanBeSent({ amount }: { amount: number }): ReactNode {
  const { t } = useTranslation();
  const money = usePrivateMoney();
  const { data: wallet } = useWallet();
  if (!wallet) return null;
  return (
    <>
      <SpendingWarnings amount={amount} />
      <Card>
        <Fact label={t('wallet.balance')} value={money(spendable(wallet))} />
        <Fact label={t('wallet.leftToday')} value={money(leftToday(wallet))} />
      </Card>
    </>
  );
}

/** The same amount to the same person within minutes is more often a slip than meant. */
async function isMeant(t: TFunction, { details, recipient }: Order): Promise<boolean> {
  const { to, amount } = details;
  const at = isPaymentInDoubt() ? null : await lastRepeatedAt(to, amount);
  if (!at) return true;
  return confirm({
    title: t('wallet.repeat.title'),
    message: t('wallet.repeat.help', { amount, name: personName(recipient), time: formatTime(at) }),
    action: t('wallet.repeat.action'),
  });
}

export function TransferScreen({
  route: { params },
}: StaticScreenProps<RecipientParams | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function send(order: Order): Promise<void> {
    if (!(await isMeant(t, order))) return;
    const { details, recipient, isAskedFor, clearForm } = order;
    const { to, amount, note } = details;
    const facts = [
      ...(addressKind(to) === 'id'
        ? []
        : [{ label: t('wallet.number'), value: formatAddress(to) }]),
      ...(note ? [{ label: t('wallet.note'), value: note }] : []),
    ];
    const id = await requestSpending(
      walletRoutes.transfer,
      { body: { ...details, isAskedFor } },
      {
        title: t('wallet.transferTo', { name: personName(recipient) }),
        amount,
        facts,
        action: t('common.send'),
        onPaidLater: clearForm,
      },
    );
    if (id) navigation.dispatch(replaceWith('WalletReceipt', { id, just: 'paid' }));
  }

  return (
    <RecipientAndAmount
      // Another link starts afresh, so it can never be paid under the last one's name or amount.
      key={JSON.stringify(params)}
      followsCodes
      title={t('wallet.transferTitle')}
      action={t('common.continue')}
      params={params}
      advice={(amount) => <WhatCanBeSent amount={amount} />}
      onSubmit={send}
    />
  );
}
