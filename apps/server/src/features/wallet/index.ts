import { walletRoutes, walletUpdated } from '@lcs/contracts/api/wallet';
import type { Context } from '../../context';
import { walletSummary } from '../../core/payments/public';
import { addHistory } from './history';
import { addHistoryIndex } from './historyIndex';
import { addMistakeQueue } from './mistakeQueue';
import { addMistakes } from './mistakes';
import { addMonths } from './months';
import { walletData } from './personalData';
import { addRecipients } from './recipients';
import { addPaymentRequests } from './requests';
import { addStatements } from './statement';
import { addTransfers } from './transfer';
import { addWaiting } from './waiting';

export function wallet(context: Context): void {
  context.hub.describe(walletUpdated);
  context.http.handle(walletRoutes.wallet, ({ viewer }) => walletSummary(context, viewer.id));
  context.personalData.push(walletData(context));
  addHistory(context);
  addHistoryIndex(context);
  addMonths(context);
  addStatements(context);
  addRecipients(context);
  addTransfers(context);
  addPaymentRequests(context);
  addMistakes(context);
  addMistakeQueue(context);
  addWaiting(context);
}
