import { BadgeCheck, ChartColumn, ScrollText, Users } from 'lucide-react';
import { lazy } from 'react';
import type { ConsolePage } from '../../shell/page';
import { AuditPage } from './AuditPage';
import { UsersPage } from './UsersPage';
import { VerificationBadge, VerificationPage } from './VerificationPage';

export const oversightPages: ConsolePage[] = [
  {
    path: '/verification',
    title: 'oversight.verification.title',
    icon: BadgeCheck,
    Component: VerificationPage,
    Badge: VerificationBadge,
  },
  { path: '/users', title: 'oversight.users.title', icon: Users, Component: UsersPage },
  {
    path: '/finance',
    title: 'oversight.finance.title',
    icon: ChartColumn,
    // The chart library loads only for those who open this page.
    Component: lazy(async () => ({ default: (await import('./FinancePage')).FinancePage })),
  },
  { path: '/audit', title: 'oversight.audit.title', icon: ScrollText, Component: AuditPage },
];
