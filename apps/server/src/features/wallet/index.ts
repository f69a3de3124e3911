import { walletRoutes, walletUpdated } from '@lcs/contracts/api/wallet';
import type { Context } from '../../context';
import { walletSummary } from '../../core/payments/public';
import { addHistory } from './history';
import { addHistoryIndex } from './historyIndex';
import { addMistakeQueue } from './mistakeQueue';
import { addMistakes } from './mistakes';
import { showWalletToStaff } from './oversight';
import { walletData } from './personalData';
import { addPrintedStatements } from './printedStatement';
import { addRecipients } from './recipients';
import { addRefunds } from './refunds';
import { addPaymentRequests } from './requests';
import { addReversals } from './reversals';
import { addStatements } from './statement';
import { addTotals } from './totals';
import { addTransfers } from './transfer';
import { addWaiting } from './waiting';

export function wallet(context: Context): void {
  context.hub.describe(walletUpdated);
  context.http.handle(walletRoutes.wallet, ({ viewer }) => walletSummary(context, viewer.id));
  context.personalData.push(walletData(context));
  addHistory(context);
  addHistoryIndex(context);
  addTotals(context);
  addStatements(context);
  addPrintedStatements(context);
  addRecipients(context);
  addTransfers(context);
  addPaymentRequests(context);
  addRefunds(context);
  addMistakes(context);
  addReversals(context);
  addMistakeQueue(context);
  addWaiting(context);
  showWalletToStaff(context);
}
