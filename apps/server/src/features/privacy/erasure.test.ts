import { buffer } from 'node:stream/consumers';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { projectRoutes } from '@lcs/contracts/api/projects';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { isRefusal } from '@lcs/contracts/refusal';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { difference } from 'es-toolkit';
import { expect, it } from 'vitest';
import {
  FullLife,
  HER_LEDGER_WORDS,
  HER_WORDS,
  HERS,
  HIS_WORDS,
} from '../../testing/privacy/fullLife';
import {
  buildExport,
  columnsHolding,
  dataFiles,
  declaredTables,
  downloadExport,
  tablesReferringToUsers,
  unzip,
} from '../../testing/privacy/traces';
import { signInAgain } from '../../testing/security';
import { postedVideo } from '../../testing/videos';
import { openSealed } from '../../platform/files/sealed';
import { outcome, PIN, sharedWorld } from '../../testing/world';
import { indexHistory } from '../wallet/historyIndex';

// One story, in order: she uses everything, exports it, leaves, and thirty days pass.

/** Staff, bans and deletions under way have these; a citizen in good standing has none. */
const NOT_OF_A_CITIZEN = [
  'agent_movements',
  'agents',
  'authenticators',
  'bank_lines',
  'bank_statements',
  'banned_numbers',
  'deletions',
  'fraud_alerts',
  'payouts',
];
const KEPT_BY_LAW = [
  'cashouts.account_name',
  'cashouts.iban',
  'history_index.search_text',
  'history_index.words',
  'mistakes.explanation',
  'transactions.note',
];
/** Her bare id, which by then names an empty profile, outside the tables declared kept. */
const POINTERS = ['notices.merging', 'notices.params', 'pgboss.job.data', 'rooms.pair'];

const world = sharedWorld();
let life, her, friend, friendsVideo, friendsFiles;

const tableOf = (column) => column.slice(0, column.lastIndexOf('.'));
const identifiers = () => [...Object.values(HERS).map(String), her.user.phone.slice(-9)];
const statusesOf = (urls) =>
  Promise.all(urls.map(async (url) => (await fetch(world.origin + url)).status));

/** The names of the friend's reads that show her name, plate or words. */
async function seenIn() {
  const seen = [];
  for (const [place, read] of Object.entries(life.sightings)) {
    const shown = await read().catch((error) => (isRefusal(error) ? '' : Promise.reject(error)));
    const text = JSON.stringify(shown);
    if ([HERS.name, HERS.plate, HER_WORDS].some((mark) => text.includes(mark))) seen.push(place);
  }
  return seen;
}

it('finds her in every declared table, so that a new one must join this story', async () => {
  friend = await world.citizen({ balance: dinars(100), verified: true });
  friendsVideo = await postedVideo(world, friend);
  friendsFiles = await dataFiles(world.context);
  her = await world.citizen();
  life = new FullLife(world, her, friend, friendsVideo.id);
  await life.live();
  await buildExport(her);
  const tomorrow = { now: () => new Date(world.now.getTime() + DAY_MS) };
  for (const { user } of [her, friend])
    await indexHistory({ ...world.context, clock: tomorrow }, user.id);

  const filled = (await columnsHolding(world.context, [her.user.id])).map(tableOf);
  expect(difference(declaredTables(world.context), filled).sort()).toEqual(NOT_OF_A_CITIZEN);
});

it('declares every table that refers to users as erased or kept', async () => {
  const referring = await tablesReferringToUsers(world.context);
  expect(referring).toContain('messages');
  expect(difference(referring, declaredTables(world.context))).toEqual([]);
});

it('never shows another user her phone, e-mail, birth date or national number', async () => {
  const shown = JSON.stringify(await Promise.all(Object.values(life.sightings).map((r) => r())));
  for (const secret of [her.user.phone.slice(-9), HERS.email, HERS.birthDate, HERS.nationalNumber])
    expect(shown).not.toContain(secret);
});

it('exports all that she gave, and no secret or anything private to her friend', async () => {
  const { db, personalData } = world.context;
  const files = await unzip(await downloadExport(world, her.token));
  const sections = personalData.map(({ section }) => files.get(`${section}.json`).toString());
  const text = sections.join();
  const given = [...identifiers(), ...life.written, HER_LEDGER_WORDS];
  expect(given.filter((fact) => !text.includes(fact))).toEqual([]);
  expect(JSON.parse(files.get('worship.json')).quran.bookmarks).toEqual([187]);
  expect(JSON.parse(files.get('wallet.json')).transactions).toHaveLength(5);

  const media = difference(await dataFiles(world.context), friendsFiles).filter((path) =>
    path.startsWith('media/'),
  );
  expect(media.length).toBeGreaterThan(10);
  for (const path of media) {
    const exported = files.get(path.replace(/^media\/..\//, 'media/'));
    const stored = await openSealed(world.context, path);
    expect(exported?.equals(await buffer(await stored.read())), path).toBe(true);
  }

  const hashes = await db
    .selectFrom('sessions')
    .select('tokenHash as hash')
    .union(db.selectFrom('wallets').select('pinHash as hash').where('pinHash', 'is not', null))
    .union(db.selectFrom('knownDevices').select('deviceHash as hash'))
    .execute();
  const { phone, birthDate } = friend.user;
  const forbidden = [...hashes.map(({ hash }) => hash), her.token, phone, birthDate, HIS_WORDS];
  expect(forbidden.filter((secret) => text.includes(secret))).toEqual([]);
});

it('hides her name, words and files the moment she deletes the account', async () => {
  expect(await seenIn()).toEqual(Object.keys(life.sightings));
  expect(new Set(await statusesOf(life.publicUrls))).toEqual(new Set([200]));

  expect(await her.call(privacyRoutes.deleteMe, { body: { pin: PIN } })).toEqual({
    status: 'deleted',
  });

  expect(await seenIn()).toEqual([]);
  expect(new Set(await statusesOf(life.publicUrls))).toEqual(new Set([404]));
  expect((await outcome(her.call(identityRoutes.me))).code).toBe('signed_out');
  expect((await dataFiles(world.context)).filter((path) => path.endsWith('.zip'))).toEqual([]);
});

it('leaves nothing of her after 30 days, outside the records that the law keeps', async () => {
  for (let day = 0; day < 30; day++) await world.advance(DAY_MS);

  const marks = [...identifiers(), HER_WORDS, HER_LEDGER_WORDS];
  expect(await columnsHolding(world.context, marks)).toEqual(KEPT_BY_LAW);
  const kept = declaredTables(world.context, 'kept');
  const withHerId = await columnsHolding(world.context, [her.user.id]);
  const unkept = withHerId.filter((column) => !kept.includes(tableOf(column)));
  // The queue names its partitions itself.
  expect(unkept.filter((column) => !/^pgboss\.j[0-9a-f]+\.data$/.test(column))).toEqual(POINTERS);
  expect(await dataFiles(world.context)).toEqual(friendsFiles);
  expect(await world.operator.call(oversightRoutes.checkLedger)).toMatchObject({ balanced: true });
});

it("keeps her friend's own things, and refunds his share in her project", async () => {
  const { items: holdings } = await friend.call(projectRoutes.holdings);
  expect(holdings).toMatchObject([{ status: 'refunded' }]);
  expect((await friend.call(walletRoutes.wallet)).balance).toBe(dinars(115));
  expect(await friend.call(videoRoutes.one, { params: friendsVideo })).toMatchObject({
    status: 'live',
    likes: 0,
    comments: 0,
  });
  expect(JSON.stringify(await life.sightings.chat())).toContain(HIS_WORDS);
});

it('starts a later holder of her number with nothing', async () => {
  const next = await signInAgain(world, her.user.phone);
  expect(next.user).toMatchObject({ name: '', email: null, kycStatus: 'none', status: 'active' });
  expect(next.user.id).not.toBe(her.user.id);
  expect(await next.call(walletRoutes.wallet)).toMatchObject({ balance: 0, hasPin: false });
  for (const route of [walletRoutes.history, noticeRoutes.list, chatRoutes.mine])
    expect((await next.call(route)).items).toEqual([]);
});
