import type { ReactNode } from 'react';

export function ModerationLive(): ReactNode {
  return null;
}
