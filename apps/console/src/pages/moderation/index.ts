import { ShieldAlert } from 'lucide-react';
import type { ConsolePage } from '../../shell/page';
import { ModerationPage, QueueCount } from './ModerationPage';

export const moderationPages: ConsolePage[] = [
  {
    path: '/moderation',
    title: 'moderation.title',
    icon: ShieldAlert,
    Component: ModerationPage,
    Badge: QueueCount,
  },
];
