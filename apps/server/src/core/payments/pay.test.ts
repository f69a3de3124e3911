import { randomUUID } from 'node:crypto';
import { walletUpdated } from '@lcs/contracts/api/wallet';
import { Refusal } from '@lcs/contracts/refusal';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { DAILY_LIMIT } from '@lcs/contracts/rules/money';
import { describe, expect, it, vi } from 'vitest';
import { account } from '../../ledger/accounts';
import { move } from '../../ledger/posting';
import { toUser } from '../../platform/realtime/frames';
import { transfer } from '../../testing/bareLedger';
import { PIN, sharedWallets, WRONG_PIN } from '../../testing/bareWallets';
import { pay } from './pay';
import { walletsChanged } from './signals';
import { walletSummary } from './summary';

const wallets = sharedWallets();
const { bare } = wallets;
const summaryOf = ({ id }) => walletSummary(wallets.context(), id);

function send(from, to, amount, given = {}) {
  const { key = randomUUID(), url = '/send', params = {}, prepare, options, ...body } = given;
  const call = {
    viewer: from,
    key,
    params,
    body: { pin: PIN, amount, ...body },
    request: { routeOptions: { url } },
  };
  const posting = { ...transfer(from.id, to.id, amount), fromId: undefined };
  return pay(wallets.context(), call, prepare ?? (async () => posting), options);
}
const refusalOf = (call) =>
  call.then(
    () => undefined,
    ({ code }) => code,
  );

describe('a payment', () => {
  it('learns nothing of its recipient, and moves nothing, without the PIN', async () => {
    const [a, b] = [await wallets.user(10), await wallets.user()];
    const prepare = vi.fn();
    expect(await refusalOf(send(a, b, 1, { pin: WRONG_PIN, prepare }))).toBe('wrong_pin');
    expect(prepare).not.toHaveBeenCalled();
  });

  it('is repeated free of charge and of PIN tries, but only for the very same request', async () => {
    const [a, b] = [await wallets.user(10), await wallets.user()];
    const key = randomUUID();
    const first = await send(a, b, 4, { key });
    expect(first).toMatchObject({ fromId: a.id, toId: b.id });
    expect(await send(a, b, 4, { key, pin: WRONG_PIN })).toEqual(first);
    expect(await summaryOf(a)).toMatchObject({ triesLeft: 5 });
    expect(await send(a, b, 4, { key, pin: undefined, pinProof: 'stale' })).toEqual(first);
    for (const other of [{ note: 'more' }, { url: '/other' }, { params: { id: 1 } }])
      expect(await refusalOf(send(a, b, 4, { key, ...other }))).toBe('key_reused');
    expect(await summaryOf(a)).toMatchObject({ balance: 6 });
  });

  it('keeps the fingerprint that stored keys were made with', async () => {
    const [a, b] = [await wallets.user(10), await wallets.user()];
    await send(a, b, 4);
    const stored = bare.db.selectFrom('paymentKeys').where('userId', '=', a.id);
    expect(await stored.select('fingerprint').execute()).toEqual([
      { fingerprint: 'Rowk9W3siCtDC2ibKm-i2d' },
    ]);
  });

  it('gets the receipt of a twin that landed first and caused its refusal', async () => {
    const [a, b] = [await wallets.user(10), await wallets.user()];
    const key = randomUUID();
    let twin;
    async function prepare() {
      twin = await send(a, b, 4, { key });
      throw new Refusal('conflict');
    }
    expect(await send(a, b, 4, { key, prepare })).toEqual(twin);
  });

  it("counts toward its payer's own daily limit, unless it is outside it", async () => {
    const limit = DAILY_LIMIT.unverified;
    const [a, b] = [await wallets.user(3 * limit), await wallets.user()];
    await send(a, b, limit, { options: { dailyLimit: null } });
    await send(a, b, limit);
    expect(await refusalOf(send(a, b, 1))).toBe('limit_exceeded');
    await bare.db
      .updateTable('users')
      .set({ kycStatus: 'verified' })
      .where('id', '=', a.id)
      .execute();
    await send(a, b, 1);
    expect(await summaryOf(a)).toMatchObject({
      spentToday: limit + 1,
      dailyLimit: DAILY_LIMIT.verified,
    });
  });
});

describe("a wallet's summary", () => {
  it('gives each of several who ask at once their own', async () => {
    const a = await wallets.user(7, { wrongTries: 2 });
    const b = await wallets.user(0, { pinHash: null });
    await bare.ledger.post({
      type: 'gift',
      amount: 3,
      legs: move(3, account.bank, account.gifts(a.id)),
    });
    const open = { frozen: false, frozenUntil: null, freezes: [], pinLockSec: null };
    expect(await Promise.all([a, b].map(summaryOf))).toMatchObject([
      { ...open, balance: 7, giftBalance: 3, triesLeft: 3, hasPin: true },
      { ...open, balance: 0, giftBalance: 0, triesLeft: 5, hasPin: false },
    ]);
    expect(await refusalOf(summaryOf({ id: randomUUID() }))).toBe('not_found');
  });

  it('shows a hold until the moment that it ends', async () => {
    const until = new Date(bare.now.getTime() + MINUTE_MS);
    const user = await wallets.user(0, { resetPinHash: 'new', resetHeldUntil: until });
    expect(await summaryOf(user)).toMatchObject({
      frozen: true,
      frozenUntil: until,
      freezes: ['reset_hold'],
      pinLockSec: 60,
      triesLeft: 0,
    });
    bare.advance(MINUTE_MS);
    expect(await summaryOf(user)).toMatchObject({ frozen: false, triesLeft: 5 });
  });

  it('is announced as changed to its owner alone', () => {
    expect(walletsChanged('a')).toEqual([toUser('a', walletUpdated, {})]);
  });
});
