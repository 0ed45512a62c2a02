import type {
  Incident,
  IncidentRequest,
  LatLng,
  Page,
  RideCheck,
  RideCheckAnswer,
  ShareLink,
  TripMessage,
  TripMessageRequest,
  TrustedContact,
  TrustedContactRequest,
} from '@adey/core';
import { http } from './http';

export function postIncident(request: IncidentRequest): Promise<Incident> {
  return http.post('/incidents', request);
}

export async function fetchLatestOpenSos(): Promise<Incident | null> {
  return (await http.get<Page<Incident>>('/incidents/sos')).items[0] ?? null;
}

export function putSosPosition({ lat, lng }: LatLng): Promise<void> {
  return http.put('/incidents/sos/position', { lat, lng });
}

export function postBlock(tripId: string): Promise<void> {
  return http.post(`/trips/${tripId}/block`);
}

export function postShareLink(tripId: string): Promise<ShareLink> {
  return http.post(`/trips/${tripId}/share`);
}

export function deleteShareLink(tripId: string): Promise<void> {
  return http.delete(`/trips/${tripId}/share`);
}

export async function fetchMessages(tripId: string): Promise<TripMessage[]> {
  return (await http.get<Page<TripMessage>>(`/trips/${tripId}/messages`)).items;
}

export function postMessage(tripId: string, request: TripMessageRequest): Promise<TripMessage> {
  return http.post(`/trips/${tripId}/messages`, request);
}

export async function fetchRideCheck(tripId: string): Promise<RideCheck | null> {
  return (await http.get<{ check: RideCheck | null }>(`/trips/${tripId}/check`)).check;
}

export function postRideCheckAnswer(tripId: string, answer: RideCheckAnswer): Promise<void> {
  return http.post(`/trips/${tripId}/check`, { answer });
}

export async function fetchTrustedContacts(): Promise<TrustedContact[]> {
  return (await http.get<Page<TrustedContact>>('/trusted-contacts')).items;
}

export function postTrustedContact(request: TrustedContactRequest): Promise<TrustedContact> {
  return http.post('/trusted-contacts', request);
}

export function patchNightSharing(id: string, sharesNightTrips: boolean): Promise<TrustedContact> {
  return http.patch(`/trusted-contacts/${id}`, { sharesNightTrips });
}

export function deleteTrustedContact(id: string): Promise<TrustedContact> {
  return http.delete(`/trusted-contacts/${id}`);
}
