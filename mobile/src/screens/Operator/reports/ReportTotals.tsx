import type { ReportFigures } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '../../../components/FigureCard';
import { Row } from '../../../components/Flex';
import { Columns } from '../../../components/Operator/Columns';
import { FigureCards } from '../../../components/Operator/FigureCards';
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
    <Columns weights={[4, 3, 3]}>
      <Row wrap align="stretch">
        <FigureCard label={t('reports.totals.requests')} value={totals.requestCount} />
        <FigureCard label={t('reports.totals.fares')} value={totals.fares} color="brand" />
      </Row>
      <FigureCards
        figures={[
          {
            label: t('reports.totals.served'),
            value: servedShare === null ? null : `${Math.round(servedShare * 100)}%`,
          },
          { label: t('reports.totals.cancellations'), value: cancelledCount },
        ]}
      />
      <FigureCards
        figures={[
          {
            label: t('reports.totals.medianWait'),
            value: toWaitMinutes(totals.medianWaitSeconds)?.toFixed(1),
            unit: minutesUnit,
          },
          {
            label: t('reports.totals.p90Wait'),
            value: toWaitMinutes(totals.p90WaitSeconds)?.toFixed(1),
            unit: minutesUnit,
          },
        ]}
      />
    </Columns>
  );
}
