import type { Notice } from '@lcs/contracts/api/notices';
import { toast } from 'sonner-native';
import { IconSquare } from '../../components/common/Icon';
import { Celebration } from '../../components/money/Celebration';
import { noticeLook } from './notice.view';

const MONEY_ARRIVED = /^(money_received|money_refunded|topup_credited|gift_earned)/;
const ICON_SIZE = 28;

/** Pops a notice up under the icon that it has in the inbox. Money arriving is celebrated. */
export function toastNotice({ kind }: Notice, text: string, onPress: () => unknown): void {
  const { icon, tone } = noticeLook(kind);
  toast(text, {
    onPress,
    icon: MONEY_ARRIVED.test(kind) ? (
      <Celebration size={ICON_SIZE} />
    ) : (
      <IconSquare glyph={icon} tone={tone} size={ICON_SIZE} />
    ),
  });
}
