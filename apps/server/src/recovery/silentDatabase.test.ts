import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { systemRoutes } from '@lcs/contracts/api/system';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, inject, it, onTestFinished } from 'vitest';
import { inLane } from '../platform/lanes';
import { isOutage } from '../platform/outage';
import { createDatabase, databaseUrl } from '../testing/cluster';
import { outcome, PIN, World } from '../testing/world';

/** A link to the database that can go silent, as in a failover: what was open never speaks again. */
async function openRelay() {
  const pairs = [];
  let isSilent = false;
  const relay = createServer((near) => {
    const far = connect(join(inject('clusterFolder'), '.s.PGSQL.5432'));
    pairs.push([near, far]);
    // A pipe passes on an end but not a reset, which would leave the other side silent by accident.
    near.on('error', () => far.destroy());
    far.on('error', () => near.destroy());
    if (!isSilent) near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => {
    relay.close();
    pairs.flat().forEach((side) => side.destroy());
  });
  return {
    port: relay.address().port,
    silence() {
      isSilent = true;
      for (const [near, far] of pairs) {
        near.unpipe(far);
        far.unpipe(near).destroy();
      }
    },
    resume: () => (isSilent = false),
  };
}

async function openWorld(parts = {}) {
  const name = randomUUID();
  await createDatabase(inject('clusterFolder'), name);
  const relay = await openRelay();
  const world = new World(
    {
      databaseUrl: `postgres://postgres@127.0.0.1:${relay.port}/${name}`,
      databaseTimeoutMs: 2000,
      logLevel: 'silent',
    },
    parts,
  );
  await world.open();
  const [sender, recipient] = [await world.citizen({ balance: 5000 }), await world.citizen()];
  const input = { key: randomUUID(), body: { to: recipient.user.phone, amount: 1000, pin: PIN } };
  return {
    name,
    relay,
    world,
    pay: () => outcome(sender.call(walletRoutes.transfer, input)),
    balance: async () => (await recipient.call(walletRoutes.wallet)).balance,
    health: () => outcome(world.guest.call(systemRoutes.health)),
  };
}

it('answers 503 while the database is silent, pays once it is back, and stops in silence', async () => {
  const { relay, world, pay, balance, health } = await openWorld();
  relay.silence();
  expect(await Promise.all([health(), pay()])).toMatchObject([
    { code: 'unavailable' },
    { code: 'unavailable' },
  ]);
  relay.resume();
  await expect.poll(pay).toEqual({ code: 'ok' });
  // Each pool recovers by itself, once the connections that it opened in the silence time out.
  await expect.poll(health).toEqual({ code: 'ok' });
  await expect.poll(balance).toBe(1000);

  relay.silence();
  await world.close();
});

it('ends a query at its deadline', async () => {
  const { world } = await openWorld();
  const slow = inLane('urgent', () => sql`select pg_sleep(600)`.execute(world.context.db));
  expect(isOutage(await slow.catch((error) => error))).toBe(true);
  await world.close();
});

it('answers 503 while the database is read-only, and keeps its tasks until it is not', async () => {
  const { name, world, pay, balance, health } = await openWorld({ runsTasks: false });
  const admin = new pg.Client(databaseUrl(inject('clusterFolder')));
  await admin.connect();
  onTestFinished(() => admin.end());
  const setReadOnly = (value) =>
    admin.query(`alter database "${name}" set default_transaction_read_only = ${value}`);

  const { tasks, db } = world.context;
  const queue = { name: 'across-a-failover', timeLimitSec: 600 };
  let hasFailedOver = false;
  tasks.work(queue, async () => {
    await setReadOnly(true);
    await admin.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
      name,
    ]);
    hasFailedOver = true;
  });
  await tasks.start();
  await tasks.add(db, queue, {});
  await expect.poll(() => hasFailedOver).toBe(true);
  await expect.poll(() => sql`select`.execute(db)).toBeDefined();
  expect([await health(), await pay()]).toMatchObject([
    { code: 'unavailable' },
    { code: 'unavailable' },
  ]);

  await setReadOnly(false);
  await expect.poll(health).toEqual({ code: 'ok' });
  await expect.poll(pay).toEqual({ code: 'ok' });
  expect(await balance()).toBe(1000);
  const states = sql`select state from pgboss.job where name = ${queue.name}`;
  await expect.poll(async () => (await states.execute(db)).rows).toEqual([{ state: 'completed' }]);
  await tasks.stop();
  await world.close();
});
