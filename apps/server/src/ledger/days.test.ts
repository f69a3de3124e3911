import { DAY_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import { expect, it } from 'vitest';
import { sharedLedger, transfer } from '../testing/bareLedger';
import { account } from './accounts';
import { periodTotals } from './days';
import { placeHold, releaseHold } from './holds';

const bare = sharedLedger();
const rowOf = (userId) =>
  bare.db
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', account.balance(userId))
    .executeTakeFirst();

it('totals any run of days, quiet ones and the latest included', async () => {
  const [a, b] = [await bare.holder(100), await bare.holder()];
  const days = [];
  for (const [out, back] of [[10, 1], [], [20, 2], [30, 3]]) {
    days.push(libyanDay(bare.now));
    if (out) await bare.ledger.post(transfer(a, b, out));
    if (back) await bare.ledger.post(transfer(b, a, back));
    bare.advance(DAY_MS);
  }
  const totals = async (from, to) =>
    Object.values(await periodTotals(bare.db, account.balance(a), from, to));
  expect(await totals('2020-01-01', '2020-01-01')).toEqual([0, 0, 0, 0]);
  expect(await totals(days[0], days[0])).toEqual([0, 101, 10, 91]);
  expect(await totals(days[1], days[1])).toEqual([91, 0, 0, 91]);
  expect(await totals(days[1], days[3])).toEqual([91, 5, 50, 46]);
  expect(await totals('2030-01-01', '2030-01-01')).toEqual([46, 0, 0, 46]);
});

it("counts only the latest day's transfers as takings", async () => {
  const [a, b] = [await bare.holder(100), await bare.holder()];
  await bare.ledger.post(transfer(a, b, 7));
  bare.advance(DAY_MS);
  await bare.holder(50, b);
  for (const amount of [2, 3]) await bare.ledger.post(transfer(a, b, amount));
  expect(await rowOf(b)).toMatchObject({ takings: 5, takingsCount: 2, moneyIn: 55 });
});

it('holds no more than other holds leave, however often it is asked', async () => {
  const [a, b] = [await bare.holder(100), await bare.holder()];
  const [first, second] = [
    await bare.ledger.post(transfer(a, b, 10)),
    await bare.ledger.post(transfer(a, b, 10)),
  ];
  await bare.ledger.post(transfer(b, a, 4));
  const hold = ({ id }) =>
    bare.db.transaction().execute((trx) => placeHold(trx, id, account.balance(b)));
  expect([await hold(first), await hold(second), await hold(second)]).toEqual([10, 6, 6]);
  await releaseHold(bare.db, first.id);
  expect(await rowOf(b)).toMatchObject({ held: 6 });
  expect(await hold(second)).toBe(10);
});
