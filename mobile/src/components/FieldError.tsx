import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../i18n';
import { AppText } from './AppText';

interface FieldErrorProps {
  /** An error code or translated text. */
  error: string | undefined;
}

export function FieldError({ error }: FieldErrorProps): ReactElement | null {
  useTranslation();
  if (!error) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="dangerText">
      {getErrorMessage(error)}
    </AppText>
  );
}
