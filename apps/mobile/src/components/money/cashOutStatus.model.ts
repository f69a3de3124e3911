import type { CashOut } from '@lcs/contracts/api/cashouts';
import type { TFunction } from 'i18next';

export function isUnderWay({ status }: CashOut): boolean {
  return status === 'requested' || status === 'approved';
}

export function statusLabel(
  t: TFunction,
  { status, method, isPickupLocked }: CashOut,
): string | undefined {
  if (status === 'requested') return t('funding.cashOut.inReview');
  if (status !== 'approved') return undefined;
  return t(isPickupLocked ? 'funding.cashOut.locked' : `funding.cashOut.${method}.approved`);
}
