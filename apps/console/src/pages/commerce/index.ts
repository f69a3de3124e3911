import { Sprout } from 'lucide-react';
import type { ConsolePage } from '../../shell/page';
import { ProjectsBadge, ProjectsPage } from './ProjectsPage';

export const commercePages: ConsolePage[] = [
  {
    path: '/projects',
    title: 'commerce.projects',
    icon: Sprout,
    Component: ProjectsPage,
    Badge: ProjectsBadge,
  },
];
