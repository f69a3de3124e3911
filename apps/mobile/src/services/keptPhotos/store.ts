import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { isKept, KEPT_PREFIX, type KeptPhotos } from './types';

// Not the cache, which the system clears. Only names are saved, since iOS moves the app on update.
const folder = (): Directory => new Directory(Paths.document, 'kept-photos');

export const keptPhotos: KeptPhotos = {
  async keep(uri) {
    const name = `${KEPT_PREFIX}${randomUUID()}.jpg`;
    folder().create({ idempotent: true });
    await new File(uri).move(new File(folder(), name));
    return name;
  },
  async locate(photo) {
    const file = isKept(photo) ? new File(folder(), photo) : new File(photo);
    return file.exists ? file.uri : undefined;
  },
  async keepOnly(isWanted) {
    if (!folder().exists) return;
    for (const file of folder().list()) if (!isWanted(file.name)) file.delete();
  },
};
