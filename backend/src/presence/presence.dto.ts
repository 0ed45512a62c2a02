import type { PresenceRequest } from '@adey/core';
import { BooleanField, LatField, LngField, NumberField } from '../common/fields';

export class PresenceDto implements PresenceRequest {
  @BooleanField()
  online!: boolean;

  @LatField({ optional: true })
  lat?: number;

  @LngField({ optional: true })
  lng?: number;

  @NumberField({ min: -1, max: 360, optional: true, description: 'Degrees; -1 means unknown.' })
  heading?: number;

  @BooleanField({ optional: true, description: 'Stores the position and leaves online unchanged.' })
  heartbeat?: boolean;
}
