import { useSchemaForm } from '@lcs/client/form';
import { formatDay, personName } from '@lcs/client/format';
import { walletRoutes, type Transaction } from '@lcs/contracts/api/wallet';
import { typedAmount } from '@lcs/contracts/fields';
import { Refusal } from '@lcs/contracts/refusal';
import { amountToTyped } from '@lcs/contracts/rules/money';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requestPayment } from '../../api/wallet/payment';
import { useReceipt, useWallet } from '../../api/wallet/wallet';
import { Banner } from '../../components/common/Banner';
import { Loaded, usableData } from '../../components/common/Loaded';
import { Screen } from '../../components/layout/Screen';
import { OnlineSubmit } from '../../components/money/OnlineSubmit';
import { PaymentAmountField } from '../../components/money/PaymentAmountField';
import { PaymentDoubt } from '../../components/money/PaymentDoubt';
import { replaceWith } from '../../utils/stackActions';
import { leftToReturn } from './transaction.model';
import { TransactionRow } from './TransactionRow';

const refundForm = z.object({ amount: typedAmount });

function RefundForm({ transfer }: { transfer: Transaction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = useWallet().data?.balance ?? Infinity;
  const remaining = leftToReturn(transfer);
  const action = t('wallet.refund.action');
  const form = useSchemaForm({
    schema: refundForm,
    initial: { amount: amountToTyped(remaining) },
    async onSubmit({ amount }): Promise<void> {
      if (amount > remaining) throw new Refusal('return_too_large', { remaining });
      if (amount > balance) throw new Refusal('insufficient_balance');
      const name = personName(transfer.counterparty ?? { name: '' });
      const id = await requestPayment(
        walletRoutes.refund,
        { params: { id: transfer.id }, body: { amount } },
        {
          title: t('wallet.refund.to', { name }),
          amount,
          action,
          onPaidLater: () => form.reset({ amount: '' }),
        },
      );
      if (id) navigation.dispatch(replaceWith('WalletReceipt', { id, just: 'paid' }));
    },
  });
  return (
    <Screen title={t('wallet.refund.title')} footer={<OnlineSubmit form={form} label={action} />}>
      <TransactionRow inert transaction={transfer} when={formatDay(transfer.createdAt)} />
      <PaymentAmountField
        selectTextOnFocus
        label={t('common.amount')}
        hint={t('wallet.refund.upTo', { remaining })}
        usual={remaining > 0 ? [remaining] : []}
        {...form.field('amount')}
      />
      <PaymentDoubt />
      <Banner text={t('wallet.refund.help')} />
    </Screen>
  );
}

export function RefundScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useReceipt(params.id);
  const transfer = usableData(query);
  if (transfer) return <RefundForm transfer={transfer} />;
  return (
    <Screen title={t('wallet.refund.title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
