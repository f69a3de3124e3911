import type { ReactNode } from 'react';

export function WalletLive(): ReactNode {
  return null;
}
