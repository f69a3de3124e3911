import { alertRoutes } from '@lcs/contracts/api/alerts';
import { giftRoutes } from '@lcs/contracts/api/gifts';
import { securityRoutes } from '@lcs/contracts/api/security';
import { userFileRoutes } from '@lcs/contracts/api/userFile';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { beforeAll, describe, expect, it } from 'vitest';
import { risksOf } from '../../core/oversight/public';
import { account, openAccounts } from '../../ledger/accounts';
import { move } from '../../ledger/posting';
import { send } from '../../testing/payments';
import { CODE } from '../../testing/security';
import { outcome, PIN, sharedWorld, tally } from '../../testing/world';

const world = sharedWorld();
const reason = 'اتصلت بصاحب الحساب';
const many = (count, options) =>
  Promise.all(Array.from({ length: count }, () => world.citizen(options)));
/** Accounts that are no longer new. */
let settled;
beforeAll(async () => {
  settled = await many(12, { balance: dinars(40_000), verified: true });
  await world.advance(3 * DAY_MS);
});

async function alertsOn({ user }, status = 'open') {
  await world.advance(MINUTE_MS);
  const { items } = await world.operator.call(alertRoutes.list, { query: { status, limit: 50 } });
  return items.filter((alert) => alert.user.id === user.id);
}
const riskOf = async ({ user }, more = {}) =>
  (
    await risksOf(world.context, world.context.db, [
      { userId: user.id, amount: dinars(21), ...more },
    ])
  )[0];
const decide = (alert, status, operator = world.operator) =>
  operator.call(alertRoutes.decide, { params: alert, body: { status, reason } });

async function muleWithGifts() {
  const [mule, ...senders] = await many(4, { balance: dinars(20) });
  const { items } = await mule.call(giftRoutes.catalogue);
  const gift = items.find(({ price, cashable }) => cashable && price === dinars(10));
  const give = (sender) =>
    sender.call(giftRoutes.send, {
      body: { giftId: gift.id, toId: mule.user.id, context: 'profile', pin: PIN },
    });
  await give(senders[0]);
  await give(senders[1]);
  expect(await alertsOn(mule)).toEqual([]);
  await give(senders[2]);
  return mule;
}

describe("a cash-out's risk", () => {
  it('warns of a new account fed by new accounts, paying a shared IBAN in another name', async () => {
    const mule = await muleWithGifts();
    const risk = await riskOf(mule, { accountName: 'فرج مفتاح', sharedIbanUsers: 1 });
    expect(risk).toMatchObject({
      flags: ['name_mismatch', 'shared_iban', 'new_senders'],
      isVerified: false,
      sources: { topUps: dinars(20), gifts: dinars(21), transfers: 0, other: 0 },
      senders: Array(3).fill({ amount: dinars(7), isNew: true }),
    });
  });

  it.each([
    ['عبد الله علي الورفلي', 'عبدالله علي محمد الورفلى', true],
    ['Omar Al-Zawi', 'OMAR SALEM AL ZAWI', true],
    ['سالم علي', 'علي سالم', false],
    ['سالم علي', 'سالم', false],
    ['سالم علي', 'سالم عمر', false],
  ])('takes %s and %s for one person: %s', async (name, accountName, isSame) => {
    const { flags } = await riskOf(await world.citizen({ name }), { accountName });
    expect(flags).toEqual(isSame ? [] : ['name_mismatch']);
  });

  it('flags a new account only for a large sum, and a PIN reset for two weeks', async () => {
    const actor = await world.citizen();
    const flags = async () => (await riskOf(actor, { amount: dinars(1000) })).flags;
    expect(await flags()).toEqual(['new_account']);
    const { id } = await actor.call(securityRoutes.requestResetCode);
    await actor.call(securityRoutes.resetPin, { body: { id, code: CODE, pin: '736204' } });
    await world.advance(3 * DAY_MS);
    expect(await flags()).toEqual(['recent_reset']);
    await world.advance(15 * DAY_MS);
    expect(await flags()).toEqual([]);
  });
});

describe('the fraud rules', () => {
  it('raise one alert for many new senders, across a restart, and flag until it is cleared', async () => {
    const mule = await muleWithGifts();
    world.now = new Date(world.now.getTime() + HOUR_MS);
    await world.restart();
    settled = settled.map((actor) => world.resume(actor));
    await alertsOn(mule);
    const [alert, ...more] = await alertsOn(mule);
    expect([alert, more]).toMatchObject([
      { rule: 'new_senders', count: 3, amount: dinars(21) },
      [],
    ]);
    expect(alert.risk.flags).toContain('alert');

    const decisions = [decide(alert, 'cleared'), decide(alert, 'cleared', world.secondOperator)];
    expect(await tally(decisions)).toEqual({ ok: 1, conflict: 1 });
    await send(settled[0], mule, dinars(60));
    expect(await alertsOn(mule)).toEqual([]);
    expect((await riskOf(mule)).flags).not.toContain('alert');

    await world.operator.call(alertRoutes.reopen, { params: alert, body: { reason } });
    expect(await decide(alert, 'confirmed')).toMatchObject({ status: 'confirmed', reason });
    expect((await riskOf(mule)).flags).toContain('alert');
    const query = { section: 'alerts' };
    expect(
      await world.operator.call(userFileRoutes.timeline, { params: mule.user, query }),
    ).toMatchObject({ items: [{ status: 'confirmed' }] });
  });

  it('leave a shop alone that settled customers pay, and that pays its supplier hours later', async () => {
    const [shop, supplier, ...customers] = settled;
    for (const customer of customers) await send(customer, shop, dinars(300));
    await world.advance(2 * HOUR_MS);
    await send(shop, supplier, dinars(3000));
    expect(await alertsOn(shop)).toEqual([]);
  });

  it('notice money passed straight through', async () => {
    await world.advance(2 * DAY_MS);
    const [from, through, to] = settled.slice(2);
    await send(from, through, dinars(3000));
    await send(through, to, dinars(2000));
    expect(await alertsOn(through)).toEqual([]);
    await send(through, to, dinars(900));
    expect(await alertsOn(through)).toMatchObject([
      { rule: 'passed_through', count: 2, amount: dinars(2900) },
    ]);
  });

  it('notice sums just under a limit, but not round sums at it', async () => {
    const [from, to] = settled.slice(5);
    for (const amount of [5000, 4990, 4900]) {
      await send(from, to, dinars(amount));
      await world.advance(DAY_MS);
    }
    expect(await alertsOn(from)).toEqual([]);
    await send(from, to, dinars(4800));
    for (const party of [from, to])
      expect(await alertsOn(party)).toMatchObject([{ rule: 'near_limit', count: 3 }]);
  });

  it("watch an agent's float", async () => {
    const agent = settled[8];
    const { ledger, db } = world.context;
    const [fromId, float, amount] = [agent.user.id, account.float(agent.user.id), dinars(10)];
    await openAccounts(db, [float]);
    await ledger.post({
      type: 'topup',
      amount: dinars(500),
      legs: move(dinars(500), account.bank, float),
    });
    const customers = await many(10);
    for (const { user } of [...customers, ...Array(4).fill(customers[0])])
      await ledger.post({
        type: 'topup',
        fromId,
        toId: user.id,
        amount,
        legs: move(amount, float, account.balance(user.id)),
      });
    expect(await alertsOn(agent)).toMatchObject([
      { rule: 'float_to_new', count: 10, amount: dinars(140) },
      { rule: 'float_split', count: 5, amount: dinars(50) },
    ]);
  });

  it('keep an alert from the operator whom it is about', async () => {
    const operator = await world.operatorOf('finance');
    for (const sender of await many(3, { balance: 1000 })) await send(sender, operator, 1000);
    const [alert] = await alertsOn(operator);
    const { items } = await operator.call(alertRoutes.list, { query: { limit: 50 } });
    expect(items.map(({ id }) => id)).not.toContain(alert.id);
    expect(await outcome(decide(alert, 'cleared', operator))).toMatchObject({ code: 'own_case' });
  });
});
