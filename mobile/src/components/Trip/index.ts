export { canRateTrip } from './canRateTrip';
export { FareBreakdown } from './FareBreakdown';
export { Plate } from './Plate';
export { RatingForm } from './RatingForm';
export { StopRows } from './StopRows';
export { StopsCard } from './StopsCard';
export { StopSymbol } from './StopSymbol';
export { TripStatusBadge } from './TripStatusBadge';
export { TripTrackLayers, TripTrackMap } from './TripTrackMap';
