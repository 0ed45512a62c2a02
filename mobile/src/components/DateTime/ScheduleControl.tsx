import { HOUR_MS, MINUTE_MS } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../api/serverClock';
import { FieldError } from '../FieldError';
import { Column } from '../Flex';
import { SegmentedControl } from '../SegmentedControl';
import { PickupTimeInput } from './PickupTimeInput';

interface ScheduleControlProps {
  /** Null for a ride now. */
  value: Date | null;
  onChange: (value: Date | null) => void;
  /** An error code or translated text. */
  error?: string;
}

const ROUNDING_STEP_MS = 15 * MINUTE_MS;

/** The first quarter hour that is an hour after `now`, well inside the pre-order window. */
export function getDefaultPickupTime(now: Date): Date {
  return new Date(Math.ceil((now.getTime() + HOUR_MS) / ROUNDING_STEP_MS) * ROUNDING_STEP_MS);
}

export function ScheduleControl({ value, onChange, error }: ScheduleControlProps): ReactElement {
  const { t } = useTranslation();

  function changeMode(mode: 'now' | 'schedule'): void {
    onChange(mode === 'now' ? null : (value ?? getDefaultPickupTime(getServerNow())));
  }

  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('passenger.booking.when')}
        options={[
          { value: 'now', label: t('passenger.booking.now') },
          { value: 'schedule', label: t('passenger.booking.schedule') },
        ]}
        value={value ? 'schedule' : 'now'}
        onChange={changeMode}
      />
      {value && <PickupTimeInput value={value} onChange={onChange} invalid={Boolean(error)} />}
      <FieldError error={error} />
    </Column>
  );
}
