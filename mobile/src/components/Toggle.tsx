import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  /** The accessible name. It is not displayed. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  size?: keyof typeof THUMB_SIZES;
  /** The colour of the track while `value` is true. */
  color?: ColorName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

const THUMB_SIZES = { medium: 24, large: 36 };

export function Toggle({
  label,
  value,
  onChange,
  size = 'medium',
  color = 'online',
  disabled,
  loading,
}: ToggleProps): ReactElement {
  const thumbSize = THUMB_SIZES[size];

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled || loading}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          { width: thumbSize * 2 + spacing.xs },
          value && { alignItems: 'flex-end', backgroundColor: colors[color] },
        ]}
      >
        <View style={[styles.thumb, { width: thumbSize, height: thumbSize }]}>
          {loading && <ActivityIndicator aria-hidden color={colors.textInverse} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.pill },
  track: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.control },
  thumb: { justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.white },
});
