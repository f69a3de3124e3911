import type { ReactNode } from 'react';

/** A compact card for the upload in flight; nothing when there is none. */
export function UploadProgress(): ReactNode {
  return null;
}
