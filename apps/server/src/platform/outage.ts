// A full disk, a lost connection, and PostgreSQL's classes for those and for a shutdown.
const OUTAGE_CODE =
  /^(ENOSPC|EDQUOT|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|(08|53|57P).+)$/;
const OUTAGE_MESSAGE =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|\.s\.PGSQL\./;

/** True for a fault of the disk or the database that passes, so the same call may work later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && OUTAGE_CODE.test(String(error.code))) || OUTAGE_MESSAGE.test(error.message)
  );
}
