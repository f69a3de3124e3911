import type { ReactNode } from 'react';

export function SosButton(): ReactNode {
  return null;
}
