import { personName } from '@lcs/client/format';
import type { Trip } from '@lcs/contracts/api/trips';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../components/common/Pill';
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
  return (
    <RowCard
      icon={Route}
      title={side === 'driver' ? personName(trip.rider) : t('transport.currentTrip')}
      meta={journeyText(trip)}
      detail={<TripStatus trip={trip} side={side} />}
      onPress={() => navigation.navigate('Trip', { id: trip.id })}
    />
  );
}
