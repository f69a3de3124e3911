import { randomUUID } from 'node:crypto';
import { giftRoutes, type Gift } from '@lcs/contracts/api/gifts';
import { topUpRoutes } from '@lcs/contracts/api/topups';
import { LYD, refuseIf } from './books';
import { nth, onOneOf, type Operation, type Player, type Scene } from './scene';

const TOP_UPS = [35_500, 900 * LYD, 6_000 * LYD, 14_000 * LYD, 20_000 * LYD, 90_000 * LYD];

interface TopUp {
  id: string;
  owner: Player;
  amount: number;
  isWaiting: boolean;
}

export function topUpOperations(scene: Scene): Operation[] {
  const { books, world } = scene;
  const topUps: TopUp[] = [];

  function credit(topUp: TopUp): void {
    const { owner, amount } = topUp;
    books.change(owner, amount, 'topup');
    books.platform.bank -= amount;
    books.enteredToday += amount;
    owner.toppedUpToday += amount;
    topUp.isWaiting = false;
  }

  const deposit: Operation['run'] = async ({ one, pick, isWild }) => {
    const [owner, amount] = [nth(scene.players, one), nth(TOP_UPS, pick)];
    // What was announced is not what arrives.
    const asked = isWild ? amount - 1 : amount + LYD;
    const { id } = await owner.actor.call(topUpRoutes.request, { body: { amount: asked } });
    const isWaiting =
      amount > asked ||
      owner.toppedUpToday + amount > 20_000 * LYD ||
      books.enteredToday + amount > 100_000 * LYD;
    const topUp = { id, owner, amount, isWaiting };
    topUps.push(topUp);
    const body = { amount, bankRef: randomUUID() };
    await scene.agree(
      isWaiting ? 'large top-up' : 'top-up',
      () => isWaiting || credit(topUp),
      () => world.operator.call(topUpRoutes.credit, { params: topUp, body }),
    );
  };

  const isWaiting = (topUp: TopUp): boolean => topUp.isWaiting;
  return [
    { weight: 6, run: deposit },
    onOneOf(topUps, isWaiting, 2, (topUp, { other }) => {
      const operator = other % 4 === 0 ? world.operator : world.secondOperator;
      return scene.agree(
        'approve top-up',
        () => {
          refuseIf(!topUp.isWaiting, 'conflict');
          refuseIf(operator === world.operator, 'own_case');
          credit(topUp);
        },
        () => operator.call(topUpRoutes.approve, { params: topUp, body: {} }),
      );
    }),
  ];
}

export function giftOperation(scene: Scene, catalogue: Gift[]): Operation {
  const { books } = scene;
  return {
    weight: 7,
    run(dice) {
      const [from, to] = scene.pair(dice);
      const { id: giftId, price: each, cashRate } = nth(catalogue, dice.pick);
      const quantity = dice.coin ? 1 : 10;
      const price = each * quantity;
      const earned = Math.floor((each * Math.round(cashRate * 100)) / 100) * quantity;
      const body = { giftId, quantity, toId: to.id, context: 'profile' };
      return scene.pay(
        earned > 0 ? 'cashable gift' : 'plain gift',
        from,
        () => {
          refuseIf(from === to, 'invalid');
          books.spend(from, price);
          books.change(from, -price, 'gift', { other: to });
          if (earned > 0) books.change(to, earned, 'gift', { source: 'giftBalance', other: from });
          books.platform.revenue += price - earned;
        },
        (key, pinProof) => from.actor.call(giftRoutes.send, { key, body: { ...body, pinProof } }),
      );
    },
  };
}
