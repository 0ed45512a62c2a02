import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { cardSurface, colors, radii, spacing, tones, type Tone } from '../theme';

interface CardProps extends ViewProps {
  tone?: Tone;
}

export function Card({ tone, style, ...viewProps }: CardProps): ReactElement {
  const toneStyle = tone && {
    backgroundColor: tones[tone].surface,
    borderColor: tones[tone].border,
  };
  return <View style={[styles.card, toneStyle, style]} {...viewProps} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: { ...cardSurface, gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  divider: { height: 1, backgroundColor: colors.border },
});
