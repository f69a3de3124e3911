import type { VideoTrim } from '@lcs/contracts/api/uploads';
import type { Generated } from 'kysely';
import type { Measured } from './measure';

/** Each stage has its own workers, so a remux never waits behind someone else's encode. */
export type Stage = 'inspect' | 'encode' | 'complete';

declare module '../../../platform/database/tables' {
  interface Tables {
    /** Videos with work left to do. */
    transcodings: {
      mediaId: string;
      videoId: string;
      stage: Stage;
      /** Names the run that is doing the stage. Null while it waits. */
      claim: string | null;
      trim: VideoTrim | null;
      /** What the first stage found, which the later ones need not find again. */
      measured: Measured | null;
      /** The lowest goes first. Each of an author's videos gets a later turn than their last. */
      turn: Generated<number>;
      /** Runs that began, and did not end in a fault that was plainly the server's. */
      tries: Generated<number>;
      faults: Generated<number>;
      /** After a fault, it rests until then. */
      restsUntil: Date | null;
      /** When it is queued again, unless its worker shows before then that it is alive. */
      lostAt: Date;
    };
  }
}
