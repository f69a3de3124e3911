import { identityRoutes } from '@lcs/contracts/api/identity';
import { giftRoutes } from '@lcs/contracts/api/gifts';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS, HOUR_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { expect, it } from 'vitest';
import { account } from '../../ledger/accounts';
import { move } from '../../ledger/posting';
import { send } from '../../testing/payments';
import { exported } from '../../testing/posts';
import { outcome, PIN, sharedWorld } from '../../testing/world';
import { MAX_SCANNED } from './history';
import { walletData } from './personalData';

const world = sharedWorld();

const credit = ({ user }, amount, type = 'gift', to = account.gifts(user.id)) =>
  world.context.ledger.post({ type, toId: user.id, amount, legs: move(amount, account.bank, to) });
const changesOf = async (actor, query) =>
  (await actor.call(walletRoutes.history, { query })).items.map(({ change }) => change);

async function statementOf(actor, query) {
  const response = await fetch(`${world.origin}/wallet/statement?${new URLSearchParams(query)}`, {
    headers: { authorization: `Bearer ${actor.token}` },
  });
  expect(response.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  return Buffer.from(await response.arrayBuffer()).toString();
}

it('pages through both balances in one order, with no gap or repeat', async () => {
  const a = await world.citizen();
  for (const amount of [1, 2, 3, 4, 5])
    await credit(a, amount, 'gift', account[amount % 2 ? 'gifts' : 'balance'](a.user.id));
  const pages = [];
  let cursor;
  do {
    const page = await a.call(walletRoutes.history, { query: { cursor, limit: 2 } });
    pages.push(page.items.map(({ change }) => change));
    cursor = page.nextCursor;
  } while (cursor);
  expect(pages).toEqual([[5, 4], [3, 2], [1]]);
});

it('filters by kind and direction, and searches names, notes, amounts and references', async () => {
  const a = await world.citizen({ balance: dinars(100) });
  const b = await world.citizen({ name: 'أُسامة الهادي' });
  const { ref } = await send(a, b, 12_500, { note: 'إيجار 50% من الشقة' });
  await send(b, a, dinars(2));
  await credit(a, dinars(7));
  expect(await changesOf(a, { direction: 'out' })).toEqual([-12_500]);
  expect(await changesOf(a, { type: 'transfer', direction: 'in' })).toEqual([dinars(2)]);
  expect(await changesOf(a, { q: 'اسامه' })).toEqual([dinars(2), -12_500]);
  expect(await changesOf(a, { q: 'هديه' })).toEqual([dinars(7)]);
  for (const q of ['الشقه ايجار', '١٢٫٥', '12,500', ref.toLowerCase(), '%'])
    expect(await changesOf(a, { q })).toEqual([-12_500]);
});

it('finds a transfer however its amount, name, number or status is typed', async () => {
  const a = await world.citizen({ balance: dinars(200) });
  const b = await world.citizen({ name: 'أبو بكر الشريف' });
  const params = await send(a, b, 137_250);
  const local = b.user.phone.replace('+218', '0');
  const typed = ['137', '137.25 LYD', '-137.25', '١٣٧٫٢٥ د.ل', 'ابوبكر', 'transfer sent', 'صادر'];
  for (const q of [...typed, local, b.user.walletNumber])
    expect(await changesOf(a, { q }), q).toEqual([-137_250]);
  for (const q of ['13', '137.2', 'returned']) expect(await changesOf(a, { q }), q).toEqual([]);
  expect(await changesOf(b, { q: a.user.phone })).toEqual([]);
  await b.call(walletRoutes.transfer, { body: { to: a.user.walletNumber, amount: 1, pin: PIN } });
  expect(await changesOf(b, { q: a.user.phone })).toEqual([]);

  await b.call(walletRoutes.refund, { params, body: { amount: 250, pin: PIN } });
  expect(await changesOf(a, { q: 'Partly returned' })).toEqual([-137_250]);
  const csv = await statementOf(a, { from: '2027-03-01', to: '2027-03-01', language: 'en' });
  expect(csv).toMatch(/137\.25,Main balance,62\.75,Partly returned/);
});

it('looks only so far back in one call, and goes on from its cursor', async () => {
  const a = await world.citizen({ balance: dinars(1) });
  await Promise.all(Array.from({ length: MAX_SCANNED + 10 }, () => credit(a, 1)));
  const first = await a.call(walletRoutes.history, { query: { q: 'top' } });
  expect(first).toEqual({ items: [], nextCursor: expect.any(String) });
  expect(await changesOf(a, { q: 'top', cursor: first.nextCursor })).toEqual([dinars(1)]);
  expect(await changesOf(a, { type: 'topup' })).toEqual([dinars(1)]);
  const csv = await statementOf(a, { from: '2027-01-01', to: '2027-12-31' });
  expect(new Set(csv.trim().split('\r\n')).size).toBe(1 + 1 + MAX_SCANNED + 10);
});

it('pages through one kind, past gifts that earned nothing', async () => {
  const [a, b] = [
    await world.citizen({ balance: dinars(50) }),
    await world.citizen({ balance: dinars(50) }),
  ];
  const [jasmine] = (await a.call(giftRoutes.catalogue)).items;
  const give = (from, to) =>
    from.call(giftRoutes.send, {
      body: { giftId: jasmine.id, toId: to.user.id, context: 'profile', pin: PIN },
    });
  await credit(a, 7);
  await give(a, b);
  for (let gifts = 0; gifts < 3; gifts++) await give(b, a);
  const query = { type: 'gift', limit: 1 };
  const first = await a.call(walletRoutes.history, { query });
  expect(first.items).toMatchObject([{ change: -jasmine.price }]);
  expect(await changesOf(a, { ...query, cursor: first.nextCursor })).toEqual([7]);
});

it("follows a cash-out's status", async () => {
  const a = await world.citizen();
  await credit(a, dinars(50));
  const post = (actor, path, body, isPayment) =>
    actor.call({ method: 'POST', path, isPayment }, { body });
  const ask = () =>
    post(a, '/wallet/cashout', { amount: dinars(20), method: 'cash', pin: PIN }, true);
  const [rejected] = [await ask(), await ask()];
  await post(world.operator, `/staff/cashouts/${rejected.id}/reject`, { reason: 'بيانات ناقصة' });
  const { items } = await a.call(walletRoutes.history, { query: { type: 'cashout' } });
  expect(items.map(({ status }) => status)).toEqual(['pending', 'failed']);
});

it('writes a statement that a spreadsheet reads as Arabic and never as a formula', async () => {
  const a = await world.citizen({ balance: dinars(2_000) });
  const b = await world.citizen();
  // Such a name can no longer be typed, but may be stored.
  const users = world.context.db.updateTable('users');
  await users.set({ name: '=1+1' }).where('id', '=', b.user.id).execute();
  const { ref } = await send(a, b, 1_250_500, { note: '@شاي, "قهوة";-2\nسطر' });
  const day = { from: '2027-03-01', to: '2027-03-01' };
  const [heading, , transfer] = (await statementOf(a, day)).split('\r\n');
  expect(heading).toMatch(/^\uFEFFالتاريخ,الوقت,/);
  expect(transfer).toBe(
    `2027-03-01,12:00:00,${ref},تحويل,'=1+1,"'@شاي, ""قهوة"";'-2\nسطر",,1250.5,الرصيد الأساسي,749.5,تمّت`,
  );
  const empty = { from: '2027-02-01', to: '2027-02-28', language: 'en', separator: 'semicolon' };
  expect(await statementOf(a, empty)).toMatch(/^\uFEFFDate;Time;[^\n]+\r\n$/);
  const query = { from: '2027-03-02', to: '2027-03-01' };
  expect((await outcome(a.call(walletRoutes.statement, { query }))).cause).toBe('range_reversed');
});

it('keeps a statement from being misread, as a date or as a thousand times its amount', async () => {
  const [a, b] = [await world.citizen({ balance: dinars(10) }), await world.citizen()];
  await send(a, b, 1_125, { note: '3/4' });
  const day = { from: '2027-03-01', to: '2027-03-01', separator: 'semicolon' };
  expect(await statementOf(a, day)).toContain(';\u200E3/4;;1.1250;الرصيد الأساسي;8.8750;');
  expect(await statementOf(a, { ...day, decimal: 'comma' })).toContain(';1,1250;');
});

it("finds a long history's oldest transactions in one call, once a search has had it indexed", async () => {
  const a = await world.citizen({ balance: dinars(100) });
  const b = await world.citizen({ name: 'أُسامة الهادي' });
  const { ref } = await send(a, b, 12_500, { note: 'إيجار 50% من الشقة 🌴' });
  await Promise.all(Array.from({ length: MAX_SCANNED + 10 }, () => credit(a, 1)));
  const search = (q, rest = {}) => a.call(walletRoutes.history, { query: { q, ...rest } });
  await world.advance(HOUR_MS);
  await send(a, b, 3);
  await expect.poll(() => search('المستشفى')).toEqual({ items: [], nextCursor: null });

  for (const q of ['الشقه ايجار', 'اسامه شق', '١٢٫٥', ref, '50%', '🌴', '%'])
    expect(await changesOf(a, { q })).toEqual([-12_500]);
  expect(await search('🌹')).toEqual({ items: [], nextCursor: null });
  expect(await changesOf(b, { q: 'ايجار' })).toEqual([12_500]);
  const { items, nextCursor: cursor } = await search('اسامه', { limit: 1 });
  expect(items).toMatchObject([{ change: -3 }]);
  expect(await search('اسامه', { cursor })).toMatchObject({ items: [{ ref }], nextCursor: null });

  await b.call(identityRoutes.updateMe, { body: { name: 'مفتاح الزوي' } });
  expect(await changesOf(a, { q: 'مفتاح' })).toEqual([-3, -12_500]);
  await b.call(privacyRoutes.deleteMe, { body: { pin: PIN } });
  const copies = world.context.db.selectFrom('historyIndex').select('name');
  expect(await copies.where('counterpartyId', '=', b.user.id).execute()).toEqual([{ name: '' }]);
  await world.advance(-HOUR_MS);
});

it('cuts months and statements at midnight in Tripoli', async () => {
  const [a, b] = [await world.citizen({ balance: dinars(100) }), await world.citizen()];
  await world.advance(30 * DAY_MS + 12 * HOUR_MS - 1);
  await send(a, b, dinars(30));
  await world.advance(1);
  await send(a, b, dinars(5));
  await credit(a, dinars(7));
  const { items } = await a.call(walletRoutes.months);
  expect(items[0]).toEqual({ month: '2026-11', moneyIn: 0, moneyOut: 0 });
  expect(items.slice(4)).toEqual([
    { month: '2027-03', moneyIn: dinars(100), moneyOut: dinars(30) },
    { month: '2027-04', moneyIn: dinars(7), moneyOut: dinars(5) },
  ]);
  const lastDay = await statementOf(b, { from: '2027-03-31', to: '2027-03-31' });
  expect(lastDay.trim().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/^2027-03-31,23:59:59,.*,30,,/),
  ]);
});

it('filters, totals and prints by Libyan days, for each balance', async () => {
  const a = await world.citizen({ balance: dinars(100), name: 'سالم علي' });
  const b = await world.citizen();
  const days = [];
  for (const amount of [dinars(10), dinars(20), dinars(30)]) {
    days.push(libyanDay(world.now));
    await send(a, b, amount, { note: '<b>شاي</b>' });
    await credit(a, 7);
    await world.advance(2 * DAY_MS);
  }
  const query = { from: days[1], to: days[1] };
  const quietDay = libyanDay(new Date(world.now.getTime() - 3 * DAY_MS));
  const summaryOf = (period) => a.call(walletRoutes.summary, { query: period });
  expect(await changesOf(a, query)).toEqual([7, -dinars(20)]);
  expect(await changesOf(a, { from: days[1], direction: 'out' })).toEqual([-30_000, -20_000]);
  expect(await summaryOf(query)).toEqual({
    balance: { opening: dinars(90), moneyIn: 0, moneyOut: dinars(20), closing: dinars(70) },
    giftBalance: { opening: 7, moneyIn: 7, moneyOut: 0, closing: 14 },
  });
  expect((await summaryOf({ from: quietDay, to: quietDay })).balance).toEqual({
    opening: dinars(70),
    moneyIn: 0,
    moneyOut: 0,
    closing: dinars(70),
  });
  expect((await summaryOf({})).balance).toMatchObject({ opening: 0, closing: dinars(40) });
  expect((await a.call(walletRoutes.days, { query: { from: days[1] } })).items).toEqual([
    { day: days[2], moneyIn: 7, moneyOut: dinars(30) },
    { day: days[1], moneyIn: 7, moneyOut: dinars(20) },
  ]);

  const { html } = await a.call(walletRoutes.printedStatement, { query });
  expect(html).toContain('dir="rtl"');
  expect(html).toContain('&lt;b&gt;شاي');
  const printed = html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
  expect(printed).toMatch(/سالم علي رقم المحفظة \d{4} \d{4}/);
  expect(printed).toMatch(/الافتتاحي 90 .* 20 70 المجموع 0 20 الرصيد الختامي 70 رصيد الهدايا/);
});

it('exports the history, and holds an account open while either balance has money', async () => {
  const { db } = world.context;
  const a = await world.citizen();
  expect(await walletData(world.context).holdsMoney(db, a.user.id)).toBe(false);
  const { id } = await credit(a, 1);
  expect(await walletData(world.context).holdsMoney(db, a.user.id)).toBe(true);
  expect(await exported(world, 'wallet', a.user.id)).toMatchObject({
    transactions: [{ id }],
  });
});
