import '@fontsource/ibm-plex-sans-arabic/arabic-400.css';
import '@fontsource/ibm-plex-sans-arabic/arabic-600.css';
import '@fontsource/inter/latin-400.css';
import '@fontsource/inter/latin-600.css';
import './styles/base.css';
import './styles/controls.css';
import './styles/parts.css';
import './styles/table.css';
import './styles/desk.css';
import { queryClient } from '@lcs/client/queries';
import { startTranslations } from '@lcs/client/translations';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { STRINGS } from './i18n/index';
import { App } from './shell/App';
import { useAppearance } from './shell/appearance';

startTranslations(STRINGS, useAppearance.getState().language);

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <App />
  </QueryClientProvider>,
);
