import { giftRoutes } from '@lcs/contracts/api/gifts';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { sortBy, sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mayBeNegative } from './ledger/accounts';
import { BankDesk } from './testing/money/bankDesk';
import { dailyLimitOf, DAY, LYD } from './testing/money/books';
import { cashOutOperations } from './testing/money/cashOuts';
import { disturbances } from './testing/money/disturbances';
import { giftOperation, topUpOperations } from './testing/money/funding';
import { nth, Scene } from './testing/money/scene';
import { shareOperations } from './testing/money/shares';
import { transferOperations } from './testing/money/transfers';
import { sharedWorld } from './testing/world';

const SEED = Number(process.env.MONEY_SEED ?? 2027);
const RUNS = Number(process.env.MONEY_RUNS ?? 6);
const STEPS = 300;

/** Each of these must happen at least once, or the runs prove too little. */
const ENDINGS = {
  'top-up': ['ok'],
  'large top-up': ['ok'],
  'approve top-up': ['ok', 'own_case'],
  transfer: ['ok', 'frozen', 'insufficient_balance', 'limit_exceeded'],
  replay: ['ok'],
  'reuse key': ['key_reused'],
  'arrive late': ['key_void'],
  ask: ['ok'],
  'pay request': ['ok', 'request_closed'],
  'decline request': ['ok'],
  'cancel request': ['ok'],
  'cashable gift': ['ok', 'limit_exceeded'],
  'plain gift': ['ok'],
  'cash out balance': ['ok', 'balance_needs_verification', 'limit_exceeded'],
  'cash out giftBalance': ['ok', 'below_minimum', 'insufficient_balance'],
  'deposit cash-out': ['ok'],
  'hand over cash-out': ['ok'],
  'payout file': ['ok'],
  statement: ['ok'],
  'take back': ['ok'],
  'bank charge': ['ok'],
  'agent deposit': ['ok'],
  'agent pickup': ['ok'],
  'float payout': ['ok'],
  'requested cash-out': ['cancelled', 'rejected'],
  'approved cash-out': ['rejected', 'bounced', 'expired'],
  'paid cash-out': ['bounced'],
  refund: ['balance', 'giftBalance'],
  'return mistake': ['ok'],
  'refund transfer': ['ok', 'return_too_large'],
  hold: ['by report', 'in part', 'by staff', 'lifted', 'expired'],
  'propose reversal': ['ok', 'recipient_may_object'],
  'approve reversal': ['ok', 'own_case'],
  'dismiss mistake': ['ok'],
  'withdraw mistake': ['ok'],
  'buy shares': ['ok', 'closed', 'not_enough_shares'],
  release: ['ok', 'owner_unverified'],
  'share refund': ['cancelled', 'expired'],
};

const world = sharedWorld();

const dice = fc.noBias(
  fc.record({
    operation: fc.nat(),
    one: fc.nat(),
    other: fc.nat(),
    pick: fc.nat(),
    coin: fc.boolean(),
    isWild: fc.nat(5).map((face) => face === 0),
    amount: fc.oneof(
      { weight: 3, arbitrary: fc.integer({ min: 1, max: 100 * LYD }) },
      { weight: 1, arbitrary: fc.integer({ min: 1, max: 6_000 * LYD }) },
      { weight: 2, arbitrary: fc.constantFrom('balance', 'balance + 1', 'limit', 'limit + 1') },
    ),
  }),
);

const readAccounts = () => world.context.db.selectFrom('accounts').selectAll().execute();

function totalOf(accounts, kind) {
  return sum(accounts.filter(({ id }) => id.startsWith(kind)).map(({ balance }) => balance));
}

async function expectSameWallet(player, step) {
  const { balance, giftBalance, held, spentToday, isFrozen: frozen } = player;
  expect(await player.actor.call(walletRoutes.wallet), `after step ${step}`).toMatchObject({
    balance,
    giftBalance,
    held,
    spentToday,
    frozen,
    dailyLimit: dailyLimitOf(player),
  });
}

async function expectSameHistory({ actor, history }) {
  const receipts = [];
  let cursor;
  do {
    const page = await actor.call(walletRoutes.history, { query: { cursor, limit: 50 } });
    receipts.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  const lines = receipts.reverse().map(({ type, change, status, counterparty }, index) => ({
    step: history[index]?.step,
    type,
    change,
    status,
    counterpartyId: counterparty?.id ?? null,
  }));
  // Refunds that fall due together may be paid in any order.
  const order = ['step', 'type', 'change'];
  expect(sortBy(lines, order)).toEqual(sortBy(history, order));
}

async function expectSameSummary({ actor, history, balance, giftBalance }) {
  const totals = Object.values(await actor.call(walletRoutes.summary));
  expect(totals.map(({ opening, closing }) => [opening, closing])).toEqual([
    [0, balance],
    [0, giftBalance],
  ]);
  expect(sum(totals.map(({ moneyIn }) => moneyIn))).toBe(
    sum(history.map(({ change }) => Math.max(change, 0))),
  );
}

async function expectSamePlatform({ platform }, before) {
  const after = await readAccounts();
  for (const [kind, amount] of Object.entries(platform))
    expect(totalOf(after, kind) - totalOf(before, kind), kind).toBe(amount);
  expect(totalOf(after, '')).toBe(0);
  expect(after.filter(({ id, balance }) => balance < 0 && !mayBeNegative(id))).toEqual([]);
  expect(await world.operator.call(oversightRoutes.checkLedger)).toMatchObject({ balanced: true });
}

async function play(steps, catalogue, reached) {
  const before = await readAccounts();
  const scene = new Scene(world, reached);
  await scene.addPlayer(true, 80_000 * LYD);
  await scene.addPlayer(false);
  await scene.addPlayer(false);
  const desk = await BankDesk.open(scene);
  const operations = [
    ...topUpOperations(scene),
    ...transferOperations(scene),
    giftOperation(scene, catalogue),
    ...cashOutOperations(scene, desk),
    ...desk.operations(),
    ...shareOperations(scene),
    ...disturbances(scene),
  ].flatMap((operation) => Array(operation.weight).fill(operation));

  for (const step of steps) {
    scene.books.step++;
    const doing = nth(operations, step.operation).run(step);
    if (!doing) continue;
    await doing;
    await Promise.all(scene.players.map((player) => expectSameWallet(player, scene.books.step)));
  }
  for (const finish of desk.atClose) await finish();
  // Whatever the run left waiting falls due now.
  await scene.moveClockTo(scene.books.now + 8 * DAY);
  for (const player of scene.players) await expectSameHistory(player);
  for (const player of scene.players) await expectSameSummary(player);
  await expectSamePlatform(scene.books, before);
}

it(
  'agrees with a simple model on any mix of money operations',
  { timeout: RUNS * 30_000 },
  async () => {
    const uneven = { name: { ar: 'كسر', en: 'Odd' }, price: 111_111, cashRate: 0.33 };
    await world.operator.call(giftRoutes.add, { body: { ...uneven, cashable: true } });
    const { items: catalogue } = await world.operator.call(giftRoutes.catalogue);
    const reached = new Set();

    await fc.assert(
      fc.asyncProperty(fc.array(dice, { minLength: STEPS, maxLength: STEPS }), (steps) =>
        play(steps, catalogue, reached),
      ),
      // Shrinking would replay hundreds of runs. A failure names its step instead.
      { seed: SEED, numRuns: RUNS, endOnFailure: true },
    );

    const wanted = Object.entries(ENDINGS).flatMap(([name, endings]) =>
      endings.map((ending) => `${name}: ${ending}`),
    );
    expect(wanted.filter((ending) => !reached.has(ending))).toEqual([]);
  },
);
