import { mistakeRoutes } from '@lcs/contracts/api/mistakes';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import type { Actor } from '../../demo/cast';
import { DAY, HOUR, refuseIf } from './books';
import { nth, onOneOf, type Dice, type Operation, type Player, type Scene } from './scene';

export interface Transfer {
  id: string;
  from: Player;
  to: Player;
  amount: number;
  /** What has not gone back. */
  left: number;
  at: number;
  isAskedFor: boolean;
  report?: Report;
}

interface Report {
  id: string;
  status: 'open' | 'contested' | 'ended';
  at: number;
  held: number;
  heldUntil: number;
  wasHeldBySender: boolean;
  proposal?: { by: Actor; amount: number; staysOpen: boolean };
}

type Reported = Transfer & { report: Report };

const isUndecided = ({ report }: Transfer): boolean => !!report && report.status !== 'ended';

/** All of what is left, half of it, or a dirham too much. */
function partOf({ left }: Transfer, { other }: Dice): number {
  return Math.max(1, nth([left, Math.ceil(left / 2), Math.ceil(left / 3), left + 1], other));
}

function recoverable({ to, left, report }: Transfer): number {
  return Math.min(left, to.balance - to.held + (report?.held ?? 0));
}

function setHold({ to }: Transfer, report: Report, amount: number): void {
  to.held += amount - report.held;
  report.held = amount;
}

function lift(transfer: Transfer, report: Report): void {
  setHold(transfer, report, 0);
  transfer.to.holds.delete(transfer.id);
}

function end(transfer: Transfer, report: Report): void {
  lift(transfer, report);
  Object.assign(report, { status: 'ended', proposal: undefined });
}

function sendBack({ books }: Scene, transfer: Transfer, amount: number): void {
  const { from, to, report } = transfer;
  books.move(to, from, amount, 'reversal');
  books.free(from, amount, transfer.at);
  transfer.left -= amount;
  if (!report) return;
  setHold(transfer, report, Math.max(0, report.held - amount));
  report.proposal = undefined;
  if (transfer.left === 0) end(transfer, report);
}

function refund(scene: Scene, transfer: Transfer, amount: number): void {
  refuseIf(amount > transfer.left, 'return_too_large');
  refuseIf(amount > recoverable(transfer), 'insufficient_balance');
  sendBack(scene, transfer, amount);
}

function hold(scene: Scene, transfer: Reported, how: string): void {
  const { id, to, report } = transfer;
  setHold(transfer, report, recoverable(transfer));
  to.holds.set(id, {
    shortBy: () => transfer.left - report.held,
    add: (amount) => setHold(transfer, report, report.held + amount),
  });
  report.heldUntil = scene.books.now + 7 * DAY;
  scene.reached.add(`hold: ${report.held < transfer.left ? 'in part' : how}`);
}

function reportOperation(scene: Scene, transfers: Transfer[], cases: Reported[]): Operation {
  const { books } = scene;
  const isFresh = (transfer: Transfer): boolean => books.now - transfer.at <= 2 * HOUR;
  const isWorthIt = (transfer: Transfer): boolean => !transfer.report && isFresh(transfer);
  return onOneOf(transfers, isWorthIt, 7, async (transfer) => {
    const reply = await scene.agree(
      'report mistake',
      () => {
        refuseIf(transfer.report !== undefined, 'transfer_reported');
        refuseIf(transfer.left === 0, 'transfer_returned');
      },
      () =>
        transfer.from.actor.call(mistakeRoutes.report, {
          params: transfer,
          body: { kind: 'scam' },
        }),
    );
    if (!reply) return;
    const earlier = cases.filter(
      ({ from, report }) =>
        from === transfer.from && report.wasHeldBySender && report.at > books.now - 30 * DAY,
    );
    const wasHeldBySender = isFresh(transfer) && !transfer.isAskedFor && earlier.length < 3;
    const unheld = { id: reply.id, status: 'open', at: books.now, held: 0, heldUntil: 0 } as const;
    const reported = Object.assign(transfer, { report: { ...unheld, wasHeldBySender } });
    cases.push(reported);
    if (wasHeldBySender) hold(scene, reported, 'by report');
  });
}

function reverse(scene: Scene, transfer: Reported, order: Required<Report>['proposal']): void {
  const { report } = transfer;
  if (report.proposal) {
    refuseIf(report.proposal.by === order.by, 'own_case');
    refuseIf(order.amount > recoverable(transfer), 'recipient_cannot_cover');
    sendBack(scene, transfer, order.amount);
    if (!order.staysOpen) end(transfer, report);
    return;
  }
  refuseIf(!isUndecided(transfer), 'conflict');
  const mayObject = report.status === 'open' && scene.books.now < report.at + 72 * HOUR;
  refuseIf(mayObject, 'recipient_may_object');
  refuseIf(order.amount > transfer.left, 'return_too_large');
  refuseIf(order.amount > recoverable(transfer), 'recipient_cannot_cover');
  report.proposal = order;
}

function staffOperations(scene: Scene, cases: Reported[]): Operation[] {
  const { operator, secondOperator } = scene.world;
  const body = { reason: 'لا' };
  return [
    onOneOf(cases, isUndecided, 8, (transfer, dice) => {
      const { report: params } = transfer;
      const by = dice.coin ? operator : secondOperator;
      const order = params.proposal ?? {
        amount: partOf(transfer, dice),
        staysOpen: dice.one % 2 > 0,
      };
      const { amount, staysOpen } = order;
      return scene.agree(
        params.proposal ? 'approve reversal' : 'propose reversal',
        () => reverse(scene, transfer, { ...order, by }),
        () => by.call(mistakeRoutes.reverse, { params, body: { amount, staysOpen } }),
      );
    }),
    onOneOf(cases, isUndecided, 3, (transfer, { pick }) => {
      const { report: params } = transfer;
      const places = pick % 3 > 0;
      return scene.agree(
        'change hold',
        () => {
          refuseIf(!isUndecided(transfer), 'conflict');
          if (places) return hold(scene, transfer, 'by staff');
          if (params.held > 0) scene.reached.add('hold: lifted');
          lift(transfer, params);
        },
        () => operator.call(places ? mistakeRoutes.hold : mistakeRoutes.liftHold, { params, body }),
      );
    }),
    onOneOf(cases, isUndecided, 2, (transfer, { coin }) =>
      scene.agree(
        coin ? 'dismiss mistake' : 'withdraw mistake',
        () => {
          refuseIf(!isUndecided(transfer), 'conflict');
          end(transfer, transfer.report);
        },
        () =>
          coin
            ? operator.call(mistakeRoutes.dismiss, { params: transfer.report, body })
            : transfer.from.actor.call(mistakeRoutes.withdraw, { params: transfer }),
      ),
    ),
  ];
}

/** Refunds, reports, holds, returns and reversals of the transfers that were made. */
export function returnOperations(scene: Scene, transfers: Transfer[]): Operation[] {
  const { books } = scene;
  const cases: Reported[] = [];
  scene.deadlines.push(() => {
    for (const transfer of cases.filter(({ report }) => report.heldUntil <= books.now)) {
      if (transfer.report.held > 0) scene.reached.add('hold: expired');
      lift(transfer, transfer.report);
    }
  });
  const hasSomeLeft = ({ left }: Transfer): boolean => left > 0;

  return [
    reportOperation(scene, transfers, cases),
    ...staffOperations(scene, cases),
    onOneOf(transfers, hasSomeLeft, 3, (transfer, dice) => {
      const { id, to } = transfer;
      const amount = partOf(transfer, dice);
      return scene.pay(
        'refund transfer',
        to,
        () => refund(scene, transfer, amount),
        (key, pinProof) =>
          to.actor.call(walletRoutes.refund, { key, params: { id }, body: { amount, pinProof } }),
      );
    }),
    onOneOf(cases, isUndecided, 2, (transfer, dice) => {
      const { id, to } = transfer;
      const amount = dice.coin ? partOf(transfer, dice) : undefined;
      return scene.pay(
        'return mistake',
        to,
        () => {
          refuseIf(!isUndecided(transfer), 'conflict');
          refund(scene, transfer, amount ?? transfer.left);
        },
        (key, pinProof) =>
          to.actor.call(mistakeRoutes.giveBack, {
            key,
            params: { id },
            body: { amount, pinProof },
          }),
      );
    }),
    onOneOf(cases, isUndecided, 3, ({ id, to, report }) =>
      scene.agree(
        'object',
        () => {
          refuseIf(report.status !== 'open', 'conflict');
          refuseIf(books.now >= report.at + 72 * HOUR, 'objection_late');
          report.status = 'contested';
        },
        () => to.actor.call(mistakeRoutes.object, { params: { id }, body: { reason: 'حقي' } }),
      ),
    ),
  ];
}
