import type { ReactNode } from 'react';

export function LatestVideos(): ReactNode {
  return null;
}
