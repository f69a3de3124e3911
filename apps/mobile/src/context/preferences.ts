import type { Scheme } from '@lcs/client/tokens';
import type { Language } from '@lcs/contracts/messages/phrase';
import { savedStore } from '../storage/savedStore';

interface Preferences {
  language: Language;
  scheme: Scheme | 'system';
  dataSaver: boolean;
  /** Whether notices also pop up. They always reach the inbox. */
  showsToasts: boolean;
  /** Empty until the first run. */
  deviceId: string;
}

export const usePreferences = savedStore<Preferences>('device', 'preferences', {
  language: 'ar',
  scheme: 'system',
  dataSaver: false,
  showsToasts: true,
  deviceId: '',
});
