import type { ReactNode } from 'react';

export function UploadLive(): ReactNode {
  return null;
}
