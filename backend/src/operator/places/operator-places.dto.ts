import {
  MAX_ALT_NAMES_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_PLACES,
  PLACE_KINDS,
  type PlaceKind,
  type SavePlaceRequest,
} from '@adey/core';
import { ApiProperty } from '@nestjs/swagger';
import { EnumField, IntField, LatLngDto, TextField } from '../../common/fields';
import { PlaceQueryDto } from '../../places/places.dto';

export class PlaceListQueryDto extends PlaceQueryDto {
  @IntField({
    optional: true,
    min: 0,
    max: MAX_PLACES,
    description: 'The `next` value of the previous page.',
  })
  cursor?: number;
}

export class CreatePlaceDto extends LatLngDto implements SavePlaceRequest {
  @TextField({ optional: true, maxLength: MAX_PLACE_NAME_LENGTH, example: 'Selam Bakery' })
  name?: string;

  @TextField({ optional: true, maxLength: MAX_PLACE_NAME_LENGTH })
  nameAm?: string;

  @TextField({ optional: true, maxLength: MAX_ALT_NAMES_LENGTH, description: 'Comma-separated.' })
  altNames?: string;

  @EnumField(PLACE_KINDS)
  kind!: PlaceKind;
}

export class UpdatePlaceDto extends CreatePlaceDto {
  @IntField({ min: 0, max: Number.MAX_SAFE_INTEGER, description: 'The revision that was edited.' })
  revision!: number;
}

/** Only documents the multipart body. Handlers read the file from `@UploadedFile()`. */
export class PlaceImportDto {
  @ApiProperty({
    type: 'string',
    format: 'binary',
    description: 'UTF-8 CSV with name_en, name_am, lat, lng, and optionally alt_names and kind.',
  })
  file!: unknown;
}
