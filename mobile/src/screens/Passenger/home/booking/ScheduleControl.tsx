import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../../../api/serverClock';
import { getDefaultPickupTime, PickupTimeField } from '../../../../components/DateTime';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { setBookingOptions, useBookingStore } from '../../../../store/bookingStore';

interface ScheduleControlProps {
  error?: string;
}

function setPickupTime(time: Date): void {
  setBookingOptions({ scheduledFor: time.toISOString() });
}

export function ScheduleControl({ error }: ScheduleControlProps): ReactElement {
  const { t } = useTranslation();
  const scheduledFor = useBookingStore((state) => state.scheduledFor);

  function changeMode(mode: 'now' | 'schedule'): void {
    if (mode === 'now') setBookingOptions({ scheduledFor: null });
    else if (!scheduledFor) setPickupTime(getDefaultPickupTime(getServerNow()));
  }

  return (
    <>
      <SegmentedControl
        label={t('passenger.booking.when')}
        options={[
          { value: 'now', label: t('passenger.booking.now') },
          { value: 'schedule', label: t('passenger.booking.schedule') },
        ]}
        value={scheduledFor ? 'schedule' : 'now'}
        onChange={changeMode}
      />
      {scheduledFor !== null && (
        <PickupTimeField value={new Date(scheduledFor)} onChange={setPickupTime} error={error} />
      )}
    </>
  );
}
