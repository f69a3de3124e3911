import { call } from '@lcs/client/call';
import { mediaRoutes, type MediaPurpose } from '@lcs/contracts/api/media';
import { filePart } from './filePart';

const UPLOAD_TIMEOUT_MS = 180_000;

/** So that a retry sends only the files that did not arrive. */
const uploadedIds = new Map<string, string>();

/** Uploads a local photo or document, and returns its media id. */
export async function uploadFile(purpose: MediaPurpose, uri: string): Promise<string> {
  const known = uploadedIds.get(uri);
  if (known) return known;
  const data = new FormData();
  data.append('purpose', purpose);
  data.append('file', await filePart(uri));
  const { id } = await call(
    mediaRoutes.upload,
    {},
    { data, timeout: UPLOAD_TIMEOUT_MS, headers: { 'Content-Type': 'multipart/form-data' } },
  );
  uploadedIds.set(uri, id);
  return id;
}

/** For when the server no longer has an upload, which it keeps unused only for a while. */
export function forgetUploads(): void {
  uploadedIds.clear();
}
