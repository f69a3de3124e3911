import { fillPath } from '@lcs/contracts/route';
import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { z } from 'zod';

export const SAMPLE_ID = '01900000-0000-7000-8000-000000000001';

const FORMATS = {
  uuid: SAMPLE_ID,
  guid: SAMPLE_ID,
  date: '2026-03-01',
  'date-time': '2026-03-01T10:00:00Z',
};
/** Fields whose schema says less than a screen relies on. */
const FIELDS = { nextCursor: null, month: '2026-03', lastPage: 1 };

/** A value that fits a JSON schema: `filled` with something everywhere, or with nulls and zeros. */
function sampleOf(schema, filled) {
  const pick = (choices) => (filled ? choices[0] : choices.at(-1));
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return sampleOf(pick(choices), filled);
  if ('const' in schema) return schema.const;
  if (schema.enum) return pick(schema.enum);
  switch (pick([schema.type].flat())) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, field]) => [
          name,
          name in FIELDS ? FIELDS[name] : sampleOf(field, filled),
        ]),
      );
    case 'array':
      return [sampleOf(schema.items, filled)];
    case 'string':
      return FORMATS[schema.format] ?? 'نص';
    case 'integer':
    case 'number':
      return filled ? 2 : 0;
    case 'boolean':
      return filled;
    default:
      return null;
  }
}

/** Handlers for `answerCalls` that answer every read in the contracts from its reply's schema. */
export function sampleReplies({ filled }) {
  const folder = dirname(require.resolve('@lcs/contracts/api/wallet'));
  const reads = readdirSync(folder)
    .filter((file) => !file.includes('.test.'))
    .flatMap((file) => Object.values(require(join(folder, file))))
    .flatMap((group) => (group?.constructor === Object ? Object.values(group) : []))
    .filter((route) => route?.method === 'GET');
  const everyId = new Proxy({}, { get: () => SAMPLE_ID });
  return Object.fromEntries(
    reads.map(({ path, reply }) => [
      `GET ${fillPath(path, everyId)}`,
      () => sampleOf(z.toJSONSchema(reply, { io: 'input', unrepresentable: 'any' }), filled),
    ]),
  );
}
