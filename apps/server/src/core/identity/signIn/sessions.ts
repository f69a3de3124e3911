import { hash, randomBytes } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../../platform/clock';
import type { Db } from '../../../platform/database/tables';
import type { Viewer } from '../../../platform/http/handler';
import { newId } from '../../../platform/ids';
import type { Bus } from '../../../platform/realtime/bus';

const CACHED_SESSIONS = 50_000;
/** Also how stale a session's "last seen" may be. */
const CACHE_MS = 5 * 60_000;

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Session tokens: random, stored hashed, and remembered for a while so most calls need no query. */
export class Sessions {
  private readonly viewers = new LRUCache<string, Viewer>({ max: CACHED_SESSIONS, ttl: CACHE_MS });
  /** Rises with every change, so a look-up that a change overtook is not cached. */
  private changes = 0;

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

  async create(db: Db, userId: string, deviceName = '', deviceHash?: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const now = this.clock.now();
    await db
      .insertInto('sessions')
      .values({
        id: newId(),
        userId,
        tokenHash: hashToken(token),
        deviceName,
        deviceHash,
        createdAt: now,
        lastSeenAt: now,
      })
      .execute();
    return token;
  }

  readonly authenticate = async (token: string): Promise<Viewer | undefined> => {
    if (!token) return undefined;
    const tokenHash = hashToken(token);
    return this.viewers.get(tokenHash) ?? this.lookUp(tokenHash);
  };

  /** Call once a change to a user's sessions, role or status has committed. */
  async refresh(userId: string): Promise<void> {
    this.forget(userId);
    await this.bus.send(this.db, [{ kind: 'user', userId }]);
  }

  private async lookUp(tokenHash: string): Promise<Viewer | undefined> {
    const changesBefore = this.changes;
    const row = await this.db
      .updateTable('sessions')
      .from('users')
      .set({ lastSeenAt: this.clock.now() })
      .whereRef('users.id', '=', 'sessions.userId')
      .where('tokenHash', '=', tokenHash)
      .where('users.status', '!=', 'deleted')
      .returning([
        'sessions.id as sessionId',
        'users.id',
        'users.role',
        'users.desks',
        'users.status',
      ])
      .returning((eb) =>
        eb
          .selectFrom('staffShifts')
          .select('endsAt')
          .whereRef('sessionId', '=', 'sessions.id')
          .as('staffUntil'),
      )
      .executeTakeFirst();
    if (!row) return undefined;
    const isOnShift = row.staffUntil !== null && row.staffUntil > this.clock.now();
    const needsAuthenticator = row.role === 'operator' && this.asksForAuthenticator && !isOnShift;
    const viewer = {
      id: row.id,
      sessionId: row.sessionId,
      desks: row.role === 'operator' && !needsAuthenticator ? row.desks : [],
      needsAuthenticator,
      isClosing: row.status === 'closing',
    };
    if (this.changes === changesBefore) this.viewers.set(tokenHash, viewer);
    return viewer;
  }

  private forget(userId: string): void {
    this.changes++;
    for (const [tokenHash, viewer] of this.viewers) {
      if (viewer.id === userId) this.viewers.delete(tokenHash);
    }
  }
}
