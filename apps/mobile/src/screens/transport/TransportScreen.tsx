import { useServerNow } from '@lcs/client/useNow';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import CarFront from 'lucide-react-native/icons/car-front';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTrips, useTrips } from '../../api/transport/trips';
import { Banner } from '../../components/common/Banner';
import { Button, IconButton } from '../../components/common/Button';
import { Screen } from '../../components/layout/Screen';
import { ButtonRow } from '../../components/layout/Stack';
import { RideForm, useRideForm } from './RideForm';
import { TripCard } from './TripCard';

const TIMEOUT_SHOWN_MS = 15 * MINUTE_MS;

/** Without it, a trip that nobody took would just give way to the form. */
function TimedOut(): ReactNode {
  const { t } = useTranslation();
  const latest = useTrips('rider').data?.[0];
  const now = useServerNow(MINUTE_MS);
  const isRecent =
    latest?.cancelledBy === 'timeout' && now - Date.parse(latest.expiresAt) < TIMEOUT_SHOWN_MS;
  return <Banner tone="amber" text={isRecent && t('transport.cancelledBy.timeout')} />;
}

export function TransportScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [active] = useActiveTrips('rider');
  const form = useRideForm(active);
  const title = t('home.sections.Transport');
  const actions = (
    <IconButton
      glyph={Clock}
      label={t('transport.pastTrips')}
      onPress={() => navigation.navigate('PastTrips')}
    />
  );
  const links = (
    <>
      <TimedOut />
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
    </>
  );
  if (!active) return <RideForm title={title} actions={actions} links={links} form={form} />;
  return (
    <Screen title={title} actions={actions}>
      {links}
      <TripCard trip={active} side="rider" />
    </Screen>
  );
}
