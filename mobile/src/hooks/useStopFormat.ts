import { getStopAddress, type Stop } from '@adey/core';
import { useTranslation } from 'react-i18next';
import { getLanguage, i18n } from '../i18n';

/** Matches the ", Bole" of "Edna Mall, Bole", with a Latin or an Ethiopic comma. */
const AREA_SUFFIX = /[,፣] ([^,፣()]+)$/;

function formatAddress(stop: Stop): string {
  return getStopAddress(stop, getLanguage()) || i18n.t('trip.addressRemoved');
}

function formatPlaceName(stop: Stop): string {
  return formatAddress(stop).replace(AREA_SUFFIX, '');
}

function formatArea(stop: Stop): string {
  return AREA_SUFFIX.exec(formatAddress(stop))?.[1] ?? '';
}

function formatRoute({ pickup, destination }: { pickup: Stop; destination: Stop }): string {
  return i18n.t('trip.route', { from: formatPlaceName(pickup), to: formatPlaceName(destination) });
}

const stopFormat = { formatAddress, formatPlaceName, formatArea, formatRoute };

/** Formatters for stops. The component re-renders when the language changes. */
export function useStopFormat(): typeof stopFormat {
  useTranslation();
  return stopFormat;
}
