import { MINUTE_MS, type ExportName, type Report } from '@adey/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { OperatorPage } from '../../../components/Operator/OperatorPage';
import { EmptyState, QueryFallback } from '../../../components/States';
import { useNow } from '../../../hooks/useNow';
import { useCsvExport, useReport } from '../../../hooks/useReports';
import type { OperatorScreenProps } from '../routes';
import { NoDriverPanel } from './NoDriverPanel';
import { RangePicker } from './RangePicker';
import { ReportCharts } from './ReportCharts';
import { parseReportRange } from './reportRange';
import { ReportTotals } from './ReportTotals';

const EXPORT_NAMES: ExportName[] = ['driver-totals', 'trips'];

function ReportContent({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { totals, noDriverCells } = report;

  if (totals.requestCount === 0 && totals.completedCount === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ReportTotals totals={totals} />
      <ReportCharts report={report} />
      <NoDriverPanel cells={noDriverCells} />
    </>
  );
}

export function ReportsScreen({ route, navigation }: OperatorScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const range = parseReportRange(route.params, now);
  const query = useReport(range);
  const exportMutation = useCsvExport(range);

  return (
    <OperatorPage
      title={t('reports.title')}
      actions={EXPORT_NAMES.map((name) => (
        <Button
          key={name}
          variant={name === 'trips' ? 'primary' : 'secondary'}
          size="small"
          icon={Download}
          label={t(`reports.exports.${name}`)}
          loading={exportMutation.isPending && exportMutation.variables === name}
          onPress={() => exportMutation.mutate(name)}
        />
      ))}
    >
      <RangePicker
        range={range}
        now={now}
        onChange={(newRange) => navigation.setParams(newRange)}
      />
      <ErrorNotice error={exportMutation.error} />
      {query.data ? <ReportContent report={query.data} /> : <QueryFallback query={query} />}
    </OperatorPage>
  );
}
