import type { LatLng, PlaceSearchResult } from '@adey/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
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

interface ResultRowsProps extends Pick<PlaceSearchResultsProps, 'canSave' | 'onChoose'> {
  places: PlaceSearchResult[] | undefined;
}

/** Memoised, so that a key press does not re-render the previous results. */
const ResultRows = memo(function ResultRows({ places, canSave, onChoose }: ResultRowsProps) {
  return places?.map((place) => (
    <PlaceResultRow
      key={`${place.name}:${place.lat}:${place.lng}`}
      place={place}
      action={canSave && <SaveFavouriteButton stop={place} />}
      onPress={() => onChoose(place)}
    />
  ));
});

export function PlaceSearchResults({
  searchText,
  near,
  canSave,
  onChoose,
}: PlaceSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const search = usePlaceSearch(searchText, near);
  // Deferred, so that a key press interrupts the rendering of new results.
  const places = useDeferredValue(search.data);
  const onChooseRef = useRef(onChoose);
  useEffect(() => {
    onChooseRef.current = onChoose;
  });
  const choosePlace = useCallback((place: PlaceSearchResult) => onChooseRef.current(place), []);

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
      <ResultRows places={places} canSave={canSave} onChoose={choosePlace} />
    </View>
  );
}
