import { HOUR_MS, MINUTE_MS, SECOND_MS, type IsoTimestamp } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { AppText } from '../AppText';

interface IncidentAgeProps {
  time: IsoTimestamp;
}

/** Counts seconds for a minute and minutes for an hour, and then shows the day and time. */
export function IncidentAge({ time }: IncidentAgeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatTimeUntil } = useTimeFormat();
  const ageMs = Math.max(0, useNow().getTime() - Date.parse(time));

  const formatAge = (): string => {
    if (ageMs < MINUTE_MS)
      return t('incidents.secondsAgo', { value: Math.floor(ageMs / SECOND_MS) });
    return ageMs < HOUR_MS ? formatTimeUntil(time) : formatDateTime(time);
  };

  return (
    <AppText variant="caption" color="textMuted">
      {formatAge()}
    </AppText>
  );
}
