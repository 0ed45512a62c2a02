export { canRateTrip } from '../../components/Trip';
