import { CITY_CENTRE, type Stop } from '@adey/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../../components/AppText';
import { Column } from '../../../../components/Flex';
import { OverlayHeader } from '../../../../components/OverlayHeader';
import { PlaceRow } from '../../../../components/Passenger/PlaceRow';
import { PlaceSearchResults } from '../../../../components/Passenger/PlaceSearchResults';
import { sheetStyles } from '../../../../components/sheetParts';
import { useHardwareBack } from '../../../../hooks/useHardwareBack';
import { useIsWideScreen } from '../../../../hooks/useIsWideScreen';
import { useOwnStop } from '../../../../hooks/useOwnStop';
import {
  chooseStop,
  closeSearch,
  openSearch,
  setBookingStep,
  STOP_KINDS,
  useBookingStore,
  type StopKind,
} from '../../../../store/bookingStore';
import { spacing } from '../../../../theme';
import { CurrentLocationRow } from './CurrentLocationRow';
import { SavedPlaces } from './SavedPlaces';
import { StopField } from './StopField';

interface SearchOverlayProps {
  /** The stop that a chosen place fills. */
  stopKind: StopKind;
}

/** A full-height sheet, so that its fields stay still while the results change. */
export function SearchOverlay({ stopKind }: SearchOverlayProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isWideScreen = useIsWideScreen();
  const [searchText, setSearchText] = useState('');
  const ownStop = useOwnStop();
  const stops = {
    pickup: useBookingStore((state) => state.pickup) ?? ownStop,
    destination: useBookingStore((state) => state.destination),
  };
  const isSearching = searchText.trim() !== '';
  useHardwareBack(closeSearch);

  function handleChoose(stop: Stop): void {
    setSearchText('');
    chooseStop(stopKind, stop, ownStop);
  }

  function activateField(kind: StopKind): void {
    setSearchText('');
    openSearch(kind);
  }

  function openMapPick(): void {
    const { lat, lng } = stops[stopKind] ?? stops.pickup ?? CITY_CENTRE;
    setBookingStep({ name: 'mapPick', stopKind, center: { lat, lng } });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={frame.y}
      style={[styles.layer, isWideScreen && sheetStyles.wideColumn]}
    >
      <View
        role="region"
        aria-label={t('passenger.search.title')}
        style={[sheetStyles.surface, styles.sheet, { marginTop: insets.top + spacing.lg }]}
      >
        <Column gap="sm" style={styles.header}>
          <OverlayHeader title={t('passenger.search.title')} onClose={closeSearch} />
          {STOP_KINDS.map((kind) => (
            <StopField
              key={kind}
              kind={kind}
              stop={stops[kind]}
              isActive={kind === stopKind}
              searchText={searchText}
              onSearchTextChange={setSearchText}
              onActivate={() => activateField(kind)}
            />
          ))}
        </Column>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {isSearching ? (
            <PlaceSearchResults
              searchText={searchText}
              near={stops.pickup}
              canSave
              onChoose={handleChoose}
            />
          ) : (
            <CurrentLocationRow stopKind={stopKind} onChoose={handleChoose} />
          )}
          <PlaceRow
            icon={MapPin}
            iconColor="brand"
            title={t('passenger.search.pickOnMap')}
            onPress={openMapPick}
          />
          {!isSearching && <SavedPlaces onChoose={handleChoose} />}
          <AppText variant="small" color="textMuted" align="center" style={styles.credit}>
            {t('passenger.search.credit')}
          </AppText>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  sheet: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  list: { flexGrow: 1, paddingHorizontal: spacing.md },
  credit: { marginTop: 'auto', paddingTop: spacing.lg },
});
