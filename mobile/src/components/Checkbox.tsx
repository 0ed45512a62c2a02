import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** An error code or translated text. */
  error?: string;
  disabled?: boolean;
}

export function Checkbox({ label, value, onChange, error, disabled }: CheckboxProps): ReactElement {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={[styles.box, value && styles.checked]}>
          {value && <Check size={18} strokeWidth={3} color={colors.textInverse} />}
        </View>
        <AppText style={styles.label}>{label}</AppText>
      </Touchable>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.small,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
});
