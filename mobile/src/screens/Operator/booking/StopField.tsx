import {
  isInsideServiceArea,
  type LocalizedStop,
  type PlaceSearchResult,
  type Stop,
} from '@adey/core';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Flex';
import { ErrorNotice } from '../../../components/Notice';
import { PlaceResultRow } from '../../../components/Passenger/PlaceResultRow';
import { PlaceRow } from '../../../components/Passenger/PlaceRow';
import { TextField } from '../../../components/TextField';
import { StopSymbol } from '../../../components/Trip';
import { findBestPlace } from '../../../hooks/useOperatorTrips';
import { usePlaceSearch } from '../../../hooks/usePlaces';
import { useStopFormat } from '../../../hooks/useStopFormat';
import { colors, sizes, spacing } from '../../../theme';
import type { BookingValues } from './bookingValues';

export type StopName = 'pickup' | 'destination';

interface StopFieldProps {
  control: Control<BookingValues>;
  name: StopName;
  /** Offered while the field is empty. */
  recentStops: LocalizedStop[];
  /** True for the stop field that last had focus, which alone lists its options. */
  isActive: boolean;
  onFocus: () => void;
  onDone: () => void;
}

const MAX_RESULT_COUNT = 5;
const HIGHLIGHT_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** A place search in which the arrow keys move the highlight and Enter selects. */
export function StopField({
  control,
  name,
  recentStops,
  isActive,
  onFocus,
  onDone,
}: StopFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress, formatPlaceName, formatArea } = useStopFormat();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (stop) =>
        stop
          ? isInsideServiceArea(stop) || 'outside_service_area'
          : t('operator.booking.choosePlace'),
    },
  });
  const [text, setText] = useState('');
  const [highlightedIndex, setHighlightedIndex] = useState(0);
  const search = usePlaceSearch(text);
  const isSearching = text.trim() !== '';
  const options: (LocalizedStop | PlaceSearchResult)[] = isSearching
    ? (search.data ?? []).slice(0, MAX_RESULT_COUNT)
    : recentStops;

  function changeText(newText: string): void {
    setText(newText);
    setHighlightedIndex(0);
    if (field.value) field.onChange(null);
  }

  function moveHighlight(event: TextInputKeyPressEvent): void {
    const step = HIGHLIGHT_STEPS[event.nativeEvent.key];
    if (!step || options.length === 0) return;
    event.preventDefault();
    setHighlightedIndex((index) => (index + step + options.length) % options.length);
  }

  function selectStop(stop: Stop | undefined): void {
    if (!stop) return;
    field.onChange(stop);
    onDone();
  }

  function selectHighlightedStop(): void {
    if (field.value || !isSearching || highlightedIndex > 0) {
      return selectStop(field.value ?? options[highlightedIndex]);
    }
    // After fast typing, the listed results still belong to an earlier text.
    void findBestPlace(text).then(field.onChange);
    onDone();
  }

  function renderOption(stop: LocalizedStop | PlaceSearchResult, index: number): ReactElement {
    const rowProps = { highlighted: index === highlightedIndex, onPress: () => selectStop(stop) };
    return 'kind' in stop ? (
      <PlaceResultRow key={index} place={stop} {...rowProps} />
    ) : (
      <PlaceRow
        key={index}
        icon={History}
        title={formatPlaceName(stop)}
        subtitle={formatArea(stop)}
        {...rowProps}
      />
    );
  }

  const isOutside = field.value && !isInsideServiceArea(field.value);
  return (
    <Column gap="xs">
      <TextField
        ref={field.ref}
        label={t(`operator.booking.${name}`)}
        leading={<StopSymbol kind={name} />}
        trailing={
          field.value &&
          !isOutside && (
            <View style={styles.check}>
              <Check size={sizes.icon} color={colors.online} />
            </View>
          )
        }
        value={field.value ? formatAddress(field.value) : text}
        error={isOutside ? 'outside_service_area' : fieldState.error?.message}
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus={field.value !== null}
        blurOnSubmit={false}
        onFocus={onFocus}
        onChangeText={changeText}
        onKeyPress={moveHighlight}
        onSubmitEditing={selectHighlightedStop}
      />
      {!field.value && (
        <>
          {isActive && options.map(renderOption)}
          {search.data?.length === 0 && (
            <AppText variant="caption" color="textMuted">
              {t('operator.booking.noPlaces')}
            </AppText>
          )}
          <ErrorNotice error={search.error} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  check: { paddingRight: spacing.lg },
});
