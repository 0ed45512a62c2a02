import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type DriverParamList = {
  Home: undefined;
  Application: undefined;
  EditApplication: undefined;
  ScheduledOffers: undefined;
  Schedule: undefined;
  Earnings: undefined;
  PastTrip: { tripId: string };
  TrustedContacts: undefined;
  Settings: undefined;
};

export type DriverScreenProps<Route extends keyof DriverParamList> = NativeStackScreenProps<
  DriverParamList,
  Route
>;
export type DriverNavigation = NativeStackNavigationProp<DriverParamList>;
