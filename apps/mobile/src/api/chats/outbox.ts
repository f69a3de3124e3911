import { call } from '@lcs/client/call';
import { i18n } from '@lcs/client/language';
import { errorText } from '@lcs/client/translations';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { isRefusal, type Refusal } from '@lcs/contracts/refusal';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { toastFailure } from '../../components/common/toasts';
import { savedStore } from '../../storage/savedStore';
import { forgetUploads } from '../media/upload';
import { uploadKept } from '../posts/photos';
import { addToHistory, refetchHistory, refreshInbox } from './history';
import { isWatching } from './rooms';

const RETRY_SEC = 5;
const TOO_MANY_REQUESTS = 429;

export interface QueuedMessage {
  /** The server stores one message for it, however often it is sent. */
  clientId: string;
  roomId: string;
  text: string;
  /** A kept photo's name, or any local address. */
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

/** True for a failure that says nothing against the message, and that waiting may cure. */
function isPassing(error: unknown): error is Refusal {
  return isRefusal(error) && error.status >= TOO_MANY_REQUESTS;
}

function refuse({ clientId, roomId }: QueuedMessage, error: unknown): void {
  const failure = errorText(error);
  amend(clientId, { failure });
  if (!isWatching(roomId) && !isRefusal(error, 'signed_out'))
    toastFailure(i18n.t('chats.notSent', { reason: failure }), { id: roomId });
}

async function deliver(message: QueuedMessage): Promise<void> {
  const { clientId, roomId, text, photoUri, mediaId } = message;
  if (photoUri && !mediaId) return amend(clientId, { mediaId: await uploadKept('chat', photoUri) });
  const body = { clientId, text, mediaId };
  addToHistory(await call(chatRoutes.send, { params: { id: roomId }, body }));
  discardMessage(clientId);
}

const flushingRooms = new Set<string>();
const retries = new Map<string, ReturnType<typeof setTimeout>>();

/** Sends one message at a time, so that they arrive in the order they were written. */
async function flushRoom(roomId: string): Promise<void> {
  if (flushingRooms.has(roomId)) return;
  flushingRooms.add(roomId);
  clearTimeout(retries.get(roomId));
  const next = (): QueuedMessage | undefined =>
    useOutbox.getState().queue.find((each) => each.roomId === roomId && !each.failure);
  for (let message = next(); message && onlineManager.isOnline(); message = next()) {
    try {
      await deliver(message);
    } catch (error) {
      if (isPassing(error)) {
        const waitMs = Number(error.details.retryAfterSec ?? RETRY_SEC) * SECOND_MS;
        retries.set(
          roomId,
          setTimeout(() => void flushRoom(roomId), waitMs),
        );
        break;
      }
      refuse(message, error);
    }
  }
  flushingRooms.delete(roomId);
}

/** Each room goes by itself, so that a slow photo in one holds up no other. */
export async function flushOutbox(): Promise<void> {
  await Promise.all(useOutbox.getState().queue.map(({ roomId }) => flushRoom(roomId)));
}

export function queueMessage(content: Pick<QueuedMessage, 'roomId' | 'text' | 'photoUri'>): void {
  const message = { ...content, clientId: randomUUID(), createdAt: new Date().toISOString() };
  useOutbox.setState(({ queue }) => ({ queue: [...queue, message] }));
  void flushRoom(content.roomId);
}

/** Its photo goes up again, since the server keeps an unsent one only for a while. */
export function retryMessage(clientId: string): void {
  forgetUploads();
  amend(clientId, { failure: undefined, mediaId: undefined });
  void flushOutbox();
}

export async function takeBack(roomId: string, id: string, clientId: string): Promise<void> {
  // Its reply may have been lost, and it must not be sent again.
  discardMessage(clientId);
  await call(chatRoutes.takeBack, { params: { id } }).finally(() => {
    void refetchHistory(roomId);
    refreshInbox();
  });
}
