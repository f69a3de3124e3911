import { randomUUID } from 'node:crypto';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { peopleRoutes } from '@lcs/contracts/api/people';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { securityRoutes } from '@lcs/contracts/api/security';
import { MAX_TRANSFERS_A_DAY, walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { afterEach, expect, it } from 'vitest';
import { LOOK_UP_LIMIT } from '../../core/payments/public';
import { checkLedger } from '../../ledger/check';
import { balancesOf, send } from '../../testing/payments';
import { outcome, PIN, sharedWorld, tally } from '../../testing/world';

const WRONG_PIN = '135790';
const world = sharedWorld();
const pair = async (balance) => [await world.citizen({ balance }), await world.citizen()];
const sendTo = (from, to, amount, pin = PIN) =>
  outcome(from.call(walletRoutes.transfer, { body: { to, amount, pin } }));
const noticesOf = async (actor, start) =>
  (await actor.call(noticeRoutes.list)).items.filter(({ kind }) => kind.startsWith(start));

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
  for (const to of [walletNumber.slice(0, -1), '412345678'])
    expect((await sendTo(a, to, 1)).cause).toBe('wallet_number_length');
  expect((await sendTo(a, '91234567', 1)).cause).toBe('phone_malformed');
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

it('lets money cross a block, but no words and no notice', async () => {
  const [a, b] = await pair(dinars(100));
  await b.call(peopleRoutes.block, { params: a.user });
  expect(await send(a, b, dinars(1), { note: 'كلام' })).toMatchObject({ note: null });
  expect(await noticesOf(b, 'money')).toEqual([]);
});

it('leaves the sender a notice too, merges a flood of them, and then stops it', async () => {
  const [a, b] = await pair(dinars(100));
  const { id } = await send(a, b, 1);
  expect(await noticesOf(a, 'money')).toMatchObject([
    { kind: 'money_sent', link: `/wallet/receipt/${id}` },
  ]);
  const { pinProof } = await a.call(securityRoutes.pinProof, { body: { pin: PIN } });
  const flood = Array.from({ length: MAX_TRANSFERS_A_DAY }, () =>
    send(a, b, 1, { pin: undefined, pinProof }),
  );
  expect(await tally(flood)).toEqual({ ok: MAX_TRANSFERS_A_DAY - 1, rate_limited: 1 });
  const params = { count: MAX_TRANSFERS_A_DAY, amount: MAX_TRANSFERS_A_DAY };
  expect(await noticesOf(b, 'money')).toMatchObject([{ kind: 'money_received_many', params }]);
  expect((await b.call(walletRoutes.wallet)).takings).toEqual({
    count: MAX_TRANSFERS_A_DAY,
    total: MAX_TRANSFERS_A_DAY,
  });
});

it('shows the number that was paid to its sender alone, and forgets a deleted phone', async () => {
  const [a, b] = await pair(10);
  const params = await send(a, b, 4);
  expect(params.paidTo).toBe(b.user.phone);
  expect(await b.call(walletRoutes.receipt, { params })).not.toHaveProperty('paidTo');
  const byId = await a.call(walletRoutes.transfer, {
    body: { to: b.user.id, amount: 1, pin: PIN },
  });
  expect(byId.paidTo).toBe(b.user.walletNumber);
  await b.call(privacyRoutes.deleteMe, { body: { pin: PIN } });
  expect((await a.call(walletRoutes.receipt, { params })).paidTo).toBe(b.user.walletNumber);
});

it('says when the same amount went to the same person in the last 10 minutes', async () => {
  const [a, b] = await pair(100);
  const lookUp = (amount) =>
    a.call(walletRoutes.lookUp, { body: { to: b.user.walletNumber, amount } });
  expect(await lookUp(40)).toEqual({
    maskedName: 'سالم ع•••',
    isVerified: false,
    repeatedAt: null,
  });
  const { createdAt } = await send(a, b, 40);
  await world.advance(10 * MINUTE_MS - 1);
  expect([(await lookUp(40)).repeatedAt, (await lookUp(41)).repeatedAt]).toEqual([createdAt, null]);
  await world.advance(1);
  expect((await lookUp(40)).repeatedAt).toBeNull();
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

it('gives look-ups and transfers to strangers one limit, which spares people paid before', async () => {
  const [a, known] = await pair(dinars(10));
  const stranger = await world.citizen();
  const lookUp = (to) => a.call(walletRoutes.lookUp, { body: { to } });
  await lookUp(known.user.phone);
  await send(a, known, 1);
  const guesses = Array.from({ length: LOOK_UP_LIMIT.max }, () => lookUp(world.newPhone()));
  expect(await tally(guesses)).toEqual({
    unknown_recipient: LOOK_UP_LIMIT.max - 1,
    rate_limited: 1,
  });

  expect(await tally([lookUp(stranger.user.phone), send(a, stranger, 1)])).toEqual({
    rate_limited: 2,
  });
  expect(await tally([lookUp(known.user.walletNumber), send(a, known, 1)])).toEqual({ ok: 2 });
  await world.advance(LOOK_UP_LIMIT.perSec * 1000);
  await send(a, stranger, 1);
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
