import type { Tone } from '@lcs/client/tokens';
import type { Transaction, TransactionType } from '@lcs/contracts/api/wallet';
import { links } from '@lcs/contracts/links';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Gift from 'lucide-react-native/icons/gift';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Glyph } from '../../components/common/Icon';
import { StatusTag } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { ListRow, RowCard } from '../../components/list/ListRow';
import { RowAmount } from '../../components/money/RowAmount';
import { usePrivateMoney } from '../../context/hiddenAmounts';
import { useOpenLink } from '../../hooks/useOpenLink';
import { rowTexts, statusOf } from './transaction.model';

type Look = { icon: Glyph; tone: Tone };

const LOOKS: Record<TransactionType, Look> = {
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
  return type === 'transfer' && change > 0 ? { icon: ArrowDownLeft, tone: 'green' } : LOOKS[type];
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
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const money = usePrivateMoney();
  const { id, change, status } = transaction;
  const Row = bare ? ListRow : RowCard;
  return (
    <Row
      {...lookOf(transaction)}
      {...rowTexts(t, transaction)}
      titleLines={1}
      metaLines={1}
      onPress={inert ? undefined : () => openLink(links.receipt(id))}
      trailing={
        <>
          <RowAmount figures={money(change, { signed: true })} isIn={change > 0} />
          {status === 'done' ? (
            <Text variant="caption">{when}</Text>
          ) : (
            <StatusTag status={status} label={statusOf(transaction)} />
          )}
        </>
      }
    />
  );
}
