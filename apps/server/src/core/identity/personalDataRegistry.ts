import type { Db, Tables } from '../../platform/database/tables';

/** How export and deletion reach one feature's records without knowing its tables. */
export interface PersonalData {
  /** Names the JSON file in the export. */
  section: string;
  /** Every table of the feature that refers to users: `erase` clears it, or the law keeps it. */
  tables: Partial<Record<keyof Tables, 'erased' | 'kept'>>;
  /** Give any list that can grow as a query that has not run, or a generator, so that it is streamed. */
  export(db: Db, userId: string): unknown;
  /** Takes the user's content out of sight, at the moment they ask for deletion. */
  hide?(trx: Db, userId: string): Promise<void>;
  /** True while money of theirs is tied up here, which keeps the account `closing`. */
  holdsMoney?(db: Db, userId: string): Promise<boolean>;
  erase?(trx: Db, userId: string): Promise<void>;
  /** Holds `erase` back for as long as the account is `closing`. */
  isNeededToCashOut?: true;
}
