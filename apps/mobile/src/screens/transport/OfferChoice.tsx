import type { Binding } from '@lcs/client/form';
import { cityName, formatMoney, metaLine, personName } from '@lcs/client/format';
import type { Trip } from '@lcs/contracts/api/trips';
import type { CityId } from '@lcs/contracts/rules/cities';
import { intercityFare } from '@lcs/contracts/rules/geography';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSeatOffers } from '../../api/transport/trips';
import { Banner } from '../../components/common/Banner';
import { Fact, RowGroup } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Loaded } from '../../components/common/Loaded';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { Touchable } from '../../components/common/Touchable';
import { Field } from '../../components/forms/Field';
import { ListRow } from '../../components/list/ListRow';

interface Journey {
  from: CityId;
  to: CityId;
  mode: Trip['mode'];
}

/** For the form's footer, since the list of drivers is out of sight on most phones. */
export function OfferHint({ offerId, ...journey }: Journey & { offerId?: string }): ReactNode {
  const { t } = useTranslation();
  const query = useSeatOffers(journey);
  const chosen = query.data?.find(({ id }) => id === offerId);
  if (chosen)
    return (
      <Fact
        total
        label={t('transport.fare')}
        value={formatMoney(intercityFare(chosen, journey.mode))}
      />
    );
  return query.data?.length === 0 ? (
    <Banner
      tone="amber"
      text={t('transport.noOffers')}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  ) : (
    <Banner icon={ArrowDown} text={t('transport.chooseBelow')} />
  );
}

/** The drivers between two cities, cheapest first. */
export function OfferChoice({
  from,
  to,
  mode,
  value,
  onChange,
  error,
}: Journey & Binding<string | undefined>): ReactNode {
  const { t } = useTranslation();
  const query = useSeatOffers({ from, to, mode });
  if (query.data?.length === 0) return null;
  const journey = t('transport.fromTo', { from: cityName(from), to: cityName(to) });
  const offers = (query.data ?? [])
    .map((offer) => ({ ...offer, fare: intercityFare(offer, mode) }))
    .sort((one, other) => one.fare - other.fare);
  const rows = offers.map(({ id, fare, driver, vehicleType, seats }) => (
    <Touchable key={id} role="radio" aria-checked={id === value} onPress={() => onChange(id)}>
      <ListRow
        leading={id === value ? <Icon glyph={CircleCheck} ink="accent" /> : <Icon glyph={Circle} />}
        title={formatMoney(fare)}
        meta={metaLine(
          t(`transport.vehicles.${vehicleType}`),
          t('transport.seatCount', { count: seats }),
          personName(driver),
        )}
      />
    </Touchable>
  ));
  return (
    <Field
      label={journey}
      hint={rows.length > 0 ? t(`transport.offerHints.${mode}`) : undefined}
      error={error}
    >
      <Loaded query={query} skeleton={<RowsSkeleton count={1} />}>
        {() => (
          <View role="radiogroup" aria-label={journey}>
            <RowGroup>{rows}</RowGroup>
          </View>
        )}
      </Loaded>
    </Field>
  );
}
