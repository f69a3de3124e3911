import type { TopUp } from '@lcs/contracts/api/topups';
import type { TFunction } from 'i18next';
import type { TimelineStep } from '../../components/common/Timeline';
import { doneStep } from '../../components/money/funding.model';

export function topUpSteps(
  t: TFunction,
  { status, createdAt, arrivedAt, creditedAt }: TopUp,
): TimelineStep[] {
  const issued = doneStep(t('funding.topUp.steps.issued'), createdAt);
  if (status === 'cancelled')
    return [
      issued,
      {
        state: 'stopped',
        title: t('funding.youCancelled'),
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
  return [
    issued,
    doneStep(t('funding.topUp.steps.arrived'), arrivedAt),
    creditedAt
      ? doneStep(t('funding.topUp.steps.credited'), creditedAt)
      : { state: 'current', title: credit, caption: t('funding.topUp.steps.secondCheck') },
  ];
}
