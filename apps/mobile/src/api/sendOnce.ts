import { isRefusal } from '@lcs/contracts/refusal';
import { randomUUID } from 'expo-crypto';
import { savedStore } from '../storage/savedStore';

const FIRST_FAILURE_STATUS = 500;

interface Sending {
  clientId: string;
  attempt: number;
}

/** The drafts that were sent and not answered, so that their posts may be live. */
const useSendings = savedStore<Record<string, Sending | undefined>>('user', 'sendings', {});
const keyOf = (draft: unknown): string => JSON.stringify(draft);

/**
 * Sends a draft under an id that is saved first and kept until a reply accepts it. However often
 * the draft is sent, through restarts too, it makes one post.
 */
export async function sendOnce<Reply>(
  draft: unknown,
  send: (clientId: string, attempt: number) => Promise<Reply>,
): Promise<Reply> {
  const key = keyOf(draft);
  const earlier = useSendings.getState()[key];
  const sending = {
    clientId: earlier?.clientId ?? randomUUID(),
    attempt: (earlier?.attempt ?? 0) + 1,
  };
  useSendings.setState({ [key]: sending });
  // With a full disk the id still holds until the app closes.
  await useSendings.saved().catch(() => undefined);
  try {
    const reply = await send(sending.clientId, sending.attempt);
    forgetSending(draft);
    return reply;
  } catch (error) {
    if (isRefusal(error) && error.status < FIRST_FAILURE_STATUS && !earlier) forgetSending(draft);
    throw error;
  }
}

/** Whatever is sent next under this name is a new post. */
export function forgetSending(draft: unknown): void {
  useSendings.setState({ [keyOf(draft)]: undefined });
}

export function mayBeLive(draft: unknown): boolean {
  return useSendings.getState()[keyOf(draft)] !== undefined;
}
