import { metaLine } from '@lcs/client/format';
import { useIsOnline } from '@lcs/client/queries';
import { errorText } from '@lcs/client/translations';
import type { Driver } from '@lcs/contracts/api/drivers';
import { Refusal } from '@lcs/contracts/refusal';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CarFront from 'lucide-react-native/icons/car-front';
import Radio from 'lucide-react-native/icons/radio';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setDriving, useDriver, useDriving } from '../../api/transport/driving';
import { useActiveTrips } from '../../api/transport/trips';
import { Banner } from '../../components/common/Banner';
import { RowGroup } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { StatusTag } from '../../components/common/Pill';
import { Placard } from '../../components/common/Placard';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { Screen } from '../../components/layout/Screen';
import { ListRow, SwitchRow } from '../../components/list/ListRow';
import { useGoBack } from '../../hooks/useGoBack';
import { DriverForm } from './DriverForm';
import { RideRequests } from './RideRequests';
import { TripCard } from './TripCard';

function DriverDesk({ driver }: { driver: Driver }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOn } = useDriving();
  const isOnline = useIsOnline();
  const toggle = useMutation({ mutationFn: setDriving, onError: toastError });
  const trips = useActiveTrips('driver');
  return (
    <>
      <Banner
        tone="red"
        text={!driver.active && errorText(new Refusal('driver_inactive'))}
        action={{
          label: t('common.details'),
          onPress: () => navigation.navigate('ContentDecisions'),
        }}
      />
      <RowGroup>
        {driver.active && (
          <SwitchRow
            icon={Radio}
            tone="green"
            title={t('transport.online')}
            meta={t('transport.onlineHelp')}
            value={toggle.isPending ? toggle.variables : isOn}
            onChange={toggle.mutate}
          />
        )}
        <ListRow
          icon={CarFront}
          tone="blue"
          title={isolateLtr(driver.plate)}
          meta={metaLine(
            t(`transport.vehicles.${driver.vehicleType}`),
            t('transport.seatCount', { count: driver.seats }),
          )}
          trailing={<StatusTag status={driver.active ? 'active' : 'inactive'} />}
          onPress={() => navigation.navigate('Vehicle')}
        />
        <ListRow
          icon={Tags}
          tone="amber"
          title={t('transport.seatPrices')}
          onPress={() => navigation.navigate('SeatPrices')}
        />
      </RowGroup>
      <Banner
        tone="amber"
        text={isOn && !toggle.isPending && driver.lat === null && t('transport.noPosition')}
      />
      {trips.map((trip) => (
        <TripCard key={trip.id} trip={trip} side="driver" />
      ))}
      {isOn && isOnline && <RideRequests driver={driver} />}
      {!isOn && driver.active && trips.length === 0 && (
        <Placard
          icon={Radio}
          tone="grey"
          title={t('transport.offDuty')}
          help={t('transport.offDutyHelp')}
        />
      )}
    </>
  );
}

function Registration(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text>{t('transport.registerHelp')}</Text>
      <DriverForm />
    </>
  );
}

export function DriverScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('transport.driverMode')}>
      <Loaded query={useDriver()} skeleton={<RowsSkeleton count={3} />}>
        {(driver) => (driver ? <DriverDesk driver={driver} /> : <Registration />)}
      </Loaded>
    </Screen>
  );
}

export function VehicleScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen title={t('transport.vehicleTitle')}>
      <Loaded query={useDriver()}>
        {(driver) => <DriverForm driver={driver} onSaved={goBack} />}
      </Loaded>
    </Screen>
  );
}
