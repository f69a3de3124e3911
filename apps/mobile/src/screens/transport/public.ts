export { ActiveTrips } from './ActiveTrips';
