import type { Incident, OperatorIncident } from './incident-types';
import type { RideCheck, TripMessage } from './types';

export interface SafetyEvents {
  /** To the sender of an SOS: it was opened, taken or closed. */
  incident: Incident;
  /** To operators: an incident was opened or changed. */
  'operator:incident': OperatorIncident;
  /** To both parties of a trip. */
  'trip:message': TripMessage;
  /** To the party who is asked. */
  'trip:check': RideCheck;
}
