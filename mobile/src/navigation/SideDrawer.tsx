import { getDriverRating } from '@adey/core';
import type { LucideIcon } from 'lucide-react-native';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Avatar } from '../components/Avatar';
import { Divider } from '../components/Card';
import { DaisyLogo } from '../components/DaisyLogo';
import { Column, Row } from '../components/Flex';
import { ListRow } from '../components/ListRow';
import { RatingLabel } from '../components/RatingLabel';
import { DrawerContext } from '../hooks/useDrawer';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useCurrentUser } from '../store/sessionStore';
import { colors, spacing } from '../theme';
import type { Unsubscribe } from '../utils/emitter';

interface DrawerItem {
  route: string;
  label: string;
  icon: LucideIcon;
  badge?: ReactElement;
}

/** `navigation` and `children` come from a navigator's `layout` prop. */
interface SideDrawerProps {
  items: DrawerItem[];
  /** Each interruption hides the drawer at once, without its slide. */
  subscribeToInterruptions?: (listener: () => void) => Unsubscribe;
  navigation: { navigate: (route: string) => void };
  children: ReactNode;
}

export function SideDrawer({
  items,
  subscribeToInterruptions,
  navigation,
  children,
}: SideDrawerProps): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<'open' | 'closed' | 'interrupted'>('closed');
  const isOpen = state === 'open';
  const hiddenStyle = state === 'interrupted' && styles.hidden;
  const controls = useMemo(() => ({ openDrawer: () => setState('open') }), []);
  // The drawer also calls this when an interruption closes it.
  const closeDrawer = (): void => setState((current) => (current === 'open' ? 'closed' : current));
  useHardwareBack(isOpen ? closeDrawer : undefined);
  useEffect(() => {
    if (isOpen) return subscribeToInterruptions?.(() => setState('interrupted'));
  }, [isOpen, subscribeToInterruptions]);

  function openRoute(route: string): void {
    closeDrawer();
    navigation.navigate(route);
  }

  // A closed drawer is only moved off screen, where its items would still take keyboard focus.
  function renderContent(): ReactElement | null {
    if (!isOpen) return null;
    const allItems = [...items, { route: 'Settings', label: t('settings.title'), icon: Settings }];

    return (
      <SafeAreaView role="navigation" aria-label={t('common.menu')} style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <ProfileHeader />
          <Divider />
          <Column flex={1} gap="xxs">
            {allItems.map(({ route, label, icon, badge }) => (
              <ListRow
                key={route}
                variant="plain"
                icon={icon}
                title={label}
                trailing={badge ?? null}
                onPress={() => openRoute(route)}
              />
            ))}
          </Column>
          <Row gap="sm">
            <DaisyLogo size={28} />
            <AppText variant="heading">{t('common.appName')}</AppText>
          </Row>
        </ScrollView>
      </SafeAreaView>
    );
  }

  return (
    <Drawer
      open={isOpen}
      onOpen={controls.openDrawer}
      onClose={closeDrawer}
      drawerType="front"
      // An edge swipe belongs to the map and to the system's back gesture.
      swipeEnabled={isOpen}
      drawerStyle={[styles.drawer, hiddenStyle]}
      overlayStyle={[styles.overlay, hiddenStyle]}
      overlayAccessibilityLabel={t('common.closeMenu')}
      renderDrawerContent={renderContent}
    >
      <DrawerContext value={controls}>{children}</DrawerContext>
    </Drawer>
  );
}

function ProfileHeader(): ReactElement | null {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (!user) return null;

  return (
    <Row>
      <Avatar name={user.name} photoUrl={user.photoUrl} highlighted />
      <Column flex={1} gap="xxs">
        <AppText variant="heading" numberOfLines={2}>
          {user.name}
        </AppText>
        <Row gap="sm" wrap>
          <AppText variant="caption" color="textMuted">
            {t(`common.roles.${user.role}`)}
          </AppText>
          {user.role !== 'operator' && (
            <RatingLabel rating={user.role === 'driver' ? getDriverRating(user) : user.ratingAvg} />
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  drawer: { width: 280, backgroundColor: colors.sheet },
  overlay: { backgroundColor: colors.backdrop },
  hidden: { backgroundColor: colors.transparent, pointerEvents: 'none' },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.xl },
});
