import type { ReactNode } from 'react';

export function MobilityLive(): ReactNode {
  return null;
}
