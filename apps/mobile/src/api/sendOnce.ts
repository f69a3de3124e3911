import { randomUUID } from 'expo-crypto';

/** The ids of posts whose reply has not come, by their content. */
const unanswered = new Map<string, string>();

/** Gives a post its `clientId`. Sent again unchanged, it keeps that id and so is posted once. */
export async function sendOnce<Reply>(
  content: unknown,
  send: (clientId: string) => Promise<Reply>,
): Promise<Reply> {
  const key = JSON.stringify(content);
  const clientId = unanswered.get(key) ?? randomUUID();
  unanswered.set(key, clientId);
  const reply = await send(clientId);
  unanswered.delete(key);
  return reply;
}
