import type { ReactNode } from 'react';

export function VideosLive(): ReactNode {
  return null;
}
