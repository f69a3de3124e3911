import { dinars, formatAmount } from '@lcs/contracts/rules/money';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { TFunction } from 'i18next';

/** A number of shares, grouped as amounts are: `10 000`. */
export function shareFigures(count: number): string {
  return isolateLtr(formatAmount(dinars(count)));
}

export function sharesText(t: TFunction, count: number): string {
  return t('projects.shares', { count, figures: shareFigures(count) });
}
