import type { LatLng, PlaceSearchResult } from '@adey/core';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaceSearch } from '../../hooks/usePlaces';
import { EmptyState, QueryFallback } from '../States';
import { PlaceResultRow } from './PlaceResultRow';
import { SaveFavouriteButton } from './SaveFavouriteButton';

interface PlaceSearchResultsProps {
  searchText: string;
  /** The origin of each result's distance. */
  near: LatLng | null;
  /** Adds Save as favourite to each row. */
  canSave?: boolean;
  onChoose: (place: PlaceSearchResult) => void;
}

export function PlaceSearchResults({
  searchText,
  near,
  canSave,
  onChoose,
}: PlaceSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const search = usePlaceSearch(searchText, near);

  return (
    <View>
      {!search.data && <QueryFallback query={search} />}
      {search.data?.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('passenger.search.noResults')}
          message={t('passenger.search.noResultsHint')}
        />
      )}
      {search.data?.map((place) => (
        <PlaceResultRow
          key={`${place.name}:${place.lat}:${place.lng}`}
          place={place}
          action={canSave && <SaveFavouriteButton stop={place} />}
          onPress={() => onChoose(place)}
        />
      ))}
    </View>
  );
}
