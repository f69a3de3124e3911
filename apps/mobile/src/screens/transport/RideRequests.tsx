import { formatMoney } from '@lcs/client/format';
import type { Driver, RideRequest } from '@lcs/contracts/api/drivers';
import { useNavigation } from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRideRequests } from '../../api/transport/driving';
import { useTripStep } from '../../api/transport/trips';
import { Button } from '../../components/common/Button';
import { Loaded } from '../../components/common/Loaded';
import { Placard } from '../../components/common/Placard';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { RowCard } from '../../components/list/ListRow';
import { distanceText, journeyText } from './tripText';

function RequestCard({
  request,
  driver: { lat, lng },
}: {
  request: RideRequest;
  driver: Driver;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const step = useTripStep(request.id);
  // The card leaves the list as soon as the trip is taken, so the promise, not a callback, leads on.
  const accept = (): Promise<void> =>
    step.mutateAsync('accept').then(
      ({ id }) => navigation.navigate('Trip', { id }),
      () => undefined,
    );
  const away =
    lat !== null && lng !== null
      ? t('transport.away', { distance: distanceText({ lat, lng }, request.pickup) })
      : t('transport.newRequest');
  return (
    <RowCard
      icon={Hand}
      title={away}
      meta={journeyText(request)}
      trailing={<Text variant="amount">{formatMoney(request.fareEstimate)}</Text>}
    >
      <Button label={t('transport.accept')} busy={step.isPending} onPress={accept} />
    </RowCard>
  );
}

export function RideRequests({ driver }: { driver: Driver }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={useRideRequests()} skeleton={<RowsSkeleton count={1} />}>
      {(requests) =>
        requests.length === 0 ? (
          <Placard
            icon={Hand}
            title={t('transport.noRequests')}
            help={t('transport.noRequestsHelp')}
          />
        ) : (
          requests.map((request) => (
            <RequestCard key={request.id} request={request} driver={driver} />
          ))
        )
      }
    </Loaded>
  );
}
