import type { DayFigures, Report, ReportFigures } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Flex';
import { MISSING_VALUE } from '../../../components/Operator/CellContent';
import { Panel } from '../../../components/Operator/Panel';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { reports } from '../../../i18n/en/reports';
import { colors, radii, type ColorName } from '../../../theme';
import { formatChartValue, StackedBarChart, type StackedBar } from './StackedBarChart';

export interface ChartSeries {
  name: keyof typeof reports.series;
  color: ColorName;
  getValue: (figures: ReportFigures) => number | null;
}

interface DayChartProps {
  title: string;
  report: Report;
  /** From the bottom of a bar to its top. */
  series: ChartSeries[];
  /** Each value includes the one before it, as percentiles do. */
  cumulative?: boolean;
}

/** A bar for each day of the report, and a legend with the figures of the whole range. */
export function DayChart({ title, report, series, cumulative }: DayChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useTimeFormat();

  function describeValue({ name, getValue }: ChartSeries, figures: ReportFigures): string {
    const value = getValue(figures);
    return `${t(`reports.series.${name}`)} ${value === null ? MISSING_VALUE : formatChartValue(value)}`;
  }

  function createBar(figures: DayFigures): StackedBar {
    const values = series.map(({ getValue }) => getValue(figures) ?? 0);
    const label = formatDay(figures.day);
    return {
      label,
      description: [label, ...series.map((item) => describeValue(item, figures))].join(', '),
      segments: series.map(({ color }, index) => ({
        color,
        value: (values[index] ?? 0) - (cumulative ? (values[index - 1] ?? 0) : 0),
      })),
    };
  }

  return (
    <Panel title={title}>
      <StackedBarChart bars={report.days.map(createBar)} />
      <Row wrap style={styles.legend}>
        {series.map((item) => (
          <Row key={item.name} gap="xs">
            <View style={[styles.swatch, { backgroundColor: colors[item.color] }]} />
            <AppText variant="small" color="textMuted">
              {describeValue(item, report.totals)}
            </AppText>
          </Row>
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 0 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
