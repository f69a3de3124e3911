import { formatWhen } from '@lcs/client/format';
import { formatIban } from '@lcs/contracts/rules/iban';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { TFunction } from 'i18next';
import type { TimelineStep } from '../common/Timeline';

export function ibanFact(t: TFunction, iban: string): { label: string; value: string } {
  return { label: t('funding.iban'), value: isolateLtr(formatIban(iban)) };
}

export function doneStep(title: string, moment: string): TimelineStep {
  return { state: 'done', title, caption: formatWhen(moment) };
}
