import type { CashOut } from '@lcs/contracts/api/cashouts';
import type { TFunction } from 'i18next';

export function isUnderWay({ status }: CashOut): boolean {
  return status === 'requested' || status === 'approved';
}

export function statusLabel(t: TFunction, { status, method }: CashOut): string | undefined {
  if (status === 'requested') return t('funding.cashOut.inReview');
  return status === 'approved' ? t(`funding.cashOut.${method}.approved`) : undefined;
}
