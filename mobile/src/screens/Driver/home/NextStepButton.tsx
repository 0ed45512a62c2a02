import { getDistanceKm, type Trip } from '@adey/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/ConfirmDialog';
import { formatKm } from '../../../i18n';
import { getOwnPosition } from '../../../store/positionStore';
import { endTrip, markArrived, startTrip } from '../../../store/tripActions';
import { PinDialog } from './PinDialog';
import { getTripStage } from './tripProgress';

interface NextStepButtonProps {
  trip: Trip;
}

interface StepButtonProps {
  label: string;
  onPress: () => unknown;
}

const DOUBLE_TAP_INTERVAL_MS = 600;
/** Ending a trip farther than this from its destination asks for confirmation. */
const DESTINATION_RADIUS_KM = 0.5;

/** Arrived, Start trip or End trip. */
export function NextStepButton({ trip }: NextStepButtonProps): ReactElement {
  const { t } = useTranslation();
  const stage = getTripStage(trip.status);
  if (stage === 'toDestination') return <EndButton trip={trip} />;
  if (stage === 'atPickup') return <StartButton trip={trip} />;
  return <StepButton label={t('driver.trip.arrived')} onPress={() => markArrived(trip.id)} />;
}

function StartButton({ trip }: NextStepButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isPinDialogOpen, setIsPinDialogOpen] = useState(false);

  return (
    <>
      <StepButton
        label={t('driver.trip.start')}
        onPress={() => (trip.withPin ? setIsPinDialogOpen(true) : startTrip(trip.id))}
      />
      {isPinDialogOpen && <PinDialog trip={trip} onClose={() => setIsPinDialogOpen(false)} />}
    </>
  );
}

function EndButton({ trip }: NextStepButtonProps): ReactElement {
  const { t } = useTranslation();

  async function confirmEndPosition(): Promise<boolean> {
    const remainingKm = getDistanceKm(getOwnPosition() ?? trip.destination, trip.destination);
    if (remainingKm <= DESTINATION_RADIUS_KM) return true;
    return confirmAction({
      title: t('driver.trip.endEarly.title'),
      message: t('driver.trip.endEarly.message', { km: formatKm(remainingKm) }),
      confirmLabel: t('driver.trip.endEarly.confirm'),
    });
  }

  async function requestEnd(): Promise<void> {
    if (await confirmEndPosition()) await endTrip(trip.id);
  }

  return <StepButton label={t('driver.trip.end')} onPress={requestEnd} />;
}

/** Starts disabled: it replaces the previous step's button, so a double tap would press both. */
function StepButton({ label, onPress }: StepButtonProps): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Button size="large" label={label} disabled={!isEnabled} onPress={onPress} />;
}
