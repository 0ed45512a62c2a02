import type { FieldErrorCode } from '@adey/core';

/** Takes the place of a value that failed to parse. */
export class InvalidValue {
  /** `reason` is a code, or the invalid properties or items of the value. */
  constructor(private readonly reason: FieldErrorCode | [key: string, InvalidValue][]) {}

  /** Lists each invalid field by its dotted path. */
  listErrors(path: string[] = []): [path: string, FieldErrorCode][] {
    if (typeof this.reason === 'string') return [[path.join('.'), this.reason]];
    return this.reason.flatMap(([key, child]) => child.listErrors([...path, key]));
  }
}

/** Returns the value for the handler, or an `InvalidValue`. `value` is never null or undefined. */
export type ValueParser = (value: unknown, isFromQuery: boolean) => unknown;

interface Field {
  name: string;
  optional: boolean;
  parse: ValueParser;
}

const fieldsByDto = new WeakMap<object, Field[]>();

/** Includes the fields that the class inherits. */
function listFields(dto: object | null): Field[] {
  return dto ? (fieldsByDto.get(dto) ?? listFields(Object.getPrototypeOf(dto))) : [];
}

/** Replaces an inherited field of the same name. */
export function registerField(dto: object, field: Field): void {
  fieldsByDto.set(dto, [...listFields(dto).filter(({ name }) => name !== field.name), field]);
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the declared fields of `input`. An absent or null optional field is left out. */
export function parseDto(dto: object, input: unknown, isFromQuery: boolean): object {
  if (!isObject(input)) return new InvalidValue('invalid');
  const values: Record<string, unknown> = {};
  const errors: [string, InvalidValue][] = [];
  for (const { name, optional, parse } of listFields(dto)) {
    const rawValue = input[name];
    const value = rawValue == null ? undefined : parse(rawValue, isFromQuery);
    if (value instanceof InvalidValue) errors.push([name, value]);
    else if (value !== undefined) values[name] = value;
    else if (!optional) errors.push([name, new InvalidValue('required')]);
  }
  return errors.length > 0 ? new InvalidValue(errors) : values;
}

export function parseDtoList(dto: object, inputs: unknown[], isFromQuery: boolean): object {
  if (!inputs.every(isObject)) return new InvalidValue('invalid');
  const items = inputs.map((input) => parseDto(dto, input, isFromQuery));
  const errors = items.flatMap((item, index): [string, InvalidValue][] =>
    item instanceof InvalidValue ? [[String(index), item]] : [],
  );
  return errors.length > 0 ? new InvalidValue(errors) : items;
}
