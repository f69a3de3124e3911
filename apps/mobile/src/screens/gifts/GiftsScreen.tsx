import { formatTime, personName } from '@lcs/client/format';
import type { GiftSend } from '@lcs/contracts/api/gifts';
import { links } from '@lcs/contracts/links';
import { cashOutTerms } from '@lcs/contracts/rules/funding';
import Banknote from 'lucide-react-native/icons/banknote';
import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGiftSends, type GiftSide } from '../../api/gifts/gifts';
import { useWallet } from '../../api/wallet/wallet';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FilterChips } from '../../components/common/Chips';
import { Pill } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { Row } from '../../components/layout/Stack';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { CashOutsUnderWay } from '../../components/money/CashOutsUnderWay';
import { GiftArt } from '../../components/money/GiftArt';
import { RowAmount } from '../../components/money/RowAmount';
import { usePrivateMoney } from '../../context/hiddenAmounts';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { wholeOf } from './gift.model';

const SIDES: GiftSide[] = ['received', 'sent'];

function GiftBalanceCard(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const money = usePrivateMoney();
  const { minimum } = cashOutTerms(useMe());
  const giftBalance = useWallet().data?.giftBalance;
  if (giftBalance === undefined) return null;
  return (
    <Card icon={Gift} title={t('funding.giftBalance')}>
      <Text variant="title" role="none">
        {money(giftBalance)}
      </Text>
      {giftBalance < minimum ? (
        <Text variant="caption">{t('funding.cashOut.notYet', { minimum })}</Text>
      ) : (
        <Button
          icon={Banknote}
          label={t('funding.cashOut.title')}
          onPress={() => openLink(links.newCashOut())}
        />
      )}
    </Card>
  );
}

function GiftRow({ sent }: { sent: GiftSend }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const money = usePrivateMoney();
  const isMine = sent.fromId === useMe().id;
  const change = isMine ? -wholeOf(sent).price : sent.earned;
  const name = personName(isMine ? sent.to : sent.from);
  return (
    <RowCard
      leading={<GiftArt giftId={sent.giftId} size={48} />}
      title={wholeOf(sent).name}
      detail={
        // The name is a text of its own, so that it is cut at its own end in either script.
        <Row gap="xs">
          <Text variant="caption">
            {t(isMine ? 'gifts.beforeRecipient' : 'gifts.beforeSender')}
          </Text>
          <Text variant="caption" numberOfLines={1} style={{ flexShrink: 1 }}>
            {name}
          </Text>
        </Row>
      }
      trailing={
        <>
          {change === 0 ? (
            <Pill tone="pink" label={t('gifts.keepsakeTag')} />
          ) : (
            <RowAmount figures={money(change, { signed: true })} isIn={!isMine} />
          )}
          <Text variant="caption">{formatTime(sent.createdAt)}</Text>
        </>
      }
      onPress={() => openLink(links.gift(sent.id))}
    />
  );
}

export function GiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const [side, setSide] = useState<GiftSide>('received');
  const sides = SIDES.map((value) => ({ value, label: t(`gifts.${value}.tab`) }));
  return (
    <ListScreen
      title={t('gifts.title')}
      query={useGiftSends(side)}
      header={
        <>
          <GiftBalanceCard />
          <CashOutsUnderWay />
          <FilterChips options={sides} value={side} onChange={setSide} />
        </>
      }
      momentOf={(sent) => sent.createdAt}
      renderItem={(sent) => <GiftRow sent={sent} />}
      empty={{ icon: Gift, title: t(`gifts.${side}.none`), help: t(`gifts.${side}.noneHelp`) }}
    />
  );
}
