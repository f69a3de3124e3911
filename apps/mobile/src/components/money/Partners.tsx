import { cityName, metaLine } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import type { Partner } from '@lcs/contracts/api/topups';
import { links } from '@lcs/contracts/links';
import Copy from 'lucide-react-native/icons/copy';
import Landmark from 'lucide-react-native/icons/landmark';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartners, type PartnerFilter } from '../../api/topups/topups';
import { useBrowsedCity } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { copyText } from '../../services/clipboard';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Fact } from '../common/Card';
import { Loaded } from '../common/Loaded';
import { RowsSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { SectionTitle } from '../layout/headers';
import { RowCard } from '../list/ListRow';
import { ibanFact } from './funding.model';

export function PartnerCard({ partner }: { partner: Partner }): ReactNode {
  const { t } = useTranslation();
  const { kind, city, iban } = partner;
  return (
    <RowCard
      icon={kind === 'bank' ? Landmark : Store}
      tone={kind === 'bank' ? 'blue' : 'teal'}
      title={inLanguage(partner.name)}
      titleLines={0}
      meta={metaLine(
        t(`funding.partners.${kind}`),
        city ? cityName(city) : t('funding.partners.everywhere'),
      )}
    >
      <Text>{inLanguage(partner.directions)}</Text>
      {iban !== null && (
        <>
          <Fact {...ibanFact(t, iban)} />
          <Button
            kind="secondary"
            compact
            icon={Copy}
            label={t('funding.partners.copyIban')}
            onPress={() => copyText(iban)}
          />
        </>
      )}
    </RowCard>
  );
}

/** The partners that serve the user's city, with a way to all the others. */
export function NearbyPartners({
  title,
  kind,
}: Pick<PartnerFilter, 'kind'> & { title: string }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const city = useBrowsedCity();
  const query = usePartners({ kind, city });
  const seeAll = { label: t('common.seeAll'), onPress: () => openLink(links.partners({ kind })) };
  const list = (partners: Partner[]): ReactNode =>
    partners.length > 0 ? (
      partners.map((partner) => <PartnerCard key={partner.id} partner={partner} />)
    ) : (
      <Banner text={t('funding.partners.noneIn', { city: cityName(city) })} />
    );
  return (
    <>
      <SectionTitle title={title} action={seeAll} />
      {/* The screen around this already says when its rows are old. */}
      {query.data ? (
        list(query.data)
      ) : (
        <Loaded query={query} skeleton={<RowsSkeleton count={1} />}>
          {list}
        </Loaded>
      )}
    </>
  );
}
