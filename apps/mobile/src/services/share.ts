import { absoluteUrl, connection } from '@lcs/client/connection';
import { Refusal } from '@lcs/contracts/refusal';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { downloadsFolder } from './leftovers';

export interface Download {
  /** A path on the server, or a full address. It is fetched with the session's token. */
  url: string;
  fileName: string;
  mimeType: string;
}

/** Opens the system's share sheet. Backing out of it is no failure. */
export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** Streams a file to disk, then offers to save or send it. Throws a refusal if it did not arrive. */
export async function shareDownload({ url, fileName, mimeType }: Download): Promise<void> {
  const file = await File.downloadFileAsync(
    absoluteUrl(url),
    new File(downloadsFolder(), fileName),
    {
      headers: { Authorization: `Bearer ${connection.token}` },
      idempotent: true,
    },
  ).catch(() => Promise.reject(new Refusal('download_failed')));
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
