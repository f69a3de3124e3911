import { accountCareRoutes } from '@lcs/contracts/api/accountCare';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { userFileRoutes } from '@lcs/contracts/api/userFile';
import type { Actor } from '../../demo/cast';
import type { World } from '../world';

/** The part of the privacy story in which staff look her up, write about her and propose a new name. */
export async function beLookedInto({ operator }: World, her: Actor, name: string): Promise<void> {
  for (const q of [name, her.user.phone ?? ''])
    await operator.call(oversightRoutes.users, { query: { q } });
  await operator.call(userFileRoutes.addNote, { params: her.user, body: { text: name } });
  await operator.call(accountCareRoutes.correctName, {
    params: her.user,
    body: { name: `${name} Salem`, reason: name },
  });
}
