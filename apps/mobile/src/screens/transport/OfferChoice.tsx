import type { Binding } from '@lcs/client/form';
import { cityName, formatMoney, metaLine, personName } from '@lcs/client/format';
import type { Trip } from '@lcs/contracts/api/trips';
import type { CityId } from '@lcs/contracts/rules/cities';
import { intercityFare } from '@lcs/contracts/rules/geography';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeatOffers } from '../../api/transport/trips';
import { Banner } from '../../components/common/Banner';
import { Loaded } from '../../components/common/Loaded';
import { ChoiceField } from '../../components/forms/ChoiceField';

export function OfferChoice({
  from,
  to,
  mode,
  ...binding
}: Binding<string | undefined> & { from: CityId; to: CityId; mode: Trip['mode'] }): ReactNode {
  const { t } = useTranslation();
  const query = useSeatOffers({ from, to });
  const journey = t('transport.fromTo', { from: cityName(from), to: cityName(to) });
  return (
    <Loaded query={query}>
      {(offers) =>
        offers.length === 0 ? (
          <Banner
            tone="amber"
            text={t('transport.noOffers', { journey })}
            action={{ label: t('common.retry'), onPress: () => query.refetch() }}
          />
        ) : (
          <ChoiceField<string | undefined>
            label={journey}
            hint={t(`transport.offerHints.${mode}`)}
            options={offers.map((offer) => ({
              value: offer.id,
              label: metaLine(
                formatMoney(intercityFare(offer, mode)),
                personName(offer.driver),
                t(`transport.vehicles.${offer.vehicleType}`),
              ),
            }))}
            {...binding}
          />
        )
      }
    </Loaded>
  );
}
