import { isInsideServiceArea, type Stop } from '@adey/core';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addFavourite, useFavourites } from '../../hooks/useFavourites';
import { useStopFormat } from '../../hooks/useStopFormat';
import { setFormErrors } from '../../i18n';
import { colors, sizes } from '../../theme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { FormError } from '../FormField';
import { IconButton } from '../IconButton';
import { FavouriteLabelField } from './FavouriteLabelField';

interface SaveFavouriteButtonProps {
  stop: Stop;
}

interface SaveFavouriteDialogProps extends SaveFavouriteButtonProps {
  onClose: () => void;
}

function SaveFavouriteDialog({ stop, onClose }: SaveFavouriteDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress, formatPlaceName } = useStopFormat();
  const form = useForm({ defaultValues: { label: formatPlaceName(stop) } });
  const saveFavourite = form.handleSubmit(({ label }) =>
    addFavourite(label, stop).then(onClose, (error: unknown) => setFormErrors(form, error)),
  );

  return (
    <Dialog title={t('passenger.favourites.save')} message={formatAddress(stop)} onClose={onClose}>
      <FavouriteLabelField form={form} />
      <FormError control={form.control} />
      <Button
        label={t('common.save')}
        loading={form.formState.isSubmitting}
        onPress={saveFavourite}
      />
    </Dialog>
  );
}

/** An outlined star that saves `stop`, or a filled one if it is already a favourite. */
export function SaveFavouriteButton({ stop }: SaveFavouriteButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const favourite = useFavourites().data?.find(
    ({ lat, lng }) => lat === stop.lat && lng === stop.lng,
  );
  if (!isInsideServiceArea(stop)) return null;

  return (
    <>
      {favourite ? (
        <View
          accessible
          role="img"
          aria-label={t('passenger.favourites.saved', { label: favourite.label })}
          style={styles.saved}
        >
          <Star size={22} color={colors.brand} fill={colors.brand} />
        </View>
      ) : (
        <IconButton
          variant="plain"
          icon={Star}
          color="textMuted"
          label={t('passenger.favourites.save')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && <SaveFavouriteDialog stop={stop} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  saved: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
