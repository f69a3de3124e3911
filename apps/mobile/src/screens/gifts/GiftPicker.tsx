import { inLanguage } from '@lcs/client/language';
import { useIsOnline } from '@lcs/client/queries';
import { errorText } from '@lcs/client/translations';
import { giftRoutes, type Gift } from '@lcs/contracts/api/gifts';
import { links } from '@lcs/contracts/links';
import GiftIcon from 'lucide-react-native/icons/gift';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/gifts/gifts';
import { closeGiftSheet, type GiftTarget } from '../../api/gifts/giftSheet';
import { requestPayment } from '../../api/wallet/payment';
import { useWallet } from '../../api/wallet/wallet';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { Placard } from '../../components/common/Placard';
import { OfflineBlock } from '../../components/money/OfflineBlock';
import { SpendingWarnings } from '../../components/money/SpendingWarnings';
import { usePrivateMoney } from '../../context/hiddenAmounts';
import { useOpenLink } from '../../hooks/useOpenLink';
import { worthOf } from './gift.model';
import { GiftGrid, GiftGridSkeleton } from './GiftGrid';

interface Props {
  target: GiftTarget;
  onSent: (gift: Gift) => void;
}

function Checkout({
  target,
  gift,
  onSent,
  failure,
  onFailed,
}: Props & {
  gift: Gift;
  failure: string | undefined;
  onFailed: (refusal: unknown) => void;
}): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isOnline = useIsOnline();
  const balance = useWallet().data?.balance;
  const money = usePrivateMoney();
  const { id: giftId, price, earned } = gift;
  const worth = { label: t('gifts.recipientGets'), value: worthOf(t, gift) };

  function send(): void {
    const { toId, context, name } = target;
    requestPayment(
      giftRoutes.send,
      { body: { giftId, toId, context, price, earned } },
      {
        title: inLanguage(gift.name),
        amount: price,
        facts: [{ label: t('gifts.to'), value: name }, worth],
        action: t('gifts.send'),
      },
    ).then((id) => id && onSent(gift), onFailed);
  }

  function topUp(): void {
    closeGiftSheet();
    openLink(links.newTopUp());
  }

  const isShort = balance !== undefined && balance < price;
  return (
    <>
      <Card>
        <Fact {...worth} />
        {balance !== undefined && <Fact label={t('gifts.yourBalance')} value={money(balance)} />}
      </Card>
      <Banner tone="red" text={failure} />
      <OfflineBlock />
      {isShort ? (
        <Banner tone="amber" text={t('gifts.short', { missing: price - balance })} />
      ) : (
        <SpendingWarnings amount={price} onLeave={closeGiftSheet} />
      )}
      {isShort ? (
        <Button label={t('funding.topUp.title')} onPress={topUp} />
      ) : (
        <Button
          icon={GiftIcon}
          label={t('gifts.sendFor', { price })}
          disabled={!isOnline}
          onPress={send}
        />
      )}
    </>
  );
}

export function GiftPicker(props: Props): ReactNode {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const [{ chosenId, failure }, setChoice] = useState<{ chosenId?: string; failure?: string }>({});

  function fail(refusal: unknown): void {
    setChoice({ chosenId, failure: errorText(refusal) });
    // The gift may have changed, or been taken off offer.
    void catalogue.refetch();
  }

  function offer(offered: Gift[]): ReactNode {
    const gifts = [...offered].sort((one, other) => one.price - other.price);
    const gift = gifts.find(({ id }) => id === chosenId) ?? gifts[0];
    if (!gift) return <Placard icon={GiftIcon} title={t('gifts.noneOffered')} />;
    return (
      <>
        <GiftGrid gifts={gifts} chosenId={gift.id} onChoose={(id) => setChoice({ chosenId: id })} />
        {catalogue.hasNextPage && (
          <Button
            kind="quiet"
            compact
            label={t('common.more')}
            busy={catalogue.isFetchingNextPage}
            onPress={() => catalogue.fetchNextPage()}
          />
        )}
        <Checkout {...props} gift={gift} failure={failure} onFailed={fail} />
      </>
    );
  }

  return (
    <Loaded query={catalogue} skeleton={<GiftGridSkeleton />}>
      {offer}
    </Loaded>
  );
}
