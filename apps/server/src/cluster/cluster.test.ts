import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { UPLOADS_PATH } from '@lcs/contracts/api/uploads';
import { afterAll, beforeAll, describe, expect, it, inject } from 'vitest';
import WebSocket from 'ws';
import { missingFiles } from '../cli/fileCheck';
import { actAsCitizen, DEMO_PIN as pin } from '../demo/cast';
import { renderClip } from '../demo/clips';
import { account } from '../ledger/accounts';
import { checkLedger } from '../ledger/check';
import { move } from '../ledger/posting';
import { listAll } from '../platform/files/store';
import { samplePhoto } from '../testing/photo';
import { mediaIdOf } from '../testing/tus';
import { Site } from './site';

const SLOW = { timeout: 90_000, interval: 100 };
const OPENING_BALANCE = 1_000_000;
const AMOUNT = 1000;
let phones = 0;

/** A signed-in person who reaches the site through nginx. */
async function personAt(site, balance = 0) {
  const phone = `+21892${String(++phones).padStart(7, '0')}`;
  const { token, user } = await actAsCitizen(site.context, {
    phone,
    name: 'سالم علي',
    city: 'tripoli',
    interests: [],
  });
  const legs = move(balance, account.bank, account.balance(user.id));
  if (balance)
    await site.context.ledger.post({ type: 'topup', toId: user.id, amount: balance, legs });
  const send = (method, path, headers = {}, body?) =>
    site.ask(method, path, { authorization: `Bearer ${token}`, ...headers }, body);
  const parsed = ({ status, bytes }) => ({ httpStatus: status, ...JSON.parse(bytes) });
  const call = async (method, path, body?, headers = {}) =>
    parsed(
      await send(
        method,
        path,
        { ...(body && { 'content-type': 'application/json' }), ...headers },
        body && JSON.stringify(body),
      ),
    );
  const upload = async (purpose, bytes) => {
    const body = new FormData();
    body.set('purpose', purpose);
    body.set('file', new Blob([bytes]), 'file');
    const form = new Response(body);
    const headers = { 'content-type': form.headers.get('content-type') };
    return parsed(await send('POST', '/media', headers, Buffer.from(await form.arrayBuffer())));
  };
  return { token, user, send, call, upload };
}

/** Repeats a request, as the app does, while the site is unavailable. */
async function patiently(ask) {
  for (; ; await delay(100)) {
    const answer = await ask();
    if ((answer.httpStatus ?? answer.status) < 500) return answer;
  }
}

/** Pays until told to stop, as the app does: a payment in doubt is settled by its key, never resent. */
function keepPaying(payer, payee) {
  const receipts = [];
  let isOver = false;
  const paying = (async () => {
    for (; !isOver; await delay(100)) {
      const key = randomUUID();
      const body = { to: payee.user.phone, amount: AMOUNT, pin };
      const paid = await payer.call('POST', '/wallet/transfer', body, { 'idempotency-key': key });
      const receipt =
        paid.httpStatus === 200
          ? paid
          : (await patiently(() => payer.call('POST', `/wallet/payments/${key}/settle`, {})))
              .transaction;
      if (receipt) receipts.push(receipt.id);
    }
  })();
  return { receipts, stop: () => ((isOver = true), paying) };
}

const clipToEncode = () =>
  renderClip(
    '-f lavfi -i testsrc2=s=480x640:r=10:d=2 -f lavfi -i sine=d=2 -preset ultrafast -pix_fmt yuv444p',
  );

async function finishedVideo(author, id) {
  const read = () => patiently(() => author.call('GET', `/videos/${id}`));
  await expect.poll(async () => (await read()).renditions, SLOW).toHaveLength(2);
  return read();
}

describe('two servers and a worker that share no folder', () => {
  const site = new Site(inject('command'), inject('clusterFolder'));
  beforeAll(() => site.open('s3'), 180_000);
  afterAll(() => site.close());

  it('lose no payment and no video while each of them restarts', { timeout: 300_000 }, async () => {
    const { db } = site.context;
    const [author, payee] = [await personAt(site), await personAt(site)];
    const payers = [await personAt(site, OPENING_BALANCE), await personAt(site, OPENING_BALANCE)];
    const payments = payers.map((payer) => keepPaying(payer, payee));
    const paidSoFar = () => payments.flatMap(({ receipts }) => receipts).length;
    const morePayments = () => expect.poll(paidSoFar, SLOW).toBeGreaterThan(paidSoFar());

    const clip = await clipToEncode();
    const tus = (method, path, headers, body?) =>
      patiently(() => author.send(method, path, { 'tus-resumable': '1.0.0', ...headers }, body));
    const { location } = (await tus('POST', UPLOADS_PATH, { 'upload-length': clip.length }))
      .headers;
    const sendUpTo = async (share) => {
      for (const end = Math.floor(clip.length * share); ;) {
        const offset = Number((await tus('HEAD', location, {})).headers['upload-offset']);
        if (offset >= end) return;
        const headers = {
          'upload-offset': offset,
          'content-type': 'application/offset+octet-stream',
        };
        await tus('PATCH', location, headers, clip.subarray(offset, end));
      }
    };

    const [first, second] = site.servers;
    const restarts = [
      [first, 'SIGKILL'],
      [second, 'SIGKILL'],
      [first, 'SIGTERM'],
      [second, 'SIGTERM'],
    ];
    for (const [turn, [server, signal]] of restarts.entries()) {
      await morePayments();
      await Promise.all([sendUpTo((turn + 1) / restarts.length), server.stop(signal)]);
      await morePayments();
      await server.start();
    }
    const mediaId = mediaIdOf(location);
    const stored = await db
      .selectFrom('media')
      .select('sha256')
      .where('id', '=', mediaId)
      .execute();
    expect(stored).toEqual([{ sha256: createHash('sha256').update(clip).digest('hex') }]);

    // The servers leave it alone. The worker then dies while the held row keeps it from finishing.
    await site.worker.stop('SIGTERM');
    const { id } = await patiently(() => author.call('POST', '/videos', { mediaId, caption: '' }));
    await morePayments();
    const work = () => db.selectFrom('transcodings').select(['stage', 'claim']).execute();
    expect(await work()).toEqual([{ stage: 'inspect', claim: null }]);
    await db.transaction().execute(async (trx) => {
      await trx.selectFrom('videos').select('id').where('id', '=', id).forUpdate().execute();
      await site.worker.start();
      await expect.poll(work, SLOW).toEqual([{ stage: 'encode', claim: expect.any(String) }]);
      await site.worker.stop('SIGKILL');
    });
    await site.worker.start();
    const video = await finishedVideo(author, id);
    await Promise.all(payments.map(({ stop }) => stop()));

    const balanceOf = async (person) => (await person.call('GET', '/wallet')).balance;
    expect(await balanceOf(payee)).toBe(AMOUNT * paidSoFar());
    for (const [at, payer] of payers.entries())
      expect(await balanceOf(payer)).toBe(OPENING_BALANCE - AMOUNT * payments[at].receipts.length);
    expect(await checkLedger(db)).toMatchObject({ balanced: true });
    expect([video.status, (await site.ask('GET', video.url)).status]).toEqual(['live', 200]);
    for await (const key of missingFiles(site.context)) expect.unreachable(key);
    expect(await listAll(site.context.files, 'uploads')).toEqual([]);
    for (const { env } of [...site.servers, site.worker])
      expect(
        (await readdir(env.DATA_DIR).catch(() => [])).filter((name) => name !== 'scratch'),
      ).toEqual([]);
  });

  servesFiles(site);

  it('keep a file of several parts whole, and nothing of one that fails', async () => {
    const { files } = site.context;
    const bytes = randomBytes(11 * 1024 * 1024);
    const pieces = () =>
      Array.from({ length: 11 }, (_, at) => bytes.subarray(at << 20, (at + 1) << 20));
    await files.put('exports/whole', Readable.from(pieces()));
    expect((await buffer(await files.read('exports/whole'))).equals(bytes)).toBe(true);
    async function* failing() {
      yield* pieces();
      throw new Error('cut');
    }
    await expect(files.put('exports/cut', Readable.from(failing()))).rejects.toThrow('cut');
    expect(await files.find('exports/cut')).toBeUndefined();
    await expect(files.read('exports/cut')).rejects.toMatchObject({ code: 'ENOENT' });
  });
});

describe('two servers and a worker on one disk', () => {
  const site = new Site(inject('command'), inject('clusterFolder'));
  beforeAll(() => site.open('disk'), 180_000);
  afterAll(() => site.close());
  servesFiles(site);
});

function servesFiles(site) {
  it('have nginx send a video by ranges, until the request after it is deleted', async () => {
    const author = await personAt(site);
    const { id: mediaId } = await author.upload('video', await clipToEncode());
    const { id } = await author.call('POST', '/videos', { mediaId, caption: '' });
    const { url } = await finishedVideo(author, id);
    const whole = await author.send('GET', url);
    const part = await site.ask('GET', url, { range: 'bytes=4-7' });
    expect([part.status, String(part.bytes)]).toEqual([206, 'ftyp']);
    expect(whole.headers).toMatchObject({
      'content-type': 'video/mp4',
      'cache-control': 'private, no-cache',
    });
    expect(JSON.stringify(whole.headers)).not.toMatch(/x-accel|x-store|signature/i);
    const statusOf = async (...request) => (await site.ask(...request)).status;
    expect(await statusOf('HEAD', url)).toBe(200);
    expect(await statusOf('GET', url, { range: `bytes=${whole.bytes.length}-` })).toBe(416);
    expect(await statusOf('GET', url, { 'if-none-match': whole.headers.etag })).toBe(304);
    expect(await author.call('GET', url.replace(/\w+\.mp4/, 'other.mp4'))).toMatchObject({
      code: 'not_found',
    });
    const direct = await fetch(`http://127.0.0.1:${site.servers[0].env.PORT}${url}`);
    expect(await direct.text()).toBe('');
    expect(await statusOf('GET', direct.headers.get('x-accel-redirect'))).toBe(404);

    await author.call('DELETE', `/videos/${id}`);
    expect(await statusOf('GET', url)).toBe(404);
  });

  it('prepare photos and exports in the worker, pass sockets, and log no query', async () => {
    const person = await personAt(site);
    const heic = await readFile(new URL('../testing/photo.heic', import.meta.url));
    for (const [purpose, photo] of Object.entries({ chat: heic, document: await samplePhoto() })) {
      const { url } = await person.upload(purpose, photo);
      const { bytes, headers } = await site.ask('GET', url);
      expect([bytes.toString('hex', 0, 2), headers['cache-control']]).toEqual(['ffd8', 'no-store']);
    }
    expect(await person.upload('listing', Buffer.from('text'))).toMatchObject({
      cause: 'file_unreadable',
    });

    await person.call('POST', privacyRoutes.requestExport.path, { pin });
    const latest = async () =>
      (await person.call('GET', privacyRoutes.latestExport.path)).export.status;
    await expect.poll(latest, SLOW).toBe('ready');
    expect(
      (await person.send('GET', privacyRoutes.downloadExport.path)).bytes.includes('photo.jpg'),
    ).toBe(true);

    const socket = new WebSocket(`${site.nginx.origin}/ws`, ['bearer', person.token], {
      ca: site.nginx.ca,
    });
    const [frame] = await once(socket, 'message');
    socket.close();
    expect(JSON.parse(frame).event).toBe('ready');

    const logs = await site.nginx.logs();
    expect(logs).toContain('/photo.jpg"');
    expect(logs).not.toMatch(/\?|signature/i);
  });
}
