import { cityName, metaLine } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import type { Partner } from '@lcs/contracts/api/topups';
import { formatIban } from '@lcs/contracts/rules/iban';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import Copy from 'lucide-react-native/icons/copy';
import Landmark from 'lucide-react-native/icons/landmark';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartners, type PartnerFilter } from '../../api/topups/topups';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/Button';
import { Loaded } from '../../components/common/Loaded';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { SectionTitle } from '../../components/layout/headers';
import { Row, Stack } from '../../components/layout/Stack';
import { RowCard } from '../../components/list/ListRow';
import { useBrowsedCity } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { copyText } from '../../services/clipboard';

export function PartnerCard({ partner }: { partner: Partner }): ReactNode {
  const { t } = useTranslation();
  const { kind, city, iban } = partner;
  return (
    <RowCard
      icon={kind === 'bank' ? Landmark : Store}
      tone={kind === 'bank' ? 'blue' : 'teal'}
      title={inLanguage(partner.name)}
      meta={metaLine(
        t(`funding.partners.${kind}`),
        city ? cityName(city) : t('funding.partners.everywhere'),
      )}
    >
      <Text>{inLanguage(partner.directions)}</Text>
      {iban !== null && (
        <Row>
          <Stack gap="none" fill>
            <Text variant="caption">{t('funding.iban')}</Text>
            <Text variant="label">{isolateLtr(formatIban(iban))}</Text>
          </Stack>
          <IconButton
            glyph={Copy}
            label={t('funding.partners.copyIban')}
            onPress={() => copyText(iban)}
          />
        </Row>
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
  const seeAll = { label: t('common.seeAll'), onPress: () => openLink('/wallet/partners') };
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
