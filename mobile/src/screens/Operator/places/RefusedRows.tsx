import { MAX_PLACE_NAME_LENGTH, type ImportRowErrorCode, type RefusedImportRow } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';

interface RefusedRowsProps {
  rows: RefusedImportRow[];
}

const MAX_LISTED_ROWS_PER_CAUSE = 30;

/** One line for each cause, with the numbers of its rows. */
export function RefusedRows({ rows }: RefusedRowsProps): ReactElement | null {
  const { t } = useTranslation();
  if (rows.length === 0) return null;

  function describeCause(code: ImportRowErrorCode): string {
    const rowNumbers = rows.filter((row) => row.code === code).map(({ row }) => row);
    const listedNumbers = rowNumbers.slice(0, MAX_LISTED_ROWS_PER_CAUSE).join(', ');
    return t('places.import.refusedRows', {
      count: rowNumbers.length,
      rows: rowNumbers.length > MAX_LISTED_ROWS_PER_CAUSE ? `${listedNumbers}…` : listedNumbers,
      cause: t(`places.import.causes.${code}`, { maxLength: MAX_PLACE_NAME_LENGTH }),
    });
  }

  const codes = [...new Set(rows.map(({ code }) => code))];
  return (
    <Notice
      tone="danger"
      title={t('places.import.refusedTitle')}
      message={codes.map(describeCause).join('\n')}
    />
  );
}
