import type { ReactNode } from 'react';

export function WorshipLive(): ReactNode {
  return null;
}
