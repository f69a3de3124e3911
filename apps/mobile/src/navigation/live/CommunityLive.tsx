import type { ReactNode } from 'react';

export function CommunityLive(): ReactNode {
  return null;
}
