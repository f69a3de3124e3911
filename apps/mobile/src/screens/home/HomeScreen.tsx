import { formatDate } from '@lcs/client/format';
import { queryClient } from '@lcs/client/queries';
import { useServerNow } from '@lcs/client/useNow';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { links } from '@lcs/contracts/links';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadNotices } from '../../api/notices/notices';
import { IconButton } from '../../components/common/Button';
import { CitySwitch } from '../../components/forms/cityPickers';
import { PageTitle, SectionTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { TabRefreshes } from '../../components/layout/TabRefreshes';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { SosButton } from '../ambulance/public';
import { ActiveTrips } from '../transport/public';
import { LatestVideos } from '../videos/public';
import { BalanceCard, RecentTransactions } from '../wallet/public';
import { givenName } from './home.model';
import { SectionGrid } from './SectionGrid';

/** The balance and the badges. Pulling down reads everything, which costs far more data. */
function refreshFigures(): void {
  for (const { path } of [walletRoutes.wallet, noticeRoutes.unread, chatRoutes.unread])
    void queryClient.invalidateQueries({ queryKey: [path] });
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { name } = useMe();
  const unread = useUnreadNotices();
  const now = useServerNow(MINUTE_MS);
  return (
    <Screen glow onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <TabRefreshes onReturn={refreshFigures} />
      <Row spread>
        <CitySwitch />
        <Row>
          <IconButton
            glyph={Bell}
            label={t('home.notices')}
            badge={unread}
            onPress={() => navigation.navigate('Notices')}
          />
          <IconButton
            glyph={SettingsIcon}
            label={t('home.sections.Settings')}
            onPress={() => openLink(links.settings())}
          />
        </Row>
      </Row>
      <PageTitle
        title={t('home.greeting', { name: givenName(name) })}
        caption={formatDate(now, 'dddd D MMMM')}
      />
      <BalanceCard />
      <SosButton />
      <ActiveTrips />
      <SectionTitle title={t('home.services')} />
      <SectionGrid />
      <LatestVideos />
      <RecentTransactions />
    </Screen>
  );
}
