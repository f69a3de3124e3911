import { AskScreen } from '../../screens/wallet/AskScreen';
import { HistoryScreen } from '../../screens/wallet/HistoryScreen';
import { ObjectionScreen, ReportMistakeScreen } from '../../screens/wallet/mistakeScreens';
import { ReceiptScreen } from '../../screens/wallet/ReceiptScreen';
import { ReceiveScreen } from '../../screens/wallet/ReceiveScreen';
import { RequestsScreen } from '../../screens/wallet/RequestsScreen';
import { StatementScreen } from '../../screens/wallet/StatementScreen';
import { TransferScreen } from '../../screens/wallet/TransferScreen';

export const walletScreens = {
  WalletTransfer: { screen: TransferScreen, linking: 'wallet/transfer' },
  WalletReceive: { screen: ReceiveScreen, linking: 'wallet/receive' },
  WalletHistory: { screen: HistoryScreen, linking: 'wallet/history' },
  WalletStatement: { screen: StatementScreen, linking: 'wallet/statement' },
  WalletReceipt: {
    screen: ReceiptScreen,
    linking: 'wallet/receipt/:id',
    // A receipt that leads to another stays beneath it, for the back button.
    getId: ({ params }: { params?: { id?: string } }): string | undefined => params?.id,
  },
  ReportMistake: { screen: ReportMistakeScreen, linking: 'wallet/receipt/:id/report' },
  ObjectToMistake: { screen: ObjectionScreen, linking: 'wallet/receipt/:id/object' },
  PaymentRequests: { screen: RequestsScreen, linking: 'wallet/requests' },
  AskForMoney: { screen: AskScreen, linking: 'wallet/requests/new' },
};
