import { formatInteger, i18n } from '../../i18n';

/** Digits, optionally grouped in threes, with optional zero cents: "1200", "1,200", "15.00". */
const WHOLE_BIRR_PATTERN = /^(\d+|\d{1,3}([, ]\d{3})+)(\.00?)?$/;

/** Returns NaN unless `text` is a whole amount from 0 to `max`. */
export function parseBirr(text: string, max: number): number {
  const amount = WHOLE_BIRR_PATTERN.test(text.trim()) ? Number(text.replace(/[, ]/g, '')) : NaN;
  return amount <= max ? amount : NaN;
}

export function createBirrRules(max: number): { validate: (text: string) => true | string } {
  return {
    validate: (text) =>
      !Number.isNaN(parseBirr(text, max)) ||
      i18n.t('operator.fares.wholeBirr', { max: formatInteger(max) }),
  };
}
