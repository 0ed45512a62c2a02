import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Figure } from './Figure';

interface FigureCardProps {
  label: string;
  value: string | number;
  unit?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function FigureCard({ label, style, ...figureProps }: FigureCardProps): ReactElement {
  return (
    <Card role="group" aria-label={label} style={[styles.card, style]}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <Figure {...figureProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: spacing.md,
  },
});
