import type { FieldErrors, RefusalCode } from '@adey/core';

export const CLIENT_ERROR_CODES = [
  'network_error',
  'timeout',
  'location_denied',
  'location_unavailable',
] as const;
export type ApiErrorCode = RefusalCode | (typeof CLIENT_ERROR_CODES)[number];

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status. Undefined when there was no response. */
  readonly status?: number;
  readonly fields?: FieldErrors;

  constructor(code: ApiErrorCode, message: string, status?: number, fields?: FieldErrors) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }

  /** True when the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === undefined || this.status >= 500 || this.code === 'too_many_requests';
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A rejection handler for background requests that a later sync repeats. */
export function ignoreApiError(error: unknown): undefined {
  if (!(error instanceof ApiError)) throw error;
  return undefined;
}
