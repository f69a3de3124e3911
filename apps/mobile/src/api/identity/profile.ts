import { call } from '@lcs/client/call';
import { keyOf, queryClient } from '@lcs/client/queries';
import { accountRoutes } from '@lcs/contracts/api/accounts';
import type { InputOf } from '@lcs/contracts/route';
import { rememberUser } from '../../context/session';

export async function saveProfile(
  body: InputOf<typeof accountRoutes.updateMe>['body'],
): Promise<void> {
  const user = await call(accountRoutes.updateMe, { body });
  // A read that began before the save must not bring the old profile back.
  await queryClient.cancelQueries({ queryKey: keyOf(accountRoutes.me) });
  queryClient.setQueryData(keyOf(accountRoutes.me), user);
  rememberUser(user);
}
