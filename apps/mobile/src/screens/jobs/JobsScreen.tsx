import type { ReactNode } from 'react';

export function JobsScreen(): ReactNode {
  return null;
}
