import { isTripLive } from '@adey/core';
import type { ReactElement } from 'react';
import { useOwnRide } from '../../hooks/useOwnRide';
import { usePublicConfig } from '../../hooks/usePublicConfig';
import { useCurrentTrips } from '../../hooks/useTrips';
import { useTrustedContacts } from '../../hooks/useTrustedContacts';
import { useSafetyStore } from '../../store/safetyStore';
import { MessagesSheet } from './MessagesSheet';
import { RideCheckDialog } from './RideCheckDialog';
import { SafetySheet } from './SafetySheet';

/** Renders the safety sheet, messages and ride checks above any screen. Mount it after the navigator. */
export function SafetyPrompts(): ReactElement {
  const ride = useOwnRide();
  const openSheet = useSafetyStore((state) => state.openSheet);
  const messageTrip = useCurrentTrips().find(
    (trip) => openSheet?.type === 'messages' && trip.id === openSheet.tripId,
  );
  // Caches the phone numbers that an SOS needs when there is no connection.
  useTrustedContacts();
  usePublicConfig();

  return (
    <>
      {openSheet?.type === 'safety' && (
        <SafetySheet trip={ride} isDeskAlerted={openSheet.isDeskAlerted} />
      )}
      {messageTrip?.driver && isTripLive(messageTrip) && <MessagesSheet trip={messageTrip} />}
      {ride?.startedAt && <RideCheckDialog tripId={ride.id} />}
    </>
  );
}
