import type { ReactNode } from 'react';

export function RecentTransactions(): ReactNode {
  return null;
}
