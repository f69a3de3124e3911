import { connection } from '@lcs/client/connection';
import { startTranslations } from '@lcs/client/translations';
import { serverOrigin } from './config/server';
import { usePreferences } from './context/preferences';
import { onSignOut, restoreSession } from './context/session';
import { STRINGS } from './i18n/index';
import { applyDirection } from './services/direction';
import { eraseLeftovers } from './services/leftovers';
import { watchNetwork } from './services/network';
import { keepOfflineCopy } from './services/offlineCopy';
import { restoreQueryCache } from './storage/queryCache';
import { savedStoresLoaded } from './storage/savedStore';
import { loadFonts } from './theme/fonts';

connection.origin = serverOrigin();
onSignOut(eraseLeftovers);

/** All that the first screen needs. None of it waits for the network. */
export async function start(): Promise<void> {
  watchNetwork();
  await Promise.allSettled([savedStoresLoaded(), restoreQueryCache()]);
  const { language } = usePreferences.getState();
  startTranslations(STRINGS, language);
  await Promise.allSettled([applyDirection(language), loadFonts(language), restoreSession()]);
  keepOfflineCopy();
}
