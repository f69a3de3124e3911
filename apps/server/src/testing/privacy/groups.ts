import { activityRoutes } from '@lcs/contracts/api/activities';
import type { Actor } from '../../demo/cast';

/** She goes to an event of one group of his, and he removes her from another. */
export async function joinHisGroups(her: Actor, friend: Actor, startsAt: string): Promise<void> {
  async function join(name: string): Promise<{ id: string }> {
    const params = await friend.call(activityRoutes.createGroup, {
      body: { name, interest: 'arts', city: 'tripoli' },
    });
    return her.call(activityRoutes.join, { params });
  }
  const event = await friend.call(activityRoutes.createEvent, {
    params: await join('الرسم'),
    body: { title: 'معرض', place: 'السرايا', startsAt },
  });
  await her.call(activityRoutes.joinEvent, { params: event });
  const { id } = await join('الخط');
  await friend.call(activityRoutes.removeMember, { params: { id, userId: her.user.id } });
}
