import { personName } from '@lcs/client/format';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestPayment } from '../../api/wallet/payment';
import { useWallet } from '../../api/wallet/wallet';
import { Card, Fact } from '../../components/common/Card';
import { leftToday } from '../../components/money/spending.model';
import { SpendingWarnings } from '../../components/money/SpendingWarnings';
import { usePrivateMoney } from '../../context/hiddenAmounts';
import { replaceWith } from '../../utils/stackActions';
import { RecipientAndAmount } from './RecipientAndAmount';
import type { RecipientParams } from './RecipientPicker';
import { formatAddress } from './wallet.model';

function WhatCanBeSent({ amount }: { amount: number }): ReactNode {
  const { t } = useTranslation();
  const money = usePrivateMoney();
  const { data: wallet } = useWallet();
  if (!wallet) return null;
  return (
    <>
      <SpendingWarnings amount={amount} />
      <Card>
        <Fact label={t('wallet.balance')} value={money(wallet.balance)} />
        <Fact label={t('wallet.leftToday')} value={money(leftToday(wallet))} />
      </Card>
    </>
  );
}

export function TransferScreen({
  route: { params },
}: StaticScreenProps<RecipientParams | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RecipientAndAmount
      // Another wallet's link starts afresh, so it can never be paid under the last one's name.
      key={params?.to}
      title={t('wallet.transferTitle')}
      action={t('common.continue')}
      params={params}
      advice={(amount) => <WhatCanBeSent amount={amount} />}
      onSubmit={async (body, recipient) => {
        const facts = [
          { label: t('wallet.number'), value: formatAddress(recipient.address) },
          ...(body.note ? [{ label: t('wallet.note'), value: body.note }] : []),
        ];
        const id = await requestPayment(
          walletRoutes.transfer,
          { body },
          {
            title: t('wallet.transferTo', { name: personName(recipient) }),
            amount: body.amount,
            facts,
            action: t('common.send'),
          },
        );
        if (id) navigation.dispatch(replaceWith('WalletReceipt', { id, just: 'paid' }));
      }}
    />
  );
}
