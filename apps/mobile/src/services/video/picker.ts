import { MAX_RECORDING_SEC } from '@lcs/contracts/api/uploads';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requireCamera } from '../camera';
import type { VideoPicker } from './types';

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
    return uri ? { uri, durationSec: duration || undefined, width, height } : undefined;
  },
};
