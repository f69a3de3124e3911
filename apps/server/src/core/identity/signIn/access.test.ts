import { PassThrough } from 'node:stream';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { contactRoutes } from '@lcs/contracts/api/contact';
import { securityRoutes } from '@lcs/contracts/api/security';
import { sessionRoutes } from '@lcs/contracts/api/sessions';
import { verificationRoutes } from '@lcs/contracts/api/verification';
import { SOCKET_SIGNED_OUT } from '@lcs/contracts/route';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { expect, it, vi } from 'vitest';
import type { Actor } from '../../../demo/cast';
import { askToVerify, CODE, signInAgain } from '../../../testing/security';
import { outcome, PIN, sharedWorld } from '../../../testing/world';

const world = sharedWorld();

const sessionsOf = async (actor: Actor) => (await actor.call(sessionRoutes.list)).items;
const sessionIdOf = async (actor: Actor) =>
  (await sessionsOf(actor)).find(({ isCurrent }) => isCurrent)?.id ?? '';
const end = (actor: Actor, id: string, pin?: string) =>
  outcome(actor.call(sessionRoutes.end, { params: { id }, body: { pin } }));

async function moveTo(actor: Actor, phone: string, pin?: string) {
  const { id } = await actor.call(contactRoutes.requestPhoneCode, { body: { phone } });
  return outcome(actor.call(contactRoutes.changePhone, { body: { id, code: CODE, pin } }));
}

it('ends another session only with the PIN, and closes its socket', async () => {
  const [owner, stranger] = [await world.citizen(), await world.citizen()];
  const other = await signInAgain(world, owner.user.phone);
  const [socket, id] = [await world.socket(other), await sessionIdOf(other)];
  expect(await sessionsOf(owner)).toMatchObject([{ id, isCurrent: false }, { isCurrent: true }]);
  expect(await end(stranger, id, PIN)).toMatchObject({ code: 'not_found' });
  expect(await end(owner, id)).toMatchObject({ code: 'pin_required' });
  expect(await end(owner, id, PIN)).toEqual({ code: 'ok' });
  expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
});

it('refuses a change whose body is held back until its session has ended', async () => {
  const owner = await world.citizen();
  const thief = await signInAgain(world, owner.user.phone);
  const payload = new PassThrough();
  const isAdmitted = vi.spyOn(world.context.sessions, 'authenticate');
  const changing = world.context.http.app.inject({
    method: 'PUT',
    url: securityRoutes.setPin.path,
    headers: { authorization: `Bearer ${thief.token}`, 'content-type': 'application/json' },
    payload,
  });
  const answered = changing.then((reply) => reply.json());
  await expect.poll(() => isAdmitted.mock.settledResults[0]?.type).toBe('fulfilled');
  await owner.call(sessionRoutes.endOthers, { body: { pin: PIN } });
  payload.end(JSON.stringify({ pin: '736204', currentPin: PIN }));
  expect(await answered).toMatchObject({ code: 'signed_out', reason: 'other_device' });
});

it('lets the owner end the session whose guesses locked the PIN, and not the reverse', async () => {
  const owner = await world.citizen();
  const thief = await signInAgain(world, owner.user.phone);
  const [ownerId, thiefId] = [await sessionIdOf(owner), await sessionIdOf(thief)];
  for (let tries = 0; tries < 5; tries++) await end(thief, ownerId, '905172');
  expect(await end(thief, ownerId, PIN)).toMatchObject({ code: 'frozen' });
  expect(await sessionsOf(owner)).toMatchObject([{ frozeWallet: true }, { frozeWallet: false }]);
  expect(await end(owner, thiefId)).toEqual({ code: 'ok' });
});

it("does not let a PIN reset revive a lock that has passed, to end the owner's session", async () => {
  const owner = await world.citizen();
  const ownerId = await sessionIdOf(owner);
  for (let tries = 0; tries < 5; tries++)
    await outcome(owner.call(sessionRoutes.endOthers, { body: { pin: '905172' } }));
  await world.advance(30 * MINUTE_MS);
  const simHolder = await signInAgain(world, owner.user.phone);
  const sent = await simHolder.call(securityRoutes.requestResetCode);
  await simHolder.call(securityRoutes.resetPin, { body: { ...sent, code: CODE, pin: '736204' } });
  expect(await end(simHolder, ownerId)).toMatchObject({ code: 'frozen', reason: 'reset_hold' });
  expect(await owner.call(securityRoutes.cancelReset, { body: { pin: PIN } })).toEqual({});
});

it('moves an account to a new number, leaving the old one with nothing', async () => {
  const [actor, neighbour] = [await world.citizen(), await world.citizen()];
  const phone = world.newPhone();
  const oldCode = await actor.call(securityRoutes.requestResetCode);
  expect(await moveTo(actor, neighbour.user.phone, PIN)).toMatchObject({ code: 'phone_taken' });
  expect(await moveTo(actor, phone)).toMatchObject({ code: 'pin_required' });
  expect(await moveTo(actor, phone, PIN)).toEqual({ code: 'ok' });

  expect((await signInAgain(world, phone)).user.id).toBe(actor.user.id);
  expect((await signInAgain(world, actor.user.phone)).user.id).not.toBe(actor.user.id);
  const body = { ...oldCode, code: CODE, pin: '736204' };
  expect(await outcome(actor.call(securityRoutes.resetPin, { body }))).toMatchObject({
    code: 'wrong_code',
  });
});

it('links an e-mail with its own code and the PIN, and removes it again', async () => {
  const [actor, other] = [await world.citizen(), await world.citizen()];
  const email = 'salem@example.com';
  const ask = (who: Actor) => who.call(contactRoutes.requestEmailCode, { body: { email } });
  const link = (who: Actor, { id }: { id: string }, pin?: string) =>
    outcome(who.call(contactRoutes.linkEmail, { body: { id, code: CODE, pin } }));
  const signIn = async () => {
    const { id } = await world.guest.call(identityRoutes.requestCode, { body: { email } });
    return world.guest.call(identityRoutes.verify, { body: { id, code: CODE } });
  };

  const sent = await ask(actor);
  expect(await link(other, sent, PIN)).toMatchObject({ code: 'wrong_code' });
  expect(await link(actor, sent)).toMatchObject({ code: 'pin_required' });
  expect(await link(actor, sent, PIN)).toEqual({ code: 'ok' });
  expect(await link(other, await ask(other), PIN)).toMatchObject({ code: 'email_taken' });
  expect(await signIn()).toMatchObject({ user: { id: actor.user.id } });
  await actor.call(contactRoutes.removeEmail, { body: { pin: PIN } });
  expect(await signIn()).toHaveProperty('linkId');
});

it('sends a reset code after a stranger has used up the sign-in codes', async () => {
  const actor = await world.citizen();
  const ask = () =>
    outcome(world.guest.call(identityRoutes.requestCode, { body: { phone: actor.user.phone } }));
  for (let sent = 0; sent < 5; sent++) await ask();
  expect(await ask()).toMatchObject({ code: 'rate_limited' });
  expect(await actor.call(securityRoutes.requestResetCode)).toHaveProperty('id');
});

it('fixes the name and birth date while they are in review or verified', async () => {
  const actor = await world.citizen();
  const save = (body: object) => outcome(actor.call(identityRoutes.updateMe, { body }));
  const [name, locked] = ['مصرف ليبيا المركزي', { cause: 'identity_locked' }];
  const params = await askToVerify(world, actor, '119900000077');
  expect(await save({ name })).toMatchObject(locked);
  await world.operator.call(verificationRoutes.reject, { params, body: { reason: 'الاسم' } });
  expect(await save({ name: 'سالم علي سالم' })).toEqual({ code: 'ok' });

  await world.operator.call(verificationRoutes.approve, {
    params: await askToVerify(world, actor, '119900000077'),
  });
  expect(await save({ name })).toMatchObject(locked);
  expect(await save({ birthDate: '1980-01-01' })).toMatchObject(locked);
  expect(await save({ name: 'سالم علي سالم', city: 'benghazi' })).toEqual({ code: 'ok' });
  // The number on the refused request is verified now, but by the same account.
  const refused = await world.operator.call(verificationRoutes.queue, {
    query: { status: 'rejected' },
  });
  expect(refused.items).toMatchObject([{ isNumberTaken: false }]);
});
