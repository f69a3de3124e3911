import { randomUUID } from 'node:crypto';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { expect, it } from 'vitest';
import { release1World } from '../testing/release1';
import stored from './release1/facts.json';

const { salma, omar } = stored.people;
const dismissed = randomUUID();

// Two waiting copies of one comment, and a dismissed report about an account.
const MORE = `
insert into moderation_cases (id, target_type, target_id, author_id, text, checksums, opened_at)
select gen_random_uuid(), 'comment', gen_random_uuid(), '${omar.id}', text, '{}', now()
from unnest(array['أرسل الرمز لتربح الجائزة', 'ارسل الرمز، لتربح الجائزه!']) text;
insert into moderation_cases (id, target_type, target_id, author_id, text, checksums)
select '${dismissed}', 'profile', id, id, name, '{}' from users where id = '${omar.id}';
insert into reports (id, case_id, reporter_id, author_id, reason, note, is_counted, outcome, created_at)
values (gen_random_uuid(), '${dismissed}', '${salma.id}', '${omar.id}', 'spam', '', false, 'dismissed', now());`;

const world = release1World(MORE);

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
