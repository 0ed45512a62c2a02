import type { PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import IdCard from 'lucide-react-native/icons/id-card';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyPrompts } from '../components/Safety/SafetyPrompts';
import { ApplicationScreen } from '../screens/Driver/application/ApplicationScreen';
import { EditApplicationScreen } from '../screens/Driver/application/EditApplicationScreen';
import { EarningsScreen } from '../screens/Driver/earnings/EarningsScreen';
import { PastTripScreen } from '../screens/Driver/earnings/PastTripScreen';
import { HomeScreen } from '../screens/Driver/home/HomeScreen';
import type { DriverParamList } from '../screens/Driver/routes';
import { ScheduledOffersScreen } from '../screens/Driver/ScheduledOffersScreen';
import { ScheduleScreen } from '../screens/Driver/ScheduleScreen';
import { TrustedContactsScreen } from '../screens/Safety/TrustedContactsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { onOfferOpen } from '../store/offerStore';
import { SideDrawer } from './SideDrawer';
import { STACK_SCREEN_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<DriverParamList>();

export const driverLinkingScreens: PathConfigMap<DriverParamList> = {
  Home: '',
  Application: 'application',
  EditApplication: 'application/edit',
  ScheduledOffers: 'scheduled-offers',
  Schedule: 'schedule',
  Earnings: 'earnings',
  PastTrip: 'trips/:tripId',
  TrustedContacts: 'trusted-contacts',
  Settings: 'settings',
};

export function DriverStack(): ReactElement {
  const { t } = useTranslation();
  const drawerItems = [
    { route: 'Earnings', label: t('driver.earnings.title'), icon: Wallet },
    { route: 'ScheduledOffers', label: t('driver.preOrders.title'), icon: CalendarClock },
    { route: 'Schedule', label: t('driver.schedule.title'), icon: CalendarCheck },
    { route: 'Application', label: t('driver.application.title'), icon: IdCard },
    { route: 'TrustedContacts', label: t('safety.contacts.title'), icon: UsersRound },
  ];

  return (
    <>
      <Stack.Navigator
        screenOptions={STACK_SCREEN_OPTIONS}
        layout={(props) => (
          <SideDrawer {...props} items={drawerItems} subscribeToInterruptions={onOfferOpen} />
        )}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Application" component={ApplicationScreen} />
        <Stack.Screen name="EditApplication" component={EditApplicationScreen} />
        <Stack.Screen name="ScheduledOffers" component={ScheduledOffersScreen} />
        <Stack.Screen name="Schedule" component={ScheduleScreen} />
        <Stack.Screen name="Earnings" component={EarningsScreen} />
        <Stack.Screen name="PastTrip" component={PastTripScreen} />
        <Stack.Screen name="TrustedContacts" component={TrustedContactsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
      <SafetyPrompts />
    </>
  );
}
