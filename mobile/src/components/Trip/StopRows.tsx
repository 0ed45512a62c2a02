import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface, radii, sizes, spacing } from '../../theme';
import { Divider } from '../Card';
import { Touchable } from '../Touchable';
import { STOP_SYMBOL_SIZE, StopSymbol } from './StopSymbol';

interface StopRowContent {
  /** The accessible name of a pressable row. */
  label: string;
  content: ReactNode;
  onPress?: () => void;
}

interface StopRowsProps {
  pickup: StopRowContent;
  destination: StopRowContent;
}

interface StopRowProps extends StopRowContent {
  kind: keyof StopRowsProps;
}

function StopRow({ kind, label, content, onPress }: StopRowProps): ReactElement {
  const row = (
    <View style={styles.row}>
      <StopSymbol kind={kind} />
      <View style={styles.content}>{content}</View>
    </View>
  );
  if (!onPress) return row;
  return (
    <Touchable aria-label={label} onPress={onPress}>
      {row}
    </Touchable>
  );
}

/** The layout of a from/to card. */
export function StopRows({ pickup, destination }: StopRowsProps): ReactElement {
  return (
    <View style={styles.card}>
      <StopRow kind="pickup" {...pickup} />
      <View style={styles.divider}>
        <Divider />
      </View>
      <StopRow kind="destination" {...destination} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1 },
  divider: { marginLeft: STOP_SYMBOL_SIZE + spacing.md },
});
