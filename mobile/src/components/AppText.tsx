import { Children, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  colors,
  getFontFamily,
  textVariants,
  type ColorName,
  type FontWeightName,
  type TextVariant,
} from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: TextStyle['textAlign'];
}

/** The system's text size setting enlarges text up to this size, so that figures still fit. */
const MAX_SCALED_FONT_SIZE = 36;

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { fontSize, lineHeight, weight: defaultWeight } = textVariants[variant];
  const text = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  const fontFamily = getFontFamily(weight ?? defaultWeight, text);

  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / fontSize)}
      style={[{ fontFamily, fontSize, lineHeight, color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
