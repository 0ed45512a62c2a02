import type { ReactNode } from 'react';
import { AppText } from '../AppText';

interface CellContentProps {
  value: ReactNode;
  isHeading?: boolean;
}

export const MISSING_VALUE = '—';

/** Shows a string or number as text, an element as it is, and a dash for no value. */
export function CellContent({ value, isHeading }: CellContentProps): ReactNode {
  if (typeof value === 'object' && value !== null) return value;
  const isMissing = !value && value !== 0;

  return (
    <AppText variant={isHeading ? 'strong' : 'caption'} color={isMissing ? 'textMuted' : 'text'}>
      {isMissing ? MISSING_VALUE : value}
    </AppText>
  );
}
