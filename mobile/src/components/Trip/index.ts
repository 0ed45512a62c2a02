export { FareBreakdown } from './FareBreakdown';
export { Plate } from './Plate';
export { RatingForm } from './RatingForm';
export { StopsCard } from './StopsCard';
export { StopSymbol } from './StopSymbol';
export { TripStatusBadge } from './TripStatusBadge';
export { TripTrackMap } from './TripTrackMap';
