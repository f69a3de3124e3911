import type { ReactNode } from 'react';
import { useMayDrive } from '../../api/transport/driving';
import { useActiveTrips } from '../../api/transport/trips';
import { TripCard } from './TripCard';

/** For Home: the trip that I ride in, and those that I drive. */
export function ActiveTrips(): ReactNode {
  const trips = { rider: useActiveTrips('rider'), driver: useActiveTrips('driver', useMayDrive()) };
  return (['rider', 'driver'] as const).flatMap((side) =>
    trips[side].map((trip) => <TripCard key={`${side}${trip.id}`} trip={trip} side={side} />),
  );
}
