import { DrizzleQueryError } from 'drizzle-orm';

const MAX_MESSAGE_LENGTH = 1000;
const MAX_CAUSE_DEPTH = 3;
const SENSITIVE_PATTERNS = [
  /\S+:\/\/\S+/g, // URLs: share links, gateway credentials
  /\S+@\S+/g, // e-mail addresses
  /(?=[\w-]*[A-Z\d-])[\w-]{20,}/g, // tokens, unlike snake_case identifiers
  /\d+\.\d+/g, // coordinates
  /\d[\d ]{2,}\d/g, // phone numbers, codes and PINs
];

export function scrubText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (scrubbed, pattern) => scrubbed.replace(pattern, '[redacted]'),
    text.slice(0, MAX_MESSAGE_LENGTH),
  );
}

/**
 * Copies `error` for a log or a crash report. Only its name, code, stack frames and causes are
 * kept whole: messages and other properties can quote query parameters and recipients.
 */
export function scrubError(error: unknown, depth = 0): Error {
  const { name, message, stack, code, cause } = Object(error) as Partial<NodeJS.ErrnoException>;
  const originalMessage = String(message ?? error);
  const safeMessage =
    error instanceof DrizzleQueryError
      ? `Failed query: ${error.query.slice(0, MAX_MESSAGE_LENGTH)}`
      : scrubText(originalMessage);
  const scrubbed = new Error(code ? `${safeMessage} (${code})` : safeMessage);
  scrubbed.name = name ?? 'Error';
  const frames = stack?.replace(originalMessage, '').match(/^ {4}at .*$/gm) ?? [];
  scrubbed.stack = [`${scrubbed.name}: ${scrubbed.message}`, ...frames].join('\n');
  if (cause && depth < MAX_CAUSE_DEPTH) scrubbed.cause = scrubError(cause, depth + 1);
  return scrubbed;
}
