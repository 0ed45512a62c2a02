import { Injectable, type ArgumentMetadata, type PipeTransform } from '@nestjs/common';
import { InvalidValue, parseDto } from './dto-parser';
import { Refusal } from './refusal';

const MAX_NESTING_DEPTH = 8;
const MAX_REPORTED_FIELDS = 20;

function createInputRefusal(input: InvalidValue): Refusal {
  const entries = input.listErrors().slice(0, MAX_REPORTED_FIELDS);
  const summary = entries.map(([path, code]) => `${path} (${code})`).join(', ');
  return new Refusal('invalid_input', `Invalid fields: ${summary}`, Object.fromEntries(entries));
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Converts bodies and query strings to their DTOs, and drops unknown properties. */
@Injectable()
export class InputValidationPipe implements PipeTransform {
  transform(value: unknown, { type, metatype: dto }: ArgumentMetadata): unknown {
    if (!dto || (type !== 'body' && type !== 'query')) return value;
    if (Array.isArray(value)) throw new Refusal('invalid_input', 'The body must be an object');
    if (exceedsDepth(value, MAX_NESTING_DEPTH)) {
      throw new Refusal('invalid_input', `The body is nested deeper than ${MAX_NESTING_DEPTH}`);
    }
    const input = parseDto(dto, value ?? {}, type === 'query');
    if (input instanceof InvalidValue) throw createInputRefusal(input);
    return input;
  }
}
