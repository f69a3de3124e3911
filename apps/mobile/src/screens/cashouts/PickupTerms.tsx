import { cityName } from '@lcs/client/format';
import { links } from '@lcs/contracts/links';
import { PICKUP_DAYS } from '@lcs/contracts/rules/funding';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartners } from '../../api/topups/topups';
import { Banner } from '../../components/common/Banner';
import { useBrowsedCity } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';

/** An approved pickup cannot be cancelled, so a city with no agent is named beforehand. */
export function PickupTerms(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const city = useBrowsedCity();
  const hasNoAgent = usePartners({ kind: 'agent', city }).data?.length === 0;
  return (
    <>
      <Banner text={t('funding.cashOut.pickupTerms', { count: PICKUP_DAYS })} />
      <Banner
        tone="amber"
        text={hasNoAgent && t('funding.cashOut.noAgent', { city: cityName(city) })}
        action={{
          label: t('funding.partners.all.agent'),
          onPress: () => openLink(links.partners({ kind: 'agent' })),
        }}
      />
    </>
  );
}
