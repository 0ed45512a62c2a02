import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  /** `large` is for a driver's main action, pressed at arm's length. */
  size?: 'small' | 'medium' | 'large';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

const VARIANTS = {
  primary: { surface: colors.brand, border: colors.brand, text: 'textInverse' },
  secondary: { surface: colors.card, border: colors.control, text: 'text' },
  danger: tones.danger,
  dangerFilled: { surface: colors.dangerFill, border: colors.dangerFill, text: 'white' },
  ghost: { surface: colors.transparent, border: colors.transparent, text: 'textMuted' },
} as const;

const TEXT_VARIANTS = { small: 'label', medium: 'button', large: 'heading' } as const;

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon: Icon,
  loading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { surface, border, text } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: surface, borderColor: border },
        style,
      ]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!loading && Icon && <Icon size={sizes.icon} color={colors[text]} />}
      <AppText
        variant={TEXT_VARIANTS[size]}
        weight={variant === 'ghost' ? 'bold' : undefined}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  medium: { minHeight: sizes.control },
  large: { minHeight: 68 },
  label: { flexShrink: 1 },
});
