import { randomUUID } from 'node:crypto';
import { cashOutRoutes, type CashOut, type RefundedStatus } from '@lcs/contracts/api/cashouts';
import { sumBy } from 'es-toolkit';
import { bounce } from '../bank';
import { IBAN } from '../payments';
import type { BankDesk } from './bankDesk';
import { dailyLimitOf, DAY, LYD, refuseIf, type Hold, type Line, type Source } from './books';
import { nth, onOneOf, type Operation, type Player, type Scene } from './scene';

const MINIMUM = 20 * LYD;

interface Held extends Pick<CashOut, 'id' | 'amount' | 'method' | 'status'> {
  source: Source;
  owner: Player;
  line: Line;
  at: number;
  expiresAt?: number;
}

interface Step {
  name: string;
  weight: number;
  from: CashOut['status'][];
  method?: CashOut['method'];
  inModel(held: Held): void;
  onServer(params: Held): Promise<unknown>;
}

function shortHolds({ source, owner }: Held): Hold[] {
  const oldestFirst = [...owner.holds].sort(([one], [other]) => one.localeCompare(other));
  const holds = source === 'balance' ? oldestFirst.map(([, hold]) => hold) : [];
  return holds.filter((hold) => hold.shortBy() > 0);
}

function refuseIfStopped(held: Held): void {
  refuseIf(held.owner.isFrozen, 'owner_frozen');
  refuseIf(shortHolds(held).length > 0, 'cashout_disputed');
}

function requestOperation(scene: Scene, cashOuts: Held[]): Operation {
  const { books } = scene;
  return {
    weight: 10,
    async run(dice) {
      const owner = nth(scene.players, dice.one);
      const source = owner.isVerified || dice.isWild ? 'balance' : 'giftBalance';
      const method = dice.coin ? 'bank' : 'cash';
      const usual = source === 'balance' ? scene.amountFor(owner, dice) : MINIMUM;
      const edges = [MINIMUM - 1, owner[source] || 1, dailyLimitOf(owner) - owner.spentToday + 1];
      const amount = edges[dice.pick % 9] ?? usual;
      const body = { amount, method, source, iban: IBAN } as const;
      const id = await scene.pay(
        `cash out ${source}`,
        owner,
        () => {
          refuseIf(source === 'balance' && !owner.isVerified, 'balance_needs_verification');
          refuseIf(amount < MINIMUM, 'below_minimum');
          books.spend(owner, amount, source);
        },
        (key, pinProof) =>
          owner.actor.call(cashOutRoutes.request, { key, body: { ...body, pinProof } }),
      );
      if (!id) return;
      const line = books.change(owner, -amount, 'cashout', { source });
      line.status = 'pending';
      books.platform.held += amount;
      cashOuts.push({
        id,
        owner,
        amount,
        method,
        source,
        status: 'requested',
        line,
        at: books.now,
      });
    },
  };
}

export function cashOutOperations(scene: Scene, desk: BankDesk): Operation[] {
  const { books } = scene;
  const { operator, secondOperator } = scene.world;
  const cashOuts: Held[] = [];
  const body = { reason: 'سبب' };

  const codeOf = async (params: Held): Promise<string> =>
    (await params.owner.actor.call(cashOutRoutes.one, { params })).pickupCode ?? '00000000';

  function pay(held: Held, to: 'bank' | 'float' = 'bank'): void {
    books.platform.held -= held.amount;
    books.platform[to] += held.amount;
    held.status = 'paid';
    held.line.status = 'done';
  }

  function refund(held: Held, status: RefundedStatus): void {
    books.platform[held.status === 'paid' ? 'bank' : 'held'] -= held.amount;
    books.free(held.owner, held.amount, held.at);
    books.change(held.owner, held.amount, 'reversal', { source: held.source });
    let left = held.amount;
    for (const hold of shortHolds(held)) {
      const part = Math.min(left, hold.shortBy());
      hold.add(part);
      left -= part;
    }
    scene.reached.add(`${held.status} cash-out: ${status}`).add(`refund: ${held.source}`);
    held.status = status;
    held.line.status = 'failed';
  }

  scene.deadlines.push(() => {
    for (const held of cashOuts)
      if (held.status === 'approved' && held.expiresAt && held.expiresAt <= books.now)
        refund(held, 'expired');
  });

  const steps: Step[] = [
    {
      name: 'approve',
      weight: 7,
      from: ['requested'],
      inModel(held) {
        refuseIfStopped(held);
        held.status = 'approved';
        if (held.method === 'cash') held.expiresAt = books.now + 7 * DAY;
      },
      onServer: (params) => operator.call(cashOutRoutes.approve, { params, body }),
    },
    {
      name: 'cancel',
      weight: 1,
      from: ['requested'],
      inModel: (held) => refund(held, 'cancelled'),
      onServer: (params) => params.owner.actor.call(cashOutRoutes.cancel, { params }),
    },
    {
      name: 'reject',
      weight: 1,
      from: ['requested', 'approved'],
      inModel: (held) => refund(held, 'rejected'),
      onServer: (params) => operator.call(cashOutRoutes.reject, { params, body }),
    },
    {
      name: 'deposit',
      weight: 3,
      from: ['approved'],
      method: 'bank',
      inModel(held) {
        refuseIfStopped(held);
        pay(held);
      },
      onServer: (params) =>
        secondOperator.call(cashOutRoutes.deposit, { params, body: { bankRef: randomUUID() } }),
    },
    {
      name: 'bounce',
      weight: 4,
      from: ['approved', 'paid'],
      method: 'bank',
      inModel: (held) => refund(held, 'bounced'),
      onServer: (params) => bounce(scene.world, params),
    },
    {
      name: 'hand over',
      weight: 2,
      from: ['approved'],
      method: 'cash',
      inModel(held) {
        refuseIfStopped(held);
        pay(held);
      },
      async onServer(params) {
        const pickupCode = await codeOf(params);
        return secondOperator.call(cashOutRoutes.handOver, { params, body: { pickupCode } });
      },
    },
  ];

  const isReadyPickup = ({ status, method }: Held): boolean =>
    status === 'approved' && method === 'cash';
  const pickUpAtAgent = onOneOf(cashOuts, isReadyPickup, 2, async (held) => {
    if (!isReadyPickup(held)) return;
    const pickupCode = await codeOf(held);
    await scene.agree(
      'agent pickup',
      () => {
        refuseIfStopped(held);
        pay(held, 'float');
      },
      () => desk.payPickup(held.owner, pickupCode),
    );
  });

  const isPayable = (held: Held): boolean =>
    held.status === 'approved' &&
    held.method === 'bank' &&
    !held.owner.isFrozen &&
    shortHolds(held).length === 0;
  async function payByFile(isByHand: boolean): Promise<void> {
    const payable = cashOuts.filter(isPayable);
    if (payable.length === 0) return;
    // The file also takes what earlier runs left approved.
    const others = (await desk.payByFile(isByHand)) - sumBy(payable, ({ amount }) => amount);
    books.platform.held -= others;
    books.platform.bank += others;
    for (const each of payable) pay(each);
    scene.reached.add('payout file: ok');
  }
  desk.atClose.push(async () => {
    for (const params of cashOuts) {
      if (params.status !== 'requested' || !isPayable({ ...params, status: 'approved' })) continue;
      await operator.call(cashOutRoutes.approve, { params, body });
      params.status = 'approved';
    }
    await payByFile(cashOuts.length % 2 === 0);
  });

  const operations = steps.map(({ name, weight, from, method, inModel, onServer }) => {
    const fits = (held: Held): boolean =>
      from.includes(held.status) && (method ?? held.method) === held.method;
    return onOneOf(cashOuts, fits, weight, (held) =>
      scene.agree(
        `${name} cash-out`,
        () => {
          refuseIf(!fits(held), 'conflict');
          inModel(held);
        },
        () => onServer(held),
      ),
    );
  });
  return [
    requestOperation(scene, cashOuts),
    ...operations,
    pickUpAtAgent,
    { weight: 1, run: ({ coin }) => payByFile(coin) },
  ];
}
