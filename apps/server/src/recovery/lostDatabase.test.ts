import { randomUUID } from 'node:crypto';
import { systemRoutes } from '@lcs/contracts/api/system';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { databaseUrl, startCluster, type Cluster } from '../testing/cluster';
import { outcome, PIN, tally, World } from '../testing/world';

let cluster: Cluster;
let world: World;

beforeAll(async () => {
  cluster = await startCluster({ fsync: false });
  world = new World(
    { databaseUrl: databaseUrl(cluster.folder), logLevel: 'silent' },
    { runsTasks: false },
  );
  await world.open();
});

afterAll(async () => {
  await world.context.tasks.stop();
  await world.close();
  await cluster.remove();
});

const health = () => outcome(world.guest.call(systemRoutes.health));

it('answers 503 without its database, then pays once and reaches sockets again by itself', async () => {
  const [sender, recipient] = [await world.citizen({ balance: 5000 }), await world.citizen()];
  const before = await world.socket(recipient);
  const key = randomUUID();
  const body = { to: recipient.user.phone, amount: 1000, pin: PIN };
  const pay = () => sender.call(walletRoutes.transfer, { key, body });

  await cluster.crash();
  const calls = [
    pay(),
    sender.call(walletRoutes.wallet),
    sender.call(walletRoutes.settle, { params: { key } }),
    world.withToken('not yet looked up').call(walletRoutes.wallet),
    world.guest.call(systemRoutes.health),
  ];
  expect(await tally(calls)).toEqual({ unavailable: calls.length });

  await cluster.start();
  // Closed so that the app refetches whatever it did not hear.
  expect(await before.closed).toBe(1012);
  expect(await health()).toEqual({ code: 'ok' });
  const after = await world.socket(recipient);
  expect((await pay()).id).toBe((await pay()).id);
  await expect.poll(() => after.received('wallet.update')).toMatchObject([{ balance: 1000 }]);
});

it('outlives a task that ends while the database is away, and goes on to the next', async () => {
  const { tasks, db } = world.context;
  const queue = { name: 'across-an-outage', timeLimitSec: 600 };
  const done: string[] = [];
  tasks.work<{ name: string }>(queue, async ({ name }) => {
    if (name === 'first') await cluster.crash();
    done.push(name);
  });
  await tasks.start();
  await tasks.add(db, queue, { name: 'first' });
  await expect.poll(() => done).toEqual(['first']);
  expect(await health()).toMatchObject({ code: 'unavailable' });

  await cluster.start();
  await tasks.add(db, queue, { name: 'second' });
  await expect.poll(() => done).toEqual(['first', 'second']);
  const states = sql`select state from pgboss.job where name = ${queue.name}`;
  await expect
    .poll(async () => (await states.execute(db)).rows)
    .toEqual([{ state: 'completed' }, { state: 'completed' }]);
});
