import { isInsideServiceArea, type LatLng } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { ListRow } from '../../../../components/ListRow';
import { MapSheet } from '../../../../components/MapSheet';
import { ErrorNotice } from '../../../../components/Notice';
import { SaveFavouriteButton } from '../../../../components/Passenger/SaveFavouriteButton';
import { StopSymbol } from '../../../../components/Trip';
import { createUnnamedStop, useOwnStop } from '../../../../hooks/useOwnStop';
import { useReverseGeocode } from '../../../../hooks/usePlaces';
import { useStopFormat } from '../../../../hooks/useStopFormat';
import { chooseStop, openSearch, type StopKind } from '../../../../store/bookingStore';
import { HomeTopBar } from '../HomeTopBar';

interface MapPickOverlayProps {
  stopKind: StopKind;
  center: LatLng;
  onHeightChange: (height: number) => void;
}

export function MapPickOverlay({
  stopKind,
  center,
  onHeightChange,
}: MapPickOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useStopFormat();
  const ownStop = useOwnStop();
  const { data: namedStop, isPending } = useReverseGeocode(center);
  const stop = namedStop ?? createUnnamedStop(center, 'passenger.pin.unnamed');
  const isInside = isInsideServiceArea(center);
  const title = t(`passenger.pin.title.${stopKind}`);
  const returnToSearch = (): void => openSearch(stopKind);

  return (
    <>
      <HomeTopBar onBack={returnToSearch} />
      <MapSheet label={title} onClose={returnToSearch} onHeightChange={onHeightChange}>
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        <ListRow
          leading={<StopSymbol kind={stopKind} />}
          title={formatAddress(stop)}
          trailing={<SaveFavouriteButton stop={stop} />}
        />
        {!isInside && <ErrorNotice error="outside_service_area" />}
        <Button
          label={t('passenger.pin.confirm')}
          loading={isPending}
          disabled={!isInside}
          onPress={() => chooseStop(stopKind, stop, ownStop)}
        />
      </MapSheet>
    </>
  );
}
