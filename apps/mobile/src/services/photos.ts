import { MAX_PHOTO_EDGE } from '@lcs/contracts/api/media';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requireCamera } from './camera';
import { eraseTemporary } from './leftovers';

export type PhotoSource = 'library' | 'camera' | 'selfie';

/** As a small JPEG: cheap to send, and the server cannot read HEIC. */
async function shrink(uri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  const original = await editor.renderAsync();
  const { width, height } = original;
  original.release();
  const size =
    width >= height
      ? { width: Math.min(width, MAX_PHOTO_EDGE) }
      : { height: Math.min(height, MAX_PHOTO_EDGE) };
  const resized = await editor.resize(size).renderAsync();
  editor.release();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.75 });
  resized.release();
  return saved.uri;
}

function refuseUnreadable(): never {
  throw invalid('file', 'file_unreadable');
}

/**
 * The local addresses of the chosen photos; none if the user backed out. With `onUnreadable`,
 * which is told how many could not be read, the others are still returned.
 */
export async function pickPhotos(
  source: PhotoSource,
  limit = 1,
  onUnreadable: (count: number) => unknown = refuseUnreadable,
): Promise<string[]> {
  if (source !== 'library') await requireCamera();
  const { assets = [], errorCode } = await (source === 'library'
    ? launchImageLibrary({ mediaType: 'photo', selectionLimit: limit })
    : launchCamera({ mediaType: 'photo', cameraType: source === 'selfie' ? 'front' : 'back' }));
  if (errorCode)
    throw errorCode === 'others'
      ? invalid('file', 'file_unreadable')
      : new Refusal('camera_denied');

  const originals = assets.flatMap(({ uri }) => uri ?? []);
  const chosen = originals.slice(0, limit);
  const photos: string[] = [];
  // One at a time: a cheap phone cannot hold six full photos in memory.
  for (const uri of chosen)
    photos.push(
      ...(await shrink(uri).then(
        (small) => [small],
        () => [],
      )),
    );
  // Full size, and with the place where each was taken.
  originals.forEach(eraseTemporary);
  if (photos.length < chosen.length) onUnreadable(chosen.length - photos.length);
  return photos;
}
