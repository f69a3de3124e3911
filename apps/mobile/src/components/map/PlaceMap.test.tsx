import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../testing/render';
import { PlaceMap } from './PlaceMap';
import { fitViewport, projection } from './sketch.model';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey: true } } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: require('react-native').View,
  Marker: () => null,
  Polyline: () => null,
}));

const tripoli = { lat: 32.88, lng: 13.19 };

it("picks on Google's map, and falls back to the drawn one when no tiles come", () => {
  jest.useFakeTimers();
  const onPick = jest.fn();
  renderInApp(<PlaceMap pins={[]} around={[tripoli]} onPick={onPick} />);
  fireEvent(screen.getByTestId('google-map'), 'press', {
    nativeEvent: { coordinate: { latitude: 32.8, longitude: 13.2 } },
  });
  expect(onPick).toHaveBeenCalledWith({ lat: 32.8, lng: 13.2 });
  act(() => jest.advanceTimersByTime(15_000));
  expect(screen.queryByTestId('google-map')).toBeNull();
  expect(screen.getByLabelText('Zoom in')).toBeTruthy();
  jest.useRealTimers();
});

it('turns a tap back into the place that was drawn there', () => {
  const { toPixels, toPoint } = projection(fitViewport([tripoli]), 360);
  const place = toPoint(...toPixels({ lat: 32.85, lng: 13.25 }));
  expect([place.lat, place.lng]).toEqual([expect.closeTo(32.85), expect.closeTo(13.25)]);
});
