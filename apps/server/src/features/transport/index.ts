import { rideRequestsChanged } from '@lcs/contracts/api/drivers';
import { tripUpdated } from '@lcs/contracts/api/trips';
import { notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { addDrivers } from './drivers';
import { addDriving } from './driving';
import { addLines } from './lines';
import { addOffers } from './offers';
import { transportData } from './personalData';
import { addRides } from './rides';
import { DRIVING_TIMELINES } from './timeline';
import { findTrip } from './tripRecords';

export function transport(context: Context): void {
  context.hub.describe(tripUpdated, rideRequestsChanged);
  addRides(context);
  addDrivers(context);
  addDriving(context);
  addOffers(context);
  addLines(context);
  context.timelines.push(...DRIVING_TIMELINES);
  context.personalData.push(transportData(context));
  context.giftContexts.set('trip', {
    async check(db, id, { fromId, toId }) {
      const { riderId, driverId } = await findTrip(db, id);
      if (![fromId, toId].every((userId) => userId === riderId || userId === driverId))
        throw notFound();
    },
  });
}
