import { links } from '@lcs/contracts/links';
import { AmbulanceScreen } from '../../screens/ambulance/AmbulanceScreen';
import { DriverScreen, VehicleScreen } from '../../screens/transport/DriverScreen';
import { PastTripsScreen } from '../../screens/transport/PastTripsScreen';
import { PublicLinesScreen } from '../../screens/transport/PublicLinesScreen';
import { SeatPricesScreen } from '../../screens/transport/SeatPricesScreen';
import { TransportScreen } from '../../screens/transport/TransportScreen';
import { TripScreen } from '../../screens/transport/TripScreen';

export const mobilityScreens = {
  Transport: { screen: TransportScreen, linking: links.transport.pattern },
  PastTrips: { screen: PastTripsScreen, linking: links.pastTrips.pattern },
  Trip: { screen: TripScreen, linking: links.trip.pattern },
  PublicLines: { screen: PublicLinesScreen, linking: links.publicLines.pattern },
  Driver: { screen: DriverScreen, linking: links.driver.pattern },
  Vehicle: { screen: VehicleScreen, linking: links.vehicle.pattern },
  SeatPrices: { screen: SeatPricesScreen, linking: links.seatPrices.pattern },
};

export const ambulanceScreens = {
  Ambulance: { screen: AmbulanceScreen, linking: links.ambulance.pattern },
};
