import { links } from '@lcs/contracts/links';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyListings } from '../../api/market/market';
import { ListScreen } from '../../components/list/ListScreen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { ListingRow } from './ListingRow';

export function MyListingsScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <ListScreen
      title={t('market.mine')}
      query={useMyListings()}
      renderItem={(listing) => <ListingRow listing={listing} isMine />}
      add={{ label: t('market.sell'), onPress: () => openLink(links.newListing()) }}
      empty={{ icon: Store, title: t('market.noneMine'), help: t('market.noneMineHelp') }}
    />
  );
}
