// A full disk, a lost connection, and PostgreSQL's classes for those, for a shutdown, for a
// query past its deadline and for a read-only database.
const OUTAGE_CODE =
  /^(ENOSPC|EDQUOT|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|(08|53|57).+|25006)$/;
const OUTAGE_MESSAGE =
  /Connection terminated|^timeout expired|not queryable|timeout exceeded when trying to connect|\.s\.PGSQL\./;

/** True for a fault of the disk or the database that passes, so the same call may work later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && OUTAGE_CODE.test(String(error.code))) || OUTAGE_MESSAGE.test(error.message)
  );
}
