import type { Favourite } from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { ErrorNotice } from '../../../components/Notice';
import { getFavouriteIcon } from '../../../components/Passenger/favouriteIcons';
import { Screen } from '../../../components/Screen';
import { EmptyState, QueryFallback } from '../../../components/States';
import { removeFavourite, useFavourites } from '../../../hooks/useFavourites';
import { useStopFormat } from '../../../hooks/useStopFormat';
import { spacing } from '../../../theme';
import { usePassengerNavigation, type PassengerScreenProps } from '../routes';

function FavouriteRow({ favourite }: { favourite: Favourite }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useStopFormat();
  const navigation = usePassengerNavigation();
  const { id, label } = favourite;
  const deletion = useMutation({ mutationFn: () => removeFavourite(id) });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('passenger.favourites.deleteTitle', { label }),
      message: formatAddress(favourite),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      <ListRow
        icon={getFavouriteIcon(label)}
        title={label}
        subtitle={formatAddress(favourite)}
        trailing={
          <View style={styles.actions}>
            <IconButton
              variant="plain"
              icon={Pencil}
              color="textMuted"
              label={`${t('common.edit')}: ${label}`}
              onPress={() => navigation.navigate('FavouriteEditor', { favouriteId: id })}
            />
            <IconButton
              variant="plain"
              icon={Trash}
              color="textMuted"
              label={`${t('common.delete')}: ${label}`}
              disabled={deletion.isPending}
              onPress={requestDeletion}
            />
          </View>
        }
      />
      <ErrorNotice error={deletion.error} />
    </>
  );
}

export function FavouritesScreen({ navigation }: PassengerScreenProps<'Favourites'>): ReactElement {
  const { t } = useTranslation();
  const query = useFavourites();

  return (
    <Screen
      title={t('passenger.favourites.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon={Plus}
          label={t('passenger.favourites.add')}
          onPress={() => navigation.navigate('FavouriteEditor')}
        />
      }
    >
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon={Star}
          title={t('passenger.favourites.empty')}
          message={t('passenger.favourites.emptyHint')}
        />
      )}
      {query.data?.map((favourite) => (
        <FavouriteRow key={favourite.id} favourite={favourite} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginRight: -spacing.md } });
