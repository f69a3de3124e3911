import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { pauseRoutes, systemRoutes } from '@lcs/contracts/api/system';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { socketPong } from '@lcs/contracts/route';
import { APP_VERSION_HEADER } from '@lcs/contracts/rules/appVersion';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { servingConfig } from '../../platform/config';
import { inLane } from '../../platform/lanes';
import { toChannel } from '../../platform/realtime/frames';
import { outcome, PIN, sharedWorld, tally } from '../../testing/world';

const world = sharedWorld({ minAppVersion: '0.10.0' });

async function payer() {
  const [sender, recipient] = [await world.citizen({ balance: 9000 }), await world.citizen()];
  const body = { to: recipient.user.phone, amount: 1000, pin: PIN };
  return { sender, pay: (key) => sender.call(walletRoutes.transfer, { key, body }) };
}

describe('a payment', () => {
  it('goes through while every other connection is taken', async () => {
    const { pay } = await payer();
    const { promise: released, resolve: release } = withResolvers();
    const hogs = ['request', 'background'].flatMap((lane) =>
      range(20).map(() =>
        inLane(lane, () => world.context.db.transaction().execute(() => released)),
      ),
    );
    expect(await pay().finally(release)).toMatchObject({ change: -1000 });
    await Promise.all(hogs);
  });

  it('is refused while finance has paused payments, and a repeat still gets its receipt', async () => {
    const { sender, pay } = await payer();
    const key = randomUUID();
    const first = await pay(key);
    const message = { ar: 'صيانة حتى الظهر.', en: 'Maintenance until noon.' };
    await world.operator.call(pauseRoutes.set, { body: { message } });
    expect(await sender.call(pauseRoutes.current)).toEqual({ message });
    expect(await outcome(pay())).toMatchObject({ code: 'payments_paused', reasonAr: message.ar });
    expect(await pay(key)).toMatchObject({ id: first.id });

    await world.operator.call(pauseRoutes.set, { body: { message: null } });
    expect(await pay()).toMatchObject({ change: -1000 });
  });
});

function withResolvers() {
  let resolve;
  return { promise: new Promise((done) => (resolve = done)), resolve };
}

it('asks an old app to update, and still takes its ambulance call', async () => {
  const { token } = await world.citizen();
  const ask = ({ method, path }, version, payload) =>
    world.context.http.app.inject({
      method,
      url: path,
      headers: { authorization: `Bearer ${token}`, [APP_VERSION_HEADER]: version },
      payload,
    });
  expect((await ask(identityRoutes.me, '0.9.3')).json()).toMatchObject({ code: 'update_required' });
  expect((await ask(identityRoutes.me, '0.10.0')).statusCode).toBe(200);
  const sos = await ask(ambulanceRoutes.request, '0.9.3', { address: 'شارع عمر المختار' });
  expect(sos.json()).toMatchObject({ status: 'sent' });
});

it('lets no phone or browser keep a reply, or a refusal', async () => {
  const { token } = await world.citizen();
  for (const authorization of [`Bearer ${token}`, '']) {
    const { headers } = await fetch(`${world.origin}/wallet`, { headers: { authorization } });
    expect(headers.get('cache-control')).toBe('no-store');
  }
});

it('counts crash reports, and limits an IPv6 /64 as one address', async () => {
  const report = async (remoteAddress) => {
    const { method, path: url } = systemRoutes.reportCrash;
    const payload = { platform: 'android', version: '0.10.0', name: 'TypeError', stack: 'at f' };
    return (await world.context.http.app.inject({ method, url, payload, remoteAddress }))
      .statusCode;
  };
  for (const host of range(60)) expect(await report(`2001:db8::${host + 1}`)).toBe(200);
  expect([await report('2001:db8::ffff'), await report('2001:db8:0:1::1')]).toEqual([429, 200]);
  const metrics = await world.context.metrics.metrics();
  expect(metrics).toContain('app_crashes_total{platform="android"} 61');
  expect(metrics).toContain('database_connections{lane="urgent",state="waiting"} 0');
});

it("makes one user's statements take turns, and refuses a pile of them", async () => {
  const { sender } = await payer();
  const url = `${world.origin}${walletRoutes.statement.path}?from=2027-03-01&to=2027-03-01`;
  const ask = async () => {
    const reply = await fetch(url, { headers: { authorization: `Bearer ${sender.token}` } });
    await reply.text();
    return reply.status;
  };
  const statuses = [];
  await world.context.db.transaction().execute(async (trx) => {
    await sql`lock table transactions`.execute(trx);
    range(5).forEach(() => void ask().then((status) => statuses.push(status)));
    await expect.poll(() => statuses).toEqual([429, 429]);
  });
  await expect.poll(() => statuses).toEqual([429, 429, 200, 200, 200]);
  expect(await ask()).toBe(200);
});

describe('connections', () => {
  it('are closed when a body stops halfway', async () => {
    const { server } = world.context.http.app;
    const usual = server.timeout;
    server.timeout = 200;
    onTestFinished(() => void (server.timeout = usual));
    const socket = connect(Number(new URL(world.origin).port), '127.0.0.1').resume();
    socket.write(
      'POST /auth/request-code HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n{',
    );
    await once(socket, 'close');
    expect([usual, socket.bytesRead]).toEqual([60_000, 0]);
  });

  it('are limited to 8 sockets a session, the oldest giving way', async () => {
    const citizen = await world.citizen();
    const sockets = [];
    while (sockets.length < 9) sockets.push(await world.socket(citizen));
    expect(await sockets[0].closed).toBe(1006);
    await expect.poll(() => world.context.http.app.websocketServer.clients.size).toBe(8);
  });

  it("give a crowd every one of a channel's frames, in order", async () => {
    const { hub, bus, db } = world.context;
    hub.allowTopic('crowd', () => true);
    const sockets = [];
    for (const citizen of await Promise.all(range(3).map(() => world.citizen())))
      sockets.push(...(await Promise.all(range(7).map(() => world.socket(citizen)))));
    for (const socket of sockets) {
      socket.subscribe('crowd');
      await expect.poll(() => socket.received('subscribed')).toHaveLength(1);
    }
    const frames = range(30).map((n) => ({ n }));
    for (const data of frames) await bus.send(db, [toChannel('crowd', socketPong, data)]);
    for (const socket of sockets) await expect.poll(() => socket.received('pong')).toEqual(frames);
  });

  it('past the bound of waiting requests are refused, while a payment passes', async () => {
    const { pay } = await payer();
    const { http } = world.context;
    const crowd = range(10_001).map(() => http.admit({ headers: {} }, identityRoutes.me));
    const outcomes = tally(crowd);
    expect(await pay()).toMatchObject({ change: -1000 });
    expect(await outcomes).toEqual({ signed_out: 10_000, unavailable: 1 });
  });
});

it('goes on when nobody reads its log', async () => {
  const script = `const { createLog } = await import('./apps/server/src/platform/log.ts');
    const log = createLog({ logLevel: 'error' });
    for (let line = 0; line < 5000; line++) log.error('x'.repeat(1000));
    process.stderr.write('alive');`;
  const child = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script]);
  onTestFinished(() => void child.kill('SIGKILL'));
  child.stdout.pause();
  expect(String(await once(child.stderr, 'data'))).toBe('alive');
});

describe('the settings', () => {
  const env = {
    DATABASE_URL: 'postgres://lcs@localhost/lcs',
    APP_SECRET: randomUUID(),
    DATA_DIR: 'data',
    TLS_PROXY: '127.0.0.1',
    SMPP_URL: 'ssmpp://lcs:word@carrier.example:3550',
    SMPP_SENDER: 'Citizen',
  };

  it('keep plain HTTP on this machine unless told otherwise', () => {
    expect(servingConfig(env).host).toBe('127.0.0.1');
    expect(servingConfig({ ...env, HOST: '0.0.0.0' }).host).toBe('0.0.0.0');
  });

  it.each([
    ['database', { DATABASE_URL: 'postgres://lcs@db.example/lcs' }],
    ['database', { DATABASE_URL: 'postgres://lcs@db.example/lcs?sslmode=disable' }],
    ['database', { DATABASE_URL: 'postgres://lcs@localhost/lcs?host=db.example' }],
    ['carrier', { SMPP_URL: 'smpp://lcs:word@carrier.example:2775' }],
  ])('refuse clear text to a remote %s unless it is named', (link, change) => {
    expect(() => servingConfig({ ...env, ...change })).toThrow(`ALLOW_CLEAR_TEXT=${link}`);
    expect(servingConfig({ ...env, ...change, ALLOW_CLEAR_TEXT: link }).mode).toBe('production');
  });

  it('take a remote database over TLS', () => {
    const DATABASE_URL = 'postgres://lcs@db.example/lcs?sslmode=verify-full';
    expect(servingConfig({ ...env, DATABASE_URL }).databaseUrl).toBe(DATABASE_URL);
  });
});
