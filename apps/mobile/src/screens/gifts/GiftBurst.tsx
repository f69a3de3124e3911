import type { ReactNode } from 'react';
import { Burst } from '../../components/money/Celebration';
import { GiftArt } from '../../components/money/GiftArt';

const ART_SIZE = 128;

export function GiftBurst({ giftId }: { giftId: string }): ReactNode {
  return (
    <Burst size={ART_SIZE}>
      <GiftArt giftId={giftId} size={ART_SIZE} />
    </Burst>
  );
}
