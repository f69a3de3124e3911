import {
  SOCKET_PROTOCOL,
  SOCKET_SIGNED_OUT,
  type ClientFrame,
  type ServerEvent,
} from '@lcs/contracts/route';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { z } from 'zod';
import { connection } from './connection';
import { queryClient } from './queries';

// The platform's own WebSocket: partysocket needs a global MessageEvent, which phones lack.

const FIRST_RETRY_MS = 8000;
const LONGEST_RETRY_MS = 30_000;
/** A link that a mobile network drops in silence is noticed within two of these. */
const HEARTBEAT_MS = 20_000;
/** Longer than a live link is ever quiet: the phone was asleep, and its link is probably gone. */
const ASLEEP_MS = 1.5 * HEARTBEAT_MS;

type Listener = (data: never) => void;

const listeners = new Map<string, Set<Listener>>();
const topicUsers = new Map<string, number>();
let send: ((frame: ClientFrame) => void) | undefined;

function listen(event: string, listener: Listener): () => void {
  const set = listeners.get(event) ?? new Set();
  listeners.set(event, set.add(listener));
  return () => void set.delete(listener);
}

/** Not a frame: this module's own word that the link came up or went down. */
const LINK_CHANGED = 'link changed';

function setSender(next: typeof send): void {
  send = next;
  listeners.get(LINK_CHANGED)?.forEach((listener) => listener(undefined as never));
}

const watchLink = (onChange: () => void): (() => void) => listen(LINK_CHANGED, onChange);

/** Whether events are arriving: true from the server's greeting until the link drops. */
export function useIsLive(): boolean {
  return useSyncExternalStore(watchLink, () => send !== undefined);
}

export function onEvent<Data extends z.ZodType>(
  event: ServerEvent<Data>,
  listener: (data: z.output<Data>) => void,
): () => void {
  return listen(event.name, listener);
}

/** Fires on every connect and reconnect: the moment to send what was queued. */
export function onConnected(listener: () => void): () => void {
  return listen('ready', listener);
}

/** Keeps the one socket open, with backoff, until the returned function is called. */
export function keepSocketOpen(token: string): () => void {
  let failures = 0;
  let lastSignAt = 0;
  let hangUp: (() => void) | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    clearTimeout(retry);
    hangUp?.();
    lastSignAt = Date.now();
    const socket = new WebSocket(`${connection.origin.replace(/^http/, 'ws')}/ws`, [
      SOCKET_PROTOCOL,
      token,
    ]);
    let hasHeard = false;
    const heartbeat = setInterval(() => {
      if (!hasHeard) return reconnectLater();
      hasHeard = false;
      send?.({ event: 'ping' });
    }, HEARTBEAT_MS);

    hangUp = () => {
      clearInterval(heartbeat);
      socket.onmessage = socket.onclose = null;
      hangUp = undefined;
      setSender(undefined);
      // Android cannot close a socket that is still opening.
      socket.onopen = () => socket.close();
      socket.close();
    };
    socket.onclose = ({ code }) =>
      code === SOCKET_SIGNED_OUT ? connection.onSignedOut() : reconnectLater();
    socket.onmessage = (message) => {
      hasHeard = true;
      lastSignAt = Date.now();
      const { event, data } = JSON.parse(String(message.data)) as { event: string; data: never };
      if (event === 'ready') catchUp(socket);
      listeners.get(event)?.forEach((listener) => listener(data));
    };
  }

  function catchUp(socket: WebSocket): void {
    failures = 0;
    setSender((frame) => socket.send(JSON.stringify(frame)));
    for (const topic of topicUsers.keys()) send?.({ event: 'subscribe', data: { topic } });
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }

  function reconnectLater(): void {
    hangUp?.();
    const wait = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
    // The jitter keeps every phone from returning at once after a server restart.
    retry = setTimeout(connect, wait * (0.1 + 0.9 * Math.random()));
  }

  const stopWatching = [
    focusManager.subscribe((isFocused) => {
      if (isFocused && (!hangUp || Date.now() - lastSignAt > ASLEEP_MS)) connect();
    }),
    onlineManager.subscribe((isOnline) => isOnline && connect()),
  ];
  connect();

  return () => {
    stopWatching.forEach((stop) => stop());
    clearTimeout(retry);
    hangUp?.();
  };
}

export function useServerEvent<Data extends z.ZodType>(
  event: ServerEvent<Data>,
  listener: (data: z.output<Data>) => void,
): void {
  const handle = useEffectEvent(listener);
  useEffect(() => onEvent(event, (data) => handle(data)), [event]);
}

/** Hears a topic's events while mounted. The server decides who may. */
export function useTopic(topic: string | undefined): void {
  useEffect(() => {
    if (!topic) return undefined;
    topicUsers.set(topic, (topicUsers.get(topic) ?? 0) + 1);
    send?.({ event: 'subscribe', data: { topic } });
    return () => {
      const others = (topicUsers.get(topic) ?? 1) - 1;
      if (others > 0) return void topicUsers.set(topic, others);
      topicUsers.delete(topic);
      send?.({ event: 'unsubscribe', data: { topic } });
    };
  }, [topic]);
}
