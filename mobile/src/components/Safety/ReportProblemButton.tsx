import { isReportWindowOpen, type Trip } from '@adey/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../api/serverClock';
import { Button } from '../Button';
import { ReportDialog } from './ReportDialog';

interface ReportProblemButtonProps {
  trip: Trip;
}

export function ReportProblemButton({ trip }: ReportProblemButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const endedAt = trip.endedAt ? new Date(trip.endedAt) : null;
  if (!trip.driverId || !isReportWindowOpen(endedAt, getServerNow())) return null;

  return (
    <>
      <Button variant="ghost" label={t('safety.report.title')} onPress={() => setIsOpen(true)} />
      {isOpen && <ReportDialog tripId={trip.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}
