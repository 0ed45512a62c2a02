import { MAX_ADDRESS_LENGTH, MAX_FAVOURITE_LABEL_LENGTH } from '@adey/core';
import { LatField, LngField, TextField } from '../common/fields';
import { StopDto } from '../places/stop.dto';

export class CreateFavouriteDto extends StopDto {
  @TextField({ maxLength: MAX_FAVOURITE_LABEL_LENGTH, example: 'Home' })
  label!: string;
}

export class UpdateFavouriteDto {
  @TextField({ optional: true, minLength: 1, maxLength: MAX_FAVOURITE_LABEL_LENGTH })
  label?: string;

  @TextField({ optional: true, minLength: 1, maxLength: MAX_ADDRESS_LENGTH })
  address?: string;

  @LatField({ optional: true })
  lat?: number;

  @LngField({ optional: true })
  lng?: number;
}
