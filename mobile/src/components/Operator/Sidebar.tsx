import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { DaisyLogo } from '../DaisyLogo';
import { Row } from '../Flex';
import { Touchable } from '../Touchable';
import { useLinkProps } from '@react-navigation/native';

export interface SidebarItem {
  route: string;
  label: string;
  icon: LucideIcon;
  badge?: ReactElement;
}

interface SidebarProps {
  items: SidebarItem[];
  /** Shown at the bottom. */
  accountItem: SidebarItem;
  activeRoute: string | undefined;
}

interface SidebarLinkProps {
  item: SidebarItem;
  isActive: boolean;
}

const SIDEBAR_WIDTH = 228;

export function Sidebar({ items, accountItem, activeRoute }: SidebarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SafeAreaView role="navigation" edges={['top', 'bottom', 'left']} style={styles.sidebar}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row style={styles.brand}>
          <DaisyLogo size={34} />
          <AppText variant="heading">{t('common.appName')}</AppText>
        </Row>
        {items.map((item) => (
          <SidebarLink key={item.route} item={item} isActive={item.route === activeRoute} />
        ))}
        <View style={styles.fill} />
        <SidebarLink item={accountItem} isActive={accountItem.route === activeRoute} />
      </ScrollView>
    </SafeAreaView>
  );
}

function SidebarLink({ item, isActive }: SidebarLinkProps): ReactElement {
  const { route, label, icon: Icon, badge } = item;
  const linkProps = useLinkProps<Record<string, undefined>>({ screen: route });
  const color = isActive ? 'brand' : 'textMuted';

  return (
    <Touchable
      {...linkProps}
      aria-current={isActive ? 'page' : undefined}
      style={[styles.link, isActive && styles.activeLink]}
    >
      <Icon size={sizes.icon} color={colors[color]} />
      <AppText variant="label" color={color} style={styles.fill}>
        {label}
      </AppText>
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: SIDEBAR_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { flexGrow: 1, padding: spacing.md },
  brand: { paddingHorizontal: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
  fill: { flex: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.medium,
  },
  activeLink: { backgroundColor: colors.card },
});
