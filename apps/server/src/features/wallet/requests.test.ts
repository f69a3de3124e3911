import { randomUUID } from 'node:crypto';
import { noticeArrived, noticeRoutes } from '@lcs/contracts/api/notices';
import { paymentRequestRoutes as routes } from '@lcs/contracts/api/paymentRequests';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { expect, it } from 'vitest';
import { balancesOf } from '../../testing/payments';
import { codeOf, outcome, PIN, sharedWorld, tally } from '../../testing/world';

const world = sharedWorld();

async function asked(amount = dinars(40)) {
  const asker = await world.citizen({ name: 'هدى المصراتي' });
  const payer = await world.citizen({ name: 'عمر الزوي', balance: dinars(100) });
  const ask = () => asker.call(routes.create, { body: { to: payer.user.phone, amount } });
  const params = { id: (await ask()).id };
  const pay = (actor = payer, key) => actor.call(routes.pay, { params, key, body: { pin: PIN } });
  return { asker, payer, params, ask, pay };
}
const boxOf = async (actor, box) => (await actor.call(routes.list, { query: { box } })).items;

it('is paid once, and unmasks the payer only then', async () => {
  const { asker, payer, pay } = await asked();
  expect(await boxOf(asker, 'sent')).toMatchObject([{ name: 'عمر الز•••', isMine: true }]);
  expect(await boxOf(payer, 'received')).toMatchObject([
    { name: 'هدى المصراتي', askerId: asker.user.id },
  ]);
  expect(JSON.stringify(await boxOf(asker, 'sent'))).not.toContain(payer.user.id);
  expect((await payer.call(walletRoutes.waiting)).hasRequests).toBe(true);
  const key = randomUUID();
  const { id } = await pay(payer, key);
  expect((await pay(payer, key)).id).toBe(id);
  expect(await codeOf(pay())).toBe('request_closed');
  expect(await balancesOf(asker, payer)).toEqual([dinars(40), dinars(60)]);
  expect(await boxOf(asker, 'sent')).toMatchObject([
    { name: 'عمر الزوي', status: 'paid', transactionId: id },
  ]);
  expect((await payer.call(walletRoutes.waiting)).hasRequests).toBe(false);
});

it('says who declined, by their masked name and nothing that would unmask them', async () => {
  const { asker, payer, params } = await asked();
  const socket = await world.socket(asker);
  await payer.call(routes.decline, { params });
  const [notice] = (await asker.call(noticeRoutes.list)).items;
  expect(notice.params).toEqual({ amount: dinars(40), name: 'عمر الز•••' });
  await expect.poll(() => socket.received(noticeArrived.name)).toEqual([notice]);
});

it('refuses an amount that nobody could pay in a day', async () => {
  expect(await outcome(asked(dinars(999_999_999)))).toMatchObject({
    cause: 'amount_over_any_limit',
  });
  await asked(dinars(50_000));
});

it('lets one of two payments and a cancellation win', async () => {
  const { asker, params, pay } = await asked();
  expect(await tally([pay(), pay(), asker.call(routes.cancel, { params })])).toEqual({
    ok: 1,
    request_closed: 2,
  });
  const [{ status }] = await boxOf(asker, 'sent');
  expect(await balancesOf(asker)).toEqual([status === 'paid' ? dinars(40) : 0]);
});

it('stays open when the payment is refused, until it is declined', async () => {
  const { asker, payer, params, ask, pay } = await asked(dinars(500));
  expect(await codeOf(pay())).toBe('insufficient_balance');
  expect(await codeOf(ask())).toBe('request_waiting');
  await payer.call(routes.decline, { params });
  await ask();
  expect(await boxOf(asker, 'sent')).toMatchObject([{ status: 'pending' }, { status: 'declined' }]);
});

it('can be answered only by its payer and cancelled only by its asker', async () => {
  const { asker, payer, params, pay } = await asked();
  const stranger = await world.citizen({ balance: dinars(100) });
  expect(
    await tally([
      pay(stranger),
      pay(asker),
      stranger.call(routes.decline, { params }),
      payer.call(routes.cancel, { params }),
    ]),
  ).toEqual({ not_found: 4 });
  expect(await boxOf(stranger, 'received')).toEqual([]);
});

it('does not cross a block', async () => {
  const { asker, payer, ask, pay } = await asked();
  await world.context.db
    .insertInto('blocks')
    .values({ blockerId: payer.user.id, blockedId: asker.user.id, createdAt: world.now })
    .execute();
  expect(await tally([ask(), pay()])).toEqual({ blocked: 2 });
  expect(await boxOf(payer, 'received')).toEqual([]);
});

it('expires after a week', async () => {
  const { asker, pay } = await asked();
  await world.advance(7 * DAY_MS);
  expect(await codeOf(pay())).toBe('request_closed');
  expect(await boxOf(asker, 'sent')).toMatchObject([{ status: 'expired' }]);
});
