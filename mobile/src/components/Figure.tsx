import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatInteger } from '../i18n';
import { textVariants, type ColorName } from '../theme';
import { AppText } from './AppText';

interface FigureProps {
  /** A number is shown as an integer with grouped digits. */
  value: string | number;
  unit?: string;
  variant?: 'heading' | 'title' | 'figure' | 'display' | 'hero';
  color?: ColorName;
}

interface BirrAmountProps extends Pick<FigureProps, 'variant' | 'color'> {
  amount: number;
}

/** A large number followed by a small unit. */
export function Figure({ value, unit, variant = 'figure', color }: FigureProps): ReactElement {
  // Android applies a nested text's line height to the whole line, which would clip the number.
  const unitStyle = Platform.OS === 'android' && { lineHeight: textVariants[variant].lineHeight };

  return (
    <AppText variant={variant} color={color}>
      {typeof value === 'number' ? formatInteger(value) : value}
      {unit ? (
        <AppText
          variant={variant === 'hero' ? 'title' : 'label'}
          color={color}
          style={unitStyle}
        >{` ${unit}`}</AppText>
      ) : null}
    </AppText>
  );
}

export function BirrAmount({ amount, variant, color = 'brand' }: BirrAmountProps): ReactElement {
  const { t } = useTranslation();
  return <Figure value={amount} unit={t('common.birr')} variant={variant} color={color} />;
}
