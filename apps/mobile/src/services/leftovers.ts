import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Where statements and data exports wait for the share sheet. */
const DOWNLOADS_FOLDER = 'Downloads';

/** Ours, and the libraries' own names for their copies of photos and documents. */
const PRIVATE_NAMES = [DOWNLOADS_FOLDER, 'ImageManipulator', 'DocumentPicker', 'rn_image_picker_'];

/** Deletes the user's downloads, picked photos and cached pictures. The rest of the cache is the app's own. */
export async function eraseLeftovers(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  for (const entry of Paths.cache.list())
    if (PRIVATE_NAMES.some((name) => entry.name.startsWith(name))) entry.delete();
}

export function downloadsFolder(): Directory {
  const folder = new Directory(Paths.cache, DOWNLOADS_FOLDER);
  folder.create({ idempotent: true });
  return folder;
}
