import { identityRoutes } from '@lcs/contracts/api/identity';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { securityRoutes } from '@lcs/contracts/api/security';
import { verificationRoutes } from '@lcs/contracts/api/verification';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import type { Actor } from '../../demo/cast';
import { account } from '../../ledger/accounts';
import { samplePhoto } from '../../testing/photo';
import { askToVerify, CODE, signInAgain, verifiedCitizen } from '../../testing/security';
import { outcome, PIN, sharedWorld, tally } from '../../testing/world';

const world = sharedWorld();
const body = { reason: 'بلاغ عن سرقة الهاتف' };

const pay = (from: Actor, amount = 1000) =>
  outcome(
    from.call(walletRoutes.transfer, { body: { to: world.operator.user.phone, amount, pin: PIN } }),
  );
const approve = (id: string, operator = world.operator) =>
  operator.call(verificationRoutes.approve, { params: { id } });
const statusOf = async (url: string | null) => (await fetch(`${world.origin}${url}`)).status;

describe('verification', () => {
  it('tells why it was refused, erases the photos, and raises the limit on a second try', async () => {
    const actor = await world.citizen();
    const first = await askToVerify(world, actor, '١١٩٩٠ ٠٠٠٠٠٠١');
    expect(first.nationalNumber).toBe('119900000001');
    expect(await statusOf(first.selfieUrl)).toBe(200);
    expect(await statusOf(first.selfieUrl?.split('?')[0] ?? '')).not.toBe(200);
    expect(await outcome(askToVerify(world, actor, '119900000001'))).toMatchObject({
      code: 'conflict',
    });

    await world.operator.call(verificationRoutes.reject, { params: first, body });
    expect(await actor.call(verificationRoutes.mine)).toMatchObject({
      status: 'rejected',
      ...body,
    });
    expect(await statusOf(first.documentUrl)).toBe(404);
    expect(await outcome(approve(first.id))).toMatchObject({ code: 'conflict' });
    expect(await actor.call(walletRoutes.wallet)).toMatchObject({ dailyLimit: 5_000_000 });

    await approve((await askToVerify(world, actor, '119900000001')).id);
    expect(await actor.call(walletRoutes.wallet)).toMatchObject({ dailyLimit: 50_000_000 });
  });

  it('verifies one account per national number, even when two are approved at once', async () => {
    const one = await askToVerify(world, await world.citizen(), '119900000002');
    const two = await askToVerify(world, await world.citizen(), '119900000002');
    expect(await tally([approve(one.id), approve(two.id, world.secondOperator)])).toEqual({
      ok: 1,
      national_number_taken: 1,
    });
    const third = await askToVerify(world, await world.citizen(), '119900000002');
    expect(third.isNumberTaken).toBe(true);
  });

  it('needs the PIN once one is set, so that the SIM alone cannot name the owner', async () => {
    const owner = await world.citizen();
    const simHolder = await signInAgain(world, owner.user.phone);
    const photo = await samplePhoto();
    const papers = {
      nationalNumber: '119900000007',
      document: (await simHolder.upload('document', photo)).id,
      selfie: (await simHolder.upload('selfie', photo)).id,
    };
    const send = (pin?: string) =>
      outcome(simHolder.call(verificationRoutes.submit, { body: { ...papers, pin } }));
    expect(await send()).toMatchObject({ code: 'pin_required' });
    expect(await send('905172')).toMatchObject({ code: 'wrong_pin', triesLeft: 4 });
    expect(await owner.call(verificationRoutes.mine)).toMatchObject({ status: 'none' });
    expect(await send(PIN)).toEqual({ code: 'ok' });
  });

  it("refuses someone else's photos, and an operator's own case", async () => {
    const [actor, other] = [await world.citizen(), await world.citizen()];
    const { id } = await other.upload('document', await samplePhoto());
    const borrowed = { nationalNumber: '119900000003', document: id, selfie: id, pin: PIN };
    expect(await outcome(actor.call(verificationRoutes.submit, { body: borrowed }))).toMatchObject({
      field: 'document',
    });
    expect(await actor.call(identityRoutes.me)).toMatchObject({ kycStatus: 'none' });
    const own = await askToVerify(world, world.operator, '119900000004');
    expect(await outcome(approve(own.id))).toMatchObject({ code: 'own_case' });
  });
});

it('finds a user by any identifier, or by a name however it is spelled', async () => {
  const actor = await verifiedCitizen(world, '219900000005', 'فاطمة أحمد');
  const { id, phone, walletNumber } = actor.user;
  const find = async (q: string) =>
    (await world.operator.call(oversightRoutes.users, { query: { q } })).items.map((one) => one.id);
  for (const q of [id, phone.replace('+218', '0'), walletNumber, '219900000005', 'احمد فاطمه'])
    expect(await find(q)).toEqual([id]);
  expect(await find('%')).toEqual([]);
  expect(await world.operator.call(oversightRoutes.history, { params: { id } })).toMatchObject({
    items: [{ type: 'topup', change: 100_000 }],
  });
  expect(await outcome(actor.call(oversightRoutes.users))).toMatchObject({ code: 'forbidden' });
});

it('lists exact names, then reordered, then similar ones, with no repeat or gap at any page size', async () => {
  const ids: string[] = [];
  for (const name of ['هدى الككلي', 'الككلي هدى', 'هدي الككلى', 'هدى فرج الككلي'])
    ids.push((await world.citizen({ name })).user.id);
  for (const limit of [1, 2, 3, 4]) {
    const found: string[] = [];
    let cursor: string | undefined;
    do {
      const query = { q: 'هدى الككلي', limit, cursor };
      const { items, nextCursor } = await world.operator.call(oversightRoutes.users, { query });
      found.push(...items.map(({ id }) => id));
      cursor = nextCursor ?? undefined;
    } while (cursor);
    expect(found).toEqual([ids[2], ids[0], ids[1], ids[3]]);
  }
});

it('keeps a staff freeze until staff lift it, and logs both', async () => {
  const actor = await world.citizen({ balance: 5000 });
  const params = { id: actor.user.id };
  await world.operator.call(oversightRoutes.freeze, { params, body });
  const { id } = await actor.call(securityRoutes.requestUnfreezeCode);
  await actor.call(securityRoutes.unfreeze, { body: { id, code: CODE, pin: PIN } });
  expect(await pay(actor)).toMatchObject({ code: 'frozen', reason: 'staff' });
  expect(await world.operator.call(oversightRoutes.user, { params })).toMatchObject({
    wallet: { frozen: true, frozenUntil: null },
    staffFreezeReason: body.reason,
  });

  await world.secondOperator.call(oversightRoutes.unfreeze, { params, body });
  expect(await pay(actor)).toEqual({ code: 'ok' });
  const log = await world.operator.call(oversightRoutes.auditLog, {
    query: { targetId: params.id, only: 'changes' },
  });
  expect(log.items).toMatchObject([
    { action: 'wallet.unfreeze', operator: { id: world.secondOperator.user.id } },
    { action: 'wallet.freeze', details: body },
  ]);
  await expect(world.context.db.deleteFrom('auditLog').execute()).rejects.toThrow('append-only');
});

it('adds up volume by the day in Libya, and says whose the deposits are', async () => {
  const before = await world.operator.call(oversightRoutes.holdings);
  world.now = new Date('2027-04-10T21:59:00Z');
  const actor = await world.citizen({ balance: 9000 });
  await pay(actor, 1000);
  world.now = new Date('2027-04-10T22:01:00Z');
  await pay(actor, 2000);
  await pay(actor, 3000);
  expect(await world.operator.call(oversightRoutes.volume, { query: { days: 1 } })).toEqual({
    days: ['2027-04-11'],
    totals: [{ day: '2027-04-11', type: 'transfer', count: 2, amount: 5000 }],
  });
  expect(await world.operator.call(oversightRoutes.holdings)).toEqual({
    floatsAndSuspense: 0,
    ...before,
    deposits: before.deposits + 9000,
    wallets: before.wallets + 9000,
  });
});

it('notices a balance that its entries do not explain', async () => {
  const check = () => world.operator.call(oversightRoutes.checkLedger);
  expect(await check()).toMatchObject({ balanced: true });
  await sql`update accounts set balance = balance + 1 where id = ${account.revenue}`.execute(
    world.context.db,
  );
  expect(await check()).toMatchObject({ balanced: false, mismatchedAccounts: 1 });
});
