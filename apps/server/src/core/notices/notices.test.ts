import { noticeRoutes } from '@lcs/contracts/api/notices';
import { expect, it } from 'vitest';
import { send } from '../../testing/payments';
import { sharedWorld } from '../../testing/world';

const world = sharedWorld();
const unreadOf = async (actor) => (await actor.call(noticeRoutes.unread)).count;

it("marks only the caller's notices as read, and only up to the one named", async () => {
  const sender = await world.citizen({ balance: 10 });
  const [reader, other] = [await world.citizen(), await world.citizen()];
  for (const to of [other, reader, reader]) await send(sender, to, 1);
  const [, older] = (await reader.call(noticeRoutes.list)).items;
  await reader.call(noticeRoutes.markRead, { body: { upTo: older.id } });
  expect([await unreadOf(reader), await unreadOf(other)]).toEqual([1, 1]);
});
