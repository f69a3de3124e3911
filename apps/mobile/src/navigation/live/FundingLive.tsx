import { useServerEvent } from '@lcs/client/socket';
import { cashOutUpdated } from '@lcs/contracts/api/cashouts';
import { topUpUpdated } from '@lcs/contracts/api/topups';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { refreshCashOuts } from '../../api/cashouts/cashouts';
import { closeGiftSheet } from '../../api/gifts/giftSheet';
import { refreshTopUps } from '../../api/topups/topups';
import { GiftSheet } from '../../screens/gifts/GiftSheet';

/** Keeps top-ups and cash-outs fresh, and hosts the gift sheet. */
export function FundingLive(): ReactNode {
  const navigation = use(NavigationContainerRefContext);
  useServerEvent(topUpUpdated, () => void refreshTopUps());
  useServerEvent(cashOutUpdated, () => void refreshCashOuts());
  // The PIN prompt above the sheet can lead to another screen, which the sheet must not cover.
  useEffect(() => navigation?.addListener('state', closeGiftSheet), [navigation]);
  return <GiftSheet />;
}
