import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface, colors, radii, sizes, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It may be a control only if `onPress` is unset. */
  trailing?: ReactNode;
  variant?: 'card' | 'plain';
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  iconColor = 'brand',
  leading,
  trailing,
  variant = 'card',
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const rowStyle = [styles.row, variant === 'card' && styles.card, style];
  const content = (
    <>
      {Icon && <Icon size={22} color={colors[iconColor]} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!touchableProps.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable style={rowStyle} {...touchableProps}>
      {content}
      {trailing === undefined && <ChevronRight size={sizes.icon} color={colors.textMuted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  card: {
    ...cardSurface,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
