import type { Trip } from '@adey/core';
import { i18n } from '../../i18n';

/** Why a trip that had a driver is searching or scheduled again. */
export function getDriverChangeMessage({ driver, statusCause }: Trip): string | null {
  if (driver || statusCause === null || statusCause === 'no_show') return null;
  return i18n.t(`passenger.trip.driverChanged.${statusCause}`);
}

export function getCancellationMessage({ statusCause, cancelledBy }: Trip): string {
  const hasSpecificCause = statusCause === 'operator' || statusCause === 'no_show';
  return i18n.t(
    `passenger.trip.cancelled.${hasSpecificCause ? statusCause : (cancelledBy ?? 'system')}`,
  );
}
