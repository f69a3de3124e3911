import type { MediaPurpose } from '@lcs/contracts/api/media';
import { invalid } from '@lcs/contracts/refusal';
import { onSignOut } from '../../context/session';
import { keptPhotos } from '../../services/keptPhotos/store';
import { uploadFile } from '../media/upload';

onSignOut(() => keptPhotos.keepOnly(() => false));

/** Uploads a photo that has waited on the phone, and returns its media id. */
export async function uploadKept(purpose: MediaPurpose, photo: string): Promise<string> {
  const uri = await keptPhotos.locate(photo);
  if (!uri) throw invalid('photos', 'photo_gone');
  return uploadFile(purpose, uri);
}

/** Deletes the kept photos that none of these saved states names any more. */
export function prunePhotos(...states: object[]): Promise<void> {
  const saved = JSON.stringify(states);
  return keptPhotos.keepOnly((name) => saved.includes(name));
}
