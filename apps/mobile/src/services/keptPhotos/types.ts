/** Photos that must outlast a restart: those of a draft or of a queued message. */
export interface KeptPhotos {
  /** Takes a picked photo in, and answers the name to save. */
  keep(uri: string): Promise<string>;
  /** The address of a kept name or of any local photo. Undefined once the file is gone. */
  locate(photo: string): Promise<string | undefined>;
  /** Deletes every photo whose name fails the test. */
  keepOnly(isWanted: (name: string) => boolean): Promise<void>;
}

export const KEPT_PREFIX = 'kept-';

export function isKept(photo: string): boolean {
  return photo.startsWith(KEPT_PREFIX);
}
