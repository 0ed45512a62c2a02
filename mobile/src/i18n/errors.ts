import type { FieldErrors } from '@adey/core';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { en } from './en';
import { i18n } from './instance';

interface CodedError {
  code: string;
  fields?: FieldErrors;
}

function isKeyOf<Messages extends object>(
  messages: Messages,
  key: PropertyKey,
): key is keyof Messages {
  return Object.hasOwn(messages, key);
}

/** Returns `error` if it has a translatable `code`, and an `internal_error` otherwise. */
function toCodedError(error: unknown): CodedError {
  const { code = '', fields } = (error ?? {}) as Partial<CodedError>;
  return isKeyOf(en.refusals, code) ? { code, fields } : { code: 'internal_error' };
}

/** Translates a field error code or a refusal code. Any other string is returned unchanged. */
function translateErrorCode(code: string): string {
  if (isKeyOf(en.fields, code)) return i18n.t(`fields.${code}`);
  if (isKeyOf(en.refusals, code)) return i18n.t(`refusals.${code}`);
  return code;
}

/** Translates a thrown error, or an error code, into a message for the user. */
export function getErrorMessage(error: unknown): string {
  return translateErrorCode(typeof error === 'string' ? error : toCodedError(error).code);
}

/**
 * Sets a refusal's `fields` on the form fields of the same name. If none matches, the error goes
 * to `fallbackField`, by default the form's root error, which `FormError` shows.
 * Errors are stored as codes, so that a change of language translates them again.
 */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  fallbackField: Path<Values> | 'root' = 'root',
): void {
  const { code, fields = {} } = toCodedError(error);
  const fieldErrors = Object.entries(fields).filter(
    ([name]) => get(form.getValues(), name) !== undefined,
  );
  for (const [name, message] of fieldErrors) form.setError(name as Path<Values>, { message });
  if (fieldErrors.length === 0) form.setError(fallbackField, { message: code });
}
