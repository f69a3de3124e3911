import type { ReactNode } from 'react';

export function FundingLive(): ReactNode {
  return null;
}
