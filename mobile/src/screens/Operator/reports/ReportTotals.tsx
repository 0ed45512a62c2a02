import type { ReportFigures } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCards } from '../../../components/Operator/FigureCards';
import { formatInteger } from '../../../i18n';
import { toWaitMinutes } from './waitMinutes';

interface ReportTotalsProps {
  totals: ReportFigures;
}

export function ReportTotals({ totals }: ReportTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { servedShare } = totals;
  const minutesUnit = t('reports.minutesUnit');
  const cancelledCount =
    totals.cancelledByPassengerCount +
    totals.cancelledByDriverCount +
    totals.cancelledBySystemCount;

  return (
    <FigureCards
      figures={[
        { label: t('reports.totals.requests'), value: formatInteger(totals.requestCount) },
        {
          label: t('reports.totals.served'),
          value: servedShare === null ? null : `${Math.round(servedShare * 100)}%`,
        },
        {
          label: t('reports.totals.medianWait'),
          value: toWaitMinutes(totals.medianWaitSeconds),
          unit: minutesUnit,
        },
        {
          label: t('reports.totals.p90Wait'),
          value: toWaitMinutes(totals.p90WaitSeconds),
          unit: minutesUnit,
        },
        { label: t('reports.totals.cancellations'), value: formatInteger(cancelledCount) },
        { label: t('reports.totals.fares'), value: formatInteger(totals.fares) },
      ]}
    />
  );
}
