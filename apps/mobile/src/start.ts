import { connection } from '@lcs/client/connection';
import { startTranslations } from '@lcs/client/translations';
import { Platform } from 'react-native';
import { lookForNews } from './api/news/news';
import { watchForCrashes } from './api/system/crashes';
import { serverOrigin } from './config/server';
import { APP_VERSION } from './config/version';
import { usePreferences } from './context/preferences';
import { onSignOut, restoreSession } from './context/session';
import { STRINGS } from './i18n/index';
import { backgroundTask } from './services/backgroundTask';
import { applyDirection } from './services/direction';
import { eraseLeftovers } from './services/leftovers';
import { watchNetwork } from './services/network';
import { keepOfflineCopy } from './services/offlineCopy';
import { videoCache } from './services/video/cache';
import { restoreQueryCache } from './storage/queryCache';
import { savedStoresLoaded } from './storage/savedStore';
import { loadFonts } from './theme/fonts';

connection.origin = serverOrigin();
// The web app always comes from the server that it calls.
if (Platform.OS !== 'web') connection.appVersion = APP_VERSION;
onSignOut(eraseLeftovers);
onSignOut(videoCache.clear);

backgroundTask.define(async () => {
  // The system may have started the app for this alone, with no screen.
  if (!connection.token) {
    await savedStoresLoaded();
    startTranslations(STRINGS, usePreferences.getState().language);
    await restoreSession();
  }
  if (connection.token) await lookForNews();
});

/** All that the first screen needs. None of it waits for the network. */
export async function start(): Promise<void> {
  watchNetwork();
  await Promise.allSettled([savedStoresLoaded(), restoreQueryCache()]);
  watchForCrashes();
  const { language } = usePreferences.getState();
  startTranslations(STRINGS, language);
  await Promise.allSettled([
    applyDirection(language),
    loadFonts(language),
    restoreSession(),
    videoCache.prepare(),
  ]);
  keepOfflineCopy();
}
