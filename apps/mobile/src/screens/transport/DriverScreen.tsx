import { metaLine } from '@lcs/client/format';
import type { Driver } from '@lcs/contracts/api/drivers';
import { isRefusal, Refusal } from '@lcs/contracts/refusal';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Radio from 'lucide-react-native/icons/radio';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@lcs/client/translations';
import { reportDriver, setDriving, useDriver, useDriving } from '../../api/transport/driving';
import { useActiveTrips } from '../../api/transport/trips';
import { Banner } from '../../components/common/Banner';
import { RowGroup } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { StatusTag } from '../../components/common/Pill';
import { Placard } from '../../components/common/Placard';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { Screen } from '../../components/layout/Screen';
import { ListRow, SwitchRow } from '../../components/list/ListRow';
import { useGoBack } from '../../hooks/useGoBack';
import { currentPosition } from '../../services/location';
import { DriverForm } from './DriverForm';
import { RideRequests } from './RideRequests';
import { TripCard } from './TripCard';

async function toggleDriving(isOn: boolean): Promise<void> {
  await setDriving(isOn);
  // Refusing location is allowed: the screen then says what it costs.
  const position = isOn && (await currentPosition().catch(() => undefined));
  if (position && useDriving.getState().isOn) await reportDriver(true, position);
}

function DriverDesk({ driver }: { driver: Driver }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOn } = useDriving();
  const trips = useActiveTrips('driver');
  return (
    <>
      <Banner tone="red" text={!driver.active && errorText(new Refusal('driver_inactive'))} />
      <RowGroup>
        {driver.active && (
          <SwitchRow
            icon={Radio}
            tone="green"
            title={t('transport.online')}
            meta={t('transport.onlineHelp')}
            value={isOn}
            onChange={(next) => void toggleDriving(next).catch(toastError)}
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
      <Banner tone="amber" text={isOn && driver.lat === null && t('transport.noPosition')} />
      {trips.map((trip) => (
        <TripCard key={trip.id} trip={trip} />
      ))}
      {isOn && <RideRequests driver={driver} />}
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

export function DriverScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDriver();
  // The error is cleared while the read is tried again, which must not take the form away.
  const isNew =
    !query.data && (isRefusal(query.error, 'not_found') || (query.isFetching && query.isFetched));
  return (
    <Screen title={t('transport.driverMode')}>
      {isNew ? (
        <>
          <Text>{t('transport.registerHelp')}</Text>
          <DriverForm />
        </>
      ) : (
        <Loaded query={query}>{(driver) => <DriverDesk driver={driver} />}</Loaded>
      )}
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
