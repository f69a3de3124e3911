import { call } from '@lcs/client/call';
import { refresh } from '@lcs/client/queries';
import { isRefusal } from '@lcs/contracts/refusal';
import type { Route } from '@lcs/contracts/route';

/** Deletes a post. One that is already gone, as after a lost reply, counts as deleted. */
export async function withdraw(
  route: Pick<Route, 'summary' | 'reply'> & { method: 'DELETE'; path: `${string}/:id` },
  id: string,
  ...outdates: string[]
): Promise<void> {
  try {
    await call(route, { params: { id } } as never);
  } catch (error) {
    if (!isRefusal(error, 'not_found')) throw error;
  } finally {
    void refresh(...outdates);
  }
}
