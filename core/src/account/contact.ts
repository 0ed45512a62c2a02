import { CODE_LENGTH } from './limits';
import { normalizeText } from './typed-text';

const DIGIT_SEPARATORS = /[\s.()\p{Pd}\p{Cf}]/gu;
const PHONE_PATTERN = /^(?:\+251|00251|251)?0?([79]\d{8})$/;
const CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`);
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d-]+\.)+[a-z\d-]{2,}$/;
const MAX_EMAIL_LENGTH = 254;

function removeDigitSeparators(text: string): string {
  return text.normalize('NFKC').replace(DIGIT_SEPARATORS, '');
}

/** Returns `+2519` or `+2517` followed by 8 digits, or null when `text` is not such a number. */
export function normalizePhone(text: string): string | null {
  const match = PHONE_PATTERN.exec(removeDigitSeparators(text));
  return match ? `+251${match[1]}` : null;
}

function normalizeEmail(text: string): string | null {
  const email = normalizeText(text).toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}

/** Returns the canonical phone number or e-mail address, or null when `text` is neither. */
export function normalizeContact(text: string): string | null {
  return isPhoneContact(text) ? normalizePhone(text) : normalizeEmail(text);
}

export function isPhoneContact(contact: string): boolean {
  return !contact.includes('@');
}

export function normalizeCode(text: string): string | null {
  const code = removeDigitSeparators(text);
  return CODE_PATTERN.test(code) ? code : null;
}
