import type { Stop } from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceRow } from '../../../../components/Passenger/PlaceRow';
import { useLocationPermission } from '../../../../hooks/useOwnPosition';
import { locateOwnStop } from '../../../../hooks/useOwnStop';
import { getErrorMessage } from '../../../../i18n';
import { useBookingStore, type StopKind } from '../../../../store/bookingStore';

interface CurrentLocationRowProps {
  stopKind: StopKind;
  onChoose: (stop: Stop) => void;
}

export function CurrentLocationRow({
  stopKind,
  onChoose,
}: CurrentLocationRowProps): ReactElement | null {
  const { t } = useTranslation();
  const isDenied = useLocationPermission() === 'denied';
  const isPickupChosen = useBookingStore(
    (state) => state.pickup !== null && !state.isPickupAutomatic,
  );
  const { mutate, isPending, error } = useMutation({ mutationFn: locateOwnStop });
  // The phone's position is a useful destination only for a pickup somewhere else.
  if (stopKind === 'destination' && (isDenied || !isPickupChosen)) return null;

  const idleSubtitle = isDenied ? t('passenger.search.locationDenied') : undefined;
  return (
    <PlaceRow
      icon={LocateFixed}
      iconColor={isDenied ? 'textMuted' : 'info'}
      title={t('passenger.search.currentLocation')}
      subtitle={isPending ? t('passenger.search.locating') : idleSubtitle}
      warning={error ? getErrorMessage(error) : undefined}
      onPress={() => mutate(undefined, { onSuccess: (stop) => onChoose(stop) })}
    />
  );
}
