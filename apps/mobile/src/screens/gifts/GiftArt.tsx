import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { IconSquare } from '../../components/common/Icon';

export function GiftArt({ size }: { giftId: string; size: number }): ReactNode {
  return <IconSquare glyph={Gift} size={size} />;
}
