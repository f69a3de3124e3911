import { noticeRoutes } from '@lcs/contracts/api/notices';
import { securityRoutes } from '@lcs/contracts/api/security';
import { sessionRoutes } from '@lcs/contracts/api/sessions';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import type { PinFields } from '@lcs/contracts/fields';
import { HOUR_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { hash } from '@node-rs/argon2';
import { describe, expect, it } from 'vitest';
import type { Actor } from '../../../demo/cast';
import { CODE, signInAgain, verifiedCitizen } from '../../../testing/security';
import { outcome, PIN, sharedWorld, tally } from '../../../testing/world';
import { checkPin } from './pin';
import { hashPin, matchesPin, MAX_WAITING_HASHES } from './pinHash';

const world = sharedWorld();
const WRONG = '905172';
const NEW_PIN = '736204';

const payer = () => world.citizen({ balance: 100_000 });
const transfer = (from: Actor, fields: PinFields, to = world.operator.user.phone) =>
  from.call(walletRoutes.transfer, { body: { to, amount: 1000, ...fields } });
const pay = (from: Actor, fields: PinFields) => outcome(transfer(from, fields));
const walletOf = (actor: Actor) => actor.call(walletRoutes.wallet);
const proofOf = (actor: Actor) => actor.call(securityRoutes.pinProof, { body: { pin: PIN } });
const noticesOf = async (actor: Actor) =>
  (await actor.call(noticeRoutes.list)).items.map(({ kind }) => kind);
const guess = (actor: Actor, times: number) =>
  tally(Array.from({ length: times }, () => transfer(actor, { pin: WRONG })));

async function reset(actor: Actor, more = {}) {
  const { id } = await actor.call(securityRoutes.requestResetCode);
  const body = { id, code: CODE, pin: NEW_PIN, ...more };
  return outcome(actor.call(securityRoutes.resetPin, { body }));
}

async function freezeThrice(actor: Actor) {
  for (let round = 0; round < 3; round++) {
    await guess(actor, 5);
    await world.advance(30 * MINUTE_MS);
  }
}

describe('the PIN', () => {
  it('refuses weak ones, and reads Arabic-Indic digits', async () => {
    const actor = await signInAgain(world, world.newPhone());
    const set = (pin: string) => outcome(actor.call(securityRoutes.setPin, { body: { pin } }));
    expect(await pay(actor, { pin: PIN })).toMatchObject({ code: 'pin_not_set' });
    for (const weak of ['111111', '123456', '654321'])
      expect(await set(weak)).toMatchObject({ cause: 'pin_weak' });
    expect(await set('٤٨٢ ٩١٣')).toEqual({ code: 'ok' });
    expect(await set(NEW_PIN)).toMatchObject({ code: 'pin_required' });
    const same = actor.call(securityRoutes.setPin, { body: { pin: PIN, currentPin: PIN } });
    expect(await outcome(same)).toMatchObject({ field: 'pin', cause: 'pin_unchanged' });
    expect(await pay(actor, { pin: PIN })).toMatchObject({ code: 'insufficient_balance' });
  });

  it("freezes for 30 minutes of the server's clock, while money still comes in", async () => {
    const [actor, friend] = [await payer(), await payer()];
    await guess(actor, 3);
    const change = { pin: NEW_PIN, currentPin: WRONG };
    expect(await outcome(actor.call(securityRoutes.setPin, { body: change }))).toMatchObject({
      code: 'wrong_pin',
      triesLeft: 1,
    });
    expect(await pay(actor, { pin: WRONG })).toMatchObject({ code: 'frozen', retryAfterSec: 1800 });
    await transfer(friend, { pin: PIN }, actor.user.phone);
    await world.advance(29 * MINUTE_MS);
    expect(await pay(actor, { pin: PIN })).toMatchObject({ code: 'frozen', retryAfterSec: 60 });
    expect(await walletOf(actor)).toMatchObject({ balance: 101_000, frozen: true, pinLockSec: 60 });
    await world.advance(MINUTE_MS);
    expect(await walletOf(actor)).toMatchObject({ frozen: false, triesLeft: 5 });
    expect(await pay(actor, { pin: PIN })).toEqual({ code: 'ok' });
  });

  it('counts only wrong tries in a row', async () => {
    const actor = await payer();
    await guess(actor, 4);
    await transfer(actor, { pin: PIN });
    expect(await pay(actor, { pin: WRONG })).toMatchObject({ triesLeft: 4 });
  });

  it('gives parallel guesses no extra tries, and passes parallel correct PINs', async () => {
    const [actor, other] = [await payer(), await payer()];
    expect(await guess(actor, 30)).toEqual({ wrong_pin: 4, frozen: 26 });
    const correct = Array.from({ length: 12 }, () => transfer(other, { pin: PIN }));
    expect(await tally(correct)).toEqual({ ok: 12 });
  });

  it('does the same across server processes, which share no queue', async () => {
    const [actor, other] = [await payer(), await payer()];
    const everywhere = ({ user }: Actor, pin: string) =>
      tally(Array.from({ length: 12 }, () => checkPin({ ...world.context }, user, { pin })));
    expect(await everywhere(actor, WRONG)).toEqual({ wrong_pin: 4, frozen: 8 });
    expect(await noticesOf(actor)).toEqual(['wallet_frozen']);
    expect(await everywhere(other, PIN)).toEqual({ ok: 12 });
  });

  it('gives each caller of a backlog its own answer', async () => {
    const { config } = world.context;
    const pinHash = await hashPin(config, PIN);
    const pins = Array.from({ length: 41 }, (_, index) => (index % 3 ? PIN : WRONG));
    const answers = await Promise.all(pins.map((pin) => matchesPin(config, pinHash, pin)));
    expect(answers).toEqual(pins.map((pin) => pin === PIN));
  });

  it('refuses at once past a bounded backlog, and takes more once that has gone', async () => {
    // The cheapest settings that there are, since only the queue is on trial.
    const cheap = await hash(PIN, { memoryCost: 8, timeCost: 1 });
    const check = () => matchesPin(world.context.config, cheap, PIN);
    const counts = await tally(Array.from({ length: MAX_WAITING_HASHES + 50 }, check));
    expect(counts.ok).toBeGreaterThanOrEqual(MAX_WAITING_HASHES);
    expect(counts.unavailable).toBeGreaterThan(40);
    expect(await outcome(check())).toEqual({ code: 'ok' });
  });

  it('needs a reset after a third freeze, which cancelling a reset does not undo', async () => {
    const actor = await payer();
    await freezeThrice(actor);
    expect(await pay(actor, { pin: PIN })).toMatchObject({ code: 'frozen', reason: 'needs_reset' });
    await reset(actor);
    await actor.call(securityRoutes.cancelReset, { body: { pin: PIN } });
    expect(await pay(actor, { pin: PIN })).toMatchObject({ reason: 'needs_reset' });
    await reset(actor);
    await world.advance(24 * HOUR_MS);
    expect(await pay(actor, { pin: NEW_PIN })).toEqual({ code: 'ok' });
  });
});

describe('the keyed hash', () => {
  it('works only in its own session, until the PIN changes', async () => {
    const actor = await payer();
    const refused = actor.call(securityRoutes.pinProof, { body: { pin: WRONG } });
    expect(await outcome(refused)).toMatchObject({ code: 'wrong_pin' });
    const proof = await proofOf(actor);
    expect(await pay(actor, proof)).toEqual({ code: 'ok' });
    const elsewhere = await signInAgain(world, actor.user.phone);
    expect(await pay(elsewhere, proof)).toMatchObject({ code: 'pin_proof_void' });
    await actor.call(securityRoutes.setPin, { body: { pin: NEW_PIN, currentPin: PIN } });
    expect(await pay(actor, proof)).toMatchObject({ code: 'pin_proof_void' });
    expect(await pay(actor, { pin: NEW_PIN })).toEqual({ code: 'ok' });
  });

  it('pays nothing during a freeze, but still ends sessions', async () => {
    const owner = await payer();
    const proof = await proofOf(owner);
    const thief = await signInAgain(world, owner.user.phone);
    await guess(thief, 5);
    expect(await pay(owner, proof)).toMatchObject({ code: 'frozen' });
    await owner.call(sessionRoutes.endOthers, { body: proof });
    expect(await outcome(walletOf(thief))).toMatchObject({ code: 'signed_out' });
    expect(await walletOf(owner)).toMatchObject({ freezes: ['wrong_pins'] });
  });
});

describe('a reset', () => {
  it('authorises nothing for 24 hours', async () => {
    const actor = await payer();
    const proof = await proofOf(actor);
    expect(await reset(actor, { code: '111111' })).toMatchObject({ code: 'wrong_code' });
    expect(await reset(actor)).toEqual({ code: 'ok' });
    await world.advance(24 * HOUR_MS - MINUTE_MS);
    const held = { code: 'frozen', reason: 'reset_hold', retryAfterSec: 60 };
    expect(await pay(actor, { pin: NEW_PIN })).toMatchObject(held);
    for (const body of [{ pin: NEW_PIN }, proof])
      expect(await outcome(actor.call(sessionRoutes.endOthers, { body }))).toMatchObject(held);
    // With no sweep: the check itself must notice.
    world.now = new Date(world.now.getTime() + MINUTE_MS);
    expect(await outcome(actor.call(securityRoutes.cancelReset, { body: proof }))).toMatchObject({
      code: 'conflict',
    });
    expect(await pay(actor, { pin: NEW_PIN })).toEqual({ code: 'ok' });
    expect(await pay(actor, proof)).toMatchObject({ code: 'pin_proof_void' });
  });

  it('is announced to, and cancelled by, another session', async () => {
    const owner = await payer();
    await reset(await signInAgain(world, owner.user.phone));
    expect(await noticesOf(owner)).toContain('pin_reset_started');
    await owner.call(securityRoutes.cancelReset, { body: { pin: PIN } });
    await world.advance(25 * HOUR_MS);
    expect(await pay(owner, { pin: NEW_PIN })).toMatchObject({ code: 'wrong_pin' });
    expect(await pay(owner, { pin: PIN })).toEqual({ code: 'ok' });
  });

  it("refuses another account's code", async () => {
    const [victim, other] = [await payer(), await payer()];
    const { id } = await other.call(securityRoutes.requestResetCode);
    expect(await reset(victim, { id })).toMatchObject({ code: 'wrong_code' });
  });

  it("needs a verified user's national number, and counts guesses at it", async () => {
    const nationalNumber = '119940123456';
    const actor = await verifiedCitizen(world, nationalNumber);
    const { id } = await actor.call(securityRoutes.requestResetCode);
    const send = (number?: string) =>
      outcome(
        actor.call(securityRoutes.resetPin, {
          body: { id, code: CODE, pin: NEW_PIN, nationalNumber: number },
        }),
      );
    expect(await send()).toMatchObject({ field: 'nationalNumber', cause: 'required' });
    for (let tries = 0; tries < 5; tries++)
      expect(await send('119940000000')).toMatchObject({ cause: 'national_number_wrong' });
    expect(await send(nationalNumber)).toMatchObject({ code: 'rate_limited' });
    await world.advance(15 * MINUTE_MS);
    expect(await reset(actor, { nationalNumber })).toEqual({ code: 'ok' });
  });
});

it('lets the owner freeze at once, and unfreeze only with the PIN and a code', async () => {
  const actor = await payer();
  await actor.call(securityRoutes.freeze);
  expect(await pay(actor, { pin: PIN })).toMatchObject({ code: 'frozen', reason: 'owner' });
  await actor.call(sessionRoutes.endOthers, { body: { pin: PIN } });
  const { id } = await actor.call(securityRoutes.requestUnfreezeCode);
  const lift = (code: string, pin?: string) =>
    outcome(actor.call(securityRoutes.unfreeze, { body: { id, code, pin } }));
  expect(await lift(CODE)).toMatchObject({ code: 'pin_required' });
  expect(await lift(CODE, WRONG)).toMatchObject({ code: 'wrong_pin' });
  expect(await lift('111111', PIN)).toMatchObject({ code: 'wrong_code' });
  expect(await lift(CODE, PIN)).toEqual({ code: 'ok' });
  expect(await pay(actor, { pin: PIN })).toEqual({ code: 'ok' });
});
