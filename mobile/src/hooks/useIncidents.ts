import {
  SECOND_MS,
  type CloseIncidentRequest,
  type IncidentDetail,
  type OperatorIncident,
} from '@adey/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchClosedIncidents,
  fetchIncident,
  fetchOpenIncidents,
  postIncidentClose,
  postIncidentNote,
  postIncidentTake,
} from '../api/incidents';
import { queryClient } from '../api/queryClient';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type IncidentScope = 'open' | 'closed';

/** Positions change without a socket event. Polling also covers an event that was lost. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;

export function useIncidentList(scope: IncidentScope): PagedQuery<OperatorIncident> {
  return usePagedQuery({
    queryKey: ['operator', 'incidents', scope],
    fetchPage: scope === 'open' ? fetchOpenIncidents : fetchClosedIncidents,
    refetchInterval: scope === 'open' ? POLL_INTERVAL_MS : undefined,
  });
}

/** Most urgent first. */
export function useOpenIncidents(): OperatorIncident[] {
  return useIncidentList('open').items;
}

export function useIncident(id: string): UseQueryResult<IncidentDetail> {
  return useQuery({
    queryKey: ['operator', 'incidents', 'detail', id],
    queryFn: () => fetchIncident(id),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function refreshIncidents(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['operator', 'incidents'] });
}

// A refusal usually means that another operator acted first, so it also refreshes.
export function takeIncident(id: string): Promise<void> {
  return postIncidentTake(id).finally(refreshIncidents);
}

export function addIncidentNote(id: string, text: string): Promise<void> {
  return postIncidentNote(id, text).finally(refreshIncidents);
}

export function closeIncident(id: string, request: CloseIncidentRequest): Promise<void> {
  return postIncidentClose(id, request).finally(refreshIncidents);
}
