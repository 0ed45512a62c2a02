import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';

export interface Bar {
  /** The axis label. An empty string leaves room for the neighbouring labels. */
  label: string;
  value: number;
  /** The accessible description, such as "Thursday, 1,284 birr". */
  description: string;
  highlighted?: boolean;
}

interface BarChartProps {
  bars: readonly Bar[];
  height?: number;
}

const MIN_BAR_HEIGHT = 3;
const DENSE_BAR_COUNT = 14;
const LABEL_WIDTH = 64;

export function BarChart({ bars, height = 100 }: BarChartProps): ReactElement {
  const maxValue = Math.max(...bars.map((bar) => bar.value)) || 1;

  return (
    <View style={[styles.chart, bars.length > DENSE_BAR_COUNT && styles.dense]}>
      {bars.map((bar, index) => (
        <View key={index} accessible role="img" aria-label={bar.description} style={styles.column}>
          <View style={[styles.track, { height }]}>
            <View
              style={[
                styles.bar,
                bar.highlighted && styles.highlighted,
                { height: Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * height) },
              ]}
            />
          </View>
          <AppText
            variant="small"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {bar.label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  dense: { gap: spacing.xxs },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: spacing.xs },
  track: { alignSelf: 'stretch', justifyContent: 'flex-end' },
  bar: { borderRadius: radii.small, backgroundColor: colors.control },
  highlighted: { backgroundColor: colors.brand },
  label: { width: LABEL_WIDTH },
});
