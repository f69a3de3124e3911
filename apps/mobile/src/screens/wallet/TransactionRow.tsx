import { useLanguage } from '@lcs/client/language';
import type { Tone } from '@lcs/client/tokens';
import type { Transaction, TransactionType } from '@lcs/contracts/api/wallet';
import { links } from '@lcs/contracts/links';
import { standingOf } from '@lcs/contracts/messages/receipts';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Gift from 'lucide-react-native/icons/gift';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import type { Glyph } from '../../components/common/Icon';
import { StatusTag } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { ListRow, RowCard } from '../../components/list/ListRow';
import { RowAmount } from '../../components/money/RowAmount';
import { usePrivateMoney } from '../../context/hiddenAmounts';
import { useOpenLink } from '../../hooks/useOpenLink';
import { rowTexts, statusOf } from './transaction.model';

type Look = { icon: Glyph; tone: Tone };

const PLAIN: Look = { icon: Landmark, tone: 'grey' };
const LOOKS: Partial<Record<TransactionType, Look>> = {
  transfer: { icon: ArrowUpRight, tone: 'accent' },
  topup: { icon: CirclePlus, tone: 'blue' },
  cashout: { icon: Banknote, tone: 'purple' },
  gift: { icon: Gift, tone: 'pink' },
  share_buy: { icon: Building, tone: 'teal' },
  share_release: { icon: Building, tone: 'teal' },
  share_refund: { icon: Undo, tone: 'teal' },
  reversal: { icon: Undo, tone: 'amber' },
};

export function lookOf({ type, change }: Transaction): Look {
  return type === 'transfer' && change > 0
    ? { icon: ArrowDownLeft, tone: 'green' }
    : (LOOKS[type] ?? PLAIN);
}

export function StandingTag({ transaction }: { transaction: Transaction }): ReactNode {
  const { status } = transaction;
  const wentBack = standingOf(transaction) !== status;
  return <StatusTag status={wentBack ? 'reversed' : status} label={statusOf(transaction)} />;
}

interface Props {
  transaction: Transaction;
  when: string;
  /** Without a card of its own, for a `RowGroup`. */
  bare?: boolean;
  /** Only names the transaction, and does not open it. */
  inert?: boolean;
}

export function TransactionRow({ transaction, when, bare, inert }: Props): ReactNode {
  useLanguage();
  const openLink = useOpenLink();
  const money = usePrivateMoney();
  const { id, change } = transaction;
  const Row = bare ? ListRow : RowCard;
  return (
    <Row
      {...lookOf(transaction)}
      {...rowTexts(transaction)}
      titleLines={1}
      metaLines={1}
      onPress={inert ? undefined : () => openLink(links.receipt(id))}
      trailing={
        <>
          <RowAmount figures={money(change, { signed: true })} isIn={change > 0} />
          {standingOf(transaction) === 'done' ? (
            <Text variant="caption">{when}</Text>
          ) : (
            <StandingTag transaction={transaction} />
          )}
        </>
      }
    />
  );
}
