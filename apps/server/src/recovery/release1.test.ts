import { cashOutRoutes } from '@lcs/contracts/api/cashouts';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { jobRoutes } from '@lcs/contracts/api/jobs';
import { mistakeRoutes } from '@lcs/contracts/api/mistakes';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { pollRoutes } from '@lcs/contracts/api/polls';
import { verificationRoutes } from '@lcs/contracts/api/verification';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { expect, it } from 'vitest';
import { makeClip } from '../demo/clips';
import { checkLedger } from '../ledger/check';
import { columnsHolding } from '../testing/privacy/traces';
import { release1World } from '../testing/release1';
import { PIN } from '../testing/world';
// With the dump and the media beside it, this was written by the server of version 0.1.0.
import stored from './release1/facts.json';

const RESET_PIN = '905172';

const world = release1World();
const person = (name) => world.withToken(stored.people[name].token);
const about = (id) => ({ params: { id } });
const download = async (url) => (await fetch(world.origin + url)).status;

it('keeps every session, balance and receipt', async () => {
  for (const [name, { balance, giftBalance }] of Object.entries(stored.people))
    expect(await person(name).call(walletRoutes.wallet)).toMatchObject({ balance, giftBalance });
  expect(await person('omar').call(walletRoutes.receipt, about(stored.transfer))).toMatchObject({
    change: 137_250,
    counterparty: { id: stored.people.salma.id },
  });
  expect(await checkLedger(world.context.db)).toMatchObject({ balanced: true });
});

it('knows an old payment key, and takes an old PIN', async () => {
  const body = { to: stored.people.omar.phone, amount: 137_250, pin: PIN };
  const again = await person('salma').call(walletRoutes.transfer, { key: stored.paymentKey, body });
  expect(again.id).toBe(stored.transfer);
  await person('salma').call(walletRoutes.transfer, { body: { ...body, amount: 1000 } });
  expect(await person('omar').call(walletRoutes.wallet)).toMatchObject({
    balance: stored.people.omar.balance + 1000,
  });
});

it('keeps a report open, and pays out the money held for a pickup', async () => {
  expect(
    await person('huda').call(mistakeRoutes.find, about(stored.reportedTransfer)),
  ).toMatchObject({ mistake: { status: 'open' } });
  const paid = await world.secondOperator.call(cashOutRoutes.handOver, {
    ...about(stored.cashOut),
    body: { pickupCode: stored.pickupCode },
  });
  expect(paid).toMatchObject({ status: 'paid', amount: 100_000 });
});

it('keeps a verification, with its number and photos', async () => {
  const { operator } = world;
  const found = await operator.call(oversightRoutes.users, { query: { q: '119940000001' } });
  expect(found.items).toMatchObject([{ id: stored.people.saver.id, kycStatus: 'verified' }]);
  expect(await columnsHolding(world.context, ['119940000001'])).toEqual([]);
  const { items } = await operator.call(verificationRoutes.queue, {
    query: { status: 'verified' },
  });
  const { documentUrl, nationalNumber } = items.find(
    ({ user }) => user.id === stored.people.saver.id,
  );
  expect(nationalNumber).toBe('119940000001');
  const photo = await fetch(world.origin + documentUrl);
  expect(Buffer.from(await photo.arrayBuffer()).toString('hex', 0, 2)).toBe('ffd8');
});

it('keeps chats and posts, and finds them', async () => {
  expect((await person('salma').call(chatRoutes.mine)).items).not.toEqual([]);
  const [job] = (await person('salma').call(jobRoutes.list)).items;
  const found = await person('salma').call(jobRoutes.list, { query: { q: job.title } });
  expect(found.items.map(({ id }) => id)).toContain(job.id);
});

it('plays a live video, finishes one that was processing, and takes a new one', async () => {
  const huda = person('huda');
  const live = await huda.call(videoRoutes.one, about(stored.liveVideo));
  expect(live).toMatchObject({ status: 'live', likes: 1 });
  expect([await download(live.url), await download(live.posterUrl)]).toEqual([200, 200]);

  await world.advance(10 * MINUTE_MS);
  const { id: mediaId } = await huda.upload('video', await makeClip({ seconds: 1, look: 2 }));
  const fresh = await huda.call(videoRoutes.create, { body: { mediaId, caption: 'جديد' } });
  for (const id of [stored.processingVideo, fresh.id])
    await expect
      .poll(() => huda.call(videoRoutes.one, about(id)))
      .toMatchObject({ status: 'live' });
});

it('finishes a PIN reset that was waiting', async () => {
  const tarek = person('tarek');
  expect((await tarek.call(walletRoutes.wallet)).freezes).toEqual(['reset_hold']);
  await world.advance(DAY_MS);
  const body = { to: stored.people.omar.phone, amount: 1000, pin: RESET_PIN };
  expect(await tarek.call(walletRoutes.transfer, { body })).toMatchObject({ change: -1000 });
});

it('searches stored posts by the new rules, and lists the public rooms that people wrote in', async () => {
  const found = async (route, q) => (await person('salma').call(route, { query: { q } })).items;
  expect(await found(jobRoutes.list, 'الشبكة، صيانة')).toMatchObject([
    { title: 'صيانة حواسيب وشبكات' },
  ]);
  expect(await found(pollRoutes.list, 'الطرق')).toMatchObject([{ hasVotes: true }]);
  const { items: rooms } = await person('omar').call(chatRoutes.mine);
  expect(rooms.map(({ type }) => type)).toContain('public');
});
