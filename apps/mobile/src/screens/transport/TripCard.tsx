import { formatMoney, formatTime, personName } from '@lcs/client/format';
import { isActiveTrip, type Trip } from '@lcs/contracts/api/trips';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { Row } from '../../components/layout/Stack';
import { RowCard } from '../../components/list/ListRow';
import { journeyText } from './tripText';

export type Side = 'rider' | 'driver';

export function TripStatus({ trip: { status }, side }: { trip: Trip; side: Side }): ReactNode {
  const { t } = useTranslation();
  const isFetchingRider = side === 'driver' && status === 'accepted';
  return (
    <Row>
      <StatusTag
        status={status}
        label={t(isFetchingRider ? 'transport.goToPickup' : `transport.statuses.${status}`)}
      />
    </Row>
  );
}

export function TripCard({ trip, side }: { trip: Trip; side: Side }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ridersTitle = isActiveTrip(trip) ? t('transport.currentTrip') : formatTime(trip.createdAt);
  return (
    <RowCard
      icon={Route}
      title={side === 'driver' ? personName(trip.rider) : ridersTitle}
      meta={journeyText(trip)}
      detail={<TripStatus trip={trip} side={side} />}
      trailing={<Text variant="amount">{formatMoney(trip.fareEstimate)}</Text>}
      onPress={() => navigation.navigate('Trip', { id: trip.id })}
    />
  );
}
