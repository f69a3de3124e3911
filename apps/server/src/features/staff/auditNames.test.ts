import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { AUDIT_AREAS } from '@lcs/contracts/audit/index';
import { expect, it } from 'vitest';
import { sharedWorld } from '../../testing/world';

const world = sharedWorld();
const SOURCE = join(import.meta.dirname, '../..');

// Actions that are put together at run time are caught as each test file's world closes.
it('has a name for every action that the source spells out', async () => {
  const spelled = readdirSync(SOURCE, { recursive: true })
    .filter((path) => /^(core|features)\/.*(?<!\.test)\.ts$/.test(path))
    .flatMap((path) => readFileSync(join(SOURCE, path), 'utf8').match(/\baction( =|:) .*/g) ?? [])
    .flatMap((line) => line.match(/(?<=')[a-z_]+\.[a-z_.]+(?=')/g) ?? []);
  expect(spelled).toContain('wallet.freeze');
  const { actions } = await world.operator.call(oversightRoutes.auditActions);
  expect(spelled.filter((name) => !actions.some(({ action }) => action === name))).toEqual([]);
});

it('names no action in two areas', () => {
  const all = AUDIT_AREAS.flatMap(({ actions }) => Object.keys(actions));
  expect(all.filter((action, index) => all.indexOf(action) !== index)).toEqual([]);
});
