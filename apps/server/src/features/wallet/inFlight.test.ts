import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { privacyRoutes } from '@lcs/contracts/api/privacy';
import { securityRoutes } from '@lcs/contracts/api/security';
import { expect, it, vi } from 'vitest';
import { lockWallet } from '../../ledger/locks';
import { balancesOf, send } from '../../testing/payments';
import { outcome, PIN, sharedWorld } from '../../testing/world';

const world = sharedWorld();
const pair = async () => [await world.citizen({ balance: 100 }), await world.citizen()];

/** Lets a transfer pass every check that comes before the ledger, and then runs `change`. */
function overtaken(from, to, change) {
  const { ledger } = world.context;
  const post = ledger.post.bind(ledger);
  vi.spyOn(ledger, 'post').mockImplementationOnce(async (posting) => {
    await change();
    return post(posting);
  });
  return outcome(send(from, to, 40));
}

const CHANGES = {
  'its owner freezes the wallet': [(a) => a.call(securityRoutes.freeze), 'frozen'],
  'staff freeze the wallet': [
    (a) => world.operator.call(oversightRoutes.freeze, { params: a.user, body: { reason: 'شك' } }),
    'frozen',
  ],
  'its session ends': [(a) => a.call(identityRoutes.signOut), 'signed_out'],
  'its recipient is deleted': [
    (_, b) => b.call(privacyRoutes.deleteMe, { body: { pin: PIN } }),
    'unknown_recipient',
  ],
};

it.each(Object.entries(CHANGES))('refuses a checked payment once %s', async (_, [change, code]) => {
  const [a, b] = await pair();
  expect((await overtaken(a, b, () => change(a, b))).code).toBe(code);
  const moved = world.context.db.selectFrom('transfers').select('id');
  expect(await moved.where('fromId', '=', a.user.id).execute()).toEqual([]);
});

it.each(Object.entries(CHANGES))(
  'lets a payment that is being written finish before answering that %s',
  async (_, [change]) => {
    const [a, b] = await pair();
    const { db } = world.context;
    const batch = await db.startTransaction().execute();
    for (const { user } of [a, b]) await lockWallet(batch, user.id);
    let hasAnswered = false;
    const changing = change(a, b).finally(() => (hasAnswered = true));
    const waiters = () =>
      db
        .selectFrom('pgStatActivity')
        .select('pid')
        .where((eb) =>
          eb('datname', '=', eb.fn('current_database')).and('waitEventType', '=', 'Lock'),
        )
        .execute();
    try {
      await expect.poll(async () => hasAnswered || (await waiters()).length > 0).toBe(true);
      expect(hasAnswered).toBe(false);
    } finally {
      await batch.commit().execute();
      await changing;
    }
  },
);

it('refuses a transfer whose body arrives after its session ended', async () => {
  const [a, b] = await pair();
  const slow = request(`${world.origin}/wallet/transfer`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${a.token}`,
      'content-type': 'application/json',
      'idempotency-key': randomUUID(),
      expect: '100-continue',
    },
  });
  const reply = new Promise((resolve) => slow.on('response', resolve));
  await new Promise((resolve) => slow.on('continue', resolve));
  await a.call(identityRoutes.signOut);
  slow.end(JSON.stringify({ to: b.user.phone, amount: 40, pin: PIN }));
  expect(await json(await reply)).toMatchObject({ code: 'signed_out' });
  expect(await balancesOf(b)).toEqual([0]);
});
