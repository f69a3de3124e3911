import type { Db } from '../../../platform/database/tables';

/** Reads that must add up with each other, while money goes on moving. */
export function inSnapshot<Result>(db: Db, read: (trx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}
