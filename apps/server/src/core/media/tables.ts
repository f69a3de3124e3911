import type { DAILY_UPLOAD_BYTES, MediaPurpose } from '@lcs/contracts/api/media';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    media: {
      id: string;
      ownerId: string;
      purpose: MediaPurpose;
      /** The main file in the media's folder. */
      name: string;
      /** The size and checksum of what was uploaded. */
      bytes: number;
      sha256: string;
      isAttached: Generated<boolean>;
      isPublic: Generated<boolean>;
      /** An identity document that was stored in the clear, and waits to be encrypted. */
      needsSealing: Generated<boolean>;
      deletedAt: Date | null;
      createdAt: Date;
    };
    /** Every recent upload, finished or not. It outlives its file, so that the quota holds. */
    uploads: {
      /** The media id. */
      id: string;
      ownerId: string;
      share: keyof typeof DAILY_UPLOAD_BYTES;
      bytes: number;
      day: string;
      isResumable: boolean;
      isFinished: Generated<boolean>;
      /** The request that may touch a resumable upload, for as long as it renews its lease. */
      holder: string | null;
      heldUntil: Date | null;
      createdAt: Date;
    };
    /** Files that a media record no longer needs. */
    spentFiles: { mediaId: string; name: string; dueAt: Date };
  }
}
