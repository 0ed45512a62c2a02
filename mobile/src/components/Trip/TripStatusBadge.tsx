import type { TripStatus } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Badge } from '../Badge';

interface TripStatusBadgeProps {
  status: TripStatus;
}

const STATUS_TONES: Record<TripStatus, Tone> = {
  searching: 'info',
  scheduled: 'info',
  assigned: 'brand',
  arriving: 'brand',
  arrived: 'brand',
  in_progress: 'success',
  completed: 'success',
  cancelled: 'neutral',
  no_driver: 'danger',
};

export function TripStatusBadge({ status }: TripStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`trip.status.${status}`)} tone={STATUS_TONES[status]} />;
}
