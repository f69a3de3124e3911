import type { Transaction } from '@lcs/contracts/api/wallet';
import { links, receivedLink } from '@lcs/contracts/links';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentRecipients } from '../../api/wallet/wallet';
import { RowGroup } from '../../components/common/Card';
import { toastError } from '../../components/common/toasts';
import { ListRow } from '../../components/list/ListRow';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { copyText } from '../../services/clipboard';
import { lookOf } from './TransactionRow';

interface Props {
  receipt: Transaction;
  /** A transfer reported as a mistake is not offered again. */
  isReported: boolean;
}

/** Where a receipt leads. The other person's profile is also where they can be blocked. */
export function ReceiptActions({ receipt, isReported }: Props): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { type, toId, link, counterparty, ref } = receipt;
  // A closing account keeps its receipts, but can neither pay nor see people.
  const isActive = useMe().status === 'active';
  const recipient = useRecentRecipients({ enabled: isActive }).find(({ id }) => id === toId);
  return (
    <RowGroup>
      {link !== null && (
        <ListRow
          {...lookOf(receipt)}
          title={t(`wallet.related.${type}`)}
          onPress={() => openLink(receivedLink(link))}
        />
      )}
      {isActive && type === 'transfer' && !isReported && recipient && (
        <ListRow
          icon={ArrowUpRight}
          title={t('wallet.sendAgain')}
          onPress={() => openLink(links.transfer({ to: recipient.walletNumber }))}
        />
      )}
      {isActive && counterparty?.name ? (
        <ListRow
          icon={UserRound}
          tone="blue"
          title={t('wallet.viewProfile')}
          onPress={() => openLink(links.person(counterparty.id))}
        />
      ) : null}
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
