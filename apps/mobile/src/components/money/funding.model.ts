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

interface Pickup {
  /** The customer's wallet number. */
  from: string;
  pickupCode: string;
}

/** Not a link, so that a phone's own camera keeps the code out of a browser's history. */
export function pickupQr({ from, pickupCode }: Pickup): string {
  return `PICKUP ${from} ${pickupCode}`;
}

export function readPickupQr(text: string): Pickup | undefined {
  const [, from, pickupCode] = /^PICKUP (\d+) (\d+)$/.exec(text) ?? [];
  return from && pickupCode ? { from, pickupCode } : undefined;
}
