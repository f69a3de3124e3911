import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { makeClip } from './demo/clips';
import { samplePhoto } from './testing/photo';
import { sharedWorld } from './testing/world';

// What other people's programs rely on. It uses no contract, so that a change to one shows here.

const world = sharedWorld();
const pin = '482913';
const closesAt = '2027-04-01T00:00:00.000Z';
const profile = { name: 'سلمى', city: 'benghazi', birthDate: '1990-05-01', interests: ['sports'] };
let staff, colleague, alice, bob;

async function send(token, line, body, headers = {}) {
  const [method, path] = line.split(' ');
  const isForm = body instanceof FormData;
  const response = await fetch(world.origin + path, {
    method,
    // Many clients name the type on every call, with or without a body.
    headers: {
      authorization: `Bearer ${token}`,
      ...(!isForm && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isForm ? body : JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

function client(token) {
  const ok = async (line, body, headers) => {
    const reply = await send(token, line, body, headers);
    expect(reply, line).toMatchObject({ status: 200 });
    return reply.body;
  };
  return {
    ok,
    pay: (line, body, key = randomUUID()) => ok(line, { ...body, pin }, { 'idempotency-key': key }),
    async refused(line, body, key = randomUUID()) {
      const reply = await send(token, line, body, { 'idempotency-key': key });
      return { ...reply.body, status: reply.status };
    },
    async upload(purpose, bytes) {
      const form = new FormData();
      form.set('purpose', purpose);
      form.set('file', new Blob([bytes]), 'file');
      return ok('POST /media', form);
    },
  };
}

const guest = client('');

async function enterCode(address, more) {
  const { id } = await guest.ok('POST /auth/request-code', address);
  return guest.ok('POST /auth/verify', { id, code: '000000', ...more });
}

/** A new account has no profile. */
async function signIn(phone = world.newPhone()) {
  const { token, user } = await enterCode({ phone });
  return { ...client(token), ...user };
}

async function withPin() {
  const user = await signIn();
  await user.ok('PUT /wallet/pin', { pin });
  return user;
}

async function verified(nationalNumber) {
  const user = await withPin();
  await user.ok('PATCH /me', profile);
  const { id: document } = await user.upload('document', await samplePhoto());
  const { id: selfie } = await user.upload('selfie', await samplePhoto());
  await user.ok('POST /me/verification', { nationalNumber, document, selfie, pin });
  const [{ id }] = (await staff.ok('GET /staff/verifications')).items;
  await staff.ok(`POST /staff/verifications/${id}/approve`, {});
  return user;
}

async function newPartner(kind) {
  const name = { ar: 'شريك', en: 'Partner' };
  const body = { kind, name, directions: name, city: 'tripoli' };
  return (await staff.ok('POST /staff/partners', body)).id;
}

beforeAll(async () => {
  [staff, alice, bob] = [await signIn('+218910000001'), await signIn(), await signIn()];
  colleague = await signIn('+218910000002');
  for (const each of [alice, bob]) await each.ok('PUT /wallet/pin', { pin });
  const { id, ref } = await alice.ok('POST /wallet/topups', { amount: 500_000 });
  await staff.ok(`POST /staff/topups/${id}/credit`, { amount: 500_000, bankRef: `bank ${ref}` });
});

describe('a client with only plain HTTP', () => {
  it('links an e-mail, edits a profile and deletes an account', async () => {
    await guest.ok('GET /health');
    const { linkId } = await enterCode({ email: 'a@example.com' });
    const { token, user } = await enterCode({ phone: world.newPhone() }, { linkId });
    expect(user.email).toBe('a@example.com');
    await client(token).ok('PATCH /me', profile);
    expect(await client(token).ok('GET /me')).toMatchObject(profile);
    await client(token).ok('DELETE /me');
    expect(await client(token).refused('GET /me')).toMatchObject({ status: 401 });
  });

  it('transfers once for each key, and pages through the history', async () => {
    const [key, voided, body] = [randomUUID(), randomUUID(), { to: bob.phone, amount: 1000 }];
    const sent = await alice.pay('POST /wallet/transfer', body, key);
    expect(sent).toMatchObject({
      type: 'transfer',
      fromId: alice.id,
      toId: bob.id,
      status: 'done',
    });
    expect(sent.createdAt).toBe('2027-03-01T10:00:00.000Z');
    expect(await alice.pay('POST /wallet/transfer', body, key)).toEqual(sent);
    expect(await alice.ok(`POST /wallet/payments/${key}/settle`, {})).toEqual({
      transaction: sent,
    });
    expect(await alice.ok(`POST /wallet/payments/${voided}/settle`)).toEqual({ transaction: null });
    await alice.pay('POST /wallet/transfer', { to: bob.walletNumber, amount: 2000, note: 'شكرًا' });
    expect(await alice.ok('GET /wallet')).toMatchObject({
      balance: 497_000,
      giftBalance: 0,
      frozen: false,
      frozenUntil: null,
      dailyLimit: 5_000_000,
      spentToday: 3000,
    });

    const first = await alice.ok('GET /wallet/transactions?cursor=&limit=2');
    expect(first.items.map(({ amount }) => amount)).toEqual([2000, 1000]);
    expect(
      await alice.ok(`GET /wallet/transactions?limit=50&cursor=${first.nextCursor}`),
    ).toMatchObject({ items: [{ type: 'topup' }], nextCursor: null });
    expect(
      await alice.refused('POST /wallet/transfer', { ...body, amount: 5, pin }, key),
    ).toMatchObject({ code: 'key_reused' });
  });

  it('is refused with a code, a message and details', async () => {
    const transfer = (change, key) =>
      bob.refused('POST /wallet/transfer', { to: alice.phone, amount: 1000, pin, ...change }, key);
    expect(await transfer({ pin: '135790' })).toMatchObject({
      code: 'wrong_pin',
      message: 'Wrong PIN. Tries left: 4.',
      triesLeft: 4,
    });
    expect(await transfer({ amount: 900_000 })).toMatchObject({ code: 'insufficient_balance' });
    expect(await transfer({ amount: 0 })).toMatchObject({
      code: 'invalid',
      field: 'amount',
      cause: 'amount_zero',
    });
    expect(await transfer({}, '')).toMatchObject({ code: 'invalid', field: 'idempotency-key' });
    expect(await bob.refused('GET /gifts?limit=51')).toMatchObject({
      code: 'invalid',
      field: 'limit',
      limit: 50,
    });
    expect(await bob.refused('GET /staff/ledger/check')).toMatchObject({
      code: 'forbidden',
      status: 403,
    });
    expect(await bob.refused('GET /videos/none')).toMatchObject({ code: 'not_found', status: 404 });
    expect(await bob.refused('POST /jobs', { title: 'x'.repeat(70_000) })).toMatchObject({
      code: 'too_large',
    });
  });

  it('sends gifts and cashes them out', async () => {
    const { items } = await alice.ok('GET /gifts');
    expect(items).toContainEqual(
      expect.objectContaining({ price: 10_000, cashable: true, cashRate: 0.7 }),
    );
    const gift = await staff.ok('POST /staff/gifts', {
      name: { ar: 'وردة', en: 'Rose' },
      price: 100_000,
      cashable: true,
      cashRate: 0.7,
    });
    expect(
      await alice.pay('POST /gifts', { giftId: gift.id, toId: bob.id, context: 'profile' }),
    ).toMatchObject({ giftId: gift.id, fromId: alice.id, toId: bob.id });

    const iban = 'LY83002048000020100120361';
    const bank = await bob.pay('POST /wallet/cashout', {
      amount: 20_000,
      method: 'bank',
      iban,
      accountName: 'Bob',
    });
    const cash = await bob.pay('POST /wallet/cashout', { amount: 20_000, method: 'cash' });
    expect(await staff.ok(`POST /staff/cashouts/${bank.id}/approve`, {})).toMatchObject({
      status: 'approved',
    });
    expect(
      await staff.ok(`POST /staff/cashouts/${cash.id}/reject`, { reason: 'no' }),
    ).toMatchObject({ status: 'rejected' });
    expect(
      await bob.refused('POST /wallet/cashout', { amount: 1000, method: 'cash', pin }),
    ).toMatchObject({ code: 'below_minimum' });
    expect(await bob.ok('GET /wallet')).toMatchObject({ giftBalance: 50_000 });
    expect(await staff.ok('GET /staff/ledger/check')).toMatchObject({ balanced: true });
  });

  it('unlocks a new session, and cancels a reset with the old PIN', async () => {
    const owner = await withPin();
    const { token, ...reply } = await enterCode({ phone: owner.phone });
    expect(reply).toEqual({ locked: true, user: { id: owner.id } });
    const next = client(token);
    expect(await next.refused('GET /wallet')).toMatchObject({
      code: 'session_locked',
      status: 403,
    });

    const { id } = await next.ok('POST /wallet/pin/reset/code', {});
    await next.ok('POST /wallet/pin/reset', { id, code: '000000', pin: '135790' });
    await owner.ok('POST /wallet/pin/reset/cancel', { pin });
    await next.ok('POST /auth/unlock', { pin });
    expect(await next.ok('GET /wallet')).toMatchObject({ frozen: false, held: 0 });
  });

  it('posts a bank statement, refunds part of a transfer and sums up the day', async () => {
    const [payer, shop] = [await withPin(), await withPin()];
    const { ref } = await payer.ok('POST /wallet/topups', { amount: 250_500 });
    const lines = [`2027-03-01,FT-1,Deposit ${ref},250.5`, '2027-03-01,FT-2,Fee,-5'];
    const form = new FormData();
    form.set('partnerId', await newPartner('bank'));
    form.set('file', new Blob([['Date,Reference,Details,Amount', ...lines].join('\n')]), 'day.csv');
    const counts = { matched: 1, unmatched: 1, repeated: 0 };
    const statement = await staff.ok('POST /staff/bank/statements', form);
    expect(statement).toMatchObject(counts);
    expect(
      await colleague.ok(`POST /staff/bank/statements/${statement.id}/approve`, {}),
    ).toMatchObject({ id: statement.id, ...counts });

    const { id } = await payer.pay('POST /wallet/transfer', { to: shop.phone, amount: 137_250 });
    expect(
      await shop.pay(`POST /wallet/transactions/${id}/refund`, { amount: 7000 }),
    ).toMatchObject({ type: 'reversal', fromId: shop.id, toId: payer.id, amount: 7000 });
    const day = 'from=2027-03-01&to=2027-03-01';
    expect(await payer.ok(`GET /wallet/transactions?q=137&${day}`)).toMatchObject({
      items: [{ id }],
    });
    expect(await payer.ok(`GET /wallet/summary?${day}`)).toEqual({
      balance: { opening: 0, moneyIn: 257_500, moneyOut: 137_250, closing: 120_250 },
      giftBalance: { opening: 0, moneyIn: 0, moneyOut: 0, closing: 0 },
    });
    expect(await payer.ok('GET /wallet/summary?from=&to=')).toMatchObject({
      balance: { closing: 120_250 },
    });
  });

  it('appoints an agent, who takes a deposit and pays a pickup', async () => {
    const [agent, customer] = [await verified('219900000001'), await verified('219900000002')];
    const body = { partnerId: await newPartner('agent'), userId: agent.id };
    const { id, float } = await staff.ok('POST /staff/agents', body);
    expect(float).toBe(0);
    expect(
      await staff.ok(`POST /staff/agents/${id}/float`, { amount: 100_000, bankRef: 'FT-3' }),
    ).toMatchObject({ id, float: 100_000 });
    expect(
      await agent.pay('POST /agent/deposits', { to: customer.phone, amount: 60_000 }),
    ).toMatchObject({ toId: customer.id, amount: 60_000, status: 'done' });

    const cash = { amount: 25_000, method: 'cash', source: 'balance' };
    const cashOut = await customer.pay('POST /wallet/cashout', cash);
    await staff.ok(`POST /staff/cashouts/${cashOut.id}/approve`, {});
    const { pickupCode } = await customer.ok(`GET /wallet/cashouts/${cashOut.id}`);
    expect(
      await agent.pay('POST /agent/pickups', { from: customer.walletNumber, pickupCode }),
    ).toMatchObject({ id: cashOut.id, amount: 25_000, status: 'paid' });
    expect(await agent.ok('GET /agent')).toMatchObject({ id, float: 65_000 });
    expect(await customer.refused('GET /agent')).toMatchObject({ code: 'forbidden', status: 403 });
  });

  it('posts a video, which is played, reported, moderated and deleted', async () => {
    const { id: mediaId } = await bob.upload('video', await makeClip({ seconds: 1 }));
    const { id } = await bob.ok('POST /videos', { mediaId, caption: 'درس' });
    await expect.poll(async () => (await bob.ok(`GET /videos/${id}`)).status).toBe('live');
    const [video] = (await alice.ok('GET /videos')).items;
    expect(video).toMatchObject({ id, renditions: [{ width: 360, height: 640 }] });
    for (const url of [video.url, video.posterUrl, video.renditions[0].url])
      expect((await fetch(new URL(url, world.origin), { method: 'HEAD' })).status).toBe(200);
    expect(await alice.ok('GET /videos?from=for_you')).toMatchObject({ items: [{ id }] });
    for (const body of [{}, { watchedMs: 500 }]) await alice.ok(`POST /videos/${id}/views`, body);
    const changes = { caption: 'درس جديد', allowsComments: false };
    expect(await bob.ok(`PATCH /videos/${id}`, changes)).toMatchObject(changes);

    expect(
      await alice.ok('POST /reports', { targetType: 'video', targetId: id, reason: 'spam' }),
    ).toMatchObject({ targetId: id, status: 'open' });
    for (const [decision, status] of [
      ['remove', 'removed'],
      ['restore', 'live'],
    ]) {
      await staff.ok(`POST /staff/moderation/video/${id}`, { decision, reason: 'checked' });
      expect(await bob.ok(`GET /videos/${id}`)).toMatchObject({ status });
    }
    await bob.ok(`DELETE /videos/${id}`);
    expect(await alice.ok('GET /videos')).toEqual({ items: [], nextCursor: null });
  });

  it('posts and finds jobs and listings, leaving filters empty', async () => {
    const post = { title: 'Carpenter', description: 'Olive wood', city: 'sabha' };
    const job = await alice.ok('POST /jobs', { ...post, kind: 'need', sector: 'private' });
    for (const query of ['city=&sector=&kind=&q=', 'city=sabha&sector=private&kind=need&q=olive'])
      expect((await bob.ok(`GET /jobs?${query}`)).items).toEqual([job]);

    const goods = { ...post, category: 'other', condition: 'used', price: 5000 };
    const photo = await alice.upload('listing', await samplePhoto());
    const plain = await alice.ok('POST /listings', { ...goods, photos: [] });
    const reduced = await alice.ok('POST /listings', {
      ...goods,
      originalPrice: 9000,
      photos: [photo.id],
    });
    expect((await bob.ok('GET /listings?city=sabha&filter=&q=')).items).toEqual([reduced, plain]);
    expect((await bob.ok('GET /listings?city=sabha&filter=discounts')).items).toEqual([reduced]);
    expect(await alice.ok(`PATCH /listings/${plain.id}`, { price: 4000 })).toMatchObject({
      ...goods,
      price: 4000,
    });
    expect(await alice.ok(`PATCH /jobs/${job.id}`, { title: 'Joiner' })).toMatchObject({
      ...post,
      title: 'Joiner',
    });
  });

  it('funds a project and votes in a poll', async () => {
    const { id } = await bob.ok('POST /projects', {
      title: 'Mill',
      description: 'Flour',
      sharePrice: 1000,
      totalShares: 3,
      closesAt,
    });
    expect(await staff.ok(`POST /staff/projects/${id}/approve`, {})).toMatchObject({
      status: 'funding',
    });
    expect(await alice.pay(`POST /projects/${id}/subscribe`, { shares: 2 })).toMatchObject({
      projectId: id,
      shares: 2,
    });
    expect(await alice.refused(`POST /projects/${id}/subscribe`, { shares: 2, pin })).toMatchObject(
      { code: 'not_enough_shares' },
    );
    expect(await alice.ok(`GET /projects/${id}`)).toMatchObject({ soldShares: 2 });

    const poll = await bob.ok('POST /polls', {
      kind: 'poll',
      question: 'Tea?',
      options: ['Yes', 'No'],
      closesAt,
    });
    await bob.ok('POST /polls', { kind: 'question', question: 'Why?', options: [], closesAt });
    expect(await alice.ok(`GET /polls/${poll.id}`)).toMatchObject({ votes: null });
    expect(await alice.ok(`POST /polls/${poll.id}/vote`, { optionIndex: 1 })).toMatchObject({
      votes: [0, 1],
    });
    expect(await alice.refused(`POST /polls/${poll.id}/vote`, { optionIndex: 0 })).toMatchObject({
      code: 'already_voted',
    });
  });

  it('registers a driver, and asks for a ride and an ambulance', async () => {
    const [pickup, dropoff] = [
      { lat: 32.88, lng: 13.18 },
      { lat: 32.85, lng: 13.2 },
    ];
    const licence = await bob.upload('licence', await samplePhoto());
    await bob.ok('PUT /drivers/me', {
      plate: '5-123',
      seats: 4,
      vehicleType: 'car',
      licencePhoto: licence.id,
    });
    expect(await bob.ok('PATCH /drivers/me', { online: true })).toMatchObject({ online: true });
    const { id } = await alice.ok('POST /trips', {
      kind: 'city',
      mode: 'private',
      pickup,
      dropoff,
    });
    expect(await alice.ok(`GET /trips/${id}`)).toMatchObject({ status: 'requested', pickup });
    expect(await alice.ok('POST /ambulance', pickup)).toMatchObject({ status: 'sent', ...pickup });
    expect(await bob.ok('POST /ambulance', { address: 'السوق', note: 'حادث' })).toMatchObject({
      lat: null,
    });
  });
});
