import {
  clientFrame,
  SOCKET_SIGNED_OUT,
  socketPong,
  socketReady,
  topicHeard,
  type ServerEvent,
} from '@lcs/contracts/route';
import type { Logger } from 'pino';
import type { RawData, WebSocket } from 'ws';
import type { Viewer } from '../http/handler';
import { inLane } from '../lanes';
import type { Bus } from './bus';
import { Channels, type Listening } from './channels';
import { STAFF_CHANNEL, userChannel } from './frames';

const MAX_CHANNELS_PER_SOCKET = 24;
const MAX_FRAMES_PER_SWEEP = 120;
const MAX_SOCKETS_PER_SESSION = 8;
const CLOSING_MS = 1000;
const SWEEP_MS = 60_000;
const SERVICE_RESTART = 1012;

/** Says whether a viewer may hear `kind` or `kind:id`. The id is whatever the client sent. */
type TopicGuard = (viewer: Viewer, id: string) => Promise<boolean> | boolean;

interface Client extends Listening {
  /** Looks the session up again. */
  recheck: () => Promise<Viewer | undefined>;
  channels: Set<string>;
  framesSinceSweep: number;
  isAlive: boolean;
}

function answer(socket: WebSocket, { name }: ServerEvent, data: object = {}): void {
  socket.send(JSON.stringify({ event: name, data }));
}

/** This process's sockets, grouped by the channels they hear. */
export class Hub {
  /** Every event that the server sends, for the API reference. */
  readonly events: ServerEvent[] = [socketReady, socketPong, topicHeard];
  private readonly clients = new Set<Client>();
  private readonly channels = new Channels<Client>();
  private readonly guards = new Map<string, TopicGuard>();
  private readonly sweeper = setInterval(() => this.sweep(), SWEEP_MS).unref();

  constructor(
    bus: Bus,
    private readonly log: Logger,
  ) {
    bus.on('frame', (signal) => this.channels.deliver(signal));
    bus.on('user', ({ userId }) => this.recheck(userId));
    bus.on('unsubscribe', ({ userId, topic }) =>
      this.channels.clientsOf(userChannel(userId)).forEach((client) => this.leave(client, topic)),
    );
    // Clients refetch on reconnect, which covers whatever this process did not hear.
    bus.afterGap(() => this.clients.forEach(({ socket }) => socket.close(SERVICE_RESTART)));
  }

  /** Whether this process has a socket of that user's. */
  reaches(userId: string): boolean {
    return this.channels.clientsOf(userChannel(userId)).length > 0;
  }

  describe(...events: ServerEvent[]): void {
    this.events.push(...events);
  }

  allowTopic(kind: string, guard: TopicGuard): void {
    this.guards.set(kind, guard);
  }

  accept(link: Omit<Listening, 'viewer'>, viewer: Viewer, recheck: Client['recheck']): void {
    const { socket } = link;
    // The oldest give way, since they are most often links that a phone lost.
    this.channels
      .clientsOf(userChannel(viewer.id))
      .filter((other) => other.viewer.sessionId === viewer.sessionId)
      .slice(0, 1 - MAX_SOCKETS_PER_SESSION)
      .forEach((other) => other.socket.terminate());
    const client: Client = {
      ...link,
      viewer,
      recheck,
      channels: new Set(),
      framesSinceSweep: 0,
      isAlive: true,
    };
    this.clients.add(client);
    this.join(client, userChannel(viewer.id));
    if (viewer.desks.length > 0) this.join(client, STAFF_CHANNEL);

    // One frame at a time, so that an unsubscribe cannot overtake its subscribe.
    let turn = Promise.resolve();
    socket.on('message', (data) => {
      if (++client.framesSinceSweep > MAX_FRAMES_PER_SWEEP) return socket.terminate();
      turn = turn
        .then(() => inLane('request', () => this.read(client, data)))
        .catch((err: unknown) => this.log.debug({ err }, 'A socket frame was ignored'));
    });
    socket.on('pong', () => (client.isAlive = true));
    socket.on('close', () => {
      client.channels.forEach((channel) => this.leave(client, channel));
      this.clients.delete(client);
    });
    answer(socket, socketReady);
  }

  stop(): void {
    clearInterval(this.sweeper);
    for (const { socket } of this.clients) socket.close(SERVICE_RESTART);
    // A socket that does not answer the goodbye would hold the stop up for half a minute.
    setTimeout(() => this.clients.forEach(({ socket }) => socket.terminate()), CLOSING_MS).unref();
  }

  private async read(client: Client, data: RawData): Promise<void> {
    const frame = clientFrame.parse(JSON.parse(data.toString()));
    if (frame.event === 'ping') return answer(client.socket, socketPong);
    const { topic } = frame.data;
    const [kind = '', id = ''] = topic.split(':');
    const guard = this.guards.get(kind);
    if (!guard) return;
    if (frame.event === 'unsubscribe') return this.leave(client, topic);
    if (client.channels.size >= MAX_CHANNELS_PER_SOCKET || !(await guard(client.viewer, id)))
      return;
    if (!this.clients.has(client)) return;
    this.join(client, topic);
    answer(client.socket, topicHeard, { topic });
  }

  private recheck(userId: string): void {
    this.channels.clientsOf(userChannel(userId)).forEach(({ socket, viewer, recheck }) => {
      recheck().then(
        (current) => {
          if (!current) socket.close(SOCKET_SIGNED_OUT);
          else if (current.desks.join() !== viewer.desks.join()) socket.close(SERVICE_RESTART);
        },
        () => socket.close(SERVICE_RESTART),
      );
    });
  }

  private sweep(): void {
    for (const client of this.clients) {
      // An operator's shift ends by the clock, with no signal.
      if (client.viewer.desks.length > 0) this.recheck(client.viewer.id);
      if (client.isAlive) client.socket.ping();
      else client.socket.terminate();
      client.isAlive = false;
      client.framesSinceSweep = 0;
    }
  }

  private join(client: Client, channel: string): void {
    client.channels.add(channel);
    this.channels.join(client, channel);
  }

  private leave(client: Client, channel: string): void {
    client.channels.delete(channel);
    this.channels.leave(client, channel);
  }
}
