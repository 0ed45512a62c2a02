import {
  MAX_CAR_FIELD_LENGTH,
  MAX_LICENCE_NO_LENGTH,
  MAX_NAME_LENGTH,
  normalizePlate,
} from '@adey/core';
import { DayField, EnumField, ParsedField, TextField } from '../common/fields';
import { PhotoField } from '../photos/photo-upload';

export class ApplicationDto {
  @TextField({ maxLength: MAX_NAME_LENGTH })
  name!: string;

  @EnumField(['female'])
  genderDeclared!: 'female';

  @TextField({ maxLength: MAX_LICENCE_NO_LENGTH })
  licenceNo!: string;

  @DayField({ description: 'The last day on which the licence is valid.', example: '2035-12-31' })
  licenceExpiry!: string;

  @ParsedField(normalizePlate, 'invalid_plate', { example: '3-AA-B12345' })
  plate!: string;

  @TextField({ maxLength: MAX_CAR_FIELD_LENGTH })
  carMake!: string;

  @TextField({ maxLength: MAX_CAR_FIELD_LENGTH })
  carModel!: string;

  @TextField({ maxLength: MAX_CAR_FIELD_LENGTH })
  carColour!: string;

  @PhotoField()
  licencePhoto?: never;

  @PhotoField()
  portrait?: never;
}
