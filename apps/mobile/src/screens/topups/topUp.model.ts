import type { TopUp } from '@lcs/contracts/api/topups';
import type { TFunction } from 'i18next';
import type { TimelineStep } from '../../components/common/Timeline';
import { doneStep } from '../../components/money/funding.model';

export function topUpSteps(
  t: TFunction,
  { status, createdAt, arrivedAt, creditedAt }: TopUp,
): TimelineStep[] {
  const issued = doneStep(t('funding.topUp.steps.issued'), createdAt);
  if (status === 'cancelled' || status === 'expired')
    return [
      issued,
      {
        state: 'stopped',
        title: t(status === 'expired' ? 'funding.topUp.steps.expired' : 'funding.youCancelled'),
        caption: t('funding.topUp.steps.paidAnyway'),
      },
    ];

  const credit = t('funding.topUp.steps.credit');
  if (!arrivedAt)
    return [
      issued,
      {
        state: 'current',
        title: t('funding.topUp.steps.payIn'),
        caption: t('funding.topUp.steps.payInHelp'),
      },
      { state: 'ahead', title: credit },
    ];
  if (!creditedAt)
    return [
      issued,
      {
        state: 'current',
        title: t('funding.topUp.steps.checking'),
        caption: t('funding.topUp.steps.secondCheck'),
      },
      { state: 'ahead', title: credit },
    ];
  return [
    issued,
    doneStep(t('funding.topUp.steps.arrived'), arrivedAt),
    doneStep(t('funding.topUp.steps.credited'), creditedAt),
  ];
}
