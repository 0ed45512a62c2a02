import {
  INCIDENT_OUTCOMES,
  MAX_INCIDENT_TEXT_LENGTH,
  REPORT_CATEGORIES,
  USER_INCIDENT_KINDS,
  type CloseIncidentRequest,
  type IncidentOutcome,
  type IncidentRequest,
  type ReportCategory,
} from '@adey/core';
import {
  EnumField,
  LatField,
  LngField,
  TextField,
  TimestampField,
  UuidField,
} from '../../common/fields';

const INCIDENT_TEXT = { maxLength: MAX_INCIDENT_TEXT_LENGTH, multiline: true };

export class CreateIncidentDto {
  @UuidField()
  id!: string;

  @EnumField(USER_INCIDENT_KINDS)
  kind!: IncidentRequest['kind'];

  @UuidField({ optional: true })
  tripId?: string;

  @LatField({ optional: true })
  lat?: number;

  @LngField({ optional: true })
  lng?: number;

  @EnumField(REPORT_CATEGORIES, { optional: true })
  category?: ReportCategory;

  @TextField({ ...INCIDENT_TEXT, optional: true })
  text?: string;

  @TimestampField({ optional: true, description: 'The time of the tap, for a queued SOS.' })
  at?: Date;
}

export class IncidentNoteDto {
  @TextField(INCIDENT_TEXT)
  text!: string;
}

export class CloseIncidentDto implements CloseIncidentRequest {
  @EnumField(INCIDENT_OUTCOMES)
  outcome!: IncidentOutcome;

  @TextField({ ...INCIDENT_TEXT, optional: true })
  note?: string;
}
