import { randomUUID } from 'node:crypto';
import { securityRoutes } from '@lcs/contracts/api/security';
import { UPLOADS_PATH } from '@lcs/contracts/api/uploads';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { actAs, DEMO_CITIZENS } from './demo/cast';
import { prepareStandIn } from './demo/index';
import { PIN } from './testing/bareWallets';
import { sampleOf, withEachField } from './testing/samples';
import { TusSender } from './testing/tus';
import { sharedWorld } from './testing/world';

const DEMO_PATIENCE_MS = 180_000;
const PATIENCE_PER_ROUTE_MS = 2000;

const world = sharedWorld();
const declared = Object.values(
  import.meta.glob('../../../packages/contracts/src/api/*.ts', { eager: true }),
).flatMap((module) => Object.values(module));
const routes = declared.flatMap((group) => Object.values(group)).filter((route) => route?.reply);
let document, operations, salma, omar;

beforeAll(async () => {
  await prepareStandIn(world.context, { withDemo: true });
  salma = await actAs(world.context, DEMO_CITIZENS.salma);
  omar = await actAs(world.context, DEMO_CITIZENS.omar);
  document = await (await fetch(`${world.origin}/docs/json`)).json();
  operations = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([verb, operation]) => {
      const method = verb.toUpperCase();
      return { ...operation, method, path, name: `${method} ${path}` };
    }),
  );
}, DEMO_PATIENCE_MS);

/** JSON that `JSON.stringify` cannot write. */
const RAW = { DEEP: `${'['.repeat(20_000)}${']'.repeat(20_000)}`, INFINITE: '1e999' };
const HOSTILE = [
  ...['a\0b', 'a\ud800', '', ' ', '\u200f\u0640', "%_\\'", 'ﷺ'.repeat(60), 'x'.repeat(5000)],
  ...[randomUUID(), '0000-01-01', '2999-12-31T23:59:59-23:59', '__proto__', 'constructor'],
  ...[0, -1, 0.5, 2 ** 31, 1e12, 2 ** 53 - 1, 1e308, null, true, [], {}, ...Object.keys(RAW)],
  ...fc.sample(fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue()), { seed: 8, numRuns: 4 }),
];
const BROKEN_BODIES = ['{', 'null', '[]', '\0', '{"__proto__": {}}', RAW.DEEP, ' '.repeat(70_000)];

const PART = '--x\r\nContent-Disposition: form-data; name=';
const CUT_FORMS = [PART, `${PART}"purpose"\r\n\r\nvideo\r\n${PART}"file"; filename="a"\r\n\r\nabc`];

function asJson(value) {
  return JSON.stringify(value).replace(/"(DEEP|INFINITE)"/, (_, name) => RAW[name]);
}

function inUrl(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

async function send({ method, path }, token, { params, query = {}, headers, body, raw } = {}) {
  const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
  const payload = raw ?? (body && asJson(body));
  const request = {
    method,
    url: `${path.replace(/\{(\w+)}/g, (_, name) => inUrl(params ? params[name] : randomUUID()))}?${search.join('&')}`,
    headers: {
      'idempotency-key': randomUUID(),
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload && { 'content-type': 'application/json' }),
      ...headers,
    },
    payload,
  };
  const reply = await world.context.http.app.inject(request);
  if (reply.statusCode !== 429) return reply;
  // A limit would hide whatever lies behind it.
  for (const table of ['rateWindows', 'codes', 'wrongCodes'])
    await world.context.db.deleteFrom(table).execute();
  return world.context.http.app.inject(request);
}

describe('the OpenAPI document', () => {
  it('lists every declared route and socket event', () => {
    const events = declared.filter((event) => event.summary && event.data);
    expect(routes.length).toBeGreaterThan(200);
    expect(operations.map(({ name }) => name)).toEqual(
      expect.arrayContaining(
        routes.map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`),
      ),
    );
    expect(Object.keys(document.components.schemas)).toEqual(
      expect.arrayContaining([
        ...events.map(({ name }) => name),
        'ready',
        'pong',
        'subscribed',
        'clientFrame',
      ]),
    );
  });

  it('describes uploads, files, payment keys and the socket', () => {
    const { paths } = document;
    const headersOf = ({ parameters = [] }) =>
      parameters.filter((each) => each.in === 'header' && each.required).map(({ name }) => name);
    expect(paths['/media'].post.requestBody.content['multipart/form-data'].schema.required).toEqual(
      ['purpose', 'file'],
    );
    expect(Object.keys(paths['/media/uploads/{id}'])).toEqual(['head', 'patch', 'delete']);
    expect(headersOf(paths['/media/uploads'].post)).toEqual(['tus-resumable', 'upload-length']);
    expect(headersOf(paths['/wallet/transfer'].post)).toEqual(['idempotency-key']);
    expect(paths['/wallet/statement'].get.responses[200].content).toHaveProperty(['text/csv']);
    expect(paths['/ws'].get.responses).toHaveProperty('101');
  });
});

describe('every route', () => {
  async function namesOpenTo(token) {
    const names = [];
    for (const operation of operations) {
      const url = world.origin + operation.path.replace(/\{\w+}/g, randomUUID());
      const headers = token ? { authorization: `Bearer ${token}` } : {};
      const reply = await fetch(url, { method: operation.method, headers });
      if (reply.status !== 401) names.push(operation.name);
    }
    return names;
  }

  it('turns away the signed out, but for the few that are declared public', async () => {
    const open = operations.filter(({ security }) => security.length === 0).map(({ name }) => name);
    for (const token of [undefined, 'forged']) expect(await namesOpenTo(token)).toEqual(open);
    expect(open.toSorted()).toEqual([
      'GET /.well-known/apple-app-site-association',
      'GET /.well-known/assetlinks.json',
      'GET /emergency-numbers',
      'GET /health',
      'GET /media/{id}/{name}',
      'GET /support',
      'GET /watch/{id}',
      'OPTIONS /media/uploads',
      'POST /auth/request-code',
      'POST /auth/verify',
      'POST /crashes',
    ]);
  });

  it('under /staff/ turns away a citizen', async () => {
    for (const operation of operations.filter(({ path }) => path.startsWith('/staff/'))) {
      const reply = await send(operation, salma.token);
      expect([reply.statusCode, reply.json().code], operation.name).toEqual([403, 'forbidden']);
    }
  });

  /** Routes that could end a session or lock a wallet get an account that nothing else needs. */
  async function callerOf({ path }) {
    if (path.startsWith('/staff/')) return { token: world.operator.token };
    const isRisky = /^\/(auth|me\b|wallet\/(pin|freeze|unfreeze))/.test(path);
    const caller = isRisky ? await world.citizen() : salma;
    caller.proof ??= await caller.call(securityRoutes.pinProof, { body: { pin: PIN } });
    return { token: caller.token, ...caller.proof };
  }

  /** The first record of the list that the path is under, so that a call gets past `not_found`. */
  async function recordFor(path, token) {
    const list = path
      .split('/{')[0]
      .replace(/^\/staff\/(partners|lines)/, (_, name) =>
        name === 'lines' ? '/lines' : '/wallet/partners',
      );
    const reply = await send({ method: 'GET', path: list }, token);
    return reply.json().items?.[0]?.id ?? omar.user.id;
  }

  async function validInput(operation, { token, pinProof }) {
    const known = {
      ...{ uuid: omar.user.id, date: '2027-02-01', 'date-time': '2027-06-01T00:00:00Z' },
      ...{ phone: world.newPhone(), email: undefined, to: omar.user.phone, code: '000000' },
      // A proof stands in for the PIN, whose hash is too slow for thousands of calls.
      ...{
        pinProof,
        pin: pinProof && operation.path.includes('/pin') ? PIN : undefined,
        currentPin: PIN,
      },
      ...{ amount: 20_000, price: 1000, originalPrice: 2000, iban: 'LY83002048000020100120361' },
      ...{ lat: 32.88, lng: 13.18, departures: ['07:00'], options: ['نعم', 'لا'] },
      ...{ nationalNumber: '119900000001', pickupCode: '12345678', context: 'profile' },
      ...{ giftId: '00000000-0000-7000-8000-000000000001', dropoff: { lat: 32.85, lng: 13.2 } },
      ...{ targetType: 'profile', mediaId: undefined, replyToId: undefined, from: 'sabha' },
    };
    if (operation.path === '/me/email/code') known.email = 'salma@example.com';
    const inPlace = (place, values) =>
      Object.fromEntries(
        (operation.parameters ?? [])
          .filter((parameter) => parameter.in === place)
          .map(({ name, schema }) => [name, sampleOf(schema, values, name)]),
      );
    const id = operation.path.includes('{') && (await recordFor(operation.path, token));
    const schema = operation.requestBody?.content['application/json']?.schema;
    return {
      params: inPlace('path', { ...known, id, name: 'photo.jpg' }),
      query: inPlace('query', {
        uuid: omar.user.id,
        date: known.date,
        q: '',
        cursor: '',
        limit: 50,
      }),
      body: schema && sampleOf(schema, known),
    };
  }

  function spoiled({ params, query, body }) {
    const valid = { params, query, body };
    const inUrlToo = (part) =>
      HOSTILE.flatMap((value) =>
        withEachField(valid[part], value).map((each) => ({ ...valid, [part]: each })),
      );
    return [
      ...['params', 'query', 'body'].flatMap(inUrlToo),
      ...BROKEN_BODIES.map((raw) => ({ ...valid, raw })),
      {
        ...valid,
        headers: { 'idempotency-key': 'x', 'content-type': 'text/xml', range: 'bytes=9-1' },
      },
      ...CUT_FORMS.map((raw) => ({
        ...valid,
        raw,
        headers: { 'content-type': 'multipart/form-data; boundary=x' },
      })),
      { ...valid, raw: 'x', headers: { 'content-type': 'multipart/form-data' } },
    ];
  }

  it(
    'answers as the document says, and meets malformed input with a refusal, never a 500',
    async () => {
      const faults = [];
      // Reads first and deletions last, so that each finds the demo's records.
      const turn = ({ method }) => ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'].indexOf(method);
      // These two need a real connection.
      const plain = operations.filter(({ path }) => !/^\/(ws|media\/uploads)/.test(path));
      for (const operation of plain.toSorted((a, b) => turn(a) - turn(b))) {
        let caller = await callerOf(operation);
        const valid = await validInput(operation, caller);
        const promised = operation.responses[200].content['application/json']?.schema;
        const [success, refusal] = [
          promised ? z.fromJSONSchema(promised) : undefined,
          z.object({ code: z.string(), message: z.string().regex(/^(?!.*(\{\{|undefined|NaN))/) }),
        ];
        for (const input of [...spoiled(valid), { ...valid, query: undefined }, valid]) {
          const reply = await send(operation, caller.token, input);
          if (reply.statusCode === 401) caller = await callerOf(operation);
          const expected = reply.statusCode < 400 ? success : refusal;
          const isPage = reply.headers['content-type']?.startsWith('text/html');
          const mismatch = !isPage && expected?.safeParse(reply.json()).error?.message;
          if (reply.statusCode >= 500 || mismatch)
            faults.push([operation.name, reply.statusCode, mismatch, asJson(input).slice(0, 300)]);
        }
      }
      expect(faults).toEqual([]);
    },
    routes.length * PATIENCE_PER_ROUTE_MS,
  );

  it('of tus meets malformed headers with a 4xx', async () => {
    const sender = new TusSender(world.origin, omar.token);
    const path = await sender.begin(10);
    for (const value of ['-1', '1e999', '0.5', 'x', '9'.repeat(30), '= ,']) {
      for (const reply of [
        await sender.create(value),
        await sender.patch(path, value, Buffer.from('a')),
        await sender.patch(`${UPLOADS_PATH}/${value}`, 0, Buffer.from('a')),
        await sender.send('POST', UPLOADS_PATH, { 'upload-length': 1, 'tus-resumable': value }),
      ]) {
        expect(Math.floor(reply.status / 100), value).toBe(4);
      }
    }
  });
});
