import { expect, it } from 'vitest';
import { cityFare, nearestCity, parsePoint } from './geography';

it.each([
  '32.8874, 13.1873',
  '32.8874 13.1873',
  '٣٢٫٨٨٧٤، ١٣٫١٨٧٣',
  '32,8874 13,1873',
  '32.8874° N, 13.1873° E',
])('reads the point %s', (typed) => {
  expect(parsePoint(typed)).toEqual({ ok: true, value: { lat: 32.8874, lng: 13.1873 } });
});

it.each(['32.8', 'طرابلس', '132, 13', '1 2 3'])('refuses the point %s', (typed) => {
  expect(parsePoint(typed)).toEqual({ ok: false, cause: 'point_malformed' });
});

it('charges 5 dinars and 1.2 a kilometre', () => {
  // A tenth of a degree of latitude is 11.12 km.
  expect(cityFare({ lat: 32.8, lng: 13.2 }, { lat: 32.7, lng: 13.2 })).toBe(18_343);
});

it('names the nearest city', () => {
  expect(nearestCity({ lat: 32.1, lng: 20.1 }).id).toBe('benghazi');
});
