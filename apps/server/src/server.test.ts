import { identityRoutes } from '@lcs/contracts/api/identity';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { SOCKET_SIGNED_OUT } from '@lcs/contracts/route';
import { dinars } from '@lcs/contracts/rules/money';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { LocalClient } from './platform/http/localClient';
import { createServer } from './server';
import { openSocket } from './testing/socket';
import { outcome, PIN, sharedWorld, tally } from './testing/world';

describe('two servers on one database and one media folder', () => {
  const world = sharedWorld();
  let second, origin;
  const onSecond = ({ token }) => new LocalClient(second.context.http.app, token);

  beforeAll(async () => {
    // It runs no tasks, so whatever it queues must be done by the first.
    second = await createServer(world.context.config, {
      clock: world.context.clock,
      runsTasks: false,
    });
    origin = await second.listen();
  });
  afterAll(() => second.close());

  it('carry events across', async () => {
    const [a, b] = [await world.citizen({ balance: dinars(5) }), await world.citizen()];
    const socket = await openSocket(origin, b.token);
    await a.call(walletRoutes.transfer, {
      body: { to: b.user.phone, amount: dinars(5), pin: PIN },
    });
    await expect
      .poll(() => socket.received('wallet.update'))
      .toMatchObject([{ balance: dinars(5) }]);
  });

  it('end a session on both', async () => {
    const citizen = await world.citizen();
    const socket = await openSocket(origin, citizen.token);
    await citizen.call(identityRoutes.signOut);
    expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
    expect(await outcome(onSecond(citizen).call(identityRoutes.me))).toMatchObject({
      code: 'signed_out',
    });
  });

  it('count PIN guesses and rate limits together', async () => {
    const citizen = await world.citizen();
    const clients = [citizen, onSecond(citizen)];
    const guesses = Array.from({ length: 12 }, (_, n) =>
      clients[n % 2].call(privacyRoutes.requestExport, { body: { pin: '135790' } }),
    );
    expect(await tally(guesses)).toEqual({ wrong_pin: 4, frozen: 6, rate_limited: 2 });
  });

  it("run each other's tasks, and serve each other's files", async () => {
    const citizen = onSecond(await world.citizen());
    await citizen.call(privacyRoutes.requestExport, { body: { pin: PIN } });
    await expect
      .poll(async () => (await citizen.call(privacyRoutes.latestExport)).export.status)
      .toBe('ready');
    const file = await fetch(origin + privacyRoutes.downloadExport.path, {
      headers: { authorization: `Bearer ${citizen.token}` },
    });
    expect(file.headers.get('content-type')).toBe('application/zip');
  });
});
