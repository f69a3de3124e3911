import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

export interface ConsolePage {
  /** The page also gets every path beneath this one. */
  path: string;
  title: ParseKeys;
  icon: LucideIcon;
  Component: ComponentType;
  /** Always mounted, beside the page's link: a count of waiting cases, or an alarm. */
  Badge?: ComponentType;
}
