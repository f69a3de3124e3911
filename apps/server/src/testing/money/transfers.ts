import { mistakeRoutes, type Mistake } from '@lcs/contracts/api/mistakes';
import { paymentRequestRoutes } from '@lcs/contracts/api/paymentRequests';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import type { Actor } from '../../demo/cast';
import { DAY, HOUR, refuseIf } from './books';
import { onOneOf, type Operation, type Player, type Scene } from './scene';

interface Transfer {
  id: string;
  from: Player;
  to: Player;
  amount: number;
}

type Request = Transfer & { isPending: boolean; expiresAt: number };

interface Report {
  id: string;
  transfer: Transfer;
  status: Mistake['status'];
  objectUntil: number;
  approvedBy?: Actor;
}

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
        refuseIf(from === to, 'invalid');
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
      if (id) transfers.push({ id, from, to, amount });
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

function mistakeOperations(scene: Scene, transfers: Transfer[]): Operation[] {
  const { books, world } = scene;
  const reports: Report[] = [];
  const isUnreported = (transfer: Transfer): boolean =>
    !reports.some((report) => report.transfer === transfer);
  const isUndecided = ({ status }: Report): boolean =>
    ['open', 'contested', 'awaiting_approval'].includes(status);

  function sendBack(report: Report, status: 'returned' | 'reversed'): void {
    const { from, to, amount } = report.transfer;
    const short = status === 'returned' ? 'insufficient_balance' : 'recipient_cannot_cover';
    refuseIf(to.balance < amount, short);
    books.move(to, from, amount, 'reversal');
    report.status = status;
  }

  function reverse(report: Report, operator: Actor): void {
    refuseIf(!isUndecided(report), 'conflict');
    refuseIf(report.status === 'open' && books.now < report.objectUntil, 'recipient_may_object');
    refuseIf(report.approvedBy === operator, 'own_case');
    if (report.status !== 'contested') return sendBack(report, 'reversed');
    Object.assign(report, { status: 'awaiting_approval', approvedBy: operator });
  }

  return [
    onOneOf(transfers, isUnreported, 4, async (transfer) => {
      const body = { kind: 'wrong_person' } as const;
      const reply = await scene.agree(
        'report mistake',
        () => refuseIf(!isUnreported(transfer), 'transfer_reported'),
        () => transfer.from.actor.call(mistakeRoutes.report, { params: transfer, body }),
      );
      const objectUntil = books.now + 72 * HOUR;
      if (reply) reports.push({ id: reply.id, transfer, status: 'open', objectUntil });
    }),
    onOneOf(reports, isUndecided, 2, (report) => {
      const { id, to } = report.transfer;
      return scene.pay(
        'return mistake',
        to,
        () => {
          refuseIf(!isUndecided(report), 'conflict');
          sendBack(report, 'returned');
        },
        (key, pinProof) =>
          to.actor.call(mistakeRoutes.giveBack, { key, params: { id }, body: { pinProof } }),
      );
    }),
    onOneOf(reports, isUndecided, 3, (report) => {
      const { id, to } = report.transfer;
      return scene.agree(
        'object',
        () => {
          refuseIf(report.status !== 'open', 'conflict');
          refuseIf(books.now >= report.objectUntil, 'objection_late');
          report.status = 'contested';
        },
        () => to.actor.call(mistakeRoutes.object, { params: { id }, body: { reason: 'حقي' } }),
      );
    }),
    onOneOf(reports, isUndecided, 6, (report, { coin }) => {
      const operator = coin ? world.operator : world.secondOperator;
      return scene.agree(
        `reverse ${report.status} mistake`,
        () => reverse(report, operator),
        () => operator.call(mistakeRoutes.reverse, { params: report, body: {} }),
      );
    }),
    onOneOf(reports, isUndecided, 1, (report, { coin }) =>
      scene.agree(
        coin ? 'dismiss mistake' : 'withdraw mistake',
        () => {
          refuseIf(!isUndecided(report), 'conflict');
          report.status = coin ? 'dismissed' : 'cancelled';
        },
        () =>
          coin
            ? world.operator.call(mistakeRoutes.dismiss, { params: report, body: { reason: 'لا' } })
            : report.transfer.from.actor.call(mistakeRoutes.withdraw, { params: report.transfer }),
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
    if (id) transfers.push({ id, from, to, amount });
  };

  return [
    { weight: 9, run: transfer },
    ...requestOperations(scene, transfers),
    ...mistakeOperations(scene, transfers),
  ];
}
