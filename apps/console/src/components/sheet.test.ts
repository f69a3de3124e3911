import { expect, it } from 'vitest';
import { csvOf } from './sheet';

it("writes every page, with users' words as text, amounts as numbers and times as in Libya", async () => {
  const at = '2027-03-01T22:30:00Z';
  async function* pages() {
    yield [{ name: '=1+1', amount: -1_500_125, at }];
    yield [{ name: 'سالم, @علي', amount: 40_000, at }];
  }
  const columns = [
    ['Name', ({ name }) => name],
    ['Amount', ({ amount }) => ({ amount })],
    ['Time', (row) => ({ at: row.at })],
  ];
  expect((await csvOf({ name: 'test', columns }, pages())).split('\r\n')).toEqual([
    '\uFEFFName,Amount,Time',
    "'=1+1,-1500.1250,2027-03-02 00:30",
    `"سالم,' @علي",40,2027-03-02 00:30`,
    '',
  ]);
});
