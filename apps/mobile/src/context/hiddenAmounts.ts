import { formatMoney } from '@lcs/client/format';
import { noticeText } from '@lcs/client/translations';
import type { Notice } from '@lcs/contracts/api/notices';
import { savedStore } from '../storage/savedStore';

const DOTS = '••••';

export const useAmountsHidden = savedStore('device', 'amountsHidden', { isHidden: false });

export function toggleAmounts(): void {
  useAmountsHidden.setState(({ isHidden }) => ({ isHidden: !isHidden }));
}

/** `formatMoney`, or dots while the user hides amounts from whoever is beside them. */
export function usePrivateMoney(): typeof formatMoney {
  return useAmountsHidden(({ isHidden }) => isHidden) ? () => DOTS : formatMoney;
}

/** `noticeText`, with dots for its amount while amounts are hidden. */
export function usePrivateNoticeText(): (notice: Notice) => string {
  const isHidden = useAmountsHidden((amounts) => amounts.isHidden);
  return ({ kind, params }) =>
    noticeText({ kind, params: isHidden ? { ...params, amount: DOTS } : params });
}
