import { call } from '@lcs/client/call';
import { errorText } from '@lcs/client/translations';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { systemRoutes } from '@lcs/contracts/api/system';
import { isRefusal } from '@lcs/contracts/refusal';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { savedStore } from '../../storage/savedStore';
import { uploadFile } from '../media/upload';
import { addToHistory } from './history';

const RETRY_SEC = 5;
const TOO_MANY_REQUESTS = 429;

export interface QueuedMessage {
  /** The server stores one message for it, however often it is sent. */
  clientId: string;
  roomId: string;
  text: string;
  photoUri?: string;
  mediaId?: string;
  createdAt: string;
  /** Why it was refused. It then waits for its writer, and holds up nothing. */
  failure?: string;
}

export const useOutbox = savedStore<{ queue: QueuedMessage[] }>('user', 'outbox', { queue: [] });

function amend(clientId: string, change: Partial<QueuedMessage>): void {
  useOutbox.setState(({ queue }) => ({
    queue: queue.map((each) => (each.clientId === clientId ? { ...each, ...change } : each)),
  }));
}

export function discardMessage(clientId: string): void {
  useOutbox.setState(({ queue }) => ({
    queue: queue.filter((each) => each.clientId !== clientId),
  }));
}

async function deliver({
  clientId,
  roomId,
  text,
  photoUri,
  mediaId,
}: QueuedMessage): Promise<void> {
  if (!photoUri || mediaId) {
    const body = { clientId, text, mediaId };
    addToHistory(await call(chatRoutes.send, { params: { id: roomId }, body }));
    return discardMessage(clientId);
  }
  try {
    amend(clientId, { mediaId: await uploadFile('chat', photoUri) });
  } catch (error) {
    // A photo that the phone has lost looks like a dead network, and must not block the queue.
    await call(systemRoutes.health);
    amend(clientId, { failure: errorText(error) });
  }
}

let isFlushing = false;
let retry: ReturnType<typeof setTimeout> | undefined;

/** Sends the queue one message at a time, so that they arrive in the order they were written. */
export async function flushOutbox(): Promise<void> {
  if (isFlushing) return;
  isFlushing = true;
  clearTimeout(retry);
  const next = (): QueuedMessage | undefined =>
    useOutbox.getState().queue.find(({ failure }) => !failure);
  for (let message = next(); message && onlineManager.isOnline(); message = next()) {
    try {
      await deliver(message);
    } catch (error) {
      if (isRefusal(error) && error.status >= TOO_MANY_REQUESTS) {
        const waitSec = Number(error.details.retryAfterSec ?? RETRY_SEC);
        retry = setTimeout(() => void flushOutbox(), waitSec * SECOND_MS);
        break;
      }
      amend(message.clientId, { failure: errorText(error) });
    }
  }
  isFlushing = false;
}

export function queueMessage(content: Pick<QueuedMessage, 'roomId' | 'text' | 'photoUri'>): void {
  const message = { ...content, clientId: randomUUID(), createdAt: new Date().toISOString() };
  useOutbox.setState(({ queue }) => ({ queue: [...queue, message] }));
  void flushOutbox();
}

export function retryMessage(clientId: string): void {
  amend(clientId, { failure: undefined });
  void flushOutbox();
}
