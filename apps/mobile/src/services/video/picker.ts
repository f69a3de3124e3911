import { MAX_RECORDING_SEC } from '@lcs/contracts/api/uploads';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { Paths } from 'expo-file-system';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requireCamera } from '../camera';
import { eraseTemporary, PICKER_PREFIX } from '../leftovers';
import { measure } from './measure';
import type { VideoPicker } from './types';

/** What Android's picker and the camera app have written to the cache. */
function pickerFiles(): string[] {
  return Paths.cache
    .list()
    .filter(({ name }) => name.startsWith(PICKER_PREFIX))
    .map(({ uri }) => uri);
}

/** The picker copies a gallery video twice, and keeps a recording that the user backed out of. */
function erasePickerFilesBut(uri: string | undefined): void {
  const name = uri?.split('/').pop();
  for (const each of pickerFiles()) if (!name || !each.endsWith(name)) eraseTemporary(each);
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
    erasePickerFilesBut(uri);
    return uri ? { uri, durationSec: duration || undefined, width, height } : undefined;
  },
  // The picker forgets its request when the app is ended, but the camera app still writes the file.
  async findUnclaimed() {
    const videos = pickerFiles().filter((uri) => uri.endsWith('.mp4'));
    const found = (await Promise.all(videos.map(measure))).find(Boolean);
    erasePickerFilesBut(found?.uri);
    return found;
  },
};
