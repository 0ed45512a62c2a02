import { ACCOUNT_REFUSALS } from './account';
import { OPERATOR_REFUSALS } from './operator';
import { PLACE_REFUSALS } from './places';
import { SAFETY_REFUSALS } from './safety';
import { TRIP_REFUSALS } from './trips';

const GENERAL_REFUSALS = {
  invalid_input: 400,
  unauthenticated: 401,
  wrong_role: 403,
  not_found: 404,
  payload_too_large: 413,
  too_many_requests: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

/** The HTTP status of every refusal code. */
export const REFUSAL_STATUSES = {
  ...GENERAL_REFUSALS,
  ...ACCOUNT_REFUSALS,
  ...PLACE_REFUSALS,
  ...TRIP_REFUSALS,
  ...SAFETY_REFUSALS,
  ...OPERATOR_REFUSALS,
} as const;
export type RefusalCode = keyof typeof REFUSAL_STATUSES;

export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'out_of_range',
  'invalid_contact',
  'invalid_phone',
  'invalid_plate',
  'invalid_date',
] as const;
export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** Error codes by dotted field path, such as `rider.phone`. */
export type FieldErrors = Record<string, FieldErrorCode | RefusalCode>;

export interface RefusalBody {
  code: RefusalCode;
  /** Technical English for developers. The app translates `code` instead. */
  message: string;
  fields?: FieldErrors;
}
