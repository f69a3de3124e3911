import { walletRoutes, walletUpdated } from '@lcs/contracts/api/wallet';
import type { Context } from '../../context';
import { walletSummary } from '../security/summary';
import { addHistory } from './history';
import { addTransfers } from './transfer';

export function wallet(context: Context): void {
  context.hub.describe(walletUpdated);
  context.http.handle(walletRoutes.wallet, ({ viewer }) => walletSummary(context, viewer.id));
  addHistory(context);
  addTransfers(context);
}
