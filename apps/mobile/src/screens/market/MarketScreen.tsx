import { cityName } from '@lcs/client/format';
import { useSearch } from '@lcs/client/useSearch';
import { listingFilter, type ListingFilter } from '@lcs/contracts/api/market';
import { links } from '@lcs/contracts/links';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListings } from '../../api/market/market';
import { FilterChips } from '../../components/common/Chips';
import { ListScreen } from '../../components/list/ListScreen';
import { CityTabHeader } from '../../components/post/CityTabHeader';
import { useNoMatches } from '../../components/post/useNoMatches';
import { useBrowsedCity } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { ListingRow } from './ListingRow';
import { countOf, RefineChip, type Refinement } from './RefineChip';

export function MarketScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const city = useBrowsedCity();
  const search = useSearch();
  const noMatches = useNoMatches();
  const [filter, setFilter] = useState<ListingFilter>();
  const [refinement, setRefinement] = useState<Refinement>({});
  const filters = listingFilter.options.map((value) => ({
    value,
    label: t(`market.filters.${value}`),
  }));
  return (
    <ListScreen
      query={useListings({ city, filter, q: search.q, ...refinement })}
      renderItem={(listing) => <ListingRow listing={listing} />}
      add={{ label: t('market.sell'), onPress: () => openLink(links.newListing()) }}
      empty={
        (search.q ?? filter) || countOf(refinement) > 0
          ? noMatches
          : {
              icon: Store,
              title: t('market.none', { city: cityName(city) }),
              help: t('market.noneHelp'),
            }
      }
      controls={
        <CityTabHeader
          title={t('home.sections.Market')}
          mine={{ label: t('market.mine'), path: links.myListings() }}
          search={{ ...search, label: t('market.search') }}
        >
          <FilterChips
            options={[{ value: undefined, label: t('common.all') }, ...filters]}
            value={filter}
            onChange={setFilter}
          >
            <RefineChip value={refinement} onChange={setRefinement} />
          </FilterChips>
        </CityTabHeader>
      }
    />
  );
}
