import type { PlaceDetails } from '@adey/core';
import type { TFunction } from 'i18next';
import type { TableColumn } from '../../../components/Operator/tableColumns';

export function createPlaceColumns(t: TFunction): TableColumn<PlaceDetails>[] {
  return [
    { title: t('places.name'), flex: 2, renderCell: (place) => place.name },
    { title: t('places.nameAm'), flex: 2, renderCell: (place) => place.nameAm },
    { title: t('places.kind'), flex: 1.5, renderCell: (place) => t(`map.kinds.${place.kind}`) },
  ];
}
