import { personName } from '@lcs/client/format';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestPayment } from '../../api/wallet/payment';
import { useWallet } from '../../api/wallet/wallet';
import { Banner } from '../../components/common/Banner';
import { Card, Fact } from '../../components/common/Card';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { FreezeBanner } from '../security/FreezeBanner';
import { usePrivateMoney } from './hiddenAmounts';
import { RecipientAndAmount } from './RecipientAndAmount';
import type { RecipientParams } from './RecipientPicker';
import { formatAddress, leftToday } from './wallet.model';

/** It warns and never blocks: these figures may be stale, and the server decides. */
function WhatCanBeSent({ amount }: { amount: number }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const money = usePrivateMoney();
  const isVerified = useMe().kycStatus === 'verified';
  const { data: wallet } = useWallet();
  if (!wallet) return null;
  const isShort = amount > wallet.balance;
  const raiseLimit = {
    label: t('wallet.raiseLimit'),
    onPress: () => openLink('/wallet/verification'),
  };
  return (
    <>
      {wallet.freezes[0] && <FreezeBanner reason={wallet.freezes[0]} />}
      <Banner
        tone="amber"
        text={isShort && t('wallet.overBalance')}
        action={{ label: t('wallet.actions.topup'), onPress: () => openLink('/wallet/topup') }}
      />
      <Banner
        tone="amber"
        text={!isShort && amount > leftToday(wallet) && t('wallet.overLimit')}
        action={isVerified ? undefined : raiseLimit}
      />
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
          { label: t('wallet.to'), value: personName(recipient) },
          { label: t('wallet.number'), value: formatAddress(recipient.address) },
          ...(body.note ? [{ label: t('wallet.note'), value: body.note }] : []),
        ];
        const id = await requestPayment(
          walletRoutes.transfer,
          { body },
          {
            title: t('wallet.confirmTransfer'),
            amount: body.amount,
            facts,
            action: t('common.send'),
          },
        );
        if (id) navigation.dispatch(StackActions.replace('WalletReceipt', { id, just: 'paid' }));
      }}
    />
  );
}
