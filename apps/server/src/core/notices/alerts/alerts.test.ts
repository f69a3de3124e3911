import { randomUUID } from 'node:crypto';
import { contactRoutes } from '@lcs/contracts/api/contact';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { securityRoutes } from '@lcs/contracts/api/security';
import { CODE_TEXT, MONEY_ALERTS, SECURITY_ALERTS } from '@lcs/contracts/messages/alerts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { MAX_AMOUNT } from '@lcs/contracts/rules/money';
import { beforeEach, describe, expect, it } from 'vitest';
import { standInSender } from '../../../platform/senders/sender';
import { send } from '../../../testing/payments';
import { CODE, signInBySim } from '../../../testing/security';
import { outcome, PIN, sharedWorld, tally } from '../../../testing/world';
import { notify } from '../notify';
import { alertText } from './sending';

let sent, carrier;
const world = sharedWorld(
  { logLevel: 'silent', codeBudget: { perHour: 20, perDay: 50 } },
  { sender: { ...standInSender, send: (message) => carrier(message) } },
);
const working = async (message) => void sent.push(message);
const down = () => Promise.reject(new Error('The carrier is down'));
beforeEach(async () => {
  [sent, carrier] = [[], working];
  await world.advance(DAY_MS);
  sent = [];
});

const to = (address, kind = 'alert') =>
  sent.filter((each) => each.to === address && each.kind === kind).map(({ text }) => text);
const afterAWhile = () => world.advance(10_000);

it('has texts that fit one SMS, with the largest amount', () => {
  for (const kind of Object.keys({ ...SECURITY_ALERTS, ...MONEY_ALERTS })) {
    const textIn = (language) => alertText({ kind, amount: MAX_AMOUNT - 1 }, language);
    expect(textIn('ar'), kind).toMatch(/^[^{}]{10,70}$/);
    expect(textIn('en'), kind).toMatch(/^[A-Za-z0-9 .,-]{10,160}$/);
  }
  expect(CODE_TEXT.ar.length).toBeLessThanOrEqual(70);
});

describe('a security alert', () => {
  it('goes to the phone and the e-mail in their language, with the app open, and to an old number', async () => {
    const owner = await world.citizen();
    await world.socket(owner);
    const [email, phone] = ['salem@example.com', world.newPhone()];
    const body = { language: 'en', wantsMoneyAlerts: false };
    await owner.call(noticeRoutes.changeAlerts, { body });
    const confirm = async (ask, change, address) =>
      owner.call(change, {
        body: { ...(await owner.call(ask, { body: address })), code: CODE, pin: PIN },
      });
    await confirm(contactRoutes.requestEmailCode, contactRoutes.linkEmail, { email });
    await signInBySim(world, owner.user.phone);
    await owner.call(securityRoutes.freeze);
    await afterAWhile();
    const expected = [/e-mail address was linked/, /new sign-in/, /is frozen/].map((text) =>
      expect.stringMatching(text),
    );
    expect([to(owner.user.phone), to(email)]).toEqual([expected, expected]);

    sent = [];
    await confirm(contactRoutes.requestPhoneCode, contactRoutes.changePhone, { phone });
    await afterAWhile();
    for (const address of [owner.user.phone, phone, email])
      expect(to(address)).toEqual([expect.stringMatching(/number of your account was changed/)]);
  });

  it('is not sent for a first sign-in or for work that rolled back, and one kind cannot flood', async () => {
    const [fresh, { user }] = [world.newPhone(), await world.citizen()];
    const { context } = world;
    const draft = { userId: user.id, kind: 'pin_changed' };
    await signInBySim(world, fresh);
    const undone = context.db.transaction().execute(async (trx) => {
      await notify(context, trx, draft);
      throw new Error('Undone');
    });
    await expect(undone).rejects.toThrow('Undone');
    await afterAWhile();
    expect([to(fresh), to(user.phone)]).toEqual([[], []]);
    await notify(context, context.db, ...Array(9).fill(draft), { ...draft, kind: 'new_sign_in' });
    await afterAWhile();
    expect(to(user.phone)).toHaveLength(6);
  });
});

describe('an alert about money', () => {
  it('goes only to a closed app that wants it, ten times a day, with no note', async () => {
    const payer = await world.citizen({ balance: 100_000 });
    const [closed, open, quiet] = [
      await world.citizen(),
      await world.citizen(),
      await world.citizen(),
    ];
    await world.socket(open);
    await quiet.call(noticeRoutes.changeAlerts, { body: { wantsMoneyAlerts: false } });
    for (const each of [closed, open, quiet]) await send(payer, each, 1500, { note: 'سرّي' });
    await afterAWhile();
    expect(sent).toMatchObject([
      { to: closed.user.phone, text: 'وصلك تحويل بقيمة 1.5 د.ل. تحقّق منه في التطبيق.' },
    ]);

    const { context } = world;
    const draft = { userId: closed.user.id, kind: 'cashout_ready' };
    await notify(context, context.db, ...Array(12).fill(draft));
    await afterAWhile();
    expect(to(closed.user.phone)).toHaveLength(10);
    await world.advance(DAY_MS);
    await notify(context, context.db, draft);
    await afterAWhile();
    expect(to(closed.user.phone)).toHaveLength(11);
  });

  it('fails no payment while the carrier is down, and goes once after a restart', async () => {
    const [payer, payee] = [await world.citizen({ balance: 10 }), await world.citizen()];
    carrier = down;
    await send(payer, payee, 10);
    await afterAWhile();
    await world.restart();
    carrier = working;
    for (let round = 0; round < 2; round++) await world.advance(10 * MINUTE_MS);
    expect(to(payee.user.phone)).toHaveLength(1);
  });

  it('is dropped once it is a day old', async () => {
    const [payer, payee] = [await world.citizen({ balance: 10 }), await world.citizen()];
    await send(payer, payee, 10);
    await world.advance(DAY_MS);
    expect(sent).toEqual([]);
    expect(await world.context.db.selectFrom('alerts').select('id').execute()).toEqual([]);
  });
});

describe('codes', () => {
  const ask = (phone, deviceId) =>
    world.guest.call(identityRoutes.requestCode, { body: { phone, deviceId } });
  const verify = ({ id }) => world.guest.call(identityRoutes.verify, { body: { id, code: CODE } });
  const flood = (count) => tally(Array.from({ length: count }, () => ask(world.newPhone())));

  it('that the carrier refuses are charged to nobody', async () => {
    const phone = world.newPhone();
    carrier = down;
    for (let tries = 0; tries < 12; tries++)
      expect(await outcome(ask(phone))).toMatchObject({ code: 'code_not_sent' });
    carrier = working;
    expect(await verify(await ask(phone))).toHaveProperty('token');
  });

  it('work while the carrier has yet to answer', async () => {
    let answer;
    carrier = () => new Promise((resolve) => (answer = resolve));
    expect(await verify(await ask(world.newPhone()))).toHaveProperty('token');
    answer();
  });

  it('in a flood keep room for accounts, then for known devices, and tell nobody who has one', async () => {
    const [known, deviceId] = [world.newPhone(), randomUUID()];
    await verify(await ask(known, deviceId));
    await flood(40);
    expect(sent).toHaveLength(10);

    const [first, second] = [(await world.citizen()).user, (await world.citizen()).user];
    const [stranger, member] = [await ask(world.newPhone()), await ask(first.phone)];
    expect({ ...stranger, id: '' }).toEqual({ ...member, id: '' });
    expect(await outcome(verify(stranger))).toMatchObject({ code: 'wrong_code' });
    expect(await verify(member)).toHaveProperty('token');

    for (let count = 0; count < 5; count++) await ask(second.phone);
    for (const phone of [first.phone, world.newPhone()])
      expect(await outcome(ask(phone))).toMatchObject({ code: 'codes_paused' });
    expect(await verify(await ask(known, deviceId))).toHaveProperty('token');

    await world.advance(HOUR_MS);
    sent = [];
    await flood(20);
    // Half of the day's 50, less the 17 of the hour before.
    expect(sent).toHaveLength(8);
  });
});
