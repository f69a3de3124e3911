import { randomUUID } from 'node:crypto';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { expect } from 'vitest';
import { DAY, HOUR, refuseIf } from './books';
import { nth, onOneOf, type Operation, type Scene } from './scene';

/** What a bad network does: none of it may move money. */
function keyOperations(scene: Scene): Operation[] {
  const onAnyPayment = (
    weight: number,
    run: (payment: Scene['payments'][number]) => Promise<unknown>,
  ): Operation => onOneOf(scene.payments, () => true, weight, run);

  return [
    onAnyPayment(5, async ({ payer, key, id, send }) => {
      expect((await send(key, payer.pinProof)).id).toBe(id);
      const settled = await payer.actor.call(walletRoutes.settle, { params: { key } });
      expect(settled.transaction?.id).toBe(id);
      scene.reached.add('replay: ok');
    }),
    onAnyPayment(1, ({ payer: { actor, pinProof }, key }) => {
      const body = { to: scene.world.operator.user.phone, amount: 1, pinProof };
      return scene.agree(
        'reuse key',
        () => refuseIf(true, 'key_reused'),
        () => actor.call(walletRoutes.transfer, { key, body }),
      );
    }),
    onAnyPayment(1, async ({ payer, send }) => {
      const key = randomUUID();
      await payer.actor.call(walletRoutes.settle, { params: { key } });
      await scene.agree(
        'arrive late',
        () => refuseIf(true, 'key_void'),
        () => send(key, payer.pinProof),
      );
    }),
  ];
}

/** Repeated keys, freezes and the passing of time. */
export function disturbances(scene: Scene): Operation[] {
  const { books, world, players } = scene;

  const wait: Operation['run'] = ({ pick }) => {
    const { now, nextMidnight } = books;
    const moments = [now + HOUR, nextMidnight - 1, nextMidnight, now + 72 * HOUR, now + 7 * DAY];
    return scene.moveClockTo(nth(moments, pick));
  };

  const freeze: Operation['run'] = ({ one, isWild }) => {
    const player = players.find(({ isFrozen }) => isFrozen) ?? (isWild && nth(players, one));
    if (!player) return undefined;
    player.isFrozen = !player.isFrozen;
    const route = player.isFrozen ? oversightRoutes.freeze : oversightRoutes.unfreeze;
    return world.operator.call(route, { params: player, body: { reason: 'سبب' } });
  };

  return [...keyOperations(scene), { weight: 4, run: wait }, { weight: 6, run: freeze }];
}
