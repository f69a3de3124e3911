import { call, type InputArgs } from '@lcs/client/call';
import { isRefusal } from '@lcs/contracts/refusal';
import type { ReplyOf, Route } from '@lcs/contracts/route';
import { randomUUID } from 'expo-crypto';
import type { z } from 'zod';
import { savedStore } from '../../storage/savedStore';

/** By path, the attempts whose fate is not known. They outlast a restart. */
const useInDoubt = savedStore<Record<string, string | undefined>>('user', 'attempts', {});

/**
 * For an action that spends a code or changes the PIN. After a lost reply the next try carries the
 * same id, so the server answers with what happened, not "wrong code" or "wrong PIN".
 */
export async function callOnce<R extends Route & { body: z.ZodType<{ attemptId?: string }> }>(
  route: R,
  body: z.input<R['body']> & object,
): Promise<ReplyOf<R>> {
  const attemptId = useInDoubt.getState()[route.path] ?? randomUUID();
  const settle = (): void => useInDoubt.setState({ [route.path]: undefined });
  useInDoubt.setState({ [route.path]: attemptId });
  try {
    const input: unknown = { body: { ...body, attemptId } };
    const reply = await call(route, ...([input] as InputArgs<R, object>));
    settle();
    return reply;
  } catch (error) {
    // Any other refusal left nothing on the server, or came before it had looked.
    if (isRefusal(error, 'already_done')) settle();
    throw error;
  }
}
