import { MAX_ADDRESS_LENGTH, type Stop } from '@adey/core';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { TextField } from '../../../../components/TextField';
import { StopSymbol } from '../../../../components/Trip';
import { useStopFormat } from '../../../../hooks/useStopFormat';
import type { StopKind } from '../../../../store/bookingStore';

interface StopFieldProps {
  kind: StopKind;
  stop: Stop | null;
  /** The active field has focus and shows `searchText`. The other one shows its `stop`. */
  isActive: boolean;
  searchText: string;
  onSearchTextChange: (text: string) => void;
  onActivate: () => void;
}

const PROMPT_KEYS = {
  pickup: 'passenger.home.enterPickup',
  destination: 'passenger.home.whereTo',
} as const;

export function StopField({
  kind,
  stop,
  isActive,
  searchText,
  onSearchTextChange,
  onActivate,
}: StopFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useStopFormat();
  const inputRef = useRef<TextInput>(null);
  const address = stop ? formatAddress(stop) : '';

  useEffect(() => {
    if (isActive) inputRef.current?.focus();
  }, [isActive]);

  function clearSearchText(): void {
    onSearchTextChange('');
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      hideLabel
      label={t(`trip.stops.${kind}`)}
      placeholder={address || t(PROMPT_KEYS[kind])}
      value={isActive ? searchText : address}
      onChangeText={onSearchTextChange}
      onFocus={isActive ? undefined : onActivate}
      maxLength={MAX_ADDRESS_LENGTH}
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<StopSymbol kind={kind} />}
      trailing={
        isActive &&
        searchText !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            color="textMuted"
            label={t('passenger.search.clear')}
            onPress={clearSearchText}
          />
        )
      }
    />
  );
}
