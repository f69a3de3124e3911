import { randomUUID } from 'node:crypto';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { pollRoutes } from '@lcs/contracts/api/polls';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { HOUR_MS } from '@lcs/contracts/rules/calendar';
import { expect, it } from 'vitest';
import type { Actor } from '../../demo/cast';
import { outcome, sharedWorld, tally } from '../../testing/world';

const world = sharedWorld();

const inHours = (hours: number) => new Date(world.now.getTime() + hours * HOUR_MS).toISOString();
const startPoll = (actor: Actor, changes = {}) =>
  actor.call(pollRoutes.create, {
    body: {
      kind: 'poll',
      question: 'أيهما؟',
      options: ['شاي', 'قهوة'],
      closesAt: inHours(1),
      ...changes,
    },
  });
const ask = (actor: Actor) =>
  actor.call(pollRoutes.create, { body: { kind: 'question', question: 'أين المكتبة؟' } });
const vote = (actor: Actor, id: string, optionIndex: number) =>
  actor.call(pollRoutes.vote, { params: { id }, body: { optionIndex } });
const read = (actor: Actor, id: string) => actor.call(pollRoutes.poll, { params: { id } });
const reply = (actor: Actor, id: string, text = 'قرب الميدان') =>
  actor.call(pollRoutes.answer, { params: { id }, body: { text } });

it('acceptance 12: a second vote is refused, and results show only after the first', async () => {
  const [author, voter] = [await world.citizen(), await world.citizen()];
  const { id } = await startPoll(author);
  expect(await vote(voter, id, 1)).toMatchObject({ votes: [0, 1], myVote: 1 });
  expect(await outcome(vote(voter, id, 0))).toMatchObject({ code: 'already_voted' });
  expect((await read(voter, id)).votes).toEqual([0, 1]);
  expect((await read(author, id)).votes).toBeNull();
  expect((await author.call(pollRoutes.list)).items[0]).toMatchObject({ id, votes: null });
});

it('counts each person once when all vote at the same moment', async () => {
  const voters = await Promise.all(Array.from({ length: 6 }, () => world.citizen()));
  const { id } = await startPoll(voters[0]!);
  const votes = voters.flatMap((voter, index) => [1, 2, 3].map(() => vote(voter, id, index % 2)));
  expect(await tally(votes)).toEqual({ ok: 6, already_voted: 12 });
  expect((await read(voters[0]!, id)).votes).toEqual([3, 3]);
});

it('answers `closed` from the closing time on, and then shows everyone the results', async () => {
  const [author, late] = [await world.citizen(), await world.citizen()];
  const { id } = await startPoll(author);
  await world.advance(HOUR_MS - 1);
  await vote(author, id, 0);
  await world.advance(1);
  expect(await outcome(vote(late, id, 0))).toMatchObject({ code: 'closed' });
  expect(await read(late, id)).toMatchObject({ isClosed: true, votes: [1, 0] });
});

it('takes 2 to 6 different options, a future closing time and a vote for one of them', async () => {
  const author = await world.citizen();
  for (const [changes, cause] of [
    [{ options: ['أ'] }, 'too_few'],
    [{ options: [...'1234567'] }, 'too_many'],
    [{ options: ['أ', ' '] }, 'option_empty'],
    [{ options: ['أحمد', 'احمد'] }, 'options_repeat'],
    [{ closesAt: inHours(0) }, 'must_be_future'],
    [{ closesAt: undefined }, 'required'],
  ] as const)
    expect(await outcome(startPoll(author, changes))).toMatchObject({ code: 'invalid', cause });

  const options = ['a,b', '{"c"}', 'NULL', '\\', '5', '6'];
  const { id } = await startPoll(author, { options });
  for (const index of [-1, 6, 2 ** 40])
    expect(await outcome(vote(author, id, index))).toMatchObject({ field: 'optionIndex' });
  expect(await vote(author, id, 5)).toMatchObject({ options, votes: [0, 0, 0, 0, 0, 1] });
});

it('takes answers to a question, tells its author, and takes no vote', async () => {
  const [asker, helper] = [await world.citizen(), await world.citizen()];
  const { id } = await ask(asker);
  await reply(helper, id);
  await reply(asker, id, 'شكرًا');
  const { items } = await asker.call(pollRoutes.answers, { params: { id } });
  expect(items.map(({ text }) => text)).toEqual(['شكرًا', 'قرب الميدان']);
  expect((await read(helper, id)).answerCount).toBe(2);
  const notices = (await asker.call(noticeRoutes.list)).items;
  expect(notices.filter(({ kind }) => kind === 'question_answered')).toHaveLength(1);
  expect(await outcome(vote(helper, id, 0))).toMatchObject({ code: 'invalid' });
  expect(await outcome(reply(helper, (await startPoll(asker)).id))).toMatchObject({
    code: 'not_found',
  });
});

it('makes one question, one answer and one notice when each is sent twice', async () => {
  const [asker, helper] = [await world.citizen(), await world.citizen()];
  const clientId = randomUUID();
  const body = { kind: 'question', question: 'متى؟', clientId } as const;
  const [first, again] = await Promise.all(
    [1, 2].map(() => asker.call(pollRoutes.create, { body })),
  );
  expect(again?.id).toBe(first?.id);
  const answer = { params: { id: first!.id }, body: { text: 'غدًا', clientId } };
  await Promise.all([1, 2].map(() => helper.call(pollRoutes.answer, answer)));
  expect((await read(asker, first!.id)).answerCount).toBe(1);
  const notices = (await asker.call(noticeRoutes.list)).items;
  expect(notices.filter(({ kind }) => kind === 'question_answered')).toHaveLength(1);
});

it('hides a reported answer, and keeps a question from someone its author blocked', async () => {
  const [asker, pest] = [await world.citizen(), await world.citizen()];
  const { id } = await ask(asker);
  const answer = await reply(pest, id);
  for (const reporter of [asker, await world.citizen(), await world.citizen()])
    await reporter.call(reportRoutes.create, {
      body: { targetType: 'answer', targetId: answer.id, reason: 'spam' },
    });
  expect((await asker.call(pollRoutes.answers, { params: { id } })).items).toEqual([]);
  expect((await read(asker, id)).answerCount).toBe(0);

  await world.context.db
    .insertInto('blocks')
    .values({ blockerId: asker.user.id, blockedId: pest.user.id, createdAt: world.now })
    .execute();
  expect(await outcome(reply(pest, id))).toMatchObject({ code: 'not_found' });
});

it('lets only its author delete a question or an answer, and keeps the case about it', async () => {
  const [asker, helper] = [await world.citizen(), await world.citizen()];
  const { id } = await ask(asker);
  const answer = { params: { id: (await reply(helper, id)).id } };
  await reply(helper, id);
  expect((await outcome(asker.call(pollRoutes.removeAnswer, answer))).code).toBe('forbidden');
  await helper.call(pollRoutes.removeAnswer, answer);
  expect((await read(asker, id)).answerCount).toBe(1);

  await helper.call(reportRoutes.create, {
    body: { targetType: 'poll', targetId: id, reason: 'spam' },
  });
  const question = { params: { id } };
  expect((await outcome(helper.call(pollRoutes.remove, question))).code).toBe('forbidden');
  await asker.call(pollRoutes.remove, question);
  expect((await outcome(read(asker, id))).code).toBe('not_found');
  const { items } = await world.operator.call(moderationRoutes.queue);
  expect(items).toContainEqual(expect.objectContaining({ targetId: id, text: 'أين المكتبة؟' }));
});

it('counts or refuses votes that race with the deletion of their poll', async () => {
  const voters = await Promise.all(Array.from({ length: 6 }, () => world.citizen()));
  const { id } = await startPoll(voters[0]!);
  const votes = voters.map((voter) => vote(voter, id, 0));
  const deletion = voters[0]!.call(pollRoutes.remove, { params: { id } });
  expect([
    { ok: 1, not_found: 6 },
    { ok: 6, poll_has_votes: 1 },
  ]).toContainEqual(await tally([...votes, deletion]));
});

it('a vote counts only for the options that were read, and then fixes the poll', async () => {
  const [author, voter] = [await world.citizen(), await world.citizen()];
  const closesAt = new Date(+world.now + 86_400_000).toISOString();
  const params = await author.call(pollRoutes.create, {
    body: { kind: 'poll', question: 'أي الحدائق؟', options: ['نعم', 'لا'], closesAt },
  });
  const edit = (options) => author.call(pollRoutes.edit, { params, body: { options } });
  const vote = ({ revision }) =>
    voter.call(pollRoutes.vote, { params, body: { optionIndex: 2, revision } });
  const edited = await edit(['لا', 'نعم', 'المتنزهات']);
  expect(await outcome(vote(params))).toMatchObject({ code: 'conflict' });
  expect(await vote(edited)).toMatchObject({ votes: [0, 0, 1], hasVotes: true });
  expect(await outcome(edit(['أ', 'ب']))).toMatchObject({ code: 'poll_has_votes' });
  expect(await outcome(author.call(pollRoutes.remove, { params }))).toMatchObject({
    code: 'poll_has_votes',
  });

  const listed = async (reader, query) => (await reader.call(pollRoutes.list, { query })).items;
  expect(await listed(voter, { q: 'متنزه حدائق' })).toMatchObject([{ id: params.id }]);
  expect(await listed(author, { mine: true })).toMatchObject([{ id: params.id }]);
  expect(await listed(voter, { mine: true })).toEqual([]);
});
