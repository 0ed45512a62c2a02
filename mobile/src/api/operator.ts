import type {
  Application,
  AuditEntry,
  AuditFilter,
  CallerHistory,
  CreateTripRequest,
  DeskOverview,
  DriverProfile,
  FareConfig,
  FareCorrectionRequest,
  FareRatesRequest,
  Fleet,
  GrantOperatorRequest,
  OpenTripFilter,
  OperatorTrip,
  OperatorTripDetail,
  Page,
  PastTripFilter,
  PeopleFilter,
  Person,
  PersonDetail,
  RatingRecord,
  ReasonRequest,
  ReviewRequest,
  Role,
  Trip,
  TripCorrection,
  TripCorrectionRequest,
  User,
} from '@adey/core';
import { http } from './http';

export function fetchDeskOverview(): Promise<DeskOverview> {
  return http.get('/operator/overview');
}

export function fetchFleet(): Promise<Fleet> {
  return http.get('/operator/fleet');
}

export function fetchOpenTrips(
  filter: OpenTripFilter,
  cursor?: string,
): Promise<Page<OperatorTrip>> {
  return http.get('/operator/trips', { ...filter, cursor });
}

export function fetchPastTrips(
  filter: PastTripFilter,
  cursor?: string,
): Promise<Page<OperatorTrip>> {
  return http.get('/operator/past-trips', { ...filter, cursor });
}

export function fetchOperatorTrip(tripId: string): Promise<OperatorTripDetail> {
  return http.get(`/operator/trips/${encodeURIComponent(tripId)}`);
}

export function correctTrip(
  tripId: string,
  correction: TripCorrection,
  request: TripCorrectionRequest | FareCorrectionRequest,
): Promise<OperatorTrip> {
  return http.post(`/operator/trips/${tripId}/${correction}`, request);
}

export function fetchCallerHistory(phone: string): Promise<CallerHistory> {
  return http.get('/operator/callers', { phone });
}

export function bookCallerTrip(request: CreateTripRequest): Promise<Trip> {
  return http.post('/operator/trips', request);
}

export function fetchApplications(cursor?: string): Promise<Page<Application>> {
  return http.get('/operator/applications', { cursor });
}

export function approveApplication(userId: string, request: ReviewRequest): Promise<DriverProfile> {
  return http.post(`/operator/applications/${userId}/approve`, request);
}

export function rejectApplication(
  userId: string,
  request: ReviewRequest & ReasonRequest,
): Promise<DriverProfile> {
  return http.post(`/operator/applications/${userId}/reject`, request);
}

export function fetchPeople(
  role: Role,
  filter: PeopleFilter,
  cursor?: string,
): Promise<Page<Person>> {
  return http.get(`/operator/${role}s`, { ...filter, cursor });
}

export function fetchPerson(userId: string): Promise<PersonDetail> {
  return http.get(`/operator/users/${encodeURIComponent(userId)}`);
}

export function fetchReceivedRatings(userId: string, cursor?: string): Promise<Page<RatingRecord>> {
  return http.get(`/operator/users/${encodeURIComponent(userId)}/ratings`, { cursor });
}

export function changeSuspension(
  userId: string,
  action: 'suspend' | 'reinstate',
  reason: string,
): Promise<User> {
  return http.post(`/operator/users/${userId}/${action}`, { reason });
}

export function grantOperator(request: GrantOperatorRequest): Promise<User> {
  return http.post('/operator/operators', request);
}

export function revokeOperator(userId: string, reason: string): Promise<User> {
  return http.post(`/operator/operators/${userId}/revoke`, { reason });
}

export function fetchFareConfig(): Promise<FareConfig> {
  return http.get('/operator/fares');
}

export function saveFareRates(request: FareRatesRequest): Promise<FareConfig> {
  return http.put('/operator/fares', request);
}

export function fetchAuditEntries(filter: AuditFilter, cursor?: string): Promise<Page<AuditEntry>> {
  return http.get('/operator/audit-log', { ...filter, cursor });
}
