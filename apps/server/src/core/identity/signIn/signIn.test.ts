import { randomUUID } from 'node:crypto';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { securityRoutes } from '@lcs/contracts/api/security';
import { sessionRoutes } from '@lcs/contracts/api/sessions';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { SOCKET_SIGNED_OUT } from '@lcs/contracts/route';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { expect, it } from 'vitest';
import { outcome, PIN, sharedWorld, tally } from '../../../testing/world';

const logLines = [];
const world = sharedWorld(
  { logLevel: 'debug' },
  { logDestination: { write: (line) => logLines.push(line) } },
);
const request = (body) => world.guest.call(identityRoutes.requestCode, { body });
const verify = (id, extra = {}) =>
  world.guest.call(identityRoutes.verify, { body: { id, code: '000000', ...extra } });
const signIn = async (body, extra) => verify((await request(body)).id, extra);

it('gives a new number an empty profile and an empty wallet', async () => {
  const { token, user } = await signIn({ phone: '٠٩١ ٢٣٤ ٥٦٧٨' });
  expect(user).toMatchObject({ phone: '+218912345678', name: '', city: null, role: 'citizen' });
  expect(await world.withToken(token).call(walletRoutes.wallet)).toMatchObject({
    balance: 0,
    hasPin: false,
  });
});

it('names the field and the cause of a refused number', async () => {
  expect(await outcome(request({ phone: '021 333 4455' }))).toMatchObject({
    code: 'invalid',
    field: 'phone',
    cause: 'phone_not_mobile',
  });
});

it('makes one session when a code is verified twice at once', async () => {
  const { id } = await request({ phone: world.newPhone() });
  expect(await tally([verify(id), verify(id)])).toEqual({ ok: 1, wrong_code: 1 });
});

it('lets a code expire after 10 minutes', async () => {
  const { id } = await request({ phone: world.newPhone() });
  await world.advance(10 * MINUTE_MS);
  expect(await outcome(verify(id))).toMatchObject({ code: 'wrong_code' });
});

it('allows 5 wrong tries in 15 minutes, however many codes are sent', async () => {
  const phone = world.newPhone();
  const { id } = await request({ phone });
  expect(await tally(Array.from({ length: 8 }, () => verify(id, { code: '111111' })))).toEqual({
    wrong_code: 5,
    rate_limited: 3,
  });
  expect(await outcome(signIn({ phone }))).toMatchObject({
    code: 'rate_limited',
    retryAfterSec: 900,
  });
  await world.advance(15 * MINUTE_MS);
  expect(await outcome(signIn({ phone }))).toEqual({ code: 'ok' });
});

it('lets the owner in from a known device while a stranger has used up the codes', async () => {
  const owner = { phone: world.newPhone(), deviceId: randomUUID() };
  await signIn(owner);
  const stranger = Array.from({ length: 6 }, () =>
    request({ phone: owner.phone, deviceId: randomUUID() }),
  );
  expect(await tally(stranger)).toEqual({ ok: 4, rate_limited: 2 });
  expect(await outcome(signIn(owner))).toEqual({ code: 'ok' });
});

it('takes its own counts from a device whose session was ended', async () => {
  const phone = world.newPhone();
  const [own, stolen] = [randomUUID(), randomUUID()].map((deviceId) => ({ phone, deviceId }));
  await signIn(stolen);
  await world.withToken((await signIn(own)).token).call(sessionRoutes.endOthers, { body: {} });
  await tally(Array.from({ length: 5 }, () => request({ phone })));
  expect(await outcome(request(stolen))).toMatchObject({ code: 'rate_limited' });
  expect(await outcome(request(own))).toEqual({ code: 'ok' });
});

it('says that an e-mail link has expired, and lets the same code in without it', async () => {
  const { linkId } = await signIn({ email: 'slow@example.com' });
  await world.advance(10 * MINUTE_MS);
  const { id } = await request({ phone: world.newPhone() });
  expect(await outcome(verify(id, { linkId }))).toMatchObject({ code: 'email_link_expired' });
  expect((await verify(id)).user.email).toBeNull();
});

it('links a new e-mail through a phone, with the PIN once one is set, and says so', async () => {
  const owner = await world.citizen();
  const { user } = owner;
  const { linkId } = await signIn({ email: ' Salem@Example.com ' });
  const { id } = await request({ phone: user.phone });
  expect(await outcome(verify(id, { linkId }))).toMatchObject({ code: 'pin_required' });
  expect(await outcome(verify(id, { linkId, pin: '135790' }))).toMatchObject({
    code: 'wrong_pin',
    triesLeft: 4,
  });
  await verify(id, { linkId, pin: PIN });
  expect((await owner.call(noticeRoutes.list)).items.at(-1).kind).toBe('email_linked');
  expect((await signIn({ email: 'salem@example.com' })).user.id).toBe(user.id);
});

it('alerts other sessions to a sign-in, and ends a session everywhere on sign-out', async () => {
  const citizen = await world.citizen();
  const socket = await world.socket(citizen);
  await signIn({ phone: citizen.user.phone });
  await expect.poll(() => socket.received('notice')).toMatchObject([{ kind: 'new_sign_in' }]);
  await citizen.call(identityRoutes.signOut);
  expect(await outcome(citizen.call(identityRoutes.me))).toMatchObject({ code: 'signed_out' });
  expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
  await expect(world.socket(citizen)).rejects.toThrow('401');
});

it('keeps tokens, codes and PINs out of the log', async () => {
  const { token } = await signIn({ phone: world.newPhone() });
  await world.withToken(token).call(securityRoutes.setPin, { body: { pin: PIN } });
  const log = logLines.join('');
  expect(log).toContain('/wallet/pin');
  for (const secret of [token, `"${PIN}"`, '"000000"']) expect(log).not.toContain(secret);
});
