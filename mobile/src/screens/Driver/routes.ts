import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type DriverRoutes = {
  Home: undefined;
  Application: undefined;
  EditApplication: undefined;
  ScheduledOffers: undefined;
  Schedule: undefined;
  Earnings: undefined;
  PastTrip: { tripId: string };
  Settings: undefined;
};

export type DriverScreenProps<Route extends keyof DriverRoutes> = NativeStackScreenProps<
  DriverRoutes,
  Route
>;
export type DriverNavigation = NativeStackNavigationProp<DriverRoutes>;
