import { formatCoordinates, SECOND_MS, type Trip } from '@adey/core';
import { openSmsComposer } from '../device/smsComposer';
import { i18n } from '../i18n';
import { useConnectionStore } from '../store/connectionStore';
import { useCurrentUser } from '../store/sessionStore';
import { getSosPosition, queueSos, useSosStore } from '../store/sosStore';
import { usePublicConfig } from './usePublicConfig';
import { useTrustedContacts } from './useTrustedContacts';

interface SosActions {
  /** Sends an SOS, and opens the SMS composer unless the server acknowledges it promptly. */
  raiseSos: () => Promise<void>;
  composeSosSms: () => Promise<void>;
}

export const SOS_ACKNOWLEDGEMENT_TIMEOUT_MS = 5 * SECOND_MS;

function formatSosSms(name: string, trip: Trip | null): string {
  const sentences: string[] = [i18n.t('safety.sos.sms.headline', { name })];
  if (trip?.driver) sentences.push(i18n.t('safety.sos.sms.plate', { plate: trip.driver.plate }));
  const position = getSosPosition(trip?.id);
  if (position) {
    sentences.push(i18n.t('safety.sos.sms.position', { coordinates: formatCoordinates(position) }));
  }
  return sentences.join(' ');
}

export function useSosActions(trip: Trip | null): SosActions {
  const name = useCurrentUser()?.name ?? '';
  const deskPhone = usePublicConfig()?.emergencyNumbers.desk;
  const contacts = useTrustedContacts().data ?? [];

  const composeSosSms = (): Promise<void> => {
    const phones = contacts.map(({ phone }) => phone).concat(deskPhone ?? []);
    return openSmsComposer(phones, formatSosSms(name, trip));
  };

  const raiseSos = async (): Promise<void> => {
    const firstAttempt = queueSos(trip?.id);
    if (!useConnectionStore.getState().isOffline) {
      const timeout = new Promise((resolve) => setTimeout(resolve, SOS_ACKNOWLEDGEMENT_TIMEOUT_MS));
      await Promise.race([firstAttempt, timeout]);
    }
    if (useSosStore.getState().queuedSos) await composeSosSms();
  };

  return { raiseSos, composeSosSms };
}
