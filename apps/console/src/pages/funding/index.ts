import { ArrowDownToLine, Banknote, Gift, Landmark } from 'lucide-react';
import type { ConsolePage } from '../../shell/page';
import { CashOutsPage, WaitingCashOuts } from './CashOutsPage';
import { GiftsPage } from './GiftsPage';
import { PartnersPage } from './PartnersPage';
import { TopUpsPage, WaitingTopUps } from './TopUpsPage';

export const fundingPages: ConsolePage[] = [
  {
    path: '/topups',
    title: 'funding.topUps.title',
    icon: ArrowDownToLine,
    Component: TopUpsPage,
    Badge: WaitingTopUps,
  },
  {
    path: '/cashouts',
    title: 'funding.cashOuts.title',
    icon: Banknote,
    Component: CashOutsPage,
    Badge: WaitingCashOuts,
  },
  { path: '/gifts', title: 'funding.gifts.title', icon: Gift, Component: GiftsPage },
  { path: '/partners', title: 'funding.partners.title', icon: Landmark, Component: PartnersPage },
];
