import { MAX_ADDRESS_LENGTH, type Stop } from '@adey/core';
import { LatLngDto, TextField } from '../common/fields';

export class StopDto extends LatLngDto implements Stop {
  @TextField({ maxLength: MAX_ADDRESS_LENGTH, example: 'Meskel Square, Kirkos' })
  address!: string;
}
