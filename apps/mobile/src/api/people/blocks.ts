import { call } from '@lcs/client/call';
import { personName } from '@lcs/client/format';
import { i18n } from '@lcs/client/language';
import { refresh, usePages, type ItemOf, type PagedQuery } from '@lcs/client/queries';
import { peopleRoutes } from '@lcs/contracts/api/people';
import type { Person } from '@lcs/contracts/fields';
import { toast } from 'sonner-native';
import { confirm } from '../../components/common/confirm';
import { toastError } from '../../components/common/toasts';
import { dropVideos } from '../videos/cache';

async function changeBlock(change: 'block' | 'unblock', person: Person): Promise<boolean> {
  const name = personName(person);
  const agreed = await confirm({
    title: i18n.t(`people.${change}.question`, { name }),
    message: i18n.t(`people.${change}.effect`),
    action: i18n.t(`people.${change}.action`),
    danger: change === 'block',
  });
  if (!agreed) return false;
  try {
    await call(peopleRoutes[change], { params: { id: person.id } });
  } catch (error) {
    toastError(error);
    return false;
  }
  toast.success(i18n.t(`people.${change}.done`, { name }));
  if (change === 'block') dropVideos(({ authorId }) => authorId === person.id);
  // Any list may hold something of theirs.
  void refresh('/');
  return true;
}

/** Asks first, and shows its own failure. True once the person is blocked. */
export function blockPerson(person: Person): Promise<boolean> {
  return changeBlock('block', person);
}

export function unblockPerson(person: Person): Promise<boolean> {
  return changeBlock('unblock', person);
}

export function useBlockedPeople(): PagedQuery<ItemOf<typeof peopleRoutes.blocked>> {
  return usePages(peopleRoutes.blocked);
}
