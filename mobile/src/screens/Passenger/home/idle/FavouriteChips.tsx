import type { Favourite } from '@adey/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/Chip';
import { getFavouriteIcon } from '../../../../components/Passenger/favouriteIcons';
import { useFavourites } from '../../../../hooks/useFavourites';
import { usePassengerNavigation } from '../../routes';
import { ChipScroller } from '../ChipScroller';

interface FavouriteChipsProps {
  onChoose: (favourite: Favourite) => void;
}

export function FavouriteChips({ onChoose }: FavouriteChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = usePassengerNavigation();
  const { data: favourites } = useFavourites();

  return (
    <ChipScroller>
      {favourites?.map((favourite) => (
        <Chip
          key={favourite.id}
          icon={getFavouriteIcon(favourite.label)}
          label={favourite.label}
          onPress={() => onChoose(favourite)}
        />
      ))}
      {favourites?.length === 0 && (
        <Chip
          icon={Plus}
          label={t('passenger.favourites.add')}
          onPress={() => navigation.navigate('FavouriteEditor')}
        />
      )}
    </ChipScroller>
  );
}
