import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { get } from 'node:https';
import { createServer as createTcpServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { authenticatorRoutes } from '@lcs/contracts/api/authenticator';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { Secret, TOTP } from 'otpauth';
import { afterAll, beforeAll, expect, inject, it, onTestFinished } from 'vitest';
import { servingConfig, standInConfig } from '../platform/config';
import { LocalClient } from '../platform/http/localClient';
import { createLog } from '../platform/log';
import { carrierSender } from '../platform/senders/carriers';
import { createServer } from '../server';
import { startCarriers } from '../testing/carriers';
import { createDatabase } from '../testing/cluster';
import { outcome } from '../testing/world';

const run = promisify(execFile);
const LCS = inject('command');
const newDatabase = () => createDatabase(inject('clusterFolder'), randomUUID());
const folder = mkdtempSync(join(tmpdir(), 'lcs-production-'));
let carriers, env, server, guest;

beforeAll(async () => {
  carriers = await startCarriers();
  env = {
    ...carriers.env,
    DATABASE_URL: await newDatabase(),
    APP_SECRET: randomUUID(),
    DATA_DIR: folder,
    TLS_PROXY: '127.0.0.1',
    HOST: '127.0.0.1',
    PORT: '0',
  };
  const config = servingConfig(env);
  server = await createServer(config, { sender: carrierSender(config, createLog(config)) });
  guest = new LocalClient(server.context.http.app);
});

afterAll(async () => {
  await server.close();
  carriers.close();
  rmSync(folder, { recursive: true });
});

const requestCode = async (body) => (await guest.call(identityRoutes.requestCode, { body })).id;
const verify = (id, code) => guest.call(identityRoutes.verify, { body: { id, code } });
const signIn = async (phone) =>
  verify(await requestCode({ phone }), carriers.texts.at(-1).text.match(/\d{6}/)[0]);

it('names every missing setting at once', () => {
  expect(() => servingConfig({ APP_SECRET: 'short' })).toThrow(
    /(?=.*DATABASE_URL)(?=.*APP_SECRET)(?=.*SMPP_URL)(?=.*TLS_PROXY)(?=.*DATA_DIR)/s,
  );
});

it('starts several processes at once on a new database', async () => {
  const config = servingConfig({ ...env, DATABASE_URL: await newDatabase() });
  // Migrated first, so that they reach the making of the task queues together.
  await (await createServer(config, { runsTasks: false })).close();
  const starts = await Promise.allSettled([1, 2, 3, 4].map(() => createServer(config)));
  await Promise.all(starts.map((start) => start.value?.close()));
  expect(starts.flatMap((start) => start.reason?.message ?? [])).toEqual([]);
});

it('keeps the stand-in and production off one another’s databases, and refuses another secret', async () => {
  const standIn = (DATABASE_URL) =>
    createServer(standInConfig({ DATABASE_URL }), { runsTasks: false });
  await expect(standIn(env.DATABASE_URL)).rejects.toThrow('production database');
  await expect(createServer(servingConfig({ ...env, APP_SECRET: randomUUID() }))).rejects.toThrow(
    'APP_SECRET',
  );
  const DATABASE_URL = await newDatabase();
  await (await standIn(DATABASE_URL)).close();
  await expect(createServer(servingConfig({ ...env, DATABASE_URL }))).rejects.toThrow(
    'stand-in has used',
  );
});

it('has no demo accounts, refuses 000000, and sends the code in Arabic, also after the link drops', async () => {
  expect(await server.context.db.selectFrom('users').selectAll().execute()).toEqual([]);
  expect(await outcome(verify(await requestCode({ phone: '0913000001' }), '000000'))).toMatchObject(
    { code: 'wrong_code' },
  );
  expect(carriers.texts).toMatchObject([
    { to: '218913000001', dataCoding: 8, text: expect.stringMatching(/^رمزك.{1,66}$/s) },
  ]);
  carriers.dropSmsLink();
  expect((await signIn('0913000001')).user.phone).toBe('+218913000001');
});

it('sends a code by mail', async () => {
  const id = await requestCode({ email: 'salem@example.com' });
  const body = Buffer.from(carriers.mails[0].split('\r\n\r\n')[1], 'base64').toString();
  expect(await verify(id, body.match(/\d{6}/)[0])).toHaveProperty('linkId');
});

it('gives an operator powers only with an authenticator code, which works once', async () => {
  const { stdout } = await run(
    process.execPath,
    [LCS, 'operator', 'add', '091 300 0003', '--desks', 'all'],
    {
      env,
    },
  );
  const code = new TOTP({ secret: Secret.fromBase32(stdout.match(/secret=(\w+)/)[1]) }).generate();
  const open = async () =>
    new LocalClient(server.context.http.app, (await signIn('0913000003')).token);
  const [operator, thief] = [await open(), await open()];

  expect(await outcome(operator.call(authenticatorRoutes.powers))).toMatchObject({
    code: 'authenticator_required',
  });
  await operator.call(authenticatorRoutes.confirm, { body: { code } });
  expect(await outcome(operator.call(authenticatorRoutes.powers))).toEqual({ code: 'ok' });
  expect(await outcome(thief.call(authenticatorRoutes.confirm, { body: { code } }))).toMatchObject({
    code: 'wrong_code',
  });
  expect(await outcome(thief.call(authenticatorRoutes.powers))).toMatchObject({
    code: 'authenticator_required',
  });
});

it('serves over TLS with security headers, keeps metrics on their own port, and stops cleanly', async () => {
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  await run('openssl', [
    'req',
    '-x509',
    '-newkey',
    'rsa:2048',
    '-nodes',
    '-subj',
    '/CN=lcs',
    '-addext',
    'subjectAltName=IP:127.0.0.1',
    '-out',
    cert,
    '-keyout',
    key,
  ]);
  const probe = createTcpServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const METRICS_PORT = String(probe.address().port);
  await once(probe.close(), 'close');

  const child = spawn(process.execPath, [LCS, 'serve'], {
    env: { ...env, TLS_PROXY: '', TLS_CERT_FILE: cert, TLS_KEY_FILE: key, METRICS_PORT },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const origin = String(await once(child.stdout, 'data')).match(/https:\S+/)[0];
  const ask = async (path) =>
    (await once(get(origin + path, { ca: readFileSync(cert) }), 'response'))[0].resume();

  expect((await ask('/health')).headers).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age'),
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
  });
  expect((await ask('/metrics')).statusCode).toBe(404);
  expect(await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text()).toContain(
    'route="/health"',
  );
  child.kill('SIGTERM');
  expect(await once(child, 'exit')).toEqual([0, null]);
});
