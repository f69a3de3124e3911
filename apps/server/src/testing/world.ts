import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isRefusal, type RefusalDetails } from '@lcs/contracts/refusal';
import type { CityId } from '@lcs/contracts/rules/cities';
import type { Desk } from '@lcs/contracts/rules/desks';
import { afterAll, beforeAll, inject } from 'vitest';
import type { Context } from '../context';
import { makeOperator } from '../core/identity/staff/operators';
import { actAs, actAsCitizen, actAsOperator, type Actor } from '../demo/cast';
import { prepareStandIn } from '../demo/index';
import { account } from '../ledger/accounts';
import { move } from '../ledger/posting';
import { standInConfig, type Config } from '../platform/config';
import { LocalClient } from '../platform/http/localClient';
import { createServer, type Server, type ServerParts } from '../server';
import { expectNamedActions } from './auditNames';
import { createDatabase } from './cluster';
import { openSocket, type TestSocket } from './socket';

export { DEMO_PIN as PIN, type Actor } from '../demo/cast';

/** A real server on its own PostgreSQL database, with a clock that moves only when told. */
export class World {
  context!: Context;
  origin!: string;
  guest!: LocalClient;
  operator!: Actor;
  secondOperator!: Actor;
  now = new Date('2027-03-01T10:00:00Z');
  private server!: Server;
  private config!: Config;
  private phones = 0;

  constructor(
    private readonly overrides: Partial<Config>,
    private readonly parts: ServerParts,
  ) {}

  async open(): Promise<void> {
    this.config = standInConfig(
      {},
      {
        port: 0,
        logLevel: 'error',
        dataDir: await mkdtemp(join(tmpdir(), 'lcs-test-')),
        databaseUrl: await createDatabase(inject('clusterFolder'), randomUUID()),
        ...this.overrides,
      },
    );
    await this.start();
    await prepareStandIn(this.context, { withDemo: false });
    this.operator = await actAsOperator(this.context, 0);
    this.secondOperator = await actAsOperator(this.context, 1);
  }

  async close(): Promise<void> {
    await this.server.close();
    await rm(this.config.dataDir, { recursive: true, force: true });
  }

  /** Stops the server and starts another on the same data. Get working actors with `resume`. */
  async restart(): Promise<void> {
    await this.server.close();
    await this.start();
    this.operator = this.resume(this.operator);
    this.secondOperator = this.resume(this.secondOperator);
  }

  resume({ token, user }: Actor): Actor {
    return Object.assign(this.withToken(token), { user });
  }

  withToken(token: string | undefined): LocalClient {
    return new LocalClient(this.context.http.app, token);
  }

  newPhone(): string {
    return `+21892${String(++this.phones).padStart(7, '0')}`;
  }

  /** A new account with a profile, the PIN `PIN` and a balance in dirhams. */
  async citizen({
    balance = 0,
    name = 'سالم علي',
    city = 'tripoli' as CityId,
    verified = false,
  } = {}): Promise<Actor> {
    const { ledger, db } = this.context;
    const actor = await actAsCitizen(this.context, {
      phone: this.newPhone(),
      name,
      city,
      interests: [],
    });
    const toId = actor.user.id;
    if (balance > 0)
      await ledger.post({
        type: 'topup',
        toId,
        amount: balance,
        legs: move(balance, account.bank, account.balance(toId)),
      });
    if (verified)
      await db.updateTable('users').set({ kycStatus: 'verified' }).where('id', '=', toId).execute();
    return actor;
  }

  /** A new operator with only these desks. */
  async operatorOf(...desks: Desk[]): Promise<Actor> {
    const phone = this.newPhone();
    await makeOperator(this.context, phone, desks);
    return actAs(this.context, { phone, name: 'هالة سعيد', city: 'tripoli', interests: [] });
  }

  /** Moves the clock on, and runs whatever has fallen due. */
  async advance(ms: number): Promise<void> {
    this.now = new Date(this.now.getTime() + ms);
    // Everyone goes on using their phone meanwhile, or their sessions would expire.
    await this.context.db.updateTable('sessions').set({ lastSeenAt: this.now }).execute();
    await this.context.tasks.sweepNow();
  }

  socket(actor: LocalClient): Promise<TestSocket> {
    return openSocket(this.origin, actor.token);
  }

  private async start(): Promise<void> {
    this.server = await createServer(this.config, {
      clock: { now: () => this.now },
      ...this.parts,
    });
    this.context = this.server.context;
    this.origin = await this.server.listen();
    this.guest = this.withToken(undefined);
  }
}

/** One world for the whole test file. */
export function sharedWorld(overrides: Partial<Config> = {}, parts: ServerParts = {}): World {
  const world = new World(overrides, parts);
  beforeAll(() => world.open());
  afterAll(() => expectNamedActions(world.context).finally(() => world.close()));
  return world;
}

/** How a call ended: `{code: 'ok'}`, or the refusal's code and details. */
export function outcome(call: Promise<unknown>): Promise<{ code: string } & RefusalDetails> {
  return call.then(
    () => ({ code: 'ok' }),
    (error: unknown) =>
      isRefusal(error) ? { ...error.details, code: error.code } : Promise.reject(error),
  );
}

export async function codeOf(call: Promise<unknown>): Promise<string> {
  return (await outcome(call)).code;
}

/** How many of these calls ended each way, such as `{ok: 10, insufficient_balance: 40}`. */
export async function tally(calls: Promise<unknown>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const { code } of await Promise.all(calls.map(outcome)))
    counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}
