import type { IsoDay } from '@adey/core';
import { DayField } from '../common/fields';

export class EarningsQueryDto {
  @DayField({ optional: true, description: 'The latest day of the page.' })
  cursor?: IsoDay;
}
