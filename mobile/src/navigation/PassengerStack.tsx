import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Star from 'lucide-react-native/icons/star';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyPrompts } from '../components/Safety/SafetyPrompts';
import { BookingsScreen } from '../screens/Passenger/bookings/BookingsScreen';
import { PastTripScreen } from '../screens/Passenger/bookings/PastTripScreen';
import { FavouriteEditorScreen } from '../screens/Passenger/favourites/FavouriteEditorScreen';
import { FavouritesScreen } from '../screens/Passenger/favourites/FavouritesScreen';
import { HomeScreen } from '../screens/Passenger/home/HomeScreen';
import type { PassengerParamList } from '../screens/Passenger/routes';
import { TrustedContactsScreen } from '../screens/Safety/TrustedContactsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SideDrawer } from './SideDrawer';
import { STACK_SCREEN_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<PassengerParamList>();

export const passengerLinkingScreens: Record<keyof PassengerParamList, string> = {
  Home: '',
  Bookings: 'bookings',
  PastTrip: 'bookings/:tripId',
  Favourites: 'favourites',
  FavouriteEditor: 'favourites/edit',
  TrustedContacts: 'trusted-contacts',
  Settings: 'settings',
};

export function PassengerStack(): ReactElement {
  const { t } = useTranslation();
  const drawerItems = [
    { route: 'Bookings', label: t('passenger.bookings.title'), icon: CalendarClock },
    { route: 'Favourites', label: t('passenger.favourites.title'), icon: Star },
    { route: 'TrustedContacts', label: t('safety.contacts.title'), icon: UsersRound },
  ];

  return (
    <>
      <Stack.Navigator
        screenOptions={STACK_SCREEN_OPTIONS}
        layout={(props) => <SideDrawer {...props} items={drawerItems} />}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Bookings" component={BookingsScreen} />
        <Stack.Screen name="PastTrip" component={PastTripScreen} />
        <Stack.Screen name="Favourites" component={FavouritesScreen} />
        <Stack.Screen name="FavouriteEditor" component={FavouriteEditorScreen} />
        <Stack.Screen name="TrustedContacts" component={TrustedContactsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
      <SafetyPrompts />
    </>
  );
}
