import { randomUUID } from 'node:crypto';
import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { contactRoutes } from '@lcs/contracts/api/contact';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { securityRoutes } from '@lcs/contracts/api/security';
import { sessionRoutes } from '@lcs/contracts/api/sessions';
import { verificationRoutes } from '@lcs/contracts/api/verification';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { describe, expect, it } from 'vitest';
import { send } from '../../../testing/payments';
import { samplePhoto } from '../../../testing/photo';
import { CODE, signInBySim } from '../../../testing/security';
import { outcome, PIN, sharedWorld, tally } from '../../../testing/world';

const world = sharedWorld();
const [WRONG, NEW_PIN] = ['905172', '736204'];
const unlock = (client, pin) => client.call(identityRoutes.unlock, { body: { pin } });
const requestCode = (phone) => world.guest.call(identityRoutes.requestCode, { body: { phone } });

describe('a locked session', () => {
  it("is refused every route but a few, an operator's included, and the socket with all its events", async () => {
    const { phone, id } = (await world.operatorOf('finance', 'support')).user;
    await (await signInBySim(world, phone)).call(securityRoutes.setPin, { body: { pin: PIN } });
    const body = { ...(await requestCode(phone)), code: CODE };
    const { token, ...shown } = await world.guest.call(identityRoutes.verify, { body });
    expect(shown).toEqual({ locked: true, user: { id } });

    const { paths } = await (await fetch(`${world.origin}/docs/json`)).json();
    const guarded = Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods)
        .filter(([, { security }]) => security.length > 0 && path !== '/auth/sign-out')
        .map(([verb]) => [verb.toUpperCase(), path]),
    );
    const open = [];
    for (const [method, path] of guarded) {
      const url = world.origin + path.replace(/\{\w+}/g, randomUUID());
      const reply = await fetch(url, { method, headers: { authorization: `Bearer ${token}` } });
      const isLocked = method === 'HEAD' || (await reply.text()).includes('session_locked');
      if (reply.status !== 403 || !isLocked) open.push(`${method} ${path}`);
    }
    expect(guarded.length).toBeGreaterThan(200);
    expect(open.filter((name) => !name.includes(' /ambulance')).sort()).toEqual([
      'GET /auth/lock',
      'POST /auth/unlock',
      'POST /wallet/freeze',
      'POST /wallet/pin/reset',
      'POST /wallet/pin/reset/cancel',
      'POST /wallet/pin/reset/code',
    ]);
    const client = world.withToken(token);
    await expect(world.socket(client)).rejects.toThrow('403');
    await client.call(identityRoutes.signOut);
    expect(await outcome(unlock(client, PIN))).toMatchObject({ code: 'signed_out' });
  });

  it("calls an ambulance, and learns nothing of the owner's call", async () => {
    const owner = await world.citizen();
    const secret = { address: 'حي الأندلس', note: 'سكري', lat: 32.87, lng: 13.11 };
    const params = await owner.call(ambulanceRoutes.request, { body: secret });
    const stranger = await signInBySim(world, owner.user.phone);
    const shown = [
      await stranger.call(ambulanceRoutes.list).catch(() => ''),
      await stranger.call(ambulanceRoutes.amend, { params, body: {} }).catch(() => ''),
    ];
    const called = await stranger.call(ambulanceRoutes.request, {
      body: { address: 'سوق الجمعة' },
    });
    expect(called).toMatchObject({ status: 'sent', address: 'سوق الجمعة' });
    expect(JSON.stringify([...shown, called])).not.toMatch(/الأندلس|سكري|32\.87/);
  });

  it('opens with the PIN, which a retry does not check again', async () => {
    const owner = await world.citizen();
    const phone = await signInBySim(world, owner.user.phone);
    const lockedOf = async () =>
      (await owner.call(sessionRoutes.list)).items.map(({ isLocked }) => isLocked);
    expect(await lockedOf()).toEqual([true, false]);
    expect(await unlock(phone, '٤٨٢٩١٣')).toMatchObject({ name: owner.user.name });
    expect(await outcome(unlock(phone, WRONG))).toEqual({ code: 'ok' });
    expect(await lockedOf()).toEqual([false, false]);
    await world.socket(phone);
  });

  it("shares its wrong tries with other locked ones, and never with the owner's payments", async () => {
    const owner = await world.citizen({ balance: 10 });
    const strangers = [
      await signInBySim(world, owner.user.phone),
      await signInBySim(world, owner.user.phone),
    ];
    const guess = () =>
      tally(strangers.flatMap((each) => [1, 2, 3, 4].map(() => unlock(each, WRONG))));
    for (const pinLock of ['wrong_pins', 'wrong_pins', 'needs_reset']) {
      expect(await guess()).toEqual({ wrong_pin: 4, frozen: 4 });
      expect(await strangers[0].call(identityRoutes.lock)).toMatchObject({ pinLock });
      await send(owner, world.operator, 1);
      expect(await outcome(unlock(strangers[0], PIN))).toMatchObject({ reason: pinLock });
      await world.advance(30 * MINUTE_MS);
    }
    expect(await owner.call(walletRoutes.wallet)).toMatchObject({ frozen: false, triesLeft: 5 });
    await owner.call(securityRoutes.setPin, { body: { pin: NEW_PIN, currentPin: PIN } });
    expect(await outcome(unlock(strangers[0], NEW_PIN))).toEqual({ code: 'ok' });
  });
});

describe('after a lost reply, a retry finds what happened and uses no try', () => {
  const twice = async (client, route, body) => {
    const input = { body: { ...body, attemptId: randomUUID() } };
    const [first, twin] = await Promise.all([client.call(route, input), client.call(route, input)]);
    expect([twin, await client.call(route, input)]).toEqual([first, first]);
    return { first, input };
  };

  it('for a sign-in, whose code still works for nobody else', async () => {
    const body = { ...(await requestCode(world.newPhone())), code: CODE };
    const { first } = await twice(world.guest, identityRoutes.verify, body);
    expect((await world.withToken(first.token).call(sessionRoutes.list)).items).toHaveLength(1);
    const another = { body: { ...body, attemptId: randomUUID() } };
    expect(await outcome(world.guest.call(identityRoutes.verify, another))).toMatchObject({
      code: 'wrong_code',
    });
  });

  it('for a PIN change, even when the retry names another PIN', async () => {
    const owner = await world.citizen();
    const { input } = await twice(owner, securityRoutes.setPin, { pin: NEW_PIN, currentPin: PIN });
    const other = owner.call(securityRoutes.setPin, { body: { ...input.body, pin: WRONG } });
    expect(await outcome(other)).toMatchObject({ code: 'already_done' });
    expect(await owner.call(walletRoutes.wallet)).toMatchObject({ triesLeft: 5 });
  });

  it('for a new number, a verification, an unfreeze, a reset and its cancelling', async () => {
    const owner = await world.citizen();
    const answer = (sent) => ({ id: sent.id, code: CODE, pin: PIN });
    const phone = world.newPhone();
    const sent = await owner.call(contactRoutes.requestPhoneCode, { body: { phone } });
    expect((await twice(owner, contactRoutes.changePhone, answer(sent))).first.phone).toBe(phone);

    await owner.call(securityRoutes.freeze);
    await twice(
      owner,
      securityRoutes.unfreeze,
      answer(await owner.call(securityRoutes.requestUnfreezeCode)),
    );
    const reset = async () => answer(await owner.call(securityRoutes.requestResetCode));
    await twice(owner, securityRoutes.resetPin, await reset());
    const { input } = await twice(owner, securityRoutes.cancelReset, { pin: PIN });

    const photo = await samplePhoto();
    const [document, selfie] = [
      await owner.upload('document', photo),
      await owner.upload('selfie', photo),
    ];
    const papers = { nationalNumber: '119940000009', document: document.id, selfie: selfie.id };
    await twice(owner, verificationRoutes.submit, { ...papers, pin: PIN });

    await owner.call(securityRoutes.resetPin, { body: await reset() });
    const stale = await outcome(owner.call(securityRoutes.cancelReset, input));
    expect(stale).toMatchObject({ code: 'already_done' });
  });
});

it('ends a session after 90 days unused, and says why, before and after the sweep', async () => {
  const [idle, active] = [await world.citizen(), await world.citizen()];
  const pass = (ms) => (world.now = new Date(world.now.getTime() + ms));
  const me = (actor) => outcome(actor.call(identityRoutes.me));
  pass(90 * DAY_MS - MINUTE_MS);
  expect(await me(active)).toEqual({ code: 'ok' });
  pass(MINUTE_MS);
  expect(await me(idle)).toMatchObject({ code: 'signed_out', reason: 'expired' });
  await world.context.tasks.sweepNow();
  expect(await me(idle)).toMatchObject({ code: 'signed_out', reason: 'expired' });
  pass(DAY_MS);
  expect(await me(active)).toEqual({ code: 'ok' });
});
