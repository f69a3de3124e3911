import { accountCareRoutes } from '@lcs/contracts/api/accountCare';
import { contactRoutes } from '@lcs/contracts/api/contact';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { securityRoutes } from '@lcs/contracts/api/security';
import { sessionRoutes } from '@lcs/contracts/api/sessions';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { describe, expect, it } from 'vitest';
import { send } from '../../../testing/payments';
import { CODE, signInAgain, signInBySim, verifiedCitizen } from '../../../testing/security';
import { outcome, PIN, sharedWorld, tally } from '../../../testing/world';

// Each test is a row of the table in docs/identity.md.

const world = sharedWorld();
const [WRONG, NEW_PIN] = ['905172', '736204'];
const OK = { code: 'ok' };

const pay = (client, pin) => outcome(send(client, world.operator, 1, { pin }));
const unlock = (client, pin) => outcome(client.call(identityRoutes.unlock, { body: { pin } }));
const cancel = (client, body) => outcome(client.call(securityRoutes.cancelReset, { body }));
const endOthers = (client, pin) => outcome(client.call(sessionRoutes.endOthers, { body: { pin } }));
const endingOf = async (client) => (await outcome(client.call(identityRoutes.lock))).reason;
const freezesOf = async (client) => (await client.call(walletRoutes.wallet)).freezes;
const askStaff = (route, { user }) =>
  world.operator.call(route, { params: user, body: { reason: 'اتصل صاحب الحساب' } });

/** The phone that the account was first opened on, and a new one that has its SIM. */
async function phones(make = () => world.citizen({ balance: 100 })) {
  const old = await make();
  await world.advance(MINUTE_MS);
  const withSim = await signInBySim(world, old.user.phone);
  await world.advance(MINUTE_MS);
  return { old, withSim };
}

async function reset(client, more) {
  const { id } = await client.call(securityRoutes.requestResetCode);
  const body = { id, code: CODE, pin: NEW_PIN, ...more };
  return outcome(client.call(securityRoutes.resetPin, { body }));
}

async function unfreeze(client, pin) {
  const { id } = await client.call(securityRoutes.requestUnfreezeCode);
  return outcome(client.call(securityRoutes.unfreeze, { body: { id, code: CODE, pin } }));
}

async function changeNumber(client, pin) {
  const body = { phone: world.newPhone() };
  const { id } = await client.call(contactRoutes.requestPhoneCode, { body });
  return outcome(client.call(contactRoutes.changePhone, { body: { id, code: CODE, pin } }));
}

describe('a thief has the old phone', () => {
  it('and the owner, with the SIM and the PIN, signs it out even after it has locked the PIN', async () => {
    const { old: thief, withSim: owner } = await phones();
    expect(await endOthers(thief)).toMatchObject({ code: 'pin_required' });
    for (let tries = 0; tries < 5; tries++) await pay(thief, WRONG);
    expect(await unlock(owner, PIN)).toEqual(OK);
    const params = (await owner.call(sessionRoutes.list)).items.find((each) => each.frozeWallet);
    await owner.call(sessionRoutes.end, { params, body: {} });
    expect(await endingOf(thief)).toBe('other_device');
    await world.advance(30 * MINUTE_MS);
    expect(await pay(owner, PIN)).toEqual(OK);
  });

  it("and cannot block the owner's reset, by cancelling it or by using up its codes", async () => {
    const { old: thief, withSim: owner } = await phones();
    await tally([1, 2, 3, 4, 5, 6].map(() => thief.call(securityRoutes.requestResetCode)));
    expect(await reset(owner)).toEqual(OK);
    expect(await cancel(thief, {})).toMatchObject({ code: 'pin_required' });
    const guesses = [1, 2, 3, 4, 5, 6, 7].map(() =>
      thief.call(securityRoutes.cancelReset, { body: { pin: WRONG } }),
    );
    expect(await tally(guesses)).toEqual({ wrong_pin: 5, cancel_tries_used: 2 });
    await reset(owner);
    expect(await cancel(thief, { pin: PIN })).toMatchObject({ code: 'cancel_tries_used' });
    expect(await unlock(owner, NEW_PIN)).toMatchObject({ code: 'wrong_pin' });

    await world.advance(DAY_MS);
    expect(await endingOf(thief)).toBe('pin_reset');
    expect(await unlock(owner, NEW_PIN)).toEqual(OK);
    expect(await pay(owner, NEW_PIN)).toEqual(OK);
  });

  it('and the PIN, so the owner freezes from a locked session, which takes the SIM to lift', async () => {
    const { old: thief, withSim: owner } = await phones();
    await owner.call(securityRoutes.freeze);
    expect(await pay(thief, PIN)).toMatchObject({ code: 'frozen', reason: 'owner' });
    await unlock(owner, PIN);
    await endOthers(owner, PIN);
    await owner.call(securityRoutes.setPin, { body: { pin: NEW_PIN, currentPin: PIN } });
    await unfreeze(owner, NEW_PIN);
    expect([await endingOf(thief), await pay(owner, NEW_PIN)]).toEqual(['other_device', OK]);
  });

  it('and the SIM, so staff sign it out and cancel its reset', async () => {
    const thief = await world.citizen({ balance: 100 });
    await reset(thief);
    await askStaff(accountCareRoutes.endSessions, thief);
    expect(await endingOf(thief)).toBe('staff');
    await world.advance(DAY_MS);
    const again = await signInBySim(world, thief.user.phone);
    expect(await unlock(again, NEW_PIN)).toMatchObject({ code: 'wrong_pin' });
    expect(await pay(await signInAgain(world, thief.user.phone), PIN)).toEqual(OK);
  });
});

describe('a thief has the SIM', () => {
  it('and the owner cancels the reset and changes the number, whatever the thief has guessed', async () => {
    const { old: owner, withSim: thief } = await phones();
    await reset(thief);
    for (let tries = 0; tries < 5; tries++) await cancel(thief, { pin: WRONG });
    expect(await cancel(owner, { pin: WRONG })).toMatchObject({ triesLeft: 4 });
    expect(await cancel(owner, { pin: PIN })).toEqual(OK);
    expect([await changeNumber(owner, PIN), await endOthers(owner, PIN)]).toEqual([OK, OK]);
    await world.advance(DAY_MS);
    expect([await endingOf(thief), await pay(owner, PIN)]).toEqual(['other_device', OK]);
  });

  it('and the owner, who has forgotten the PIN, cancels by fingerprint', async () => {
    const { old: owner, withSim: thief } = await phones();
    const proof = await owner.call(securityRoutes.pinProof, { body: { pin: PIN } });
    await reset(thief);
    expect(await cancel(thief, proof)).toMatchObject({ code: 'pin_required' });
    expect(await cancel(owner, proof)).toEqual(OK);
  });

  it('and the owner, on a new phone by e-mail, cancels with the PIN while still locked', async () => {
    const { old, withSim: thief } = await phones();
    const email = { email: 'owner@example.com' };
    const sent = await old.call(contactRoutes.requestEmailCode, { body: email });
    await old.call(contactRoutes.linkEmail, { body: { ...sent, code: CODE, pin: PIN } });
    await reset(thief);
    const { id } = await world.guest.call(identityRoutes.requestCode, { body: email });
    const session = await world.guest.call(identityRoutes.verify, { body: { id, code: CODE } });
    expect(session.locked).toBe(true);
    expect(await cancel(world.withToken(session.token), { pin: PIN })).toEqual(OK);
  });

  it('and the owner, with neither PIN nor fingerprint, freezes so that only staff can lift it', async () => {
    const { old: owner, withSim: thief } = await phones();
    await reset(thief);
    await thief.call(securityRoutes.freeze);
    expect(await freezesOf(owner)).toEqual(['owner', 'reset_hold']);
    await owner.call(securityRoutes.freeze);
    await world.advance(DAY_MS);
    await unlock(thief, NEW_PIN);
    await unfreeze(thief, NEW_PIN);
    expect(await pay(thief, NEW_PIN)).toMatchObject({ code: 'frozen', reason: 'disputed' });
    await askStaff(oversightRoutes.unfreeze, owner);
    expect(await freezesOf(thief)).toEqual([]);
  });

  it("but not a verified owner's national number, and cannot begin a reset", async () => {
    const { withSim: thief } = await phones(() => verifiedCitizen(world, '119940001234'));
    expect(await reset(thief)).toMatchObject({ field: 'nationalNumber', cause: 'required' });
    expect(await reset(thief, { nationalNumber: '119940000000' })).toMatchObject({
      cause: 'national_number_wrong',
    });
  });
});

describe('a wallet with money and no PIN', () => {
  async function paidWithoutPin() {
    const actor = await signInAgain(world, world.newPhone());
    await world.advance(MINUTE_MS);
    await send(await world.citizen({ balance: 100 }), actor, 100);
    return actor;
  }
  const setPin = (client) =>
    outcome(client.call(securityRoutes.setPin, { body: { pin: NEW_PIN } }));

  it('takes a PIN at once from the session that was there first', async () => {
    const { old } = await phones(paidWithoutPin);
    await setPin(old);
    expect(await pay(old, NEW_PIN)).toEqual(OK);
  });

  it("makes a later session's PIN wait, during which it can neither pay nor shut the first out", async () => {
    const { old, withSim } = await phones(paidWithoutPin);
    for (const attempt of [endOthers, changeNumber])
      expect(await attempt(withSim)).toMatchObject({ code: 'pin_not_set' });
    expect(await setPin(withSim)).toEqual(OK);
    for (const attempt of [pay, endOthers, changeNumber, setPin])
      expect(await attempt(withSim, NEW_PIN)).toMatchObject({ reason: 'reset_hold' });
    await world.advance(DAY_MS);
    expect([await endingOf(old), await pay(withSim, NEW_PIN)]).toEqual(['pin_reset', OK]);
  });

  it('lets the first session freeze it for staff meanwhile', async () => {
    const { old, withSim } = await phones(paidWithoutPin);
    await setPin(withSim);
    await old.call(securityRoutes.freeze);
    await world.advance(DAY_MS);
    expect(await pay(withSim, NEW_PIN)).toMatchObject({ reason: 'disputed' });
  });
});
