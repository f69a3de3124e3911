import { getVideoMetaData } from 'react-native-compressor';
import type { PickedVideo } from './types';

/** On iOS the library never answers for a file with no picture. */
const PATIENCE_MS = 10_000;

/** A video's own length and size. Undefined if the phone cannot read it as one. */
export function measure(uri: string): Promise<Required<PickedVideo> | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), PATIENCE_MS);
    void getVideoMetaData(uri)
      .then(
        ({ duration, width, height }) =>
          resolve(duration > 0 ? { uri, durationSec: duration, width, height } : undefined),
        () => resolve(undefined),
      )
      .finally(() => clearTimeout(timer));
  });
}
