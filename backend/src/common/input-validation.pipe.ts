import type { FieldErrorCode } from '@adey/core';
import {
  Injectable,
  ValidationPipe,
  type ArgumentMetadata,
  type PipeTransform,
  type ValidationError,
} from '@nestjs/common';
import { QUERY_GROUP } from './fields';
import { Refusal } from './refusal';

const MAX_NESTING_DEPTH = 8;
const MAX_REPORTED_FIELDS = 20;

function listFieldErrors(errors: ValidationError[], prefix = ''): [string, FieldErrorCode][] {
  return errors.flatMap(({ property, constraints, children = [] }) =>
    constraints
      ? [[prefix + property, (constraints.field ?? 'invalid') as FieldErrorCode]]
      : listFieldErrors(children, `${prefix}${property}.`),
  );
}

function createInputRefusal(errors: ValidationError[]): Refusal {
  const entries = listFieldErrors(errors).slice(0, MAX_REPORTED_FIELDS);
  const summary = entries.map(([path, code]) => `${path} (${code})`).join(', ');
  return new Refusal('invalid_input', `Invalid fields: ${summary}`, Object.fromEntries(entries));
}

function createValidationPipe(groups: string[]): ValidationPipe {
  return new ValidationPipe({
    transform: true,
    transformOptions: { groups },
    whitelist: true,
    stopAtFirstError: true,
    exceptionFactory: createInputRefusal,
  });
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Converts bodies and query strings to their DTOs, and drops unknown properties. */
@Injectable()
export class InputValidationPipe implements PipeTransform {
  private readonly bodyPipe = createValidationPipe([]);
  private readonly queryPipe = createValidationPipe([QUERY_GROUP]);

  transform(value: unknown, metadata: ArgumentMetadata): unknown {
    if (metadata.type === 'custom') return value;
    if (metadata.type !== 'body') return this.queryPipe.transform(value, metadata);
    // class-transformer recurses without a limit.
    if (exceedsDepth(value, MAX_NESTING_DEPTH)) {
      throw new Refusal('invalid_input', `The body is nested deeper than ${MAX_NESTING_DEPTH}`);
    }
    return this.bodyPipe.transform(value ?? {}, metadata);
  }
}
