import { HOUR_MS, MINUTE_MS } from '@adey/core';
import type { ReactElement } from 'react';
import { FieldError } from '../FieldError';
import { Column } from '../Flex';
import { PickupTimeInput } from './PickupTimeInput';

interface PickupTimeFieldProps {
  value: Date;
  onChange: (value: Date) => void;
  /** An error code or translated text. */
  error?: string;
}

const ROUNDING_STEP_MS = 15 * MINUTE_MS;

/** The first quarter hour that is an hour after `now`, well inside the pre-order window. */
export function getDefaultPickupTime(now: Date): Date {
  return new Date(Math.ceil((now.getTime() + HOUR_MS) / ROUNDING_STEP_MS) * ROUNDING_STEP_MS);
}

export function PickupTimeField({ value, onChange, error }: PickupTimeFieldProps): ReactElement {
  return (
    <Column gap="sm">
      <PickupTimeInput value={value} onChange={onChange} invalid={Boolean(error)} />
      <FieldError error={error} />
    </Column>
  );
}
