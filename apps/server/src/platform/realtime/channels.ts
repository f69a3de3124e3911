import type { Socket } from 'node:net';
import { setImmediate as nextTurn, setTimeout as delay } from 'node:timers/promises';
import { hasDesk } from '@lcs/contracts/rules/desks';
import { chunk } from 'es-toolkit';
import type { WebSocket } from 'ws';
import type { Viewer } from '../http/handler';
import type { Signal } from './bus';

const MAX_BUFFERED_BYTES = 512 * 1024;
/** Sockets written to in one turn of the event loop. A channel with more is a crowd. */
const SOCKETS_A_TURN = 16;
/** A crowd's frames leave together this often, in one write to each socket. */
const CROWD_FLUSH_MS = 250;
/** A crowd that cannot keep up loses the frames past this, and its apps reconnect and refetch. */
const MAX_HELD_FRAMES = 2000;

export interface Listening {
  socket: WebSocket;
  /** The connection under the socket. */
  wire: Socket;
  viewer: Viewer;
}

type FrameSignal = Extract<Signal, { kind: 'frame' }>;
type Frame = FrameSignal & { bytes: Buffer };

function write({ socket, wire, viewer }: Listening, frames: Frame[]): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES || frames.length > MAX_HELD_FRAMES)
    return socket.terminate();
  wire.cork();
  for (const { bytes, except, desks } of frames) {
    if (!except?.includes(viewer.id) && (!desks || hasDesk(viewer.desks, desks)))
      socket.send(bytes, { binary: false });
  }
  wire.uncork();
}

/** Who hears what in this process, and the writing of frames to them. */
export class Channels<Client extends Listening> {
  private readonly listeners = new Map<string, Set<Client>>();
  /** By crowded channel, the frames that wait for its next flush. */
  private readonly held = new Map<string, Frame[]>();

  clientsOf(channel: string): Client[] {
    return [...(this.listeners.get(channel) ?? [])];
  }

  join(client: Client, channel: string): void {
    this.listeners.set(channel, (this.listeners.get(channel) ?? new Set<Client>()).add(client));
  }

  leave(client: Client, channel: string): void {
    const listeners = this.listeners.get(channel);
    listeners?.delete(client);
    if (listeners?.size === 0) this.listeners.delete(channel);
  }

  deliver(signal: FrameSignal): void {
    const listeners = this.listeners.get(signal.channel);
    if (!listeners) return;
    const frame = { ...signal, bytes: Buffer.from(JSON.stringify(signal.frame)) };
    const held = this.held.get(signal.channel);
    if (held) {
      if (held.length <= MAX_HELD_FRAMES) held.push(frame);
    } else if (listeners.size > SOCKETS_A_TURN) void this.serveCrowd(signal.channel, [frame]);
    else for (const client of listeners) write(client, [frame]);
  }

  /** The first frame leaves at once. Those that follow it closely leave in groups. */
  private async serveCrowd(channel: string, held: Frame[]): Promise<void> {
    this.held.set(channel, held);
    while (held.length > 0) {
      const frames = held.splice(0);
      for (const clients of chunk(this.clientsOf(channel), SOCKETS_A_TURN)) {
        const listeners = this.listeners.get(channel);
        for (const client of clients) if (listeners?.has(client)) write(client, frames);
        await nextTurn();
      }
      await delay(CROWD_FLUSH_MS, undefined, { ref: false });
    }
    this.held.delete(channel);
  }
}
