import { giftRoutes } from '@lcs/contracts/api/gifts';
import { mistakeRoutes } from '@lcs/contracts/api/mistakes';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { sumBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { checkLedger } from '../ledger/check';
import { release1World } from '../testing/release1';
import { outcome } from '../testing/world';
import stored from './release1/facts.json';

/** The dump's story is one day long, and has no reversal that waits for its second operator. */
const MORE_HISTORY = `
  set session_replication_role = replica;
  delete from pgboss.job;
  update transactions set created_at = created_at - interval '3 days' where type = 'topup';
  update mistakes set status = 'awaiting_approval',
    first_operator_id = (select id from users where phone = '+218910000001')
  where transaction_id = '${stored.reportedTransfer}';`;

const world = release1World(MORE_HISTORY);
const person = (name) => world.withToken(stored.people[name].token);

it('totals the stored days as their rows add up', async () => {
  const salma = person('salma');
  const { items } = await salma.call(walletRoutes.history, { query: { limit: 50 } });
  const { items: days } = await salma.call(walletRoutes.days);
  expect(days.length).toBeGreaterThan(1);
  for (const { day, moneyIn, moneyOut } of days) {
    const rows = items.filter(({ createdAt }) => libyanDay(new Date(createdAt)) === day);
    expect(moneyIn).toBe(sumBy(rows, ({ change }) => Math.max(change, 0)));
    expect(moneyOut).toBe(sumBy(rows, ({ change }) => Math.max(-change, 0)));
  }
  expect((await salma.call(walletRoutes.summary)).balance).toMatchObject({
    opening: 0,
    closing: stored.people.salma.balance,
  });
});

it('finds a stored transfer by its kind, and keeps the names of stored gifts', async () => {
  const query = { type: 'transfer', direction: 'out' };
  const { items } = await person('salma').call(walletRoutes.history, { query });
  expect(items.map(({ id }) => id)).toContain(stored.transfer);
  const [gift] = (await person('salma').call(giftRoutes.mine)).items;
  expect(gift).toMatchObject({ quantity: 1, name: { en: expect.any(String) } });
});

it('needs only the second operator for a reversal that had its first', async () => {
  const { items } = await world.operator.call(mistakeRoutes.queue);
  const params = items.find(({ transactionId }) => transactionId === stored.reportedTransfer);
  const reverse = (operator) => operator.call(mistakeRoutes.reverse, { params, body: {} });
  expect((await outcome(reverse(world.operator))).code).toBe('own_case');
  expect(await reverse(world.secondOperator)).toMatchObject({
    status: 'reversed',
    returned: params.amount,
  });
  expect(await checkLedger(world.context.db)).toMatchObject({ balanced: true });
});
