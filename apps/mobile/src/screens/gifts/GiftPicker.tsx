import { inLanguage } from '@lcs/client/language';
import { useIsOnline } from '@lcs/client/queries';
import { errorText } from '@lcs/client/translations';
import { giftRoutes, type Gift } from '@lcs/contracts/api/gifts';
import { links } from '@lcs/contracts/links';
import { countedGiftName } from '@lcs/contracts/rules/gifts';
import GiftIcon from 'lucide-react-native/icons/gift';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../api/gifts/gifts';
import { closeGiftSheet, type GiftTarget } from '../../api/gifts/giftSheet';
import { requestSpending } from '../../api/wallet/payment';
import { useWallet } from '../../api/wallet/wallet';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { Placard } from '../../components/common/Placard';
import { OfflineBlock } from '../../components/money/OfflineBlock';
import { spendable } from '../../components/money/spending.model';
import { SpendingWarnings } from '../../components/money/SpendingWarnings';
import { usePrivateMoney } from '../../context/hiddenAmounts';
import { useOpenLink } from '../../hooks/useOpenLink';
import { worthOf } from './gift.model';
import { GiftGrid, GiftGridSkeleton } from './GiftGrid';
import { QuantityPicker } from './QuantityPicker';

interface Props {
  target: GiftTarget;
  /** With the name, price and share of the whole quantity. */
  onSent: (gifts: Gift) => void;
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
  const { data: wallet } = useWallet();
  const balance = wallet && spendable(wallet);
  const money = usePrivateMoney();
  const [quantity, setQuantity] = useState(1);
  const price = gift.price * quantity;
  const all = {
    ...gift,
    name: countedGiftName(gift.name, quantity),
    price,
    earned: gift.earned * quantity,
  };
  const worth = { label: t('gifts.recipientGets'), value: worthOf(t, all) };

  function send(): void {
    const { toId, context, name } = target;
    requestSpending(
      giftRoutes.send,
      {
        body: { giftId: gift.id, toId, context, quantity, price: gift.price, earned: gift.earned },
      },
      {
        title: inLanguage(all.name),
        amount: price,
        facts: [{ label: t('gifts.to'), value: name }, worth],
        action: t('gifts.send'),
        onPaidLater: () => onSent(all),
      },
    ).then((id) => id && onSent(all), onFailed);
  }

  function topUp(): void {
    closeGiftSheet();
    openLink(links.newTopUp());
  }

  const isShort = balance !== undefined && balance < price;
  return (
    <>
      <QuantityPicker value={quantity} onChange={setQuantity} />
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
    // A keepsake pays its recipient nothing, so it is never chosen for the sender.
    const gift = gifts.find(({ id }) => id === chosenId) ?? gifts.find(({ earned }) => earned > 0);
    if (gifts.length === 0) return <Placard icon={GiftIcon} title={t('gifts.noneOffered')} />;
    return (
      <>
        <GiftGrid
          gifts={gifts}
          chosenId={gift?.id}
          onChoose={(id) => setChoice({ chosenId: id })}
        />
        {catalogue.hasNextPage && (
          <Button
            kind="quiet"
            compact
            label={t('common.more')}
            busy={catalogue.isFetchingNextPage}
            onPress={() => catalogue.fetchNextPage()}
          />
        )}
        {gift && <Checkout {...props} gift={gift} failure={failure} onFailed={fail} />}
      </>
    );
  }

  return (
    <Loaded query={catalogue} skeleton={<GiftGridSkeleton />}>
      {offer}
    </Loaded>
  );
}
