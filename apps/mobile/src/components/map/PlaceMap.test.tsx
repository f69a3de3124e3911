import { fitViewport, labelsWithRoom, panned, placeTapped, projection } from '@lcs/client/sketch';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { renderInApp } from '../../testing/render';
import { PlaceMap } from './PlaceMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey: true } } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: function MockMap({ ref, ...props }) {
    require('react').useImperativeHandle(ref, () => ({ animateToRegion: mockAnimate }));
    return require('react').createElement(require('react-native').View, props);
  },
  Marker: () => null,
  Polyline: () => null,
}));

const mockAnimate = jest.fn();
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

it("keeps Google's map once its tiles come, and picks a named place", () => {
  jest.useFakeTimers();
  const onPick = jest.fn();
  render(<PlaceMap pins={[]} around={[tripoli]} onPick={onPick} />);
  fireEvent(screen.getByTestId('google-map'), 'mapLoaded');
  act(() => jest.advanceTimersByTime(15_000));
  fireEvent(screen.getByTestId('google-map'), 'poiClick', {
    nativeEvent: { coordinate: { latitude: 32.9, longitude: 13.18 } },
  });
  expect(onPick).toHaveBeenCalledWith({ lat: 32.9, lng: 13.18 });
  jest.useRealTimers();
});

it('turns a tap back into the place that was drawn there', () => {
  const { toPixels, toPoint } = projection(fitViewport([tripoli]), 360);
  const place = toPoint(...toPixels({ lat: 32.85, lng: 13.25 }));
  expect([place.lat, place.lng]).toEqual([expect.closeTo(32.85), expect.closeTo(13.25)]);
});

it("moves Google's map to a pin only when the pin lands out of sight", () => {
  const mapWith = (point) => <PlaceMap pins={[{ ...point, tone: 'red' }]} around={[tripoli]} />;
  render(mapWith(tripoli));
  screen.rerender(mapWith({ lat: 32.87, lng: 13.2 }));
  expect(mockAnimate).not.toHaveBeenCalled();
  screen.rerender(mapWith({ lat: 32.1, lng: 20.07 }));
  expect(mockAnimate.mock.calls).toMatchObject([[{ latitude: 32.1, longitude: 20.07 }]]);
});

it('keeps a place under the finger that drags it', () => {
  const view = fitViewport([tripoli]);
  const [x, y] = projection(panned(view, 40, -30), 360).toPixels(tripoli);
  expect([x, y]).toEqual([expect.closeTo(220, 0), expect.closeTo(90, 0)]);
});

it.each([0.02, 0.4, 3, 18])(
  'names pins that stand together, with no overlap at span %d',
  (span) => {
    const pins = ['Pickup', 'Drop-off', 'Driver'].map((label) => ({ ...tripoli, label }));
    const labels = labelsWithRoom({ ...tripoli, span }, 320, pins);
    expect(labels.slice(0, 3).map(({ text }) => text)).toEqual(['Pickup', 'Drop-off', 'Driver']);
    const meet = (a, b) =>
      2 * Math.abs(a.x - b.x) < a.width + b.width && 2 * Math.abs(a.y - b.y) < a.height + b.height;
    expect(labels.filter((a) => labels.some((b) => a !== b && meet(a, b)))).toEqual([]);
  },
);

it('takes a tap beside a city as that city, but only on a wide view', () => {
  const tapNorthOfTripoli = (span) => placeTapped({ ...tripoli, span }, 360, [], 180, 110);
  expect(tapNorthOfTripoli(10)).toMatchObject({ id: 'tripoli' });
  expect(tapNorthOfTripoli(0.24)).toEqual({ lat: expect.closeTo(32.89), lng: 13.19 });
});
