import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_POINTS_PER_BATCH,
  MAX_STATUS_REASON_LENGTH,
  TRIP_SCOPES,
  TRIP_STATUSES,
  type Rider,
  type TripScope,
  type TripStatus,
} from '@adey/core';
import {
  ArrayField,
  BooleanField,
  EnumField,
  LatLngDto,
  NumberField,
  ObjectField,
  PhoneField,
  TextField,
  TimestampField,
  UuidField,
} from '../common/fields';
import { PageQueryDto } from '../common/pagination';
import { StopDto } from '../places/stop.dto';

const MAX_TYPED_PIN_LENGTH = 16;

export class RiderDto implements Rider {
  @TextField({ maxLength: MAX_NAME_LENGTH })
  name!: string;

  @PhoneField()
  phone!: string;
}

export class QuoteDto {
  @ObjectField(StopDto)
  pickup!: StopDto;

  @ObjectField(StopDto)
  destination!: StopDto;
}

export class CreateTripDto extends QuoteDto {
  @UuidField({ description: 'Made by the client. Repeating it returns the same trip.' })
  id!: string;

  @TimestampField({ optional: true })
  scheduledFor?: Date;

  @BooleanField({ optional: true })
  withPin?: boolean;

  @TextField({ maxLength: MAX_NOTE_LENGTH, optional: true })
  note?: string;

  @ObjectField(RiderDto, { optional: true })
  rider?: RiderDto;
}

export class TripListQueryDto extends PageQueryDto {
  @EnumField(TRIP_SCOPES, { optional: true })
  scope?: TripScope;
}

export class StatusChangeDto {
  @EnumField(TRIP_STATUSES)
  status!: TripStatus;

  @TimestampField({ optional: true, description: "The time of the tap, on the server's clock." })
  at?: Date;

  @TextField({ maxLength: MAX_STATUS_REASON_LENGTH, optional: true })
  reason?: string;

  @TextField({ maxLength: MAX_TYPED_PIN_LENGTH, optional: true })
  pin?: string;
}

class TripPointDto extends LatLngDto {
  @TimestampField()
  at!: Date;

  // No bound, because one odd fix must not get its whole batch refused. The meter drops it.
  @NumberField({ min: Number.MIN_SAFE_INTEGER, max: Number.MAX_SAFE_INTEGER, optional: true })
  accuracy?: number;
}

export class TripPointsDto {
  @ArrayField(TripPointDto, { maxItems: MAX_POINTS_PER_BATCH })
  points!: TripPointDto[];
}
