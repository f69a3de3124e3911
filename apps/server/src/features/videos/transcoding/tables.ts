import type { Generated } from 'kysely';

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
      tries: Generated<number>;
      /** When it is queued again, unless its worker shows before then that it is alive. */
      lostAt: Date;
    };
  }
}
