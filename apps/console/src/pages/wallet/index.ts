import { Undo2 } from 'lucide-react';
import type { ConsolePage } from '../../shell/page';
import { MistakesBadge, MistakesPage } from './MistakesPage';

export const walletPages: ConsolePage[] = [
  {
    path: '/mistakes',
    title: 'wallet.title',
    icon: Undo2,
    Component: MistakesPage,
    Badge: MistakesBadge,
  },
];
