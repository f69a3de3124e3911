import { CITY_BY_ID } from '@lcs/contracts/rules/cities';
import { kindFor } from '@lcs/contracts/rules/geography';
import { pointIn } from './ride.model';

const { tripoli, zawiya, misrata } = CITY_BY_ID;

it('pins a point in Libya, and not one that is half typed or swapped', () => {
  expect(['32.88, 13.19', '32.88, 1', '13.19, 32.88'].map(pointIn)).toEqual([
    { lat: 32.88, lng: 13.19 },
    undefined,
    undefined,
  ]);
});

it('suggests a kind of trip, except between neighbouring towns', () => {
  const ends = [{ lat: 32.85, lng: 13.25 }, zawiya, misrata];
  expect(ends.map((end) => kindFor(tripoli, end))).toEqual(['city', undefined, 'intercity']);
});
