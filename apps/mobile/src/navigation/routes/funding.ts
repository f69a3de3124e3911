import { links } from '@lcs/contracts/links';
import { CashOutDetailScreen } from '../../screens/cashouts/CashOutDetailScreen';
import { CashOutHistoryScreen } from '../../screens/cashouts/CashOutHistoryScreen';
import { CashOutScreen } from '../../screens/cashouts/CashOutScreen';
import { GiftDetailScreen } from '../../screens/gifts/GiftDetailScreen';
import { GiftsScreen } from '../../screens/gifts/GiftsScreen';
import { PartnersScreen } from '../../screens/topups/PartnersScreen';
import { TopUpDetailScreen } from '../../screens/topups/TopUpDetailScreen';
import { TopUpScreen } from '../../screens/topups/TopUpScreen';

export const fundingScreens = {
  TopUp: { screen: TopUpScreen, linking: links.newTopUp.pattern },
  TopUpDetail: { screen: TopUpDetailScreen, linking: links.topUp.pattern },
  WalletPartners: { screen: PartnersScreen, linking: links.partners.pattern },
  CashOut: { screen: CashOutScreen, linking: links.newCashOut.pattern },
  CashOutDetail: { screen: CashOutDetailScreen, linking: links.cashOut.pattern },
  CashOutHistory: { screen: CashOutHistoryScreen, linking: links.cashOuts.pattern },
  Gifts: { screen: GiftsScreen, linking: links.gifts.pattern },
  GiftDetail: { screen: GiftDetailScreen, linking: links.gift.pattern },
};
