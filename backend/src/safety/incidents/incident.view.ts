import { getFirstName, type Incident, type OperatorIncident } from '@adey/core';
import type { PlacesService } from '../../places/places.service';
import type { LocatedIncident } from './incident.queries';

function getIncidentStatus({ closedAt, takenAt }: LocatedIncident): Incident['status'] {
  if (closedAt) return 'closed';
  return takenAt ? 'taken' : 'open';
}

export function toIncidentView(incident: LocatedIncident): Incident {
  return {
    id: incident.id,
    kind: incident.kind,
    tripId: incident.tripId,
    status: getIncidentStatus(incident),
    operatorName: incident.takenByName && getFirstName(incident.takenByName),
    notifiedContactCount: incident.notifiedContactCount,
    createdAt: incident.createdAt.toISOString(),
  };
}

export function toOperatorIncidentView(
  incident: LocatedIncident,
  places: PlacesService,
): OperatorIncident {
  return {
    ...toIncidentView(incident),
    urgent: incident.urgent,
    category: incident.category,
    text: incident.text,
    reporterId: incident.reporterId,
    people: incident.people,
    position: incident.position && places.reverseGeocode(incident.position),
    takenBy: incident.takenBy,
    outcome: incident.outcome,
  };
}
