import { walletUpdated } from '@lcs/contracts/api/wallet';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { countBy } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { toUser } from '../../../platform/realtime/frames';
import { inTurn } from '../../../platform/turns';
import { PIN, sharedWallets, WRONG_PIN } from '../../../testing/bareWallets';
import { checkLockedPin, checkPin, checkPinIfSet, readWallet } from './pin';
import { hashPin, matchesPin, pinProofFor } from './pinHash';

const wallets = sharedWallets();
const { bare } = wallets;
const [RIGHT, WRONG] = [{ pin: PIN }, { pin: WRONG_PIN }];

const answer = (check, user, given) =>
  check(wallets.context(), user, given).then(
    ({ id }) => ({ code: id === user.id ? 'ok' : 'another wallet' }),
    ({ code, details }) => ({ code, ...details }),
  );
const forPayment = (user, given) => answer(checkPin, user, given);
const forAccount = (user, given) => answer(checkPinIfSet, user, given);
const walletOf = ({ id }) => readWallet(wallets.context(), id);
const proofOf = async (user) => ({
  pinProof: pinProofFor(bare.config, user.sessionId, (await walletOf(user)).pinHash),
});
const inMinutes = (minutes) => new Date(bare.now.getTime() + minutes * MINUTE_MS);
const noticesOf = async ({ id }) =>
  (await bare.db.selectFrom('notices').select('kind').where('userId', '=', id).execute()).map(
    ({ kind }) => kind,
  );

describe('a keyed hash', () => {
  it('passes only in its own session and with the PIN that it was made for', async () => {
    const [user, other] = [await wallets.user(), await wallets.user()];
    const proof = await proofOf(user);
    const isVoid = { code: 'pin_proof_void' };
    expect(await forPayment(user, proof)).toEqual({ code: 'ok' });
    expect(await forPayment(user, {})).toEqual({ code: 'pin_required' });
    expect(await forPayment(other, proof)).toEqual(isVoid);
    expect(await forPayment({ id: user.id }, proof)).toEqual(isVoid);
    await wallets.set(user.id, { pinHash: 'another' });
    expect(await forPayment(user, proof)).toEqual(isVoid);
  });

  it.each([{ wrongTries: 1 }, { pinFreezes: 1 }, { wrongTries: 2, pinFreezes: 2 }])(
    'clears %o, as a correct PIN does',
    async (counts) => {
      const [byProof, byPin] = [await wallets.user(0, counts), await wallets.user(0, counts)];
      await forPayment(byProof, await proofOf(byProof));
      expect(await walletOf(byPin)).toMatchObject(counts);
      await forPayment(byPin, RIGHT);
      for (const user of [byProof, byPin])
        expect(await walletOf(user)).toMatchObject({ wrongTries: 0, pinFreezes: 0 });
    },
  );
});

describe('a frozen wallet', () => {
  it.each([
    ['staff', () => ({ staffFreezeReason: 'fraud' }), ['ok', 'ok', 'pin_proof_void']],
    ['disputed', () => ({ isDisputed: true }), ['ok', 'ok', 'pin_proof_void']],
    ['owner', () => ({ isFrozenByOwner: true }), ['ok', 'ok', 'pin_proof_void']],
    ['wrong_pins', () => ({ frozenUntil: inMinutes(1) }), ['ok', 'frozen', 'frozen']],
    ['needs_reset', () => ({ pinFreezes: 3 }), ['ok', 'frozen', 'frozen']],
    [
      'reset_hold',
      () => ({ resetPinHash: 'new', resetHeldUntil: inMinutes(1) }),
      ['frozen', 'frozen', 'frozen'],
    ],
  ])('pays nothing (%s), and allows only some account changes', async (reason, state, codes) => {
    const user = await wallets.user(0, state());
    const ways = [await proofOf(user), RIGHT, { pinProof: 'stale' }];
    const forAccounts = [];
    for (const given of ways) forAccounts.push((await forAccount(user, given)).code);
    expect(forAccounts).toEqual(codes);
    for (const given of [...ways, WRONG])
      expect(await forPayment(user, given)).toMatchObject({ code: 'frozen', reason });
    expect(await walletOf(user)).toMatchObject({ wrongTries: 0 });
  });

  it("takes a reset's PIN the moment its hold ends, and leaves other resets alone", async () => {
    const reset = {
      pinFreezes: 3,
      resetPinHash: await hashPin(bare.config, WRONG_PIN),
      resetHeldUntil: inMinutes(1),
    };
    const user = await wallets.user(0, reset);
    const later = await wallets.user(0, { ...reset, resetHeldUntil: inMinutes(2) });
    bare.advance(MINUTE_MS);
    expect(await forPayment(user, WRONG)).toEqual({ code: 'ok' });
    expect(await forPayment(later, WRONG)).toMatchObject({ reason: 'reset_hold' });
    expect(await noticesOf(user)).toEqual(['pin_reset_finished']);
  });
});

describe("a locked session's PIN", () => {
  const unlocking = (user, pin) =>
    checkLockedPin(wallets.context(), user.id, pin).then(
      () => ({ code: 'ok' }),
      ({ code, details }) => ({ code, ...details }),
    );

  it('passes whatever freezes the wallet, and clears only its own count', async () => {
    const paying = { wrongTries: 2, pinFreezes: 3, frozenUntil: inMinutes(1) };
    const reset = { resetPinHash: 'new', resetHeldUntil: inMinutes(60) };
    const user = await wallets.user(0, { ...paying, ...reset, lockedTries: 4, lockedFreezes: 2 });
    expect(await unlocking(user)).toEqual({ code: 'pin_required' });
    expect(await unlocking(user, PIN)).toEqual({ code: 'ok' });
    expect(await walletOf(user)).toMatchObject({ ...paying, lockedTries: 0, lockedFreezes: 0 });
    const without = await wallets.user(0, { pinHash: null });
    expect(await unlocking(without, PIN)).toEqual({ code: 'pin_not_set' });
  });

  it('gives guesses in several processes no extra tries, and tells the owner once', async () => {
    const user = await wallets.user(0, { lockedTries: 3 });
    const guesses = await Promise.all([1, 2, 3, 4].map(() => unlocking(user, WRONG_PIN)));
    expect(guesses).toContainEqual({ code: 'wrong_pin', triesLeft: 1 });
    expect(countBy(guesses, ({ code }) => code)).toEqual({ wrong_pin: 1, frozen: 3 });
    expect(await unlocking(user, PIN)).toMatchObject({ reason: 'wrong_pins', retryAfterSec: 1800 });
    expect(await noticesOf(user)).toEqual(['unlock_blocked']);
    expect(await walletOf(user)).toMatchObject({ wrongTries: 0, frozenBySessionId: null });
    expect(await forPayment(user, RIGHT)).toEqual({ code: 'ok' });
    expect(await walletOf(user)).toMatchObject({ lockedFreezes: 1 });
  });
});

describe('a typed PIN', () => {
  it('is needed for a payment, but for an account change only once one is set', async () => {
    const [without, user] = [await wallets.user(0, { pinHash: null }), await wallets.user()];
    for (const given of [RIGHT, {}, { pinProof: 'any' }])
      expect(await forPayment(without, given)).toEqual({ code: 'pin_not_set' });
    expect(await forAccount(without, {})).toEqual({ code: 'ok' });
    expect(await forAccount(user, WRONG)).toEqual({ code: 'wrong_pin', triesLeft: 4 });
    expect(await forPayment({ id: user.sessionId }, RIGHT)).toEqual({ code: 'not_found' });
  });

  it('freezes for 30 minutes at the fifth wrong try, and until a reset the third time', async () => {
    const [user, bystander] = [await wallets.user(0, { wrongTries: 3 }), await wallets.user()];
    const signals = vi.spyOn(bare.bus, 'send');
    expect(await forPayment(user, WRONG)).toEqual({ code: 'wrong_pin', triesLeft: 1 });
    expect(await forPayment(user, WRONG)).toMatchObject({ code: 'frozen', retryAfterSec: 1800 });
    expect(await walletOf(user)).toMatchObject({
      wrongTries: 0,
      pinFreezes: 1,
      frozenBySessionId: user.sessionId,
    });
    expect(signals).toHaveBeenCalledWith(bare.db, [toUser(user.id, walletUpdated, {})]);
    bare.advance(30 * MINUTE_MS);
    await wallets.set(user.id, { wrongTries: 4, pinFreezes: 2 });
    expect(await forPayment(user, WRONG)).toMatchObject({ reason: 'needs_reset' });
    expect((await noticesOf(user)).sort()).toEqual(['pin_needs_reset', 'wallet_frozen']);
    expect(await walletOf(bystander)).toMatchObject({ wrongTries: 0, frozenUntil: null });
  });

  it('gives guesses in several processes no extra tries', async () => {
    const user = await wallets.user(0, { wrongTries: 3 });
    const guesses = await Promise.all([1, 2, 3, 4].map(() => forPayment(user, WRONG)));
    expect(countBy(guesses, ({ code }) => code)).toEqual({ wrong_pin: 1, frozen: 3 });
    expect(await noticesOf(user)).toEqual(['wallet_frozen']);
  });

  it.each([
    [
      'the PIN changes',
      'wrong_pin',
      async () => ({ pinHash: await hashPin(bare.config, WRONG_PIN) }),
    ],
    ['the last freeze lands', 'frozen', () => ({ pinFreezes: 3 })],
    ['its owner freezes the wallet', 'frozen', () => ({ isFrozenByOwner: true })],
  ])('does not pass when %s during the hashing', async (_, code, change) => {
    const user = await wallets.user();
    const state = await change();
    let checking;
    await bare.db.transaction().execute(async (trx) => {
      await trx.updateTable('wallets').set(state).where('userId', '=', user.id).execute();
      checking = forPayment(user, RIGHT);
      await bare.untilBlockedOrDone(checking);
    });
    expect(await checking).toMatchObject({ code });
  });

  it("cannot be tested against a stolen hash without the server's secret", async () => {
    const { pinHash } = await walletOf(await wallets.user());
    expect(pinHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    const keys = { ...bare.config.keys, hashing: 'another' };
    expect(await matchesPin({ ...bare.config, keys }, pinHash, PIN)).toBe(false);
  });

  it('still matches a hash that is stored, as does the keyed hash that a phone keeps', async () => {
    const config = {
      ...bare.config,
      secret: 'a fixed secret',
      keys: { hashing: 'a fixed secret' },
    };
    const stored =
      '$argon2id$v=19$m=19456,t=2,p=1$bBL7GGDeVvyKuzswxoeY/w$jjyLcuHZyBhbdysNoOudZqTbJYp/CF4o+32ZkFPiITo';
    expect(await matchesPin(config, stored, PIN)).toBe(true);
    expect(pinProofFor(config, 'session', stored)).toBe(
      'pcx2eYydV0lCX77APVkWzQSWj_n4UdHDKXqGQvsxDt0',
    );
  });

  it('waits for earlier checks of its wallet, even ones that fail, and for no others', async () => {
    const [server, started, ends] = [{}, [], {}];
    const start = (name, id) =>
      inTurn(server, name, () => {
        started.push(id);
        return new Promise((_, fail) => (ends[id] = fail));
      }).catch(() => undefined);
    const first = start('a', 1);
    start('a', 2);
    start('b', 3);
    await expect.poll(() => started).toEqual([1, 3]);
    ends[1]();
    await first;
    start('a', 4);
    await new Promise(setImmediate);
    expect(started).toEqual([1, 3, 2]);
  });
});
