import { invalid } from '@lcs/contracts/refusal';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { isTemporary } from '../leftovers';
import type { VideoFiles } from './types';

// Not the cache, which the system clears. Only names are saved, since iOS moves the app on update.
const folder = (): Directory => new Directory(Paths.document, 'outgoing-videos');
const fileNamed = (name: string): File => new File(folder(), name);

export const videoFiles: VideoFiles = {
  async keep(uri) {
    try {
      const source = new File(uri);
      // iOS plays a file by its extension.
      const name = `${randomUUID()}${source.extension || '.mp4'}`;
      folder().create({ idempotent: true });
      await (isTemporary(uri) ? source.move(fileNamed(name)) : source.copy(fileNamed(name)));
      return { name, bytes: fileNamed(name).size };
    } catch {
      throw invalid('file', 'video_not_kept');
    }
  },
  async locate(name) {
    const file = fileNamed(name);
    return file.exists ? file.uri : undefined;
  },
  async read(name, start, end) {
    // `slice` would load the whole file first.
    const handle = fileNamed(name).open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(end - start);
    } finally {
      handle.close();
    }
  },
  async offer(name) {
    if (!fileNamed(name).exists) throw invalid('file', 'video_gone');
    await shareAsync(fileNamed(name).uri, { mimeType: 'video/*', UTI: 'public.movie' });
  },
  async discard(name) {
    if (fileNamed(name).exists) fileNamed(name).delete();
  },
  async discardAll() {
    if (folder().exists) folder().delete();
  },
};
