import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, spacing, type ColorName } from '../../../theme';

export interface StackedBar {
  label: string;
  /** The accessible name of the bar, with its values. */
  description: string;
  /** From the bottom up. */
  segments: { color: ColorName; value: number }[];
}

interface StackedBarChartProps {
  bars: StackedBar[];
}

const PLOT_HEIGHT = 120;
const LABEL_HEIGHT = 20;
const LABEL_WIDTH = 64;
const GRID_FRACTIONS = [1, 0.5, 0];

export function formatChartValue(value: number): string {
  return value.toLocaleString('en-US');
}

/** The smallest round number at or above `maxValue` whose half is a whole round number too. */
function getAxisMaximum(maxValue: number): number {
  const half = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  return 2 * Math.ceil(half / magnitude) * magnitude;
}

function sumSegments({ segments }: StackedBar): number {
  return segments.reduce((sum, { value }) => sum + value, 0);
}

export function StackedBarChart({ bars }: StackedBarChartProps): ReactElement {
  const [plotWidth, setPlotWidth] = useState(0);
  const axisMaximum = getAxisMaximum(Math.max(...bars.map(sumSegments)));
  const barsPerLabel = Math.ceil((bars.length * LABEL_WIDTH) / plotWidth);
  const labelOffset = Math.floor((barsPerLabel - 1) / 2);
  const hasLabel = (index: number): boolean =>
    index % barsPerLabel === labelOffset && index + labelOffset < bars.length;

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {GRID_FRACTIONS.map((fraction) => (
          <AppText key={fraction} variant="small" color="textMuted" maxFontSizeMultiplier={1.2}>
            {formatChartValue(axisMaximum * fraction)}
          </AppText>
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
      >
        {GRID_FRACTIONS.map((fraction) => (
          <View key={fraction} style={[styles.gridLine, { bottom: PLOT_HEIGHT * fraction }]} />
        ))}
        {bars.map((bar, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={bar.description}
            style={styles.column}
          >
            <View style={styles.bar}>
              {bar.segments.map(({ color, value }) => (
                <View
                  key={color}
                  style={{
                    height: (value / axisMaximum) * PLOT_HEIGHT,
                    backgroundColor: colors[color],
                  }}
                />
              ))}
            </View>
            {hasLabel(index) && (
              <AppText
                variant="small"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={1}
                style={styles.label}
              >
                {bar.label}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.lg },
  axis: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1, flexDirection: 'row', height: PLOT_HEIGHT },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    flexDirection: 'column-reverse',
    width: '70%',
    maxWidth: 48,
    overflow: 'hidden',
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
  },
  label: { position: 'absolute', top: PLOT_HEIGHT + spacing.xs, width: LABEL_WIDTH },
});
