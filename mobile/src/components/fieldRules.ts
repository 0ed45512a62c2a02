import {
  getTextError,
  MAX_NAME_LENGTH,
  normalizeContact,
  normalizePhone,
  type FieldErrorCode,
  type TextLimits,
} from '@adey/core';

/** The `rules` of a `FormField`, built from the checks that the server also runs. */
interface FieldRules {
  validate: (text: string) => true | FieldErrorCode;
}

export function createTextRules(limits: TextLimits): FieldRules {
  return { validate: (text) => getTextError(text, limits) ?? true };
}

export const NAME_RULES = createTextRules({ maxLength: MAX_NAME_LENGTH });

export const PHONE_RULES: FieldRules = {
  validate: (text) => normalizePhone(text) !== null || 'invalid_phone',
};

export const CONTACT_RULES: FieldRules = {
  validate: (text) => normalizeContact(text) !== null || 'invalid_contact',
};
