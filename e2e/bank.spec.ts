import { agentRoutes, staffAgentRoutes } from '@lcs/contracts/api/agents';
import { cashOutRoutes } from '@lcs/contracts/api/cashouts';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { partnerRoutes, topUpRoutes } from '@lcs/contracts/api/topups';
import { verificationRoutes } from '@lcs/contracts/api/verification';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { composeIBAN } from 'ibantools';
import { samplePhoto } from '../apps/server/src/testing/photo';
import { expect, PIN, shown, test } from './support/test';

const ENGLISH = { language: 'en' };
const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const balanceOf = async (person) => (await person.call(walletRoutes.wallet)).balance;

async function verified(person, operator) {
  const photo = async (purpose) => (await person.upload(purpose, await samplePhoto())).id;
  const nationalNumber = `11994${randomInt(1e6, 1e7)}`;
  await person.call(verificationRoutes.submit, {
    body: {
      nationalNumber,
      document: await photo('document'),
      selfie: await photo('selfie'),
      pin: PIN,
    },
  });
  const { items } = await operator.call(verificationRoutes.queue);
  await operator.call(verificationRoutes.approve, {
    params: items.find(({ user }) => user.id === person.user.id),
  });
  return { ...person, user: await person.call(identityRoutes.me) };
}

function addPartner(operator, kind, en) {
  const name = { ar: 'شريك', en };
  return operator.call(partnerRoutes.add, { body: { kind, name, directions: name } });
}

test('a day of deposits and cash-outs takes under 30 actions, and agrees with the bank', async ({
  citizen,
  operator,
  secondOperator,
  openConsole,
}) => {
  const person = await verified(await citizen({ balance: dinars(100) }), operator);
  await addPartner(operator, 'bank', 'Day Bank');
  const { ref } = await person.call(topUpRoutes.request, { body: { amount: dinars(1500) } });
  const iban = composeIBAN({ countryCode: 'LY', bban: person.user.walletNumber.padStart(21, '0') });
  for (const amount of [dinars(30), dinars(40)])
    await person.call(cashOutRoutes.request, {
      body: { amount, method: 'bank', source: 'balance', iban, pin: PIN },
    });

  const first = await openConsole('/', ENGLISH);
  const second = await openConsole('/', { ...ENGLISH, as: secondOperator });
  let actions = 0;
  const act = (step) => step.then(() => actions++);
  const open = (desk, name) =>
    act(desk.getByRole('navigation').getByRole('link', { name }).click());
  const choose = (desk, label, option) =>
    act(desk.getByRole('dialog').getByLabel(label).selectOption({ label: option }));
  const confirm = (desk) => act(press(desk.getByRole('dialog'), 'Confirm'));
  const chooseBank = async (desk) => {
    const option = await desk.getByRole('option', { name: /Day Bank/ }).textContent();
    await choose(desk, 'Bank or partner', option);
  };

  await open(first, /^Cash-outs/);
  await act(press(first, 'Approve all unflagged'));
  await confirm(first);
  await act(press(first, 'Make a payout file'));
  await chooseBank(first);
  await confirm(first);
  await open(second, /^Bank desk/);
  await act(press(second, 'Payout files'));
  await act(press(second, 'Approve'));
  await confirm(second);
  await act(press(second, 'Download'));
  await choose(second, 'File type', 'CSV');
  const [download] = await Promise.all([second.waitForEvent('download'), confirm(second)]);
  const paid = (await readFile(await download.path(), 'utf8'))
    .trim()
    .split('\r\n')
    .slice(1)
    .map((row) => row.split(','));

  const today = libyanDay(new Date());
  const lines = [
    `${today};cash ${ref};1.500`,
    ...paid.map(([quoted, , , amount]) => `${today};TRF ${quoted};-${amount}`),
  ];
  const buffer = Buffer.from(['Date;Details;Amount', ...lines].join('\n'));
  await act(press(first, 'Statements'));
  await act(press(first, 'Import a statement'));
  await chooseBank(first);
  await act(
    first
      .getByLabel('Statement file')
      .setInputFiles({ name: 'day.csv', mimeType: 'text/csv', buffer }),
  );
  await confirm(first);
  await expect(first.getByRole('dialog')).toContainText(
    'Line 2: "1.500" can be read as two amounts',
  );
  await choose(first, 'Decimal mark', 'A comma: 1.500 is fifteen hundred');
  await confirm(first);
  await act(press(second, 'Statements'));
  await act(press(second, 'Approve'));
  await confirm(second);
  await expect(shown(second, /^Posted$/)).toBeVisible();
  await act(press(second, 'Day close'));

  await expect(second.locator('section', { hasText: 'Day Bank' })).toContainText(
    'Agrees to the dirham',
  );
  expect(await balanceOf(person)).toBe(dinars(1530));
  expect((await person.call(cashOutRoutes.list)).items).toMatchObject([
    { status: 'paid' },
    { status: 'paid' },
  ]);
  expect(actions).toBeLessThan(30);
});

test("an agent takes a deposit, and hands a pickup's cash over once though its reply is lost", async ({
  citizen,
  operator,
  openApp,
}) => {
  const [agent, customer] = [
    await verified(await citizen(), operator),
    await verified(await citizen(), operator),
  ];
  const { id: partnerId } = await addPartner(operator, 'agent', 'Corner shop');
  const params = await operator.call(staffAgentRoutes.appoint, {
    body: { partnerId, userId: agent.user.id },
  });
  await operator.call(staffAgentRoutes.creditFloat, {
    params,
    body: { amount: dinars(500), bankRef: params.id },
  });
  const app = await openApp(agent, '/wallet', ENGLISH);
  const field = (label) => app.getByLabel(label).filter({ visible: true });

  await app.getByRole('button', { name: /^Agent mode/ }).click();
  await press(app, 'Take a deposit');
  await field('Customer’s phone or wallet number').fill(customer.user.phone);
  await press(app, 'Continue');
  await field('Cash that you took').fill('١٢٠');
  await press(app, 'Continue');
  await field('Wallet PIN').fill(PIN);
  await expect(shown(app, 'It is in the customer’s wallet')).toBeVisible();
  expect(await balanceOf(customer)).toBe(dinars(120));
  await press(app, 'Done');

  const asked = await customer.call(cashOutRoutes.request, {
    body: { amount: dinars(45), method: 'cash', source: 'balance', pin: PIN },
  });
  await operator.call(cashOutRoutes.approve, { params: asked });
  const { pickupCode } = await customer.call(cashOutRoutes.one, { params: asked });
  await app.route(`**${agentRoutes.pickup.path}`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  async function enterPickup() {
    await press(app, 'Pay a pickup');
    await field('Customer’s phone or wallet number').fill(customer.user.walletNumber);
    await field('Pickup code').fill(pickupCode);
    await press(app, 'Continue');
  }
  await enterPickup();
  await field('Wallet PIN').fill(PIN);
  await expect(shown(app, 'Hand over in cash')).toBeVisible();
  await app.reload();
  await expect(shown(app, /45\W+dinars/)).toBeVisible();
  await press(app, 'I have handed it over');
  await expect(shown(app, 'Do not pay it again')).toBeVisible();
  await press(app, 'Done');
  await enterPickup();
  await expect(shown(app, 'was already paid')).toBeVisible();
  expect(await agent.call(agentRoutes.me)).toMatchObject({ float: dinars(425), toHandOver: [] });
});
