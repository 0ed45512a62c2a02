import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface, colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionTileProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  badgeCount?: number;
}

/** An icon above a label. Tiles in a `Row` share its width equally. */
export function ActionTile({
  icon: Icon,
  label,
  badgeCount = 0,
  style,
  ...touchableProps
}: ActionTileProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.tile, style]} {...touchableProps}>
      <Icon size={sizes.icon} color={colors.text} />
      <AppText variant="small" weight="bold" align="center">
        {label}
      </AppText>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Badge tone="brand" label={String(badgeCount)} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...cardSurface,
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  badge: { position: 'absolute', top: -spacing.sm, right: -spacing.xs },
});
