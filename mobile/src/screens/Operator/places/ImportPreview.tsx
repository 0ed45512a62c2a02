import type { PlaceImportResult } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable } from '../../../components/Operator/DataTable';
import { FigureCards } from '../../../components/Operator/FigureCards';
import { createPlaceColumns } from './placeColumns';
import { RefusedRows } from './RefusedRows';

interface ImportPreviewProps {
  result: PlaceImportResult;
}

export function ImportPreview({ result }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { added, updated, changed, refused, sample } = result;

  return (
    <>
      <FigureCards
        figures={[
          { label: t('places.import.added'), value: added },
          { label: t('places.import.changed'), value: changed },
          { label: t('places.import.unchanged'), value: updated - changed },
          { label: t('places.import.refused'), value: refused.length },
        ]}
      />
      <RefusedRows rows={refused} />
      {sample.length > 0 && (
        <DataTable
          label={t('places.import.sample')}
          rows={sample.map((place, index) => ({ ...place, id: String(index) }))}
          columns={[
            ...createPlaceColumns(t),
            {
              title: t('places.position'),
              flex: 1.7,
              renderCell: ({ lat, lng }) => `${lat.toFixed(4)}, ${lng.toFixed(4)}`,
            },
          ]}
        />
      )}
    </>
  );
}
