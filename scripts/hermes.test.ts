import { ESLint } from 'eslint';
import { expect, it } from 'vitest';
import { hermesLimits } from '../eslint.hermes.config.mjs';
import { ROOT } from './lib/shell.mjs';

const eslint = new ESLint({ cwd: ROOT, overrideConfigFile: true, overrideConfig: hermesLimits });

async function faultsIn(code, filePath) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ message }) => message);
}

it.each([
  'list.toSorted()',
  'Object.groupBy(list, key)',
  'Map.groupBy(list, key)',
  'Array.fromAsync(list)',
  'byId.values().map(name)',
  'text.matchAll(pattern).toArray()',
  'RegExp.escape(text)',
  '/[a-z]/v.test(text)',
  "new RegExp(text, 'gv')",
  'crypto.randomUUID()',
  'signal.throwIfAborted()',
  'new Intl.RelativeTimeFormat()',
])('refuses %s in all code that a phone runs', async (code) => {
  for (const folder of ['apps/mobile', 'packages/client', 'packages/contracts'])
    expect(await faultsIn(code, `${folder}/src/any.ts`)).toEqual([
      expect.stringContaining("The phones' engine lacks this."),
    ]);
});

it('allows the same work on arrays', async () => {
  const code = 'Object.values(byId).map(name); [...byId.values()].sort(); /v/u.test(text);';
  expect(await faultsIn(code, 'apps/mobile/src/any.ts')).toEqual([]);
});
