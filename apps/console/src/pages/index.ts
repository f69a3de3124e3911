import { accountCareRoutes } from '@lcs/contracts/api/accountCare';
import { alertRoutes } from '@lcs/contracts/api/alerts';
import { staffAgentRoutes } from '@lcs/contracts/api/agents';
import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { approvalRoutes } from '@lcs/contracts/api/approvals';
import { cashOutRoutes } from '@lcs/contracts/api/cashouts';
import { driverRoutes } from '@lcs/contracts/api/drivers';
import { giftRoutes } from '@lcs/contracts/api/gifts';
import { lineRoutes } from '@lcs/contracts/api/lines';
import { mistakeRoutes } from '@lcs/contracts/api/mistakes';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { staffProjectRoutes } from '@lcs/contracts/api/projects';
import { statementRoutes } from '@lcs/contracts/api/statements';
import { partnerRoutes, topUpRoutes } from '@lcs/contracts/api/topups';
import { verificationRoutes } from '@lcs/contracts/api/verification';
import type { Desks } from '@lcs/contracts/rules/desks';
import type { ParseKeys } from 'i18next';
import {
  Ambulance,
  ArrowDownToLine,
  BadgeCheck,
  Banknote,
  BookCheck,
  Bus,
  CarFront,
  ChartColumn,
  CheckCheck,
  Gift,
  Landmark,
  ScrollText,
  ShieldAlert,
  Signature,
  Siren,
  Sprout,
  Store,
  Undo2,
  Users,
  type LucideIcon,
} from 'lucide-react';
import { lazy, type ComponentType } from 'react';
import { ApprovalsBadge, ApprovalsPage } from './approvals/ApprovalsPage';
import { AgentsPage } from './bank/AgentsPage';
import { BankBadge, BankPage } from './bank/BankPage';
import { ProjectsBadge, ProjectsPage } from './commerce/ProjectsPage';
import { CashOutsBadge, CashOutsPage } from './funding/CashOutsPage';
import { GiftsPage } from './funding/GiftsPage';
import { PartnersPage } from './funding/PartnersPage';
import { TopUpsBadge, TopUpsPage } from './funding/TopUpsPage';
import { ReservedNamesPage } from './identity/ReservedNamesPage';
import { DISPATCH_PATH, DispatchBadge } from './mobility/DispatchAlarm';
import { DispatchPage } from './mobility/DispatchPage';
import { DriversPage } from './mobility/DriversPage';
import { LinesPage } from './mobility/LinesPage';
import { ModerationBadge, ModerationPage } from './moderation/ModerationPage';
import { AlertsBadge, AlertsPage } from './oversight/AlertsPage';
import { AuditPage } from './oversight/AuditPage';
import { UsersPage } from './oversight/UsersPage';
import { VerificationBadge, VerificationPage } from './oversight/VerificationPage';
import { MistakesBadge, MistakesPage } from './wallet/MistakesPage';

export interface ConsolePage {
  /** The page also gets every path beneath this one. */
  path: string;
  title: ParseKeys;
  /** Who sees it: the desks of the route that it lists. */
  desks: Desks;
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
    desks: ambulanceRoutes.board.desks,
    icon: Ambulance,
    Component: DispatchPage,
    Badge: DispatchBadge,
  },
  {
    path: '/approvals',
    title: 'approvals.title',
    desks: approvalRoutes.list.desks,
    icon: CheckCheck,
    Component: ApprovalsPage,
    Badge: ApprovalsBadge,
  },
  {
    path: '/bank',
    title: 'funding.bank.title',
    desks: statementRoutes.list.desks,
    icon: BookCheck,
    Component: BankPage,
    Badge: BankBadge,
  },
  {
    path: '/topups',
    title: 'funding.topUps.title',
    desks: topUpRoutes.queue.desks,
    icon: ArrowDownToLine,
    Component: TopUpsPage,
    Badge: TopUpsBadge,
  },
  {
    path: '/cashouts',
    title: 'funding.cashOuts.title',
    desks: cashOutRoutes.queue.desks,
    icon: Banknote,
    Component: CashOutsPage,
    Badge: CashOutsBadge,
  },
  {
    path: '/mistakes',
    title: 'wallet.title',
    desks: mistakeRoutes.queue.desks,
    icon: Undo2,
    Component: MistakesPage,
    Badge: MistakesBadge,
  },
  {
    path: '/alerts',
    title: 'oversight.alerts.title',
    desks: alertRoutes.list.desks,
    icon: Siren,
    Component: AlertsPage,
    Badge: AlertsBadge,
  },
  {
    path: '/moderation',
    title: 'moderation.title',
    desks: moderationRoutes.queue.desks,
    icon: ShieldAlert,
    Component: ModerationPage,
    Badge: ModerationBadge,
  },
  {
    path: '/projects',
    title: 'commerce.projects',
    desks: staffProjectRoutes.list.desks,
    icon: Sprout,
    Component: ProjectsPage,
    Badge: ProjectsBadge,
  },
  {
    path: '/verification',
    title: 'oversight.verification.title',
    desks: verificationRoutes.queue.desks,
    icon: BadgeCheck,
    Component: VerificationPage,
    Badge: VerificationBadge,
  },
];

/** What staff look up, and the lists that they keep. */
export const RECORDS: ConsolePage[] = [
  {
    path: '/users',
    title: 'oversight.users.title',
    desks: oversightRoutes.users.desks,
    icon: Users,
    Component: UsersPage,
  },
  {
    path: '/finance',
    title: 'oversight.finance.title',
    desks: oversightRoutes.holdings.desks,
    icon: ChartColumn,
    // The chart library loads only for those who open this page.
    Component: lazy(async () => ({
      default: (await import('./oversight/FinancePage')).FinancePage,
    })),
  },
  {
    path: '/audit',
    title: 'oversight.audit.title',
    desks: oversightRoutes.auditLog.desks,
    icon: ScrollText,
    Component: AuditPage,
  },
  {
    path: '/gifts',
    title: 'funding.gifts.title',
    desks: giftRoutes.all.desks,
    icon: Gift,
    Component: GiftsPage,
  },
  {
    path: '/agents',
    title: 'funding.agents.title',
    desks: staffAgentRoutes.list.desks,
    icon: Store,
    Component: AgentsPage,
  },
  {
    path: '/partners',
    title: 'funding.partners.title',
    desks: partnerRoutes.add.desks,
    icon: Landmark,
    Component: PartnersPage,
  },
  {
    path: '/names',
    title: 'identity.reserved.title',
    desks: accountCareRoutes.reservedNames.desks,
    icon: Signature,
    Component: ReservedNamesPage,
  },
  {
    path: '/drivers',
    title: 'mobility.drivers',
    desks: driverRoutes.all.desks,
    icon: CarFront,
    Component: DriversPage,
  },
  {
    path: '/lines',
    title: 'mobility.lines',
    desks: lineRoutes.add.desks,
    icon: Bus,
    Component: LinesPage,
  },
];
