import { MAX_ADDRESS_LENGTH, type LatLng, type Stop } from '@adey/core';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { DestinationMarker, MapCamera, MapCard, OwnPositionMarker } from '../../../components/Map';
import { PlaceSearchResults } from '../../../components/Passenger/PlaceSearchResults';
import { TextField } from '../../../components/TextField';
import { StopSymbol } from '../../../components/Trip';
import { useOwnStop } from '../../../hooks/useOwnStop';
import { useStopFormat } from '../../../hooks/useStopFormat';

interface PlaceFieldProps {
  stop: Stop | undefined;
  /** Separate from `stop`, so that a tap on the map does not move the camera. */
  cameraTarget: Stop | undefined;
  error: string | undefined;
  onChoose: (stop: Stop) => void;
  onMapPress: (point: LatLng) => void;
}

/** Chooses a place by search or by a tap on the map. */
export function PlaceField({
  stop,
  cameraTarget,
  error,
  onChoose,
  onMapPress,
}: PlaceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useStopFormat();
  const [searchText, setSearchText] = useState('');
  const ownStop = useOwnStop();
  const center = cameraTarget ?? ownStop;

  function handleChoose(result: Stop): void {
    Keyboard.dismiss();
    setSearchText('');
    onChoose(result);
  }

  return (
    <>
      <TextField
        label={t('passenger.favourites.place')}
        placeholder={t('passenger.search.placeholder')}
        hint={t('passenger.favourites.placeHint')}
        error={error}
        icon={Search}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_ADDRESS_LENGTH}
        autoCorrect={false}
      />
      {searchText.trim() !== '' && (
        <PlaceSearchResults searchText={searchText} near={ownStop} onChoose={handleChoose} />
      )}
      <MapCard onPress={onMapPress}>
        <MapCamera points={center ? [center] : []} fitKey={cameraTarget?.address} />
        {ownStop && <OwnPositionMarker position={ownStop} />}
        {stop && <DestinationMarker position={stop} />}
      </MapCard>
      {stop && <ListRow leading={<StopSymbol kind="destination" />} title={formatAddress(stop)} />}
    </>
  );
}
