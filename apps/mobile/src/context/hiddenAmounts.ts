import { formatMoney } from '@lcs/client/format';
import { savedStore } from '../storage/savedStore';

export const useAmountsHidden = savedStore('device', 'amountsHidden', { isHidden: false });

export function toggleAmounts(): void {
  useAmountsHidden.setState(({ isHidden }) => ({ isHidden: !isHidden }));
}

/** `formatMoney`, or dots while the user hides amounts from whoever is beside them. */
export function usePrivateMoney(): typeof formatMoney {
  return useAmountsHidden(({ isHidden }) => isHidden) ? () => '••••' : formatMoney;
}
