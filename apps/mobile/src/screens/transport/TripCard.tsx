import type { Trip } from '@lcs/contracts/api/trips';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../components/common/Pill';
import { RowCard } from '../../components/list/ListRow';
import { journeyText } from './tripText';

export function TripCard({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard
      icon={Route}
      title={t('transport.currentTrip')}
      meta={journeyText(trip)}
      trailing={<StatusTag status={trip.status} label={t(`transport.statuses.${trip.status}`)} />}
      onPress={() => navigation.navigate('Trip', { id: trip.id })}
    />
  );
}
