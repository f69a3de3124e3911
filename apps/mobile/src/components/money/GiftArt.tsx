import { giftSvg } from '@lcs/client/gifts/drawings';
import type { GiftDrawing } from '@lcs/contracts/api/gifts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useGift } from '../../api/gifts/gifts';
import { useTheme } from '../../theme/theme';

/** With no drawing yet, an empty disc holds its place. */
export function GiftPicture({ drawing, size }: { drawing?: GiftDrawing; size: number }): ReactNode {
  const backgroundColor = useTheme().colors.raised;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      {drawing && <SvgXml xml={giftSvg(drawing)} width={size} height={size} />}
    </View>
  );
}

export function GiftArt({ giftId, size }: { giftId: string; size: number }): ReactNode {
  return <GiftPicture drawing={useGift(giftId)?.drawing} size={size} />;
}
