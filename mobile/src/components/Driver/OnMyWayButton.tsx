import {
  addMs,
  hasOnMyWayOpened,
  ON_MY_WAY_LEAD_MS,
  PRE_ORDER_MATCHING_LEAD_MS,
  SECOND_MS,
  type IsoTimestamp,
} from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { startPreOrder } from '../../store/tripActions';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';

interface OnMyWayButtonProps {
  tripId: string;
  scheduledFor: IsoTimestamp;
}

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/** States when the driver must set off for a claimed pre-order, and shows the button from then. */
export function OnMyWayButton({ tripId, scheduledFor }: OnMyWayButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatClock } = useTimeFormat();
  const now = useNow(REFRESH_INTERVAL_MS);
  const departure = useMutation({ mutationFn: () => startPreOrder(tripId) });
  const pickupTime = new Date(scheduledFor);

  return (
    <>
      <AppText variant="caption" color="textMuted">
        {t('driver.schedule.window', {
          from: formatClock(addMs(pickupTime, -ON_MY_WAY_LEAD_MS)),
          to: formatClock(addMs(pickupTime, -PRE_ORDER_MATCHING_LEAD_MS)),
        })}
      </AppText>
      <ErrorNotice error={departure.error} />
      {hasOnMyWayOpened(pickupTime, now) && (
        <Button
          label={t('driver.schedule.onMyWay')}
          loading={departure.isPending}
          onPress={() => departure.mutate()}
        />
      )}
    </>
  );
}
