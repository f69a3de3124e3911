import type { Desk } from '@lcs/contracts/rules/desks';
import { sql, type RawBuilder } from 'kysely';
import { SIGNAL_CHANNEL, type Listener } from '../database/engine';
import { PLAN_ONCE } from '../database/queries';
import type { Db } from '../database/tables';

/** PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more. */
const MAX_PAYLOAD_BYTES = 7900;

/** What server processes tell each other. */
export type Signal =
  | { kind: 'frame'; channel: string; frame: object; except?: string[]; desks?: readonly Desk[] }
  | { kind: 'task'; queue: string }
  | { kind: 'upload'; id: string; says: string }
  | { kind: 'setting'; name: string }
  | { kind: 'unsubscribe'; userId: string; topic: string }
  | { kind: 'user'; userId: string };

type Handler<Kind> = (signal: Extract<Signal, { kind: Kind }>) => void;

function packPayloads(signals: Signal[]): string[] {
  const payloads: string[][] = [];
  let room = 0;
  for (const json of signals.map((signal) => JSON.stringify(signal))) {
    const bytes = Buffer.byteLength(json) + 1;
    if (bytes > room) {
      payloads.push([]);
      room = MAX_PAYLOAD_BYTES;
    }
    payloads.at(-1)?.push(json);
    room -= bytes;
  }
  return payloads.map((parts) => `[${parts.join(',')}]`);
}

/** Fan-out to every server process. A signal sent in a transaction leaves only if that commits. */
export class Bus implements Listener {
  private readonly handlers = new Map<Signal['kind'], ((signal: Signal) => void)[]>();
  private readonly gapHandlers: (() => void)[] = [];

  async send(db: Db, signals: Signal[]): Promise<void> {
    if (signals.length > 0) await sql`${this.statement(signals)} ${PLAN_ONCE}`.execute(db);
  }

  /** The SQL that sends them, to end another statement with and save a round trip. */
  statement(signals: Signal[]): RawBuilder<unknown> {
    return sql`select pg_notify(${SIGNAL_CHANNEL}, payload)
      from unnest(${packPayloads(signals)}::text[]) as payload`;
  }

  on<Kind extends Signal['kind']>(kind: Kind, handler: Handler<Kind>): void {
    this.handlers.set(kind, [
      ...(this.handlers.get(kind) ?? []),
      handler as (signal: Signal) => void,
    ]);
  }

  afterGap(handler: () => void): void {
    this.gapHandlers.push(handler);
  }

  readonly onPayload = (payload: string): void => {
    for (const signal of JSON.parse(payload) as Signal[]) {
      this.handlers.get(signal.kind)?.forEach((handle) => handle(signal));
    }
  };

  readonly onGap = (): void => this.gapHandlers.forEach((handle) => handle());
}
