import { links } from '@lcs/contracts/links';
import { AgentDepositScreen } from '../../screens/agent/AgentDepositScreen';
import { AgentMovementScreen } from '../../screens/agent/AgentMovementScreen';
import { AgentPickupScreen } from '../../screens/agent/AgentPickupScreen';
import { AgentScreen } from '../../screens/agent/AgentScreen';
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
  Agent: { screen: AgentScreen, linking: links.agent.pattern },
  AgentDeposit: { screen: AgentDepositScreen, linking: links.agentDeposit.pattern },
  AgentPickup: { screen: AgentPickupScreen, linking: links.agentPickup.pattern },
  AgentMovement: { screen: AgentMovementScreen, linking: links.agentMovement.pattern },
  Gifts: { screen: GiftsScreen, linking: links.gifts.pattern },
  GiftDetail: { screen: GiftDetailScreen, linking: links.gift.pattern },
};
