import { paymentRequestRoutes } from '@lcs/contracts/api/paymentRequests';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY, LYD, refuseIf } from './books';
import { returnOperations, type Transfer } from './returns';
import { onOneOf, type Operation, type Scene } from './scene';

type Request = Pick<Transfer, 'id' | 'from' | 'to' | 'amount'> & {
  isPending: boolean;
  expiresAt: number;
};

function requestOperations(scene: Scene, transfers: Transfer[]): Operation[] {
  const { books } = scene;
  const requests: Request[] = [];
  const isOpen = (request: Request): boolean => request.isPending && request.expiresAt > books.now;

  const ask: Operation['run'] = async (dice) => {
    const [from, to] = scene.pair(dice);
    const amount = scene.amountFor(from, dice);
    const isWaiting = requests.some((old) => isOpen(old) && old.from === from && old.to === to);
    const reply = await scene.agree(
      'ask',
      () => {
        refuseIf(from === to || amount > 50_000 * LYD, 'invalid');
        refuseIf(isWaiting, 'request_waiting');
      },
      () =>
        to.actor.call(paymentRequestRoutes.create, { body: { to: from.actor.user.phone, amount } }),
    );
    const expiresAt = books.now + 7 * DAY;
    if (reply) requests.push({ id: reply.id, from, to, amount, isPending: true, expiresAt });
  };

  return [
    { weight: 4, run: ask },
    onOneOf(requests, isOpen, 4, async (request) => {
      const { from, to, amount } = request;
      const id = await scene.pay(
        'pay request',
        from,
        () => {
          refuseIf(!isOpen(request), 'request_closed');
          books.spend(from, amount);
          books.move(from, to, amount, 'transfer');
          request.isPending = false;
        },
        (key, pinProof) =>
          from.actor.call(paymentRequestRoutes.pay, { key, params: request, body: { pinProof } }),
      );
      if (id)
        transfers.push({ id, from, to, amount, left: amount, at: books.now, isAskedFor: true });
    }),
    onOneOf(requests, isOpen, 2, (request, { coin }) =>
      scene.agree(
        coin ? 'decline request' : 'cancel request',
        () => {
          refuseIf(!isOpen(request), 'request_closed');
          request.isPending = false;
        },
        () =>
          coin
            ? request.from.actor.call(paymentRequestRoutes.decline, { params: request })
            : request.to.actor.call(paymentRequestRoutes.cancel, { params: request }),
      ),
    ),
  ];
}

/** Transfers, payment requests and mistaken transfers. */
export function transferOperations(scene: Scene): Operation[] {
  const { books } = scene;
  const transfers: Transfer[] = [];

  const transfer: Operation['run'] = async (dice) => {
    const [from, to] = scene.pair(dice);
    const amount = scene.amountFor(from, dice);
    const address = dice.coin ? to.actor.user.phone : to.actor.user.walletNumber;
    const id = await scene.pay(
      'transfer',
      from,
      () => {
        refuseIf(from === to, 'invalid');
        books.spend(from, amount);
        books.move(from, to, amount, 'transfer');
      },
      (key, pinProof) =>
        from.actor.call(walletRoutes.transfer, { key, body: { to: address, amount, pinProof } }),
    );
    if (id)
      transfers.push({ id, from, to, amount, left: amount, at: books.now, isAskedFor: false });
  };

  return [
    { weight: 9, run: transfer },
    ...requestOperations(scene, transfers),
    ...returnOperations(scene, transfers),
  ];
}
