import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

export interface TestSocket {
  /** The data of each frame of this event so far. */
  received(event: string): unknown[];
  subscribe(topic: string): void;
  closed: Promise<number>;
}

export async function openSocket(origin: string, token: string | undefined): Promise<TestSocket> {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/ws`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const frames: { event: string; data: unknown }[] = [];
  const received = (event: string): unknown[] =>
    frames.filter((frame) => frame.event === event).map(({ data }) => data);
  socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await new Promise((resolve, reject) => socket.on('open', resolve).on('error', reject));
  onTestFinished(() => socket.terminate());
  await expect.poll(() => received('ready')).toHaveLength(1);
  return {
    received,
    closed,
    subscribe: (topic) => socket.send(JSON.stringify({ event: 'subscribe', data: { topic } })),
  };
}
