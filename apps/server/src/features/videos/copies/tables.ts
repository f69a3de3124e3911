import type { Generated } from 'kysely';

declare module '../../../platform/database/tables' {
  interface Tables {
    /** A removed video's outlasts the video and its author's account. */
    fingerprints: {
      videoId: string;
      isRemoved: Generated<boolean>;
      /** Null until it has been made. */
      frames: Uint8Array | null;
      keys: Generated<number[]>;
    };
    videoCopies: { videoId: string; originalId: string };
  }
}
