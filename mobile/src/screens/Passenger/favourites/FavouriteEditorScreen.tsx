import { isInsideServiceArea, type Favourite, type LatLng, type Stop } from '@adey/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/FormField';
import { FavouriteLabelField } from '../../../components/Passenger/FavouriteLabelField';
import { Screen } from '../../../components/Screen';
import { QueryFallback } from '../../../components/States';
import { useConfirmDiscard } from '../../../components/useConfirmDiscard';
import { addFavourite, editFavourite, useFavourites } from '../../../hooks/useFavourites';
import { createUnnamedStop } from '../../../hooks/useOwnStop';
import { useReverseGeocode } from '../../../hooks/usePlaces';
import { setFormErrors } from '../../../i18n';
import type { PassengerScreenProps } from '../routes';
import { PlaceField } from './PlaceField';

interface FavouriteEditorProps {
  /** Undefined for a new favourite. */
  favourite: Favourite | undefined;
  onClose: () => void;
}

function FavouriteEditor({ favourite, onClose }: FavouriteEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { label: favourite?.label ?? '' } });
  const [searchedStop, setSearchedStop] = useState<Stop | undefined>(favourite);
  const [tappedPoint, setTappedPoint] = useState<LatLng | null>(null);
  const { data: tappedStop, isLoading: isNamingPoint } = useReverseGeocode(tappedPoint);
  const stop = tappedPoint
    ? (tappedStop ?? createUnnamedStop(tappedPoint, 'passenger.pin.unnamed'))
    : searchedStop;
  const [isSaved, setIsSaved] = useState(false);
  const { isDirty, isSubmitted, isSubmitting } = form.formState;

  useConfirmDiscard(!isSaved && (isDirty || stop?.address !== favourite?.address));
  // Closes in an effect, after the render that turns the discard confirmation off.
  useEffect(() => {
    if (isSaved) onClose();
  }, [isSaved, onClose]);

  function getPlaceError(): string | undefined {
    if (stop) return isInsideServiceArea(stop) ? undefined : 'outside_service_area';
    return isSubmitted ? t('passenger.favourites.placeRequired') : undefined;
  }

  function chooseSearchResult(result: Stop): void {
    setSearchedStop(result);
    setTappedPoint(null);
  }

  const saveFavourite = form.handleSubmit(async ({ label }) => {
    if (!stop || getPlaceError()) return;
    const request = favourite
      ? editFavourite(favourite.id, label, stop)
      : addFavourite(label, stop);
    await request.then(
      () => setIsSaved(true),
      (error: unknown) => setFormErrors(form, error),
    );
  });

  return (
    <Screen
      title={t(favourite ? 'passenger.favourites.edit' : 'passenger.favourites.add')}
      onBack={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={t('common.save')}
            loading={isSubmitting || isNamingPoint}
            onPress={saveFavourite}
          />
        </>
      }
    >
      <PlaceField
        stop={stop}
        cameraTarget={searchedStop}
        error={getPlaceError()}
        onChoose={chooseSearchResult}
        onMapPress={setTappedPoint}
      />
      <FavouriteLabelField form={form} />
    </Screen>
  );
}

export function FavouriteEditorScreen({
  navigation,
  route,
}: PassengerScreenProps<'FavouriteEditor'>): ReactElement {
  const { t } = useTranslation();
  const favouriteId = route.params?.favouriteId;
  const query = useFavourites();

  if (favouriteId && !query.data) {
    return (
      <Screen title={t('passenger.favourites.edit')} onBack={navigation.goBack}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <FavouriteEditor
      favourite={query.data?.find(({ id }) => id === favouriteId)}
      onClose={navigation.goBack}
    />
  );
}
