import type { ParseKeys } from 'i18next';
import {
  Ambulance,
  ArrowDownToLine,
  BadgeCheck,
  Banknote,
  Bus,
  ChartColumn,
  Gift,
  Landmark,
  ScrollText,
  ShieldAlert,
  Sprout,
  Undo2,
  Users,
  type LucideIcon,
} from 'lucide-react';
import { lazy, type ComponentType } from 'react';
import { ProjectsBadge, ProjectsPage } from './commerce/ProjectsPage';
import { CashOutsBadge, CashOutsPage } from './funding/CashOutsPage';
import { GiftsPage } from './funding/GiftsPage';
import { PartnersPage } from './funding/PartnersPage';
import { TopUpsBadge, TopUpsPage } from './funding/TopUpsPage';
import { DISPATCH_PATH, DispatchBadge } from './mobility/DispatchAlarm';
import { DispatchPage } from './mobility/DispatchPage';
import { LinesPage } from './mobility/LinesPage';
import { ModerationBadge, ModerationPage } from './moderation/ModerationPage';
import { AuditPage } from './oversight/AuditPage';
import { UsersPage } from './oversight/UsersPage';
import { VerificationBadge, VerificationPage } from './oversight/VerificationPage';
import { MistakesBadge, MistakesPage } from './wallet/MistakesPage';

export interface ConsolePage {
  /** The page also gets every path beneath this one. */
  path: string;
  title: ParseKeys;
  icon: LucideIcon;
  Component: ComponentType;
  /** Beside the page's link: how many cases wait. */
  Badge?: ComponentType;
}

/** Where cases wait. */
export const QUEUES: ConsolePage[] = [
  {
    path: DISPATCH_PATH,
    title: 'mobility.dispatch',
    icon: Ambulance,
    Component: DispatchPage,
    Badge: DispatchBadge,
  },
  {
    path: '/topups',
    title: 'funding.topUps.title',
    icon: ArrowDownToLine,
    Component: TopUpsPage,
    Badge: TopUpsBadge,
  },
  {
    path: '/cashouts',
    title: 'funding.cashOuts.title',
    icon: Banknote,
    Component: CashOutsPage,
    Badge: CashOutsBadge,
  },
  {
    path: '/mistakes',
    title: 'wallet.title',
    icon: Undo2,
    Component: MistakesPage,
    Badge: MistakesBadge,
  },
  {
    path: '/moderation',
    title: 'moderation.title',
    icon: ShieldAlert,
    Component: ModerationPage,
    Badge: ModerationBadge,
  },
  {
    path: '/projects',
    title: 'commerce.projects',
    icon: Sprout,
    Component: ProjectsPage,
    Badge: ProjectsBadge,
  },
  {
    path: '/verification',
    title: 'oversight.verification.title',
    icon: BadgeCheck,
    Component: VerificationPage,
    Badge: VerificationBadge,
  },
];

/** What staff look up, and the lists that they keep. */
export const RECORDS: ConsolePage[] = [
  { path: '/users', title: 'oversight.users.title', icon: Users, Component: UsersPage },
  {
    path: '/finance',
    title: 'oversight.finance.title',
    icon: ChartColumn,
    // The chart library loads only for those who open this page.
    Component: lazy(async () => ({
      default: (await import('./oversight/FinancePage')).FinancePage,
    })),
  },
  { path: '/audit', title: 'oversight.audit.title', icon: ScrollText, Component: AuditPage },
  { path: '/gifts', title: 'funding.gifts.title', icon: Gift, Component: GiftsPage },
  { path: '/partners', title: 'funding.partners.title', icon: Landmark, Component: PartnersPage },
  { path: '/lines', title: 'mobility.lines', icon: Bus, Component: LinesPage },
];
