import { randomUUID } from 'node:crypto';
import { formatAmount } from '@lcs/contracts/rules/money';
import { isPlainObject } from 'es-toolkit';
import { isCompilable, sql } from 'kysely';
import type { Db } from '../../platform/database/tables';

const ROWS_A_FETCH = 500;
const MONEY_FIELD =
  /^(amount|balance|change|earned|paid|price|salaryM(in|ax)|balanceAfter|fare\w*|\w+(Amount|Price|Balance))$/;

/** Beside each sum in dirhams, the same as people read it. */
function withUnits(_name: string, value: unknown): unknown {
  if (!isPlainObject(value)) return value;
  return Object.fromEntries(
    Object.entries(value).flatMap(([name, each]) =>
      typeof each === 'number' && MONEY_FIELD.test(name)
        ? [
            [name, each],
            [`${name}Text`, `${formatAmount(each)} LYD`],
          ]
        : [[name, each]],
    ),
  );
}

async function* rowsOf(trx: Db, query: unknown): AsyncGenerator<unknown> {
  const cursor = sql.id(randomUUID());
  await sql`declare ${cursor} no scroll cursor for ${query}`.execute(trx);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_A_FETCH)} from ${cursor}`.execute(trx);
    yield* rows;
    if (rows.length < ROWS_A_FETCH) return;
  }
}

function isStream(value: unknown): value is AsyncIterable<unknown> {
  return typeof value === 'object' && value !== null && Symbol.asyncIterator in value;
}

/** A section of an export as JSON, piece by piece. A query in it is read a few rows at a time. */
export async function* sectionJson(trx: Db, value: unknown): AsyncGenerator<string> {
  const list = isCompilable(value) ? rowsOf(trx, value) : value;
  if (isStream(list)) {
    let mark = '';
    yield '[';
    for await (const row of list) {
      yield `${mark}\n${JSON.stringify(row, withUnits, 2)}`;
      mark = ',';
    }
    yield '\n]';
  } else if (isPlainObject(value)) {
    const fields = Object.entries(withUnits('', value) as object);
    yield '{';
    for (const [index, [name, each]] of fields.entries()) {
      yield `${index > 0 ? ',' : ''}\n${JSON.stringify(name)}: `;
      yield* sectionJson(trx, each);
    }
    yield '\n}';
  } else yield JSON.stringify(value ?? null, withUnits, 2);
}
