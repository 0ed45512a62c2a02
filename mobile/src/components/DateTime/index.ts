export { DayField } from './DayField';
export { PickupTime } from './PickupTime';
export { getDefaultPickupTime, PickupTimeField } from './PickupTimeField';
