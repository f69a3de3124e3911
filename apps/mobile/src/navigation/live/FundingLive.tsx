import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { useLiveRequests } from '../../api/funding/requests';
import { closeGiftSheet } from '../../api/gifts/giftSheet';
import { GiftSheet } from '../../screens/gifts/GiftSheet';

/** Keeps top-ups and cash-outs fresh, and hosts the gift sheet. */
export function FundingLive(): ReactNode {
  const navigation = use(NavigationContainerRefContext);
  useLiveRequests();
  // The PIN prompt above the sheet can lead to another screen, which the sheet must not cover.
  useEffect(() => navigation?.addListener('state', closeGiftSheet), [navigation]);
  return <GiftSheet />;
}
