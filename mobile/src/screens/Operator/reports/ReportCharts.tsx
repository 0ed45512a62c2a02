import type { Report } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../../components/Operator/Columns';
import { DayChart, type ChartSeries } from './DayChart';
import { toWaitMinutes } from './waitMinutes';

interface ReportChartsProps {
  report: Report;
}

const REQUEST_SERIES: ChartSeries[] = [
  { name: 'served', color: 'online', getValue: (figures) => figures.servedCount },
  { name: 'noDriver', color: 'danger', getValue: (figures) => figures.noDriverCount },
  {
    name: 'cancelledOrOpen',
    color: 'control',
    getValue: (figures) => figures.requestCount - figures.servedCount - figures.noDriverCount,
  },
];
const WAIT_SERIES: ChartSeries[] = [
  {
    name: 'median',
    color: 'info',
    getValue: (figures) => toWaitMinutes(figures.medianWaitSeconds),
  },
  { name: 'p90', color: 'control', getValue: (figures) => toWaitMinutes(figures.p90WaitSeconds) },
];
const CANCELLATION_SERIES: ChartSeries[] = [
  {
    name: 'byPassenger',
    color: 'pickup',
    getValue: (figures) => figures.cancelledByPassengerCount,
  },
  { name: 'byDriver', color: 'brand', getValue: (figures) => figures.cancelledByDriverCount },
  { name: 'bySystem', color: 'control', getValue: (figures) => figures.cancelledBySystemCount },
];
const FARE_SERIES: ChartSeries[] = [
  { name: 'fares', color: 'brand', getValue: (figures) => figures.fares },
];

export function ReportCharts({ report }: ReportChartsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Columns>
        <DayChart title={t('reports.charts.requests')} report={report} series={REQUEST_SERIES} />
        <DayChart
          cumulative
          title={t('reports.charts.wait')}
          report={report}
          series={WAIT_SERIES}
        />
      </Columns>
      <Columns>
        <DayChart
          title={t('reports.charts.cancellations')}
          report={report}
          series={CANCELLATION_SERIES}
        />
        <DayChart title={t('reports.charts.fares')} report={report} series={FARE_SERIES} />
      </Columns>
    </>
  );
}
