import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { savedStoresLoaded } from '../../storage/savedStore';
import { answerCalls, renderInApp } from '../../testing/render';

jest.mock('../../context/session', () => ({
  ...jest.requireActual('../../context/session'),
  useBrowsedCity: () => 'tripoli',
}));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ isFocused: () => false }),
}));

it('sends a draft and a queued message that the first release saved', async () => {
  const queued = {
    clientId: 'first',
    roomId: 'r',
    text: 'Hello',
    createdAt: '2027-03-01T10:00:00Z',
  };
  await AsyncStorage.multiSet([
    [
      'user/drafts',
      JSON.stringify({ job: { title: 'Baker', description: 'Mornings', salaryMin: '900' } }),
    ],
    ['user/outbox', JSON.stringify({ queue: [queued] })],
  ]);
  // A store reads its file when its module loads.
  const { NewJobScreen } = require('../../screens/jobs/jobScreens');
  const { flushOutbox } = require('../../api/chats/outbox');
  await savedStoresLoaded();
  const sent = [];
  const record = ({ data }) => ({ id: String(sent.push(JSON.parse(data))) });
  answerCalls({ 'POST /jobs': record, 'POST /rooms/r/messages': record });

  await flushOutbox();
  renderInApp(<NewJobScreen />);
  expect(screen.getByText('Your draft was kept.')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Publish' }));
  await waitFor(async () => expect(await AsyncStorage.getItem('user/drafts')).toBe('{}'));
  expect(sent).toMatchObject([
    { clientId: 'first', text: 'Hello' },
    { title: 'Baker', salaryMin: 900_000, city: 'tripoli', attempt: 1 },
  ]);
});
