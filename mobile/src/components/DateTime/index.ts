export { DayField } from './DayField';
export { PickupTime } from './PickupTime';
export { getDefaultPickupTime, ScheduleControl } from './ScheduleControl';
