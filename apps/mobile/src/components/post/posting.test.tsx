import { Refusal } from '@lcs/contracts/refusal';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { outdatedBy } from '../../api/posts/outdated';
import { mayBeLive, sendOnce } from '../../api/sendOnce';
import { savedStoresLoaded } from '../../storage/savedStore';
import { answerCalls, renderInApp } from '../../testing/render';
import { Text } from '../common/Text';
import { MayPost } from './MayPost';

it("saves a draft's id before it is sent, and keeps it while its post may be live", async () => {
  await savedStoresLoaded();
  const sent = [];
  const send = (code) =>
    sendOnce('car', async (clientId, attempt) => {
      expect(await AsyncStorage.getItem('user/sendings')).toContain(clientId);
      sent.push({ clientId, attempt });
      if (code) throw new Refusal(code);
    }).then(
      () => mayBeLive('car'),
      (error) => (error.code === code ? mayBeLive('car') : Promise.reject(error)),
    );

  const doubts = [];
  for (const code of ['invalid', 'unreachable', 'invalid', undefined, undefined])
    doubts.push(await send(code));
  expect(doubts).toEqual([false, true, true, false, false]);
  expect(sent.map(({ attempt }) => attempt)).toEqual([1, 1, 2, 3, 1]);
  expect(new Set(sent.map(({ clientId }) => clientId)).size).toBe(3);
});

it('tells a suspended user first, and stops when the suspension runs out', async () => {
  jest.useFakeTimers();
  const suspendedUntil = new Date(Date.now() + 60_000).toISOString();
  answerCalls({ 'GET /decisions/standing': () => ({ isBanned: false, suspendedUntil }) });
  renderInApp(
    <MayPost>
      <Text>The box</Text>
    </MayPost>,
  );
  await screen.findByText(/Your posting is paused until/);
  expect(screen.queryByText('The box')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(80_000));
  expect(screen.getByText('The box')).toBeTruthy();
  jest.useRealTimers();
});

it.each([
  ['question_answered', '/polls/1', '/polls'],
  ['event_added', '/activities/1', '/groups'],
  ['job_closed', '/jobs', '/jobs'],
  ['content_removed', '/settings/decisions', '/listings'],
  ['backed_project_refunded', '/wallet/receipt/1', '/projects'],
])('refreshes what %s is about', (kind, link, path) => {
  expect(outdatedBy({ kind, link })).toContain(path);
});
