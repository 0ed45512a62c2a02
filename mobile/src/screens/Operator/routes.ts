import type {
  AuditCategory,
  IsoDay,
  OpenTripFilter,
  PastTripFilter,
  PeopleFilter,
} from '@adey/core';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type OperatorParamList = {
  LiveTrips: OpenTripFilter | undefined;
  CallerBooking: undefined;
  OperatorTrip: { tripId: string };
  Incidents: undefined;
  Incident: { incidentId: string };
  Applications: undefined;
  ApplicationReview: { userId: string };
  Drivers: PeopleFilter | undefined;
  Passengers: PeopleFilter | undefined;
  Person: { userId: string };
  PastTrips: PastTripFilter | undefined;
  Reports: { from?: IsoDay; to?: IsoDay } | undefined;
  Places: { q?: string } | undefined;
  PlaceEditor: { placeId?: string } | undefined;
  FareSettings: undefined;
  Operators: undefined;
  AuditLog: { category?: AuditCategory } | undefined;
  Settings: undefined;
};
export type OperatorRoute = keyof OperatorParamList;

export type OperatorScreenProps<Route extends OperatorRoute> = NativeStackScreenProps<
  OperatorParamList,
  Route
>;

export function useOperatorNavigation(): NativeStackNavigationProp<OperatorParamList> {
  return useNavigation();
}
