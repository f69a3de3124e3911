import { MAX_RECORDING_SEC } from '@lcs/contracts/api/uploads';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { Paths } from 'expo-file-system';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requireCamera } from '../camera';
import type { VideoPicker } from './types';

/** On Android the picker copies a gallery video twice, and names only the second copy. */
function deleteCopiesBesides(uri: string): void {
  try {
    for (const copy of Paths.cache.list())
      if (copy.name.startsWith('rn_image_picker_') && !uri.endsWith(copy.name)) copy.delete();
  } catch {
    // The system clears the cache in the end.
  }
}

export const videoPicker: VideoPicker = {
  sources: ['camera', 'library'],
  async pick(source) {
    if (source === 'camera') await requireCamera();
    // Without these, iOS records at 360p and converts a gallery video once more before we do.
    const options = {
      mediaType: 'video',
      videoQuality: 'high',
      assetRepresentationMode: 'current',
    } as const;
    const { assets, errorCode } = await (source === 'camera'
      ? launchCamera({ ...options, durationLimit: MAX_RECORDING_SEC })
      : launchImageLibrary(options));
    if (errorCode === 'others') throw invalid('file', 'video_unreadable');
    if (errorCode) throw new Refusal('camera_denied');
    const { uri, duration, width, height } = assets?.[0] ?? {};
    if (uri) deleteCopiesBesides(uri);
    return uri ? { uri, durationSec: duration || undefined, width, height } : undefined;
  },
};
