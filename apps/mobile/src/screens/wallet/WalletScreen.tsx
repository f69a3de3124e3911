import type { WalletSummary } from '@lcs/contracts/api/wallet';
import { links } from '@lcs/contracts/links';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/Button';
import { Fact } from '../../components/common/Card';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { PageTitle } from '../../components/layout/headers';
import { Row, SplitRow, Stack } from '../../components/layout/Stack';
import { AgentEntry } from '../../components/money/AgentEntry';
import { leftToday } from '../../components/money/spending.model';
import { formatAddress } from '../../components/money/walletCode.model';
import { useAmountsHidden, usePrivateMoney } from '../../context/hiddenAmounts';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Balances } from './Balances';
import { FirstPin } from './FirstPin';
import { HistoryList } from './HistoryList';
import { MonthsChart } from './MonthsChart';
import { QuickActions } from './QuickActions';
import { WalletAlerts } from './WalletAlerts';

function LimitLeft({ wallet }: { wallet: WalletSummary }): ReactNode {
  const { t } = useTranslation();
  const money = usePrivateMoney();
  const { isHidden } = useAmountsHidden();
  const left = leftToday(wallet);
  return (
    <Stack gap="xs">
      <Fact
        label={t('wallet.leftToday')}
        value={t('wallet.leftOf', { left: money(left), limit: money(wallet.dailyLimit) })}
      />
      {!isHidden && (
        <ProgressBar label={t('wallet.leftToday')} fraction={left / wallet.dailyLimit} />
      )}
    </Stack>
  );
}

function HistoryHeading(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [showsChart, setShowsChart] = useState(false);
  const buttons = (
    <Row>
      <IconButton
        glyph={ChartColumn}
        label={t('wallet.chart.title')}
        onPress={() => setShowsChart(true)}
      />
      <IconButton
        glyph={Search}
        label={t('common.search')}
        onPress={() => openLink(links.history({ focus: 'search' }))}
      />
    </Row>
  );
  return (
    <>
      <SplitRow end={buttons}>
        <Text variant="heading">{t('wallet.history')}</Text>
      </SplitRow>
      <Sheet
        visible={showsChart}
        title={t('wallet.chart.title')}
        onClose={() => setShowsChart(false)}
      >
        <MonthsChart />
      </Sheet>
    </>
  );
}

export function WalletScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { walletNumber } = useMe();
  return (
    <HistoryList place="header">
      <PageTitle
        title={t('wallet.title')}
        caption={t('wallet.myNumber', { number: formatAddress(walletNumber) })}
        actions={
          <>
            <IconButton
              glyph={ScanLine}
              label={t('wallet.scan.open')}
              onPress={() => openLink(links.transfer({ by: 'scan' }))}
            />
            <IconButton
              glyph={ShieldCheck}
              label={t('wallet.security')}
              onPress={() => openLink(links.security())}
            />
          </>
        }
      />
      <Balances>{(wallet) => <LimitLeft wallet={wallet} />}</Balances>
      <QuickActions />
      <AgentEntry />
      <FirstPin />
      <WalletAlerts />
      <HistoryHeading />
    </HistoryList>
  );
}
