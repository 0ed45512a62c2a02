import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cardSurface, colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.fill, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'textInverse' : 'textMuted'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...cardSurface, flexDirection: 'row', borderRadius: radii.control },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  fill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.medium,
  },
  selected: { backgroundColor: colors.text },
});
