import type { VideoTrim } from '@lcs/contracts/api/uploads';
import type { RunOptions } from './ffmpeg';
import { measureLoudness, type Loudness } from './loudness';
import { probe, type Clip } from './probe';

export interface Measured extends Clip {
  /** Unset when it has no sound. */
  loudness?: Loudness;
}

/** Starting a program takes a good part of a short clip's wait, so the two run side by side. */
export async function measure(
  path: string,
  trim: VideoTrim | null,
  scratch: string,
  options: RunOptions,
): Promise<Measured> {
  const early = new AbortController();
  const { signal } = early;
  // Nearly every file's sound is its first. Any failure shows again below, if it matters.
  const ofFirstSound = measureLoudness({ path, trim, stream: 'a:0' }, scratch, {
    ...options,
    signal,
  }).catch(() => undefined);
  try {
    const clip = await probe(path, trim, options);
    if (!clip.sound) return clip;
    const loudness =
      (clip.isSoundFirst && (await ofFirstSound)) ||
      (await measureLoudness({ path, trim, stream: String(clip.sound.index) }, scratch, options));
    return { ...clip, loudness };
  } finally {
    early.abort();
    await ofFirstSound;
  }
}
