import { i18n } from './instance';

// Amharic and English group digits the same way.
const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatBirr(amount: number): string {
  return i18n.t('common.birrAmount', { amount: formatInteger(amount) });
}

export function formatKm(km: number): string {
  return i18n.t('common.km', { value: km.toFixed(1) });
}

export function formatMinutes(minutes: number): string {
  return i18n.t('common.minutes', { value: formatInteger(minutes) });
}
