import { fireEvent, render, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { countsOn } from '../../api/worship/counters';
import { DhikrCard } from './DhikrCard';

jest.mock('expo-haptics', () => ({
  selectionAsync: jest.fn(() => Promise.reject(new Error('No vibrator'))),
}));

it('counts a tap on a phone that cannot vibrate, and stops at the full count', () => {
  const dhikr = { id: 'once', count: 1, text: 'words', source: { en: 'Source', ar: 'المصدر' } };
  render(<DhikrCard dhikr={dhikr} done={0} />);
  fireEvent.press(screen.getByText('words'));
  screen.rerender(<DhikrCard dhikr={dhikr} done={1} />);
  fireEvent.press(screen.getByText('words'));
  expect(countsOn(new Date()).once).toBe(1);
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
