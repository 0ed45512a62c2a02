import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type PassengerParamList = {
  Home: undefined;
  Bookings: undefined;
  PastTrip: { tripId: string };
  Favourites: undefined;
  FavouriteEditor: { favouriteId?: string } | undefined;
  TrustedContacts: undefined;
  Settings: undefined;
};

export type PassengerScreenProps<Route extends keyof PassengerParamList> = NativeStackScreenProps<
  PassengerParamList,
  Route
>;

export function usePassengerNavigation(): NativeStackNavigationProp<PassengerParamList> {
  return useNavigation<NativeStackNavigationProp<PassengerParamList>>();
}
