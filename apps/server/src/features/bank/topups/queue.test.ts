import { COUNTED_AT_ONCE } from '@lcs/contracts/api/staff';
import { topUpRoutes } from '@lcs/contracts/api/topups';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { newId } from '../../../platform/ids';
import { sharedWorld } from '../../../testing/world';

const world = sharedWorld();
const amount = 5000;

it('counts a short list at once, and a long one when asked', async () => {
  const userId = (await world.citizen()).user.id;
  const { db, clock } = world.context;
  const add = (count) =>
    db
      .insertInto('topups')
      .values(
        range(count).map(() => ({
          id: newId(),
          ref: newId(),
          userId,
          amount,
          status: 'pending',
          createdAt: clock.now(),
        })),
      )
      .execute();
  const figures = async (query = {}) => {
    const { total, totalAmount, isUncounted } = await world.operator.call(topUpRoutes.queue, {
      query,
    });
    return { total, totalAmount, isUncounted };
  };

  await add(COUNTED_AT_ONCE);
  expect(await figures()).toEqual({
    total: COUNTED_AT_ONCE,
    totalAmount: COUNTED_AT_ONCE * amount,
  });
  await add(50);
  expect(await figures()).toEqual({ isUncounted: true });
  const total = COUNTED_AT_ONCE + 50;
  expect(await figures({ count: 'all' })).toEqual({ total, totalAmount: total * amount });
});
