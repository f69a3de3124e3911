import type { Language } from '@lcs/contracts/messages/phrase';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { savedStore } from '../storage/savedStore';

const useLastReload = savedStore<{ language?: Language }>('device', 'direction', {});

/** A phone reads its layout direction only at start, so a change reloads the app. */
export async function applyDirection(language: Language): Promise<void> {
  const isRtl = language === 'ar';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  // Once for each change: a phone that ignores the setting must not reload for ever.
  if (I18nManager.isRTL === isRtl || useLastReload.getState().language === language) return;
  useLastReload.setState({ language });
  await useLastReload.saved();
  await reloadAppAsync();
}
