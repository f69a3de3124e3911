import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import type { Config } from '../../platform/config';
import { sameHash, signature as signatureOf } from '../../platform/secrets';

/** The upload as it arrived. It may hold a location, so it is never served. */
export const SOURCE_FILE = 'source';
export const PHOTO_FILE = 'photo.jpg';
export const THUMBNAIL_FILE = 'thumb.jpg';
export const PDF_FILE = 'document.pdf';
export const LOW_VIDEO_FILE = 'low.mp4';
export const HIGH_VIDEO_FILE = 'high.mp4';
export const POSTER_FILE = 'poster.jpg';
/** Starts the name of each cover that is chosen after `POSTER_FILE` was made. */
export const COVER_PREFIX = 'cover-';
/** Frames from across a video, side by side, for operators. */
export const FRAMES_FILE = 'frames.jpg';

const SIGNATURE_STEP_MS = 10 * MINUTE_MS;

export const MEDIA_FOLDER = 'media';

/** Each upload has a folder in the store, for it and for everything made from it. */
export function mediaFolder(mediaId: string): string {
  // An id's last digits are random, which spreads the folders evenly.
  return `${MEDIA_FOLDER}/${mediaId.slice(-2)}/${mediaId}`;
}

export function mediaKey(mediaId: string, name: string): string {
  return `${mediaFolder(mediaId)}/${name}`;
}

/** Where a resumable upload is kept until its last byte. */
export function partialKey(mediaId: string): string {
  return `uploads/${mediaId}`;
}

/** Works only while the media is public. */
export function publicUrl(mediaId: string, name: string): string {
  return `/media/${mediaId}/${name}`;
}

function sign(config: Config, path: string, expires: number): string {
  return signatureOf(config, 'media', `${path}?${expires}`);
}

/** Works for 10 to 20 minutes. The expiry moves in steps, so that a list read again keeps its links. */
export function signedUrl({ config, clock }: Context, mediaId: string, name: string): string {
  const path = publicUrl(mediaId, name);
  const expires = (Math.floor(clock.now().getTime() / SIGNATURE_STEP_MS) + 2) * SIGNATURE_STEP_MS;
  return `${path}?expires=${expires}&signature=${sign(config, path, expires)}`;
}

export function isSigned(
  { config, clock }: Context,
  path: string,
  query: { expires?: number; signature?: string },
): boolean {
  const { expires = 0, signature = '' } = query;
  return expires > clock.now().getTime() && sameHash(sign(config, path, expires), signature);
}
