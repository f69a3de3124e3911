import { Ambulance, Bus } from 'lucide-react';
import type { ConsolePage } from '../../shell/page';
import { DispatchAlarm, DispatchPage } from './DispatchPage';
import { LinesPage } from './LinesPage';

export const mobilityPages: ConsolePage[] = [
  {
    path: '/ambulance',
    title: 'mobility.dispatch',
    icon: Ambulance,
    Component: DispatchPage,
    Badge: DispatchAlarm,
  },
  { path: '/lines', title: 'mobility.lines', icon: Bus, Component: LinesPage },
];
