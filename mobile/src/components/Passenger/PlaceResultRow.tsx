import type { PlaceSearchResult } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatKm, useLanguage } from '../../i18n';
import { PLACE_KIND_ICONS } from './placeKindIcons';
import { PlaceRow, type PlaceRowProps } from './PlaceRow';

interface PlaceResultRowProps extends Pick<PlaceRowProps, 'onPress' | 'highlighted' | 'action'> {
  place: PlaceSearchResult;
}

export function PlaceResultRow({ place, ...rowProps }: PlaceResultRowProps): ReactElement {
  const { t } = useTranslation();
  const isAmharic = useLanguage() === 'am';
  const details = [t(`map.kinds.${place.kind}`)];
  if (place.inside) details.push(isAmharic ? place.areaAm : place.area);
  if (place.distanceKm !== undefined) details.push(formatKm(place.distanceKm));

  return (
    <PlaceRow
      icon={PLACE_KIND_ICONS[place.kind]}
      title={isAmharic ? place.nameAm : place.name}
      subtitle={details.join(' · ')}
      warning={place.inside ? undefined : t('refusals.outside_service_area')}
      {...rowProps}
    />
  );
}
