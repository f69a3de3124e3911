import { http } from '@lcs/client/call';
import { absoluteUrl, connection } from '@lcs/client/connection';
import { i18n } from '@lcs/client/language';
import { Refusal } from '@lcs/contracts/refusal';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { setStringAsync } from 'expo-clipboard';
import { toast } from 'sonner-native';
import type { Download } from './share';

/** A browser with no share sheet copies the text instead. */
export async function shareText(text: string): Promise<void> {
  // The sheet rejects when the user backs out of it.
  if (typeof navigator.share === 'function')
    return navigator.share({ text }).catch(() => undefined);
  await setStringAsync(text);
  toast.success(i18n.t('common.copied'));
}

export async function shareDownload({ url, fileName }: Download): Promise<void> {
  const { data } = await http
    .get<Blob>(absoluteUrl(url), {
      headers: { Authorization: `Bearer ${connection.token}` },
      responseType: 'blob',
      timeout: 0,
    })
    .catch(() => Promise.reject(new Refusal('download_failed')));
  const href = URL.createObjectURL(data);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
