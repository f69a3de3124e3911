import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { afterAll, beforeAll, expect, inject, it } from 'vitest';
import { postgresBin } from '../../../../scripts/lib/programs.mjs';
import { createDatabase } from '../testing/cluster';
import { World } from '../testing/world';
import stored from './release1/facts.json';

const { salma, omar } = stored.people;
const dismissed = randomUUID();

// Two waiting copies of one comment, and a dismissed report about an account.
const MORE = `
set search_path = public;
insert into moderation_cases (id, target_type, target_id, author_id, text, checksums, opened_at)
select gen_random_uuid(), 'comment', gen_random_uuid(), '${omar.id}', text, '{}', now()
from unnest(array['أرسل الرمز لتربح الجائزة', 'ارسل الرمز، لتربح الجائزه!']) text;
insert into moderation_cases (id, target_type, target_id, author_id, text, checksums)
select '${dismissed}', 'profile', id, id, name, '{}' from users where id = '${omar.id}';
insert into reports (id, case_id, reporter_id, author_id, reason, note, is_counted, outcome, created_at)
values (gen_random_uuid(), '${dismissed}', '${salma.id}', '${omar.id}', 'spam', '', false, 'dismissed', now());`;

let world;

beforeAll(async () => {
  const databaseUrl = await createDatabase(inject('clusterFolder'), randomUUID());
  const dump = gunzipSync(await readFile(join(import.meta.dirname, 'release1', 'database.sql.gz')));
  execFileSync(join(postgresBin(), 'psql'), ['-q', '-v', 'ON_ERROR_STOP=1', databaseUrl], {
    input: `${dump}${MORE}`,
  });
  const dataDir = await mkdtemp(join(tmpdir(), 'lcs-test-'));
  await cp(join(import.meta.dirname, 'release1', 'media'), join(dataDir, 'media'), {
    recursive: true,
  });
  world = new World({ databaseUrl, dataDir }, {});
  await world.open();
});
afterAll(() => world.close());

it('groups the cases that were waiting by their text', async () => {
  const query = { targetType: 'comment', groupBy: 'text' };
  const { items } = await world.operator.call(moderationRoutes.queue, { query });
  expect(items.filter(({ text }) => text.includes('لتربح'))).toMatchObject([{ sameText: 2 }]);
});

it('remembers a dismissal, and takes a report on a graver ground', async () => {
  const report = (reason) =>
    world
      .withToken(salma.token)
      .call(reportRoutes.create, { body: { targetType: 'profile', targetId: omar.id, reason } });
  expect([(await report('spam')).isRepeat, (await report('fraud')).isRepeat]).toEqual([
    true,
    false,
  ]);
});
