import { call } from '@lcs/client/call';
import { keyOf, queryClient } from '@lcs/client/queries';
import { identityRoutes } from '@lcs/contracts/api/identity';
import type { InputOf } from '@lcs/contracts/route';
import { rememberUser } from '../../context/session';

export async function saveProfile(
  body: InputOf<typeof identityRoutes.updateMe>['body'],
): Promise<void> {
  const user = await call(identityRoutes.updateMe, { body });
  // A read that began before the save must not bring the old profile back.
  await queryClient.cancelQueries({ queryKey: keyOf(identityRoutes.me) });
  queryClient.setQueryData(keyOf(identityRoutes.me), user);
  rememberUser(user);
}
