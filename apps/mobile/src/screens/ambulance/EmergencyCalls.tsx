import type { ReactNode } from 'react';

export function EmergencyCalls(): ReactNode {
  return null;
}
