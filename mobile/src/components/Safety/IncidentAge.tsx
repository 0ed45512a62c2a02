import { formatStopwatch, HOUR_MS, type IsoTimestamp } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { AppText } from '../AppText';

interface IncidentAgeProps {
  time: IsoTimestamp;
}

/** Counts up each second for an hour, and then shows the day and time. */
export function IncidentAge({ time }: IncidentAgeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const ageMs = Math.max(0, useNow().getTime() - Date.parse(time));

  return (
    <AppText variant="caption" color="textMuted">
      {ageMs < HOUR_MS
        ? t('time.past', { duration: formatStopwatch(ageMs) })
        : formatDateTime(time)}
    </AppText>
  );
}
