import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { cardSurface, colors, radii, sizes, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** When set, the chip has the radio role instead of the button role. */
  selected?: boolean;
}

export function Chip({
  label,
  icon: Icon,
  iconColor = 'brand',
  selected,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...touchableProps}
    >
      {Icon && <Icon size={18} color={colors[selected ? 'textInverse' : iconColor]} />}
      <AppText variant="label" color={selected ? 'textInverse' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
});
