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
import { z } from 'zod';
import { STRINGS } from './i18n/index';
import { App } from './shell/App';
import { useAppearance } from './shell/appearance';

// The page's security policy forbids the code that zod would otherwise compile.
z.config({ jitless: true });
startTranslations(STRINGS, useAppearance.getState().language);

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <App />
  </QueryClientProvider>,
);
