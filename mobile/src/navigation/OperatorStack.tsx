import { useNavigationState, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationReviewScreen } from '../screens/Operator/applications/ApplicationReviewScreen';
import { ApplicationsScreen } from '../screens/Operator/applications/ApplicationsScreen';
import { AuditLogScreen } from '../screens/Operator/audit/AuditLogScreen';
import { CallerBookingScreen } from '../screens/Operator/booking/CallerBookingScreen';
import { FareSettingsScreen } from '../screens/Operator/fares/FareSettingsScreen';
import { IncidentScreen } from '../screens/Operator/incidents/IncidentScreen';
import { IncidentsScreen } from '../screens/Operator/incidents/IncidentsScreen';
import { LiveTripsScreen } from '../screens/Operator/live/LiveTripsScreen';
import { OperatorsScreen } from '../screens/Operator/operators/OperatorsScreen';
import { PastTripsScreen } from '../screens/Operator/pastTrips/PastTripsScreen';
import { PeopleScreen } from '../screens/Operator/people/PeopleScreen';
import { PersonScreen } from '../screens/Operator/people/PersonScreen';
import { PlaceEditorScreen, PlacesScreen } from '../screens/Operator/places';
import { ReportsScreen } from '../screens/Operator/reports';
import type { OperatorParamList, OperatorRoute } from '../screens/Operator/routes';
import { OperatorTripScreen } from '../screens/Operator/trip/OperatorTripScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { getSection, OperatorLayout } from './OperatorLayout';
import { STACK_SCREEN_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<OperatorParamList>();

export const operatorLinkingScreens: Record<OperatorRoute, string> = {
  LiveTrips: '',
  CallerBooking: 'book',
  Incidents: 'incidents',
  Incident: 'incidents/:incidentId',
  Applications: 'applications',
  ApplicationReview: 'applications/:userId',
  Drivers: 'drivers',
  Passengers: 'passengers',
  Person: 'people/:userId',
  PastTrips: 'trips',
  OperatorTrip: 'trips/:tripId',
  Reports: 'reports',
  Places: 'places',
  PlaceEditor: 'places/edit',
  FareSettings: 'fares',
  Operators: 'operators',
  AuditLog: 'audit-log',
  Settings: 'settings',
};

/** These keep what was typed while the operator is a few pages away, such as for an SOS. */
const FORM_ROUTES = ['CallerBooking', 'Incident', 'PlaceEditor', 'FareSettings', 'Settings'];
const FORM_HISTORY_DEPTH = 5;

/** A shift leaves hundreds of pages in the history. Unmounted, they hold no map and poll nothing. */
function PageMountGate({ children }: PropsWithChildren): ReactNode {
  const { key, name } = useRoute();
  const depth = FORM_ROUTES.includes(name) ? FORM_HISTORY_DEPTH : 1;
  const isRecent = useNavigationState(({ routes }) =>
    routes.slice(-depth).some((route) => route.key === key),
  );
  return isRecent ? children : null;
}

export function OperatorStack(): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack.Navigator
      screenOptions={({ navigation }) => ({
        ...STACK_SCREEN_OPTIONS,
        animation: 'none',
        title: t(`operator.pages.${getSection(navigation.getState())}`),
      })}
      layout={(props) => <OperatorLayout {...props} />}
      screenLayout={({ children }) => <PageMountGate>{children}</PageMountGate>}
    >
      <Stack.Screen name="LiveTrips" component={LiveTripsScreen} />
      <Stack.Screen name="CallerBooking" component={CallerBookingScreen} />
      <Stack.Screen name="Incidents" component={IncidentsScreen} />
      <Stack.Screen name="Incident" component={IncidentScreen} />
      <Stack.Screen name="Applications" component={ApplicationsScreen} />
      <Stack.Screen name="ApplicationReview" component={ApplicationReviewScreen} />
      <Stack.Screen name="Drivers" component={PeopleScreen} />
      <Stack.Screen name="Passengers" component={PeopleScreen} />
      <Stack.Screen name="Person" component={PersonScreen} />
      <Stack.Screen name="PastTrips" component={PastTripsScreen} />
      <Stack.Screen name="OperatorTrip" component={OperatorTripScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="Places" component={PlacesScreen} />
      <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
      <Stack.Screen name="FareSettings" component={FareSettingsScreen} />
      <Stack.Screen name="Operators" component={OperatorsScreen} />
      <Stack.Screen name="AuditLog" component={AuditLogScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
