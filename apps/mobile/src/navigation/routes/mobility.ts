import { AmbulanceScreen } from '../../screens/ambulance/AmbulanceScreen';
import { DriverScreen, VehicleScreen } from '../../screens/transport/DriverScreen';
import { PublicLinesScreen } from '../../screens/transport/PublicLinesScreen';
import { SeatPricesScreen } from '../../screens/transport/SeatPricesScreen';
import { TransportScreen } from '../../screens/transport/TransportScreen';
import { TripScreen } from '../../screens/transport/TripScreen';

export const mobilityScreens = {
  Transport: { screen: TransportScreen, linking: 'transport' },
  Trip: { screen: TripScreen, linking: 'transport/trips/:id' },
  PublicLines: { screen: PublicLinesScreen, linking: 'transport/lines' },
  Driver: { screen: DriverScreen, linking: 'transport/driver' },
  Vehicle: { screen: VehicleScreen, linking: 'transport/driver/vehicle' },
  SeatPrices: { screen: SeatPricesScreen, linking: 'transport/driver/prices' },
};

export const ambulanceScreens = { Ambulance: { screen: AmbulanceScreen, linking: 'ambulance' } };
