import { useIsOnline } from '@lcs/client/queries';
import { errorText } from '@lcs/client/translations';
import { Refusal } from '@lcs/contracts/refusal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '../common/Banner';

/** Says why money cannot move, or else `text`, for as long as the phone is offline. */
export function OfflineBlock({ text }: { text?: string }): ReactNode {
  if (useIsOnline()) return null;
  return (
    <Banner tone="amber" icon={WifiOff} text={text ?? errorText(new Refusal('payment_offline'))} />
  );
}
