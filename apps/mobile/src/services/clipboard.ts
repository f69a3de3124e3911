import { i18n } from '@lcs/client/language';
import { setStringAsync } from 'expo-clipboard';
import { toast } from 'sonner-native';

/** Copies a reference or a number, and says so. */
export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toast.success(i18n.t('common.copied'));
}
