import { finished } from 'node:stream/promises';
import { Refusal } from '@lcs/contracts/refusal';
import type { Route } from '@lcs/contracts/route';
import { APP_VERSION_HEADER, isOlder } from '@lcs/contracts/rules/appVersion';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Lane } from '../lanes';
import { Pacer } from '../pacer';

/** One heavy call runs for each user, and this many may wait behind it. */
const MAX_HEAVY_WAITING = 2;

export function laneOf({ isPayment, isUrgent }: Partial<Route>, isHeavy = false): Lane {
  if (isPayment || isUrgent) return 'urgent';
  return isHeavy ? 'background' : 'request';
}

/** Decides when a call may start, and refuses quickly what cannot be served. */
export class Admission {
  private readonly heavyCalls = new Map<string, { count: number; last: Promise<unknown> }>();

  constructor(
    private readonly pacer: Pacer,
    private readonly minAppVersion: string | undefined,
  ) {}

  async enter({ headers }: FastifyRequest, route: Partial<Route>): Promise<void> {
    const version = headers[APP_VERSION_HEADER];
    const { minAppVersion } = this;
    if (minAppVersion && version && !route.isUrgent && isOlder(String(version), minAppVersion))
      throw new Refusal('update_required', { minVersion: minAppVersion });
    if (laneOf(route) !== 'urgent') await this.pacer.turn();
  }

  /** Resolves once the caller's earlier heavy replies have been sent, or given up. */
  async takeHeavyTurn(caller: string, reply: FastifyReply): Promise<void> {
    const calls = this.heavyCalls.get(caller) ?? { count: 0, last: Promise.resolve() };
    if (calls.count > MAX_HEAVY_WAITING) throw new Refusal('rate_limited', { retryAfterSec: 5 });
    this.heavyCalls.set(caller, calls);
    calls.count++;
    const earlier = calls.last;
    calls.last = Promise.allSettled([earlier, finished(reply.raw)]).then(
      () => --calls.count === 0 && this.heavyCalls.delete(caller),
    );
    await earlier;
  }
}
