import { formatDuration, metaLine, personName } from '@lcs/client/format';
import { useNow } from '@lcs/client/useNow';
import { isActiveTrip, type Trip } from '@lcs/contracts/api/trips';
import { formatPoint } from '@lcs/contracts/rules/geography';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { StaticScreenProps } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openGiftSheet } from '../../api/gifts/giftSheet';
import { useTrip, useTripStep } from '../../api/transport/trips';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { confirm } from '../../components/common/confirm';
import { Loaded } from '../../components/common/Loaded';
import { StatusTag } from '../../components/common/Pill';
import { ReportButton } from '../../components/common/ReportButton';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { PersonRow } from '../../components/list/PersonRow';
import { PlaceMap } from '../../components/map/PlaceMap';
import { useMe } from '../../context/session';
import { fareText, journeyText, pinsOf } from './tripText';

function Searching({ until }: { until: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      text={t('transport.searching', {
        time: formatDuration((Date.parse(until) - useNow()) / 1000),
      })}
    />
  );
}

function TripSteps({ trip, isDriver }: { trip: Trip; isDriver: boolean }): ReactNode {
  const { t } = useTranslation();
  const step = useTripStep(trip.id);
  const next = trip.status === 'accepted' ? 'start' : 'end';
  const cancel = async (): Promise<void> => {
    const label = t('transport.cancel');
    if (await confirm({ title: label, action: label, danger: true })) step.mutate('cancel');
  };
  return (
    <>
      {isDriver && (
        <Button
          label={t(`transport.${next}`)}
          busy={step.isPending}
          onPress={() => step.mutate(next)}
        />
      )}
      <Button kind="caution" label={t('transport.cancel')} onPress={cancel} />
    </>
  );
}

function TripDetails({ trip, isDriver }: { trip: Trip; isDriver: boolean }): ReactNode {
  const { t } = useTranslation();
  const { id, status, cancelledBy, pickup, dropoff, driver, driverPosition } = trip;
  const other = isDriver ? trip.rider : driver;
  const vehicle =
    !isDriver && driver
      ? metaLine(t(`transport.vehicles.${driver.vehicleType}`), isolateLtr(driver.plate))
      : undefined;
  const pins = pinsOf({ pickup, dropoff, driver: driverPosition });
  return (
    <>
      <Row>
        <StatusTag status={status} label={t(`transport.statuses.${status}`)} />
      </Row>
      {status === 'requested' && <Searching until={trip.expiresAt} />}
      <Banner tone="amber" text={cancelledBy && t(`transport.cancelledBy.${cancelledBy}`)} />
      <PlaceMap key={pins.length} around={pins} pins={pins} />
      {other && <PersonRow person={other} meta={vehicle} />}
      <Card icon={Route} title={journeyText(trip)}>
        <Fact label={t('transport.pickup')} value={isolateLtr(formatPoint(pickup))} />
        <Fact label={t('transport.dropoff')} value={isolateLtr(formatPoint(dropoff))} />
        <Fact total label={t('transport.estimate')} value={fareText(trip.fareEstimate)} />
        <Text variant="caption">{t('transport.cash')}</Text>
      </Card>
      {other && (
        <Button
          kind="secondary"
          icon={Gift}
          label={t('transport.gift')}
          onPress={() =>
            openGiftSheet({ toId: other.id, name: personName(other), context: `trip:${id}` })
          }
        />
      )}
    </>
  );
}

export function TripScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useTrip(route.params.id);
  const trip = query.data;
  const isDriver = trip?.driverId === useMe().id;
  const report = isDriver ? (
    <ReportButton targetType="profile" targetId={trip.riderId} />
  ) : (
    trip?.driverId && <ReportButton targetType="driver" targetId={trip.driverId} />
  );
  return (
    <Screen
      title={t('transport.trip')}
      actions={report}
      footer={trip && isActiveTrip(trip) && <TripSteps trip={trip} isDriver={isDriver} />}
    >
      <Loaded query={query}>{(loaded) => <TripDetails trip={loaded} isDriver={isDriver} />}</Loaded>
    </Screen>
  );
}
