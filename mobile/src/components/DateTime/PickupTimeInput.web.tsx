import { fromAddisWallTime, toAddisWallTime } from '@adey/core';
import { useState, type ChangeEvent, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, getFontFamily, radii, sizes, spacing } from '../../theme';
import { Card } from '../Card';
import { PickupTime } from './PickupTime';
import type { PickupTimeInputProps } from './types';

export function PickupTimeInput({ value, onChange, invalid }: PickupTimeInputProps): ReactElement {
  const { t } = useTranslation();
  // Holds incomplete input while the field has focus, so that a re-render does not overwrite it.
  const [editedText, setEditedText] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setEditedText(target.value);
    if (target.validity.valid) onChange(fromAddisWallTime(target.value));
  }

  return (
    <Card tone={invalid ? 'danger' : undefined}>
      <PickupTime time={value} />
      <input
        type="datetime-local"
        required
        min="2000-01-01T00:00"
        max="2999-12-31T23:59"
        aria-label={t('time.pickupTimeInAddis')}
        aria-invalid={invalid}
        value={editedText ?? toAddisWallTime(value)}
        onChange={handleChange}
        onBlur={() => setEditedText(null)}
        style={inputStyle}
      />
    </Card>
  );
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.touchTarget,
  paddingInline: spacing.md,
  border: `1px solid ${colors.control}`,
  borderRadius: radii.medium,
  outlineColor: colors.brand,
  background: colors.sheet,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: getFontFamily('medium', ''),
  fontSize: 16,
};
