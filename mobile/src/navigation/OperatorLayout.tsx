import type { NavigationState } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CarFront from 'lucide-react-native/icons/car-front';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileCheck from 'lucide-react-native/icons/file-check';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radio from 'lucide-react-native/icons/radio';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { BannerLayout } from '../components/Banner';
import { Sidebar } from '../components/Operator/Sidebar';
import { IncidentAlarm } from '../components/Safety/IncidentAlarm';
import { useDeskUpdates } from '../hooks/useDeskUpdates';
import { useOpenIncidents } from '../hooks/useIncidents';
import { useIsWideScreen } from '../hooks/useIsWideScreen';
import { useKeyboardShortcut } from '../hooks/useKeyboardShortcut';
import { usePendingApplications } from '../hooks/useOperatorPeople';
import { SideDrawer } from './SideDrawer';

/** These come from the navigator's `layout` prop. */
interface OperatorLayoutProps {
  state: NavigationState;
  navigation: { navigate: (route: string, params?: object) => void };
  children: ReactNode;
}

const SECTIONS = [
  { route: 'LiveTrips', icon: Radio },
  { route: 'Incidents', icon: ShieldAlert },
  { route: 'Applications', icon: FileCheck },
  { route: 'Drivers', icon: CarFront },
  { route: 'Passengers', icon: Users },
  { route: 'PastTrips', icon: History },
  { route: 'Reports', icon: ChartColumn },
  { route: 'Places', icon: MapPin },
  { route: 'FareSettings', icon: Banknote },
  { route: 'Operators', icon: KeyRound },
  { route: 'AuditLog', icon: ScrollText },
] as const;
type Section = (typeof SECTIONS)[number]['route'] | 'Settings';

function isSection(routeName: string): routeName is Section {
  return routeName === 'Settings' || SECTIONS.some(({ route }) => route === routeName);
}

const PARENT_SECTIONS: Record<string, Section> = {
  CallerBooking: 'LiveTrips',
  Incident: 'Incidents',
  ApplicationReview: 'Applications',
  PlaceEditor: 'Places',
};

/** A trip or a person belongs to the section from which it was opened. */
export function getSection({ routes }: NavigationState): Section {
  return routes.map(({ name }) => PARENT_SECTIONS[name] ?? name).findLast(isSection) ?? 'LiveTrips';
}

/** What surrounds every operator page: the sidebar or drawer, the alarm and the live updates. */
export function OperatorLayout({ state, navigation, children }: OperatorLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();
  const incidentCount = useOpenIncidents().length;
  const applications = usePendingApplications();
  useDeskUpdates();
  useKeyboardShortcut('F2', () => navigation.navigate('CallerBooking'));

  const openIncident = (incidentId: string): void =>
    navigation.navigate('Incident', { incidentId });

  const badges: Partial<Record<Section, ReactElement>> = {};
  if (incidentCount > 0) badges.Incidents = <Badge tone="danger" label={`${incidentCount}`} />;
  if (applications.items.length > 0) {
    const label = `${applications.items.length}${applications.hasMore ? '+' : ''}`;
    badges.Applications = <Badge tone="brand" label={label} />;
  }
  const items = SECTIONS.map(({ route, icon }) => ({
    route,
    icon,
    label: t(`operator.pages.${route}`),
    badge: badges[route],
  }));

  return (
    <SideDrawer navigation={navigation} items={items}>
      <View style={styles.desk}>
        {isWideScreen && (
          <Sidebar
            items={items}
            accountItem={{ route: 'Settings', icon: Settings, label: t('operator.pages.Settings') }}
            activeRoute={getSection(state)}
          />
        )}
        <View role="main" style={styles.page}>
          <BannerLayout banners={<IncidentAlarm onOpen={openIncident} />}>{children}</BannerLayout>
        </View>
      </View>
    </SideDrawer>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row' },
  page: { flex: 1 },
});
