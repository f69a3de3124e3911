import { formatMoney } from '@lcs/client/format';
import { isActiveTrip, type Trip } from '@lcs/contracts/api/trips';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTripStep } from '../../api/transport/trips';
import { Button } from '../../components/common/Button';
import { confirm } from '../../components/common/confirm';
import { backTo } from '../../utils/stackActions';
import type { Side } from './TripCard';

/** What one party can do next. */
export function TripSteps({ trip, side }: { trip: Trip; side: Side }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending, variables: pendingStep } = useTripStep(trip.id);
  if (!isActiveTrip(trip))
    return (
      <Button
        label={t(`transport.afterwards.${side}`)}
        onPress={() => navigation.dispatch(backTo(side === 'driver' ? 'Driver' : 'Transport'))}
      />
    );

  async function askThen(step: 'end' | 'cancel', message: string): Promise<void> {
    const label = t(`transport.${step}`);
    if (await confirm({ title: label, message, action: label, danger: step === 'cancel' }))
      mutate(step);
  }

  const next = trip.status === 'accepted' ? 'start' : 'end';
  // End takes Start's place, so without a question a double tap would finish the trip.
  const goOn = (): unknown =>
    next === 'start'
      ? mutate(next)
      : askThen(next, t('transport.collect', { fare: formatMoney(trip.fareEstimate) }));
  return (
    <>
      {side === 'driver' && (
        <Button
          label={t(`transport.${next}`)}
          busy={isPending && pendingStep !== 'cancel'}
          onPress={goOn}
        />
      )}
      <Button
        kind="caution"
        label={t('transport.cancel')}
        busy={isPending && pendingStep === 'cancel'}
        onPress={() =>
          askThen('cancel', t(`transport.cancelWarnings.${trip.driver ? side : 'unanswered'}`))
        }
      />
    </>
  );
}
