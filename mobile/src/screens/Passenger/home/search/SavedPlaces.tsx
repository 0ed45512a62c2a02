import type { Stop } from '@adey/core';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { getFavouriteIcon } from '../../../../components/Passenger/favouriteIcons';
import { PlaceRow } from '../../../../components/Passenger/PlaceRow';
import { SaveFavouriteButton } from '../../../../components/Passenger/SaveFavouriteButton';
import { useRecentDestinations } from '../../../../hooks/useBookingQueries';
import { useFavourites } from '../../../../hooks/useFavourites';
import { useStopFormat } from '../../../../hooks/useStopFormat';
import { spacing } from '../../../../theme';

interface SavedPlacesProps {
  onChoose: (stop: Stop) => void;
}

interface SectionProps {
  title: string;
  children: ReactElement[];
}

function Section({ title, children }: SectionProps): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <>
      <AppText role="heading" variant="label" color="textMuted" style={styles.heading}>
        {title}
      </AppText>
      {children}
    </>
  );
}

/** Favourites and recent destinations. */
export function SavedPlaces({ onChoose }: SavedPlacesProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress, formatPlaceName, formatArea } = useStopFormat();
  const { data: favourites = [] } = useFavourites();
  const recentDestinations = useRecentDestinations();

  return (
    <>
      <Section title={t('passenger.favourites.title')}>
        {favourites.map((favourite) => (
          <PlaceRow
            key={favourite.id}
            icon={getFavouriteIcon(favourite.label)}
            iconColor="brand"
            title={favourite.label}
            subtitle={formatAddress(favourite)}
            onPress={() => onChoose(favourite)}
          />
        ))}
      </Section>
      <Section title={t('passenger.search.recent')}>
        {recentDestinations.map((stop) => (
          <PlaceRow
            key={stop.addressEn}
            icon={Clock}
            title={formatPlaceName(stop)}
            subtitle={formatArea(stop)}
            action={<SaveFavouriteButton stop={stop} />}
            onPress={() => onChoose(stop)}
          />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
