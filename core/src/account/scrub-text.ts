const MAX_SCRUBBED_LENGTH = 1000;
const SENSITIVE_PATTERNS = [
  /\S+:\/\/\S+/g, // URLs: share links, gateway credentials
  /\S+@\S+/g, // e-mail addresses
  /(?=[\w-]*[A-Z\d-])[\w-]{20,}/g, // tokens, unlike snake_case identifiers
  /\d+\.\d+/g, // coordinates
  /\d[\d -]{2,}\d/g, // phone numbers, codes and PINs
];

/** Removes whatever could be personal from an error message, for a log or a crash report. */
export function scrubText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (scrubbed, pattern) => scrubbed.replace(pattern, '[redacted]'),
    text.slice(0, MAX_SCRUBBED_LENGTH),
  );
}
