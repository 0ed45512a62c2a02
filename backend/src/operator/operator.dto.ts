import {
  AUDIT_CATEGORIES,
  MAX_CORRECTED_FARE,
  MAX_FARE_RATE,
  MAX_NAME_LENGTH,
  MAX_OPERATOR_QUERY_LENGTH,
  MAX_REASON_LENGTH,
  OPEN_TRIP_GROUPS,
  PEOPLE_QUEUES,
  type AuditCategory,
  type FareRates,
  type IsoDay,
  type OpenTripGroup,
  type PeopleQueue,
} from '@adey/core';
import {
  ContactField,
  DayField,
  EnumField,
  IntField,
  ObjectField,
  PhoneField,
  TextField,
  TimestampField,
  UuidField,
} from '../common/fields';
import { PageQueryDto } from '../common/pagination';
import { CreateTripDto, RiderDto } from '../trips/trips.dto';

const FARE_RATE_RANGE = { min: 0, max: MAX_FARE_RATE };
const PRECONDITION_FIELD = {
  optional: true,
  description: 'The value that the operator saw. The request gets a 409 if it has changed.',
};

class SearchQueryDto extends PageQueryDto {
  @TextField({
    maxLength: MAX_OPERATOR_QUERY_LENGTH,
    optional: true,
    description: 'A name in either script, a phone number or a plate.',
  })
  q?: string;
}

export class PeopleQueryDto extends SearchQueryDto {
  @EnumField(PEOPLE_QUEUES, { optional: true })
  queue?: PeopleQueue;
}

export class OpenTripQueryDto extends SearchQueryDto {
  @EnumField(OPEN_TRIP_GROUPS, { optional: true })
  group?: OpenTripGroup;
}

export class PastTripQueryDto extends SearchQueryDto {
  @DayField({ optional: true, description: 'The day of the pickup.' })
  day?: IsoDay;

  @UuidField({ optional: true })
  userId?: string;
}

export class AuditQueryDto extends PageQueryDto {
  @EnumField(AUDIT_CATEGORIES, { optional: true })
  category?: AuditCategory;

  @UuidField({ optional: true })
  userId?: string;

  @UuidField({ optional: true })
  tripId?: string;
}

export class CallerQueryDto {
  @PhoneField()
  phone!: string;
}

export class CallerTripDto extends CreateTripDto {
  @ObjectField(RiderDto)
  override rider!: RiderDto;
}

export class ReasonDto {
  @TextField({ maxLength: MAX_REASON_LENGTH })
  reason!: string;
}

export class OptionalReasonDto {
  @TextField({ maxLength: MAX_REASON_LENGTH, optional: true })
  reason?: string;
}

export class ApproveDto {
  @TimestampField(PRECONDITION_FIELD)
  submittedAt?: Date;
}

export class RejectDto extends ReasonDto {
  @TimestampField(PRECONDITION_FIELD)
  submittedAt?: Date;
}

export class GrantOperatorDto {
  @ContactField()
  contact!: string;

  @TextField({
    maxLength: MAX_NAME_LENGTH,
    optional: true,
    description: 'Required for a new contact.',
  })
  name?: string;

  @PhoneField({ optional: true, description: 'Required for a new contact.' })
  phone?: string;
}

export class TripCorrectionDto extends ReasonDto {
  @IntField({ min: 1, max: Number.MAX_SAFE_INTEGER, ...PRECONDITION_FIELD })
  version?: number;
}

export class FareCorrectionDto extends TripCorrectionDto {
  @IntField({ min: 0, max: MAX_CORRECTED_FARE })
  finalFare!: number;
}

class FareRatesDto implements FareRates {
  @IntField(FARE_RATE_RANGE)
  base!: number;

  @IntField(FARE_RATE_RANGE)
  perKm!: number;

  @IntField(FARE_RATE_RANGE)
  perMin!: number;

  @IntField(FARE_RATE_RANGE)
  minimum!: number;
}

export class FareChangeDto extends FareRatesDto {
  @TextField({ maxLength: MAX_REASON_LENGTH, optional: true })
  reason?: string;

  @ObjectField(FareRatesDto, PRECONDITION_FIELD)
  previous?: FareRatesDto;
}
