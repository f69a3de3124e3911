import { expect, it } from 'vitest';
import { narrowSteps } from './testFilter.mjs';

const build = { name: 'Build', command: ['build'] };
const steps = [
  build,
  { name: 'Server', command: ['vitest'], testsIn: ['apps/server/src'] },
  { name: 'Browser', command: ['playwright'], testsIn: ['e2e'], after: 'Build' },
  { name: 'Lint', command: ['eslint'] },
];
const commandsFor = (...words) => narrowSteps(steps, words).map(({ command }) => command);

it('runs only the test files that have a word in their path, in any letter case', () => {
  expect(commandsFor('LEDGER/backlog', 'no such test')).toEqual([
    ['vitest', 'apps/server/src/ledger/backlog.test.ts'],
  ]);
  expect(commandsFor('no such test')).toEqual([]);
});

it('builds the web app first when a browser test matches', () => {
  expect(commandsFor('e2e/wallet.')).toEqual([['build'], ['playwright', 'e2e/wallet.spec.ts']]);
});
