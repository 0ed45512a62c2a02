import type { LucideIcon } from 'lucide-react-native';
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { cardSurface, colors, getFontFamily, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { InsideSheetContext } from './MapSheet';
import { SheetTextInput } from './SheetTextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  /** An error code or translated text. */
  error?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon: Icon,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(InsideSheetContext) ? SheetTextInput : TextInput;
  const fontFamily = getFontFamily('medium', inputProps.value || inputProps.placeholder || '');

  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && (
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {Icon && <Icon size={sizes.icon} color={colors.textMuted} />}
        {leading}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={2}
          style={[styles.input, inputProps.multiline && styles.multiline, { fontFamily }, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError error={error} />
      {hint && !error ? (
        <AppText variant="small" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderColor: colors.control,
    borderRadius: radii.control,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingLeft: 0,
    paddingRight: spacing.lg,
    color: colors.text,
    fontSize: 17,
    // The box's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
