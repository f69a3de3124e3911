import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDriver } from '../../api/transport/driving';
import { useTrips } from '../../api/transport/trips';
import { FilterChips } from '../../components/common/Chips';
import { ListScreen } from '../../components/list/ListScreen';
import { TripCard, type Side } from './TripCard';

const SIDES: Side[] = ['rider', 'driver'];

export function PastTripsScreen(): ReactNode {
  const { t } = useTranslation();
  const [side, setSide] = useState<Side>('rider');
  const isDriver = Boolean(useDriver().data);
  const options = SIDES.map((value) => ({ value, label: t(`transport.sides.${value}`) }));
  return (
    <ListScreen
      title={t('transport.pastTrips')}
      query={useTrips(side)}
      controls={
        isDriver ? <FilterChips options={options} value={side} onChange={setSide} /> : undefined
      }
      momentOf={({ createdAt }) => createdAt}
      empty={{ icon: Route, title: t('transport.noTrips'), help: t('transport.noTripsHelp') }}
      renderItem={(trip) => <TripCard trip={trip} side={side} />}
    />
  );
}
