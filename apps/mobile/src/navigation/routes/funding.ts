import { CashOutDetailScreen } from '../../screens/cashouts/CashOutDetailScreen';
import { CashOutHistoryScreen } from '../../screens/cashouts/CashOutHistoryScreen';
import { CashOutScreen } from '../../screens/cashouts/CashOutScreen';
import { GiftDetailScreen } from '../../screens/gifts/GiftDetailScreen';
import { GiftsScreen } from '../../screens/gifts/GiftsScreen';
import { PartnersScreen } from '../../screens/topups/PartnersScreen';
import { TopUpDetailScreen } from '../../screens/topups/TopUpDetailScreen';
import { TopUpScreen } from '../../screens/topups/TopUpScreen';

export const fundingScreens = {
  TopUp: { screen: TopUpScreen, linking: 'wallet/topup' },
  TopUpDetail: { screen: TopUpDetailScreen, linking: 'wallet/topup/:id' },
  WalletPartners: { screen: PartnersScreen, linking: 'wallet/partners' },
  CashOut: { screen: CashOutScreen, linking: 'wallet/cashout' },
  CashOutDetail: { screen: CashOutDetailScreen, linking: 'wallet/cashout/:id' },
  CashOutHistory: { screen: CashOutHistoryScreen, linking: 'wallet/cashouts' },
  Gifts: { screen: GiftsScreen, linking: 'wallet/gifts' },
  GiftDetail: { screen: GiftDetailScreen, linking: 'wallet/gifts/:id' },
};
