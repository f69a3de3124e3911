import type { ReactNode } from 'react';

export function SecurityLive(): ReactNode {
  return null;
}
