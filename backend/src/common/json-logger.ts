import type { LoggerService } from '@nestjs/common';
import { pino, stdTimeFunctions, type Level, type Logger } from 'pino';
import type { Adapters } from './adapters';
import { scrubError } from './scrub-error';
import type { Settings } from './settings';

// Nest logs a line for every module and route at start-up.
const STARTUP_CONTEXTS = new Set<unknown>([
  'NestFactory',
  'InstanceLoader',
  'RoutesResolver',
  'RouterExplorer',
  'NestApplication',
]);

function toLogFields(message: unknown, text: unknown): Record<string, unknown> {
  if (message instanceof Error) return { err: message };
  return typeof message === 'object' ? { ...message, msg: text } : { msg: message };
}

/**
 * Writes Nest's `Logger` calls as JSON lines. A call is `logger.warn(text)` or
 * `logger.error({ err, ...fields }, text)`, and `err` is scrubbed of personal data.
 */
export class JsonLogger implements LoggerService {
  private readonly logger: Logger;

  constructor(
    settings: Settings,
    private readonly adapters: Adapters,
  ) {
    this.logger = pino(
      {
        level: settings.logLevel,
        base: null,
        timestamp: stdTimeFunctions.isoTime,
        formatters: { level: (level) => ({ level }) },
      },
      adapters.logStream,
    );
  }

  debug(message: unknown, ...params: unknown[]): void {
    this.writeLine('debug', message, params);
  }

  log(message: unknown, ...params: unknown[]): void {
    this.writeLine(STARTUP_CONTEXTS.has(params.at(-1)) ? 'debug' : 'info', message, params);
  }

  warn(message: unknown, ...params: unknown[]): void {
    this.writeLine('warn', message, params);
  }

  error(message: unknown, ...params: unknown[]): void {
    this.writeLine('error', message, params);
  }

  /** Nest appends the logger's context to `params`. */
  private writeLine(level: Level, message: unknown, params: unknown[]): void {
    const { err, msg, ...fields } = toLogFields(message, params.at(-2));
    const error = err === undefined ? undefined : scrubError(err);
    if (error && level === 'error') this.adapters.reportError?.(error);
    this.logger[level]({ context: params.at(-1), ...fields, err: error }, msg as string);
  }
}
