import { hash, randomBytes } from 'node:crypto';
import { SESSION_IDLE_DAYS, type SessionEnding } from '@lcs/contracts/api/sessions';
import { DAY_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { lockWallet } from '../../../ledger/locks';
import { fromNow, type Clock } from '../../../platform/clock';
import { gathered } from '../../../platform/database/gathered';
import type { Db } from '../../../platform/database/tables';
import type { Viewer } from '../../../platform/http/handler';
import { newId } from '../../../platform/ids';
import type { Bus } from '../../../platform/realtime/bus';
import type { UserRow } from '../users';

const CACHED_SESSIONS = 50_000;
/** Also how stale a session's "last seen" may be. */
const CACHE_MS = 5 * MINUTE_MS;

interface FoundSession extends Pick<UserRow, 'id' | 'role' | 'desks' | 'status'> {
  tokenHash: string;
  sessionId: string;
  isLocked: boolean;
  staffUntil: Date | null;
}

interface NewSession {
  deviceName?: string;
  deviceHash?: string | null;
  isLocked?: boolean;
}

/** A session last seen before this has expired. */
export function idleLimit(clock: Clock): Date {
  return fromNow(clock, -SESSION_IDLE_DAYS * DAY_MS);
}

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Session tokens: random, stored hashed, and remembered for a while so most calls need no query. */
export class Sessions {
  private readonly viewers = new LRUCache<string, { viewer: Viewer; staleAt: Date }>({
    max: CACHED_SESSIONS,
  });
  /** Rises with every change, so a look-up that a change overtook is not cached. */
  private changes = 0;
  /** After a restart everyone asks at once. Skipping locked rows keeps two batches from deadlocking. */
  private readonly load = gathered(
    (tokenHashes) => sql<FoundSession>`
      with found as (
        select s.token_hash, s.id as session_id, s.is_locked, u.id, u.role, u.desks, u.status,
          (select ends_at from staff_shifts where session_id = s.id) as staff_until
        from unnest(${tokenHashes}::text[]) as asked (token_hash)
        cross join lateral (select * from sessions where token_hash = asked.token_hash limit 1) s
        cross join lateral (select * from users where id = s.user_id limit 1) u
        where s.last_seen_at > ${idleLimit(this.clock)} and u.status <> 'deleted'
      ), seen as (
        update sessions set last_seen_at = ${this.clock.now()} where id = any(array(
          select id from sessions where id = any(array(select session_id from found))
          for no key update skip locked))
      )
      select * from found`,
    ({ tokenHash }) => tokenHash,
  );

  constructor(
    private readonly db: Db,
    private readonly bus: Bus,
    private readonly clock: Clock,
    private readonly asksForAuthenticator: boolean,
  ) {
    bus.on('user', ({ userId }) => this.forget(userId));
    bus.afterGap(() => {
      this.changes++;
      this.viewers.clear();
    });
  }

  async create(
    db: Db,
    userId: string,
    { deviceName = '', ...rest }: NewSession = {},
  ): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const now = this.clock.now();
    await db
      .insertInto('sessions')
      .values({
        id: newId(),
        userId,
        tokenHash: hashToken(token),
        deviceName,
        ...rest,
        createdAt: now,
        lastSeenAt: now,
      })
      .execute();
    return token;
  }

  readonly authenticate = async (token: string): Promise<Viewer | undefined> => {
    if (!token) return undefined;
    const tokenHash = hashToken(token);
    const cached = this.viewers.get(tokenHash);
    return cached && cached.staleAt > this.clock.now() ? cached.viewer : this.lookUp(tokenHash);
  };

  async whyEnded(token: string): Promise<SessionEnding | undefined> {
    if (!token) return undefined;
    const tokenHash = hashToken(token);
    const ended = await this.db
      .selectFrom('endedSessions')
      .select('reason')
      .where('tokenHash', '=', tokenHash)
      .unionAll((eb) =>
        eb
          .selectFrom('sessions')
          .select(sql.lit<SessionEnding>('expired').as('reason'))
          .where('tokenHash', '=', tokenHash),
      )
      .executeTakeFirst();
    return ended?.reason;
  }

  /**
   * Call once a change to a user's sessions, role or status has committed. It waits out any
   * payment that was let through before the change.
   */
  async refresh(userId: string): Promise<void> {
    this.forget(userId);
    await this.bus.send(this.db, [{ kind: 'user', userId }]);
    await lockWallet(this.db, userId);
  }

  private async lookUp(tokenHash: string): Promise<Viewer | undefined> {
    const changesBefore = this.changes;
    const row = await this.load(this.db, tokenHash);
    if (!row) return undefined;
    const isOnShift = row.staffUntil !== null && row.staffUntil > this.clock.now();
    const needsAuthenticator = row.role === 'operator' && this.asksForAuthenticator && !isOnShift;
    const viewer = {
      id: row.id,
      sessionId: row.sessionId,
      desks: row.role === 'operator' && !needsAuthenticator && !row.isLocked ? row.desks : [],
      needsAuthenticator,
      isClosing: row.status === 'closing',
      isLocked: row.isLocked,
    };
    if (this.changes === changesBefore)
      this.viewers.set(tokenHash, { viewer, staleAt: fromNow(this.clock, CACHE_MS) });
    return viewer;
  }

  private forget(userId: string): void {
    this.changes++;
    for (const [tokenHash, { viewer }] of this.viewers) {
      if (viewer.id === userId) this.viewers.delete(tokenHash);
    }
  }
}
