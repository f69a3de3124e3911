import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

/** Where statements and data exports wait for the share sheet. */
const DOWNLOADS_FOLDER = 'Downloads';

/** How Android's picker starts the names of its files in the cache. */
export const PICKER_PREFIX = 'rn_image_picker_';

/** Ours, and the libraries' own names for their copies of photos and documents. */
const PRIVATE_NAMES = [DOWNLOADS_FOLDER, 'ImageManipulator', 'DocumentPicker', PICKER_PREFIX];
const MEDIA_NAME = /\.(jpe?g|png|gif|heic|webp|mov|mp4|m4v)$/i;

/** A copy that a library made for the app. Anything else may be the user's original. */
export function isTemporary(uri: string): boolean {
  return uri.startsWith(Paths.cache.uri) || /\/Application\/[^/]+\/tmp\//.test(uri);
}

export function eraseTemporary(uri: string): void {
  try {
    if (isTemporary(uri)) new File(uri).delete();
  } catch {
    // It is gone already, or goes at sign-out.
  }
}

/** On iOS the picker and the compressor write to `tmp/`, which stands beside `Documents/`. */
function mediaInTmp(): (Directory | File)[] {
  if (Platform.OS !== 'ios') return [];
  const tmp = new Directory(Paths.document.parentDirectory, 'tmp');
  return tmp.exists ? tmp.list().filter(({ name }) => MEDIA_NAME.test(name)) : [];
}

/** Deletes the user's downloads, picked files and cached pictures. The rest of the cache is the app's own. */
export async function eraseLeftovers(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  for (const entry of Paths.cache.list())
    if (PRIVATE_NAMES.some((start) => entry.name.startsWith(start)) || entry.name.endsWith('.mp4'))
      entry.delete();
  for (const entry of mediaInTmp()) entry.delete();
}

export function downloadsFolder(): Directory {
  const folder = new Directory(Paths.cache, DOWNLOADS_FOLDER);
  folder.create({ idempotent: true });
  return folder;
}
