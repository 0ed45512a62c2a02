import { scrubText } from '@adey/core';
import { DrizzleQueryError } from 'drizzle-orm';

const MAX_QUERY_LENGTH = 1000;
const MAX_CAUSE_DEPTH = 3;

/**
 * Copies `error` for a log or a crash report. Only its name, code, stack frames and causes are
 * kept whole: messages and other properties can quote query parameters and recipients.
 */
export function scrubError(error: unknown, depth = 0): Error {
  const { name, message, stack, code, cause } = Object(error) as Partial<NodeJS.ErrnoException>;
  const originalMessage = String(message ?? error);
  const safeMessage =
    error instanceof DrizzleQueryError
      ? `Failed query: ${error.query.slice(0, MAX_QUERY_LENGTH)}`
      : scrubText(originalMessage);
  const scrubbed = new Error(code ? `${safeMessage} (${code})` : safeMessage);
  scrubbed.name = name ?? 'Error';
  const frames = stack?.replace(originalMessage, '').match(/^ {4}at .*$/gm) ?? [];
  scrubbed.stack = [`${scrubbed.name}: ${scrubbed.message}`, ...frames].join('\n');
  if (cause && depth < MAX_CAUSE_DEPTH) scrubbed.cause = scrubError(cause, depth + 1);
  return scrubbed;
}
