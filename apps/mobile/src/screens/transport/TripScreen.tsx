import { formatDuration, formatMoney, formatWhen, personName } from '@lcs/client/format';
import { mapsUrl } from '@lcs/client/places';
import { useServerNow } from '@lcs/client/useNow';
import { isActiveTrip, type Trip } from '@lcs/contracts/api/trips';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { formatPoint } from '@lcs/contracts/rules/geography';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { StaticScreenProps } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { openGiftSheet } from '../../api/gifts/giftSheet';
import { useTrip } from '../../api/transport/trips';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { Loaded, usableData } from '../../components/common/Loaded';
import { ReportButton } from '../../components/common/ReportButton';
import { Text } from '../../components/common/Text';
import { toastFailure } from '../../components/common/toasts';
import { Screen } from '../../components/layout/Screen';
import { PersonRow } from '../../components/list/PersonRow';
import { ChatButton } from '../../components/post/ChatButton';
import { useMe } from '../../context/session';
import { TripStatus, type Side } from './TripCard';
import { TripMap } from './TripMap';
import { TripSteps } from './TripSteps';
import { journeyText } from './tripText';

function Searching({ until }: { until: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      silent
      text={t('transport.searching', {
        time: formatDuration((Date.parse(until) - useServerNow()) / SECOND_MS),
      })}
    />
  );
}

function TripDetails({ trip, side }: { trip: Trip; side: Side }): ReactNode {
  const { t } = useTranslation();
  const { id, status, cancelledBy, pickup, dropoff, driver } = trip;
  const other = side === 'driver' ? trip.rider : driver;
  const nextStop = status === 'requested' || status === 'accepted' ? 'pickup' : 'dropoff';
  const vehicle = side === 'rider' ? driver : null;
  return (
    <>
      <TripStatus trip={trip} side={side} />
      {status === 'requested' && <Searching until={trip.expiresAt} />}
      <Banner
        tone="amber"
        text={
          cancelledBy && t(`transport.cancelledBy.${cancelledBy === side ? 'me' : cancelledBy}`)
        }
      />
      <TripMap trip={trip} />
      {isActiveTrip(trip) && (
        <Button
          kind="secondary"
          icon={MapPinned}
          label={t(`transport.openInMaps.${nextStop}`)}
          onPress={() =>
            Linking.openURL(mapsUrl(trip[nextStop])).catch(() =>
              toastFailure(t('transport.noMapsApp')),
            )
          }
        />
      )}
      {other && (
        <PersonRow
          person={other}
          meta={vehicle ? t(`transport.vehicles.${vehicle.vehicleType}`) : t('transport.rider')}
        />
      )}
      <Card icon={Route} title={journeyText(trip)}>
        {vehicle && (
          <Fact
            label={t('transport.plate')}
            value={
              <Text variant="amount" selectable>
                {isolateLtr(vehicle.plate)}
              </Text>
            }
          />
        )}
        <Fact label={t('transport.askedAt')} value={formatWhen(trip.createdAt)} />
        {trip.note !== '' && <Fact label={t('transport.landmark')} value={trip.note} />}
        <Fact label={t('transport.pickup')} value={isolateLtr(formatPoint(pickup))} />
        <Fact label={t('transport.dropoff')} value={isolateLtr(formatPoint(dropoff))} />
        <Fact
          total
          label={t(trip.kind === 'city' ? 'transport.estimate' : 'transport.fare')}
          value={formatMoney(trip.fareEstimate)}
        />
        {!cancelledBy && <Text variant="caption">{t(`transport.cash.${side}`)}</Text>}
      </Card>
      {other && isActiveTrip(trip) && (
        <ChatButton kind="secondary" userId={other.id} label={t(`transport.chatAs.${side}`)} />
      )}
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
  const trip = usableData(query);
  const isDriver = trip?.driverId === useMe().id;
  const side = isDriver ? 'driver' : 'rider';
  const report = isDriver ? (
    <ReportButton targetType="profile" targetId={trip.riderId} />
  ) : (
    trip?.driverId && <ReportButton targetType="driver" targetId={trip.driverId} />
  );
  return (
    <Screen
      title={t('transport.trip')}
      actions={report}
      footer={trip && <TripSteps trip={trip} side={side} />}
    >
      <Loaded query={query}>{(loaded) => <TripDetails trip={loaded} side={side} />}</Loaded>
    </Screen>
  );
}
