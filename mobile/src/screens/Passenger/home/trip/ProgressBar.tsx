import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../../components/Flex';
import { colors, radii } from '../../../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  segmentCount?: number;
}

export function ProgressBar({ label, fraction, segmentCount = 1 }: ProgressBarProps): ReactElement {
  const segmentFractions = Array.from({ length: segmentCount }, (_, index) =>
    Math.min(1, Math.max(0, fraction * segmentCount - index)),
  );

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      gap="xs"
    >
      {segmentFractions.map((segmentFraction, index) => (
        <View key={index} style={styles.segment}>
          <View style={[styles.fill, { width: `${segmentFraction * 100}%` }]} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 5, borderRadius: radii.pill, backgroundColor: colors.brand },
});
