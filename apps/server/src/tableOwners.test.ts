import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { camelCase } from 'es-toolkit';
import { expect, it } from 'vitest';

const MODULE = /^(platform|ledger|core\/\w+|features\/\w+)\//;
const WRITES =
  /\b(?:insertInto|updateTable|deleteFrom|mergeInto|newRow)\(\s*'(\w+)|\b(?:insert into|update|delete from|truncate)\s+(\w+)|\btable: '(\w+)'/g;
const READS = /\b(?:selectFrom|\w+Join|from|using)\(\s*'(\w+)|\b(?:from|join)\s+(\w+)/g;

const sources = readdirSync(import.meta.dirname, { recursive: true, encoding: 'utf8' })
  .map((path) => path.replaceAll('\\', '/'))
  .filter((path) => /(?<!\.test)\.ts$/.test(path) && !/^(migrations|testing)\//.test(path))
  .map((path) => ({
    path,
    module: MODULE.exec(path)?.[1],
    code: readFileSync(join(import.meta.dirname, path), 'utf8').replace(
      /\/\*[^]*?\*\/|^\s*\/\/.*/gm,
      '',
    ),
  }));

/** A table belongs to the module that declares its rows. */
const owners = new Map(
  sources.flatMap(({ module, code }) => {
    const [, indent, tables = ''] =
      /^( *)(?:export )?interface Tables \{\n([^]*?)^\1\}/m.exec(code) ?? [];
    return [...tables.matchAll(new RegExp(`^${indent}  (\\w+):`, 'gm'))].map(([, table]) => [
      table,
      module,
    ]);
  }),
);

function othersTables(pattern, files = sources) {
  return files.flatMap(({ path, module, code }) =>
    [...code.matchAll(pattern)]
      .map(([, ...names]) => camelCase(names.find(Boolean)))
      .filter((table) => owners.has(table) && owners.get(table) !== module)
      .map((table) => ({ path, module, table, owner: owners.get(table) })),
  );
}

it("notices a write to another's table, by the builder or in SQL", () => {
  const code = "db.updateTable('users'); sql`delete from payment_keys`; newRow('listings', {})";
  expect(othersTables(WRITES, [{ path: '', module: 'features/market', code }])).toMatchObject([
    { table: 'users', owner: 'core/identity' },
    { table: 'paymentKeys', owner: 'ledger' },
  ]);
});

it('lets only its owner write a table', () => {
  expect(othersTables(WRITES)).toEqual([]);
});

it("lets no other module read a feature's tables", () => {
  const reads = othersTables(READS);
  expect(reads.filter(({ module, owner }) => module && owner.startsWith('features/'))).toEqual([]);
});
