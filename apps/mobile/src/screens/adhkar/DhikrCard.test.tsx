import { fireEvent, render, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { countsOn } from '../../api/worship/counters';
import { DhikrCard } from './DhikrCard';

jest.mock('expo-haptics', () => ({
  selectionAsync: jest.fn(() => Promise.reject(new Error('No vibrator'))),
}));

it('counts a tap on a phone that cannot vibrate, stops at the full count, and takes a tap back', () => {
  const dhikr = { id: 'once', count: 1, text: 'words', source: { en: 'Source', ar: 'المصدر' } };
  render(<DhikrCard time="morning" dhikr={dhikr} done={0} />);
  fireEvent.press(screen.getByText('words'));
  screen.rerender(<DhikrCard time="morning" dhikr={dhikr} done={1} />);
  fireEvent.press(screen.getByText('words'));
  expect(countsOn('morning', new Date()).once).toBe(1);
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByLabelText('Take back one count'));
  expect(countsOn('morning', new Date()).once).toBe(0);
});
