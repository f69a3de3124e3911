import type { ReactNode } from 'react';

export function BalanceCard(): ReactNode {
  return null;
}
