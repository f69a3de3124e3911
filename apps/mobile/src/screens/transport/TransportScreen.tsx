import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTrips } from '../../api/transport/trips';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/layout/Screen';
import { ButtonRow } from '../../components/layout/Stack';
import { RideForm, useRideForm } from './RideForm';
import { TripCard } from './TripCard';

export function TransportScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [active] = useActiveTrips('rider');
  const form = useRideForm(active);
  const title = t('home.sections.Transport');
  const links = (
    <ButtonRow>
      <Button
        kind="secondary"
        compact
        icon={Bus}
        label={t('transport.lines')}
        onPress={() => navigation.navigate('PublicLines')}
      />
      <Button
        kind="secondary"
        compact
        icon={CarFront}
        label={t('transport.driverMode')}
        onPress={() => navigation.navigate('Driver')}
      />
    </ButtonRow>
  );
  if (!active) return <RideForm title={title} links={links} form={form} />;
  return (
    <Screen title={title}>
      {links}
      <TripCard trip={active} side="rider" />
    </Screen>
  );
}
