import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../testing/render';
import { Button } from './Button';

function tapInTurn(...taps) {
  const pressed = [];
  renderInApp(
    ['Done', 'SOS'].map((label) => (
      <Button key={label} label={label} onPress={() => pressed.push(label)} />
    )),
  );
  for (const [name, tap] of taps)
    fireEvent.press(screen.getByRole('button', { name }), {
      nativeEvent: { pageX: 100, pageY: 600, ...tap },
    });
  return pressed;
}

it.each([
  ['quickly, on the same spot', { timestamp: 1200, pageX: 205 }, ['Done']],
  ['as the second click of two in a browser', { detail: 2, pageX: 200 }, ['Done']],
  ['after a look', { timestamp: 1500, pageX: 200 }, ['Done', 'SOS']],
  ['quickly, somewhere else', { timestamp: 1200, pageX: 150 }, ['Done', 'SOS']],
  ['as a new click in a browser', { detail: 1, pageX: 200 }, ['Done', 'SOS']],
])('another button is tapped %s', (_, tap, pressed) => {
  expect(tapInTurn(['Done', { detail: 1, timestamp: 1000, pageX: 200 }], ['SOS', tap])).toEqual(
    pressed,
  );
});

it('counts every quick tap on one button', () => {
  const taps = [5000, 5100, 5200].map((timestamp) => ['Done', { timestamp }]);
  expect(tapInTurn(...taps)).toHaveLength(3);
});
