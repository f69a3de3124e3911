import { links } from '@lcs/contracts/links';
import { AskScreen } from '../../screens/wallet/AskScreen';
import { HistoryScreen } from '../../screens/wallet/HistoryScreen';
import { ObjectionScreen, ReportMistakeScreen } from '../../screens/wallet/mistakeScreens';
import { ReceiptScreen } from '../../screens/wallet/ReceiptScreen';
import { ReceiveScreen } from '../../screens/wallet/ReceiveScreen';
import { RefundScreen } from '../../screens/wallet/RefundScreen';
import { RequestsScreen } from '../../screens/wallet/RequestsScreen';
import { StatementScreen } from '../../screens/wallet/StatementScreen';
import { TransferScreen } from '../../screens/wallet/TransferScreen';

export const walletScreens = {
  WalletTransfer: { screen: TransferScreen, linking: links.transfer.pattern },
  WalletReceive: { screen: ReceiveScreen, linking: links.receive.pattern },
  WalletHistory: { screen: HistoryScreen, linking: links.history.pattern },
  WalletStatement: { screen: StatementScreen, linking: links.statement.pattern },
  WalletReceipt: {
    screen: ReceiptScreen,
    linking: links.receipt.pattern,
    // A receipt that leads to another stays beneath it, for the back button.
    getId: ({ params }: { params?: { id?: string } }): string | undefined => params?.id,
  },
  WalletRefund: { screen: RefundScreen, linking: links.refund.pattern },
  ReportMistake: { screen: ReportMistakeScreen, linking: links.reportMistake.pattern },
  ObjectToMistake: { screen: ObjectionScreen, linking: links.objectToMistake.pattern },
  PaymentRequests: { screen: RequestsScreen, linking: links.paymentRequests.pattern },
  AskForMoney: { screen: AskScreen, linking: links.askForMoney.pattern },
};
