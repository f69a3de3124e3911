import { randomUUID } from 'node:crypto';
import { securityRoutes } from '@lcs/contracts/api/security';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { afterEach, expect, it } from 'vitest';
import { checkLedger } from '../../ledger/check';
import { balancesOf, send } from '../../testing/payments';
import { outcome, PIN, sharedWorld, tally } from '../../testing/world';
import { LOOK_UP_LIMIT, maskName } from './recipients';

const WRONG_PIN = '135790';
const world = sharedWorld();
const pair = async (balance) => [await world.citizen({ balance }), await world.citizen()];
const sendTo = (from, to, amount, pin = PIN) =>
  outcome(from.call(walletRoutes.transfer, { body: { to, amount, pin } }));

afterEach(async () =>
  expect(await checkLedger(world.context.db)).toMatchObject({ balanced: true }),
);

it('acceptance 2: moves money, gives both a receipt and tells the recipient live', async () => {
  const [a, b] = await pair(dinars(100));
  const socket = await world.socket(b);
  const receipt = await send(a, b, dinars(40), { note: 'غداء' });
  expect(await balancesOf(a, b)).toEqual([dinars(60), dinars(40)]);
  expect(receipt).toMatchObject({ change: -dinars(40), createdAt: world.now.toISOString() });
  expect(receipt.counterparty).toEqual({ id: b.user.id, name: b.user.name });
  const params = { id: receipt.id };
  expect(await a.call(walletRoutes.receipt, { params })).toEqual(receipt);
  expect((await b.call(walletRoutes.history)).items).toMatchObject([
    { id: receipt.id, change: dinars(40), note: 'غداء' },
  ]);
  expect(await outcome(world.operator.call(walletRoutes.receipt, { params }))).toMatchObject({
    code: 'not_found',
  });
  await expect
    .poll(() => socket.received('wallet.update'))
    .toEqual([{ transactionId: receipt.id, balance: dinars(40) }]);
});

it('acceptance 3: refuses more than the balance, changing nothing and using up no key', async () => {
  const [a, b] = await pair(dinars(10));
  const key = randomUUID();
  expect((await outcome(send(a, b, dinars(40), { key }))).code).toBe('insufficient_balance');
  expect(await balancesOf(a, b)).toEqual([dinars(10), 0]);
  await send(a, b, dinars(10), { key });
  expect(await balancesOf(a, b)).toEqual([0, dinars(10)]);
});

it('acceptance 4: five wrong PINs stop transfers for 30 minutes, while money still comes in', async () => {
  const [a, b] = await pair(dinars(100));
  await send(a, b, dinars(10));
  const codes = [];
  for (let tries = 0; tries < 5; tries++)
    codes.push((await outcome(send(a, b, 1, { pin: WRONG_PIN }))).code);
  expect(codes).toEqual([...Array(4).fill('wrong_pin'), 'frozen']);
  await send(b, a, dinars(5));
  await world.advance(30 * MINUTE_MS - 1);
  expect((await outcome(send(a, b, 1))).code).toBe('frozen');
  await world.advance(1);
  await send(a, b, dinars(5));
  expect(await balancesOf(a)).toEqual([dinars(90)]);
});

it('debits once for a double tap, and refuses the key for other details', async () => {
  const [a, b] = await pair(dinars(100));
  const key = randomUUID();
  const [first, second] = await Promise.all([1, 2].map(() => send(a, b, dinars(40), { key })));
  expect(second).toEqual(first);
  expect((await outcome(send(a, b, dinars(50), { key }))).code).toBe('key_reused');
  expect(await send(a, b, dinars(40), { key, pin: WRONG_PIN })).toEqual(first);
  expect(await a.call(walletRoutes.wallet)).toMatchObject({ balance: dinars(60), triesLeft: 5 });
  expect((await send(b, a, dinars(1), { key })).id).not.toBe(first.id);
});

it('answers a replay before any other check when a proof stands in for the PIN', async () => {
  const [a, b] = await pair(dinars(40));
  const { pinProof } = await a.call(securityRoutes.pinProof, { body: { pin: PIN } });
  const byProof = { key: randomUUID(), pin: undefined, pinProof };
  const first = await send(a, b, dinars(40), byProof);
  expect(await send(a, b, dinars(40), byProof)).toEqual(first);
  expect(await send(a, b, dinars(40), { ...byProof, pinProof: 'stale' })).toEqual(first);
  expect((await outcome(send(a, b, dinars(50), byProof))).code).toBe('key_reused');
});

it('settles a key: the first receipt if it landed, or void so that it never can', async () => {
  const [a, b] = await pair(dinars(100));
  const settle = (key, actor = a) => actor.call(walletRoutes.settle, { params: { key } });
  const [landed, late] = [randomUUID(), randomUUID()];
  const transaction = await send(a, b, dinars(40), { key: landed });
  expect(await settle(landed)).toEqual({ transaction });
  expect(await settle(landed, b)).toEqual({ transaction: null });
  expect(await settle(late)).toEqual({ transaction: null });
  expect((await outcome(send(a, b, dinars(40), { key: late }))).code).toBe('key_void');
  expect(await balancesOf(a)).toEqual([dinars(60)]);
});

it('never overspends under 50 transfers at once', async () => {
  const [a, b] = await pair(dinars(100));
  expect(await tally(Array.from({ length: 50 }, () => send(a, b, dinars(10))))).toEqual({
    ok: 10,
    insufficient_balance: 40,
  });
});

it('holds the daily limit under two transfers at once, and raises it once verified', async () => {
  const [a, b] = await pair(dinars(10_000));
  expect(await tally([1, 2].map(() => send(a, b, dinars(3_000))))).toEqual({
    ok: 1,
    limit_exceeded: 1,
  });
  expect(await outcome(send(a, b, dinars(2_000) + 1))).toMatchObject({ remaining: dinars(2_000) });
  const verified = await world.citizen({ balance: dinars(60_000), verified: true });
  await send(verified, b, dinars(50_000));
  expect((await outcome(send(verified, b, 1))).code).toBe('limit_exceeded');
});

it('starts a new day at midnight in Tripoli', async () => {
  const [a, b] = await pair(dinars(10_000));
  await world.advance(DAY_MS - (world.now.getTime() % DAY_MS) + (21 * 60 + 59) * MINUTE_MS);
  await send(a, b, dinars(5_000));
  expect((await outcome(send(a, b, dinars(1)))).code).toBe('limit_exceeded');
  await world.advance(2 * MINUTE_MS);
  await send(a, b, dinars(1));
  expect((await a.call(walletRoutes.wallet)).spentToday).toBe(dinars(1));
});

it('refuses bad amounts and recipients, in the order PIN, recipient, balance, limit', async () => {
  const [a, b] = await pair(dinars(100));
  for (const amount of [0, -1000, 0.1, '40', 1e20])
    expect(await sendTo(a, b.user.phone, amount)).toMatchObject({ field: 'amount' });
  const { walletNumber } = b.user;
  const mistyped = `${walletNumber.slice(0, -1)}${(Number(walletNumber.at(-1)) + 1) % 10}`;
  expect((await sendTo(a, mistyped, 1)).cause).toBe('wallet_number_mistyped');
  expect((await sendTo(a, a.user.walletNumber, 1)).cause).toBe('recipient_is_self');
  expect((await sendTo(a, '0949999999', dinars(9_000), WRONG_PIN)).code).toBe('wrong_pin');
  expect((await sendTo(a, '0949999999', dinars(9_000))).code).toBe('unknown_recipient');
  expect((await sendTo(a, walletNumber, dinars(9_000))).code).toBe('insufficient_balance');
  expect(await balancesOf(a, b)).toEqual([dinars(100), 0]);
});

it('finds a recipient however the number is typed', async () => {
  const [a, b] = await pair(dinars(100));
  const local = b.user.phone.replace('+218', '0');
  const eastern = (digits) => digits.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  const spaced = b.user.walletNumber.replace(/^\d{4}/, '$& ');
  for (const to of [eastern(local), `\u202A${local}\u202C`, spaced, eastern(spaced)])
    await sendTo(a, to, dinars(1));
  expect(await balancesOf(b)).toEqual([dinars(4)]);
});

it('lets money but not words cross a block', async () => {
  const [a, b] = await pair(dinars(100));
  await world.context.db
    .insertInto('blocks')
    .values({ blockerId: b.user.id, blockedId: a.user.id, createdAt: world.now })
    .execute();
  expect(await send(a, b, dinars(1), { note: 'كلام' })).toMatchObject({ note: null });
});

it.each([
  ['سلمى الورفلي', 'سلمى الو•••'],
  ['Omar  Ben Ali', 'Omar A•••'],
  ['عبد الرحمن محمد الزوي', 'عبد الرحمن الز•••'],
  ['هدى', 'ه•••'],
  ['', ''],
])('masks the name %s', (name, masked) => expect(maskName(name)).toBe(masked));

it('shows only a masked name, and limits look-ups whether or not they find anyone', async () => {
  const [a, b] = await pair(0);
  const lookUp = (to) => a.call(walletRoutes.lookUp, { body: { to } });
  expect(await lookUp(b.user.phone)).toEqual({ maskedName: 'سالم ع•••', isVerified: false });
  expect(
    await tally(Array.from({ length: LOOK_UP_LIMIT.max }, () => lookUp('0949999999'))),
  ).toEqual({ unknown_recipient: LOOK_UP_LIMIT.max - 1, rate_limited: 1 });
});

it('lists recent recipients once each, latest first, without their phones', async () => {
  const [a, b] = await pair(dinars(100));
  const c = await world.citizen();
  for (const to of [b, c, b]) await send(a, to, dinars(1));
  expect((await a.call(walletRoutes.recentRecipients)).items).toEqual(
    [b, c].map(({ user: { id, name, walletNumber } }) => ({ id, name, walletNumber })),
  );
  expect((await b.call(walletRoutes.recentRecipients)).items).toEqual([]);
});

it('pauses a sender who tries number after number, for known numbers too, but not their replays', async () => {
  const [a, b] = await pair(dinars(10));
  const key = randomUUID();
  const receipt = await send(a, b, 1, { key });
  const { pinProof } = await a.call(securityRoutes.pinProof, { body: { pin: PIN } });
  const guess = (to) => a.call(walletRoutes.transfer, { body: { to, amount: 1, pinProof } });
  const guesses = Array.from({ length: LOOK_UP_LIMIT.max }, () => guess(world.newPhone()));
  expect(await tally(guesses)).toEqual({ unknown_recipient: LOOK_UP_LIMIT.max });

  expect(await tally([guess(world.newPhone()), guess(b.user.phone)])).toEqual({ rate_limited: 2 });
  expect(await send(a, b, 1, { key, pin: undefined, pinProof })).toEqual(receipt);
  await send(b, a, 1);
  await world.advance(LOOK_UP_LIMIT.perSec * 1000);
  expect(await tally([guess(b.user.phone)])).toEqual({ ok: 1 });
});

it('gives no fresh limit when the clock steps back over midnight, as between two servers', async () => {
  const [a, b] = await pair(dinars(20_000));
  await send(a, b, dinars(4_000));
  await world.advance(-DAY_MS);
  await send(a, b, dinars(1_000));
  expect((await outcome(send(a, b, 1))).code).toBe('limit_exceeded');
  await world.advance(DAY_MS);
  expect((await outcome(send(a, b, 1))).code).toBe('limit_exceeded');
});
