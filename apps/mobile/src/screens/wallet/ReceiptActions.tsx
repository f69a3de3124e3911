import type { Transaction } from '@lcs/contracts/api/wallet';
import { links, receivedLink } from '@lcs/contracts/links';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import Undo from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/Card';
import { toastError } from '../../components/common/toasts';
import { ListRow } from '../../components/list/ListRow';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { wallet as strings } from '../../i18n/wallet';
import { copyText } from '../../services/clipboard';
import { leftToReturn } from './transaction.model';
import { lookOf } from './TransactionRow';

interface Props {
  receipt: Transaction;
  /** A reported transfer is not offered again, and its report has its own way to return it. */
  isReported: boolean;
}

function relatedName(type: string): keyof typeof strings.related {
  return type in strings.related ? (type as keyof typeof strings.related) : 'other';
}

/** Where a receipt leads. The other person's profile is also where they can be blocked. */
export function ReceiptActions({ receipt, isReported }: Props): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { id, type, change, link, counterparty, ref } = receipt;
  // A closing account keeps its receipts, but can neither pay nor see people.
  const isActive = useMe().status === 'active';
  const other = isActive && counterparty?.name ? counterparty : undefined;
  const isPlainTransfer = type === 'transfer' && !isReported;
  return (
    <RowGroup>
      {link !== null && (
        <ListRow
          {...lookOf(receipt)}
          title={t(`wallet.related.${relatedName(type)}`)}
          onPress={() => openLink(receivedLink(link))}
        />
      )}
      {isPlainTransfer && change > 0 && leftToReturn(receipt) > 0 && (
        <ListRow
          icon={Undo}
          tone="amber"
          title={t('wallet.refund.open')}
          onPress={() => openLink(links.refund(id))}
        />
      )}
      {other && isPlainTransfer && (
        <ListRow
          icon={ArrowUpRight}
          title={t(change > 0 ? 'wallet.sendBack' : 'wallet.sendAgain')}
          onPress={() => openLink(links.transfer({ to: other.id }))}
        />
      )}
      {other && (
        <ListRow
          icon={UserRound}
          tone="blue"
          title={t('wallet.viewProfile')}
          onPress={() => openLink(links.person(other.id))}
        />
      )}
      <ListRow
        icon={Copy}
        tone="grey"
        title={t('wallet.copyReference')}
        trailing={null}
        onPress={() => copyText(ref).catch(toastError)}
      />
    </RowGroup>
  );
}
