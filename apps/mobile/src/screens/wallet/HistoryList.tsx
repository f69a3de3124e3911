import { formatTime } from '@lcs/client/format';
import { refresh } from '@lcs/client/queries';
import { links } from '@lcs/contracts/links';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayTotals, useHistory, type HistoryFilter } from '../../api/wallet/wallet';
import { FilterChips } from '../../components/common/Chips';
import type { PlacardProps } from '../../components/common/Placard';
import type { FrameProps } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { ListScreen } from '../../components/list/ListScreen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { DayHeading } from './DayHeading';
import { PeriodChip } from './PeriodChip';
import { dayHeadings, dayOf } from './transaction.model';
import { TransactionRow } from './TransactionRow';
import type { DayRange } from './wallet.model';

const FILTERS = {
  all: {},
  moneyIn: { direction: 'in' },
  moneyOut: { direction: 'out' },
  transfer: { type: 'transfer' },
  gift: { type: 'gift' },
  topup: { type: 'topup' },
  cashout: { type: 'cashout' },
  reversal: { type: 'reversal' },
  share_buy: { type: 'share_buy' },
} satisfies Record<string, HistoryFilter>;
type FilterName = keyof typeof FILTERS;

interface Props extends FrameProps {
  q?: string;
  /** `controls` come back on scrolling up, so they must be short. */
  place: 'header' | 'controls';
}

/** The history by day, under its filters. Children go above them. */
export function HistoryList({ q, place, children, ...frame }: Props): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [filter, setFilter] = useState<FilterName>('all');
  const [period, setPeriod] = useState<DayRange>();
  const history = useHistory({ ...FILTERS[filter], ...period, q });
  const showsEveryRow = filter === 'all' && !q;
  const lastRow = history.hasNextPage ? history.data?.at(-1) : undefined;
  const cutDay = lastRow && dayOf(lastRow);
  const totals = useDayTotals(showsEveryRow ? cutDay : undefined);
  const headings = dayHeadings(history.data ?? [], cutDay ? { day: cutDay, totals } : undefined);

  const nothingYet: PlacardProps = {
    icon: ReceiptText,
    title: t('wallet.noHistory'),
    help: t('wallet.noHistoryHelp'),
    action: { label: t('wallet.topUpNow'), onPress: () => openLink(links.newTopUp()) },
  };
  const unfinished = t(history.isFetchNextPageError ? 'wallet.noneSoFar' : 'wallet.searchingOlder');
  const noMatches: PlacardProps = history.hasNextPage
    ? { icon: Search, title: unfinished }
    : { icon: Search, title: t('common.noMatches'), help: t('common.noMatchesHelp') };
  const top = (
    <>
      {children}
      <FilterChips
        value={filter}
        onChange={setFilter}
        options={(Object.keys(FILTERS) as FilterName[]).map((value) => ({
          value,
          label: t(`wallet.filters.${value}`),
        }))}
      >
        <PeriodChip value={period} onChange={setPeriod} />
      </FilterChips>
    </>
  );

  return (
    <ListScreen
      {...frame}
      query={history}
      onRefresh={() => refresh('/wallet')}
      renderItem={(each) => {
        const heading = headings.get(each.id);
        return (
          <Stack gap="sm">
            {heading && <DayHeading {...heading} />}
            <TransactionRow transaction={each} when={formatTime(each.createdAt)} />
          </Stack>
        );
      }}
      empty={showsEveryRow && !period ? nothingYet : noMatches}
      {...{ [place]: top }}
    />
  );
}
