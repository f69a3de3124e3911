import { formatTime } from '@lcs/client/format';
import { refresh } from '@lcs/client/queries';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory, type HistoryFilter } from '../../api/wallet/wallet';
import { FilterChips } from '../../components/common/Chips';
import type { PlacardProps } from '../../components/common/Placard';
import type { FrameProps } from '../../components/layout/Screen';
import { ListScreen } from '../../components/list/ListScreen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { TransactionRow } from './TransactionRow';

const FILTERS = {
  all: {},
  moneyIn: { direction: 'in' },
  moneyOut: { direction: 'out' },
  transfer: { type: 'transfer' },
  gift: { type: 'gift' },
  topup: { type: 'topup' },
  cashout: { type: 'cashout' },
  share_buy: { type: 'share_buy' },
} satisfies Record<string, HistoryFilter>;
type FilterName = keyof typeof FILTERS;

/** The history by day, under its filters. Children go above them. */
export function HistoryList({ q, children, ...frame }: FrameProps & { q?: string }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [filter, setFilter] = useState<FilterName>('all');
  const history = useHistory({ ...FILTERS[filter], q });

  const nothingYet: PlacardProps = {
    icon: ReceiptText,
    title: t('wallet.noHistory'),
    help: t('wallet.noHistoryHelp'),
    action: { label: t('wallet.topUpNow'), onPress: () => openLink('/wallet/topup') },
  };
  // On a long history, the server looks only so far back at a time.
  const noMatches: PlacardProps = {
    icon: Search,
    title: t(history.hasNextPage ? 'wallet.noRecentMatches' : 'common.noMatches'),
    help: t('common.noMatchesHelp'),
    action: history.hasNextPage
      ? {
          label: t('wallet.searchOlder'),
          busy: history.isFetchingNextPage,
          onPress: () => history.fetchNextPage(),
        }
      : undefined,
  };

  return (
    <ListScreen
      {...frame}
      query={history}
      onRefresh={() => refresh('/wallet')}
      momentOf={({ createdAt }) => createdAt}
      renderItem={(each) => <TransactionRow transaction={each} when={formatTime(each.createdAt)} />}
      empty={filter === 'all' && !q ? nothingYet : noMatches}
      header={
        <>
          {children}
          <FilterChips
            value={filter}
            onChange={setFilter}
            options={(Object.keys(FILTERS) as FilterName[]).map((value) => ({
              value,
              label: t(`wallet.filters.${value}`),
            }))}
          />
        </>
      }
    />
  );
}
