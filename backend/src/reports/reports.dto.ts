import type { DayRange, IsoDay } from '@adey/core';
import { DayField } from '../common/fields';

export class DayRangeDto implements DayRange {
  @DayField({ example: '2027-03-01' })
  from!: IsoDay;

  @DayField({ description: 'Inclusive.', example: '2027-03-31' })
  to!: IsoDay;
}
