import type { CloseIncidentRequest, IncidentDetail, OperatorIncident, Page } from '@adey/core';
import { http } from './http';

export function fetchOpenIncidents(): Promise<Page<OperatorIncident>> {
  return http.get('/operator/incidents');
}

export function fetchClosedIncidents(cursor?: string): Promise<Page<OperatorIncident>> {
  return http.get('/operator/incidents/closed', { cursor });
}

export function fetchIncident(id: string): Promise<IncidentDetail> {
  return http.get(`/operator/incidents/${encodeURIComponent(id)}`);
}

export function postIncidentTake(id: string): Promise<void> {
  return http.post(`/operator/incidents/${id}/take`);
}

export function postIncidentNote(id: string, text: string): Promise<void> {
  return http.post(`/operator/incidents/${id}/notes`, { text });
}

export function postIncidentClose(id: string, request: CloseIncidentRequest): Promise<void> {
  return http.post(`/operator/incidents/${id}/close`, request);
}
