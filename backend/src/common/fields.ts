import {
  getTextError,
  isIsoDay,
  normalizeContact,
  normalizePhone,
  normalizeText,
  type FieldErrorCode,
  type LatLng,
  type TextLimits,
} from '@adey/core';
import type { Type as Class } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import {
  InvalidValue,
  parseDto,
  parseDtoList,
  registerField,
  type ValueParser,
} from './dto-parser';

export interface FieldOptions {
  /** An optional field may be absent or null. Both reach the handler as undefined. */
  optional?: boolean;
  description?: string;
  example?: unknown;
}

interface Range {
  min: number;
  max: number;
}

/** One kind of field: how it is documented, normalised and checked. */
interface FieldRule {
  schema: ApiPropertyOptions;
  parse: ValueParser;
}

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?(e-?\d+)?$/;
const TIMESTAMP_PATTERN = /^[\d-]{10}T\d{2}:\d{2}(:\d{2}(\.\d{1,9})?)?(Z|[+-]\d{2}:\d{2})$/;

function defineField({ schema, parse }: FieldRule, options: FieldOptions): PropertyDecorator {
  const { optional = false, description, example } = options;
  const documentation = { ...schema, required: !optional, description, example };
  return (prototype, name) => {
    ApiProperty(documentation as ApiPropertyOptions)(prototype, name);
    registerField(prototype.constructor, { name: String(name), optional, parse });
  };
}

function isBlankText(value: unknown): boolean {
  return typeof value === 'string' && normalizeText(value) === '';
}

export function parseUuid(text: string): string | null {
  return UUID_PATTERN.test(text) ? text.toLowerCase() : null;
}

/** Accepts an ISO 8601 timestamp with a UTC offset, on a day that exists. */
export function parseTimestamp(text: string): Date | null {
  if (!TIMESTAMP_PATTERN.test(text) || !isIsoDay(text.slice(0, 10))) return null;
  const time = new Date(text);
  return Number.isNaN(time.getTime()) ? null : time;
}

/** Trimmed text, counted in characters. If optional with no `minLength`, blank means absent. */
export function TextField(
  options: FieldOptions & TextLimits & { multiline?: boolean },
): PropertyDecorator {
  const { maxLength, minLength = options.optional ? 0 : 1 } = options;
  const parse = (value: unknown): unknown => {
    if (typeof value !== 'string') return new InvalidValue('invalid');
    const errorCode = getTextError(value, { minLength, maxLength });
    if (errorCode) return new InvalidValue(errorCode);
    if (options.optional && isBlankText(value)) return undefined;
    return normalizeText(value, options.multiline);
  };
  return defineField({ schema: { type: 'string', minLength, maxLength }, parse }, options);
}

/** A string that `parseText` converts. A null result is refused with `errorCode`. */
export function ParsedField(
  parseText: (text: string) => unknown,
  errorCode: FieldErrorCode,
  options: FieldOptions & { format?: string } = {},
): PropertyDecorator {
  const parse = (value: unknown): unknown =>
    (typeof value === 'string' ? parseText(value) : null) ?? new InvalidValue(errorCode);
  return defineField({ schema: { type: 'string', format: options.format }, parse }, options);
}

export function PhoneField(options: FieldOptions = {}): PropertyDecorator {
  return ParsedField(normalizePhone, 'invalid_phone', { example: '+251911234567', ...options });
}

export function ContactField(options: FieldOptions = {}): PropertyDecorator {
  return ParsedField(normalizeContact, 'invalid_contact', {
    description: 'An Ethiopian mobile number or an e-mail address.',
    example: '+251911234567',
    ...options,
  });
}

export function UuidField(options: FieldOptions = {}): PropertyDecorator {
  return ParsedField(parseUuid, 'invalid', { format: 'uuid', ...options });
}

/** The handler receives a `Date`. */
export function TimestampField(options: FieldOptions = {}): PropertyDecorator {
  return ParsedField(parseTimestamp, 'invalid_date', { format: 'date-time', ...options });
}

export function DayField(options: FieldOptions = {}): PropertyDecorator {
  const parseDay = (text: string): string | null => (isIsoDay(text) ? text : null);
  return ParsedField(parseDay, 'invalid_date', { format: 'date', ...options });
}

function defineNumericField(
  type: 'integer' | 'number',
  options: FieldOptions & Range,
): PropertyDecorator {
  const { min, max } = options;
  const parse = (input: unknown, isFromQuery: boolean): unknown => {
    const isNumericText = isFromQuery && typeof input === 'string' && DECIMAL_PATTERN.test(input);
    const value = isNumericText ? Number(input) : input;
    if (typeof value !== 'number') return new InvalidValue('invalid');
    if (type === 'integer' && !Number.isInteger(value)) return new InvalidValue('invalid');
    return value >= min && value <= max ? value : new InvalidValue('out_of_range');
  };
  return defineField({ schema: { type, minimum: min, maximum: max }, parse }, options);
}

export function IntField(options: FieldOptions & Range): PropertyDecorator {
  return defineNumericField('integer', options);
}

export function NumberField(options: FieldOptions & Range): PropertyDecorator {
  return defineNumericField('number', options);
}

export function LatField(options: FieldOptions = {}): PropertyDecorator {
  return NumberField({ min: -90, max: 90, example: 9.0108, ...options });
}

export function LngField(options: FieldOptions = {}): PropertyDecorator {
  return NumberField({ min: -180, max: 180, example: 38.7613, ...options });
}

export function EnumField(
  values: readonly string[],
  options: FieldOptions = {},
): PropertyDecorator {
  const parse = (value: unknown): unknown =>
    typeof value === 'string' && values.includes(value) ? value : new InvalidValue('invalid');
  return defineField({ schema: { type: 'string', enum: [...values] }, parse }, options);
}

export function BooleanField(options: FieldOptions = {}): PropertyDecorator {
  const parse = (value: unknown, isFromQuery: boolean): unknown => {
    if (isFromQuery && (value === 'true' || value === 'false')) return value === 'true';
    return typeof value === 'boolean' ? value : new InvalidValue('invalid');
  };
  return defineField({ schema: { type: 'boolean' }, parse }, options);
}

export function ObjectField(dto: Class, options: FieldOptions = {}): PropertyDecorator {
  const parse: ValueParser = (value, isFromQuery) => parseDto(dto, value, isFromQuery);
  return defineField({ schema: { type: dto }, parse }, options);
}

export function ArrayField(
  itemDto: Class,
  options: FieldOptions & { minItems?: number; maxItems: number },
): PropertyDecorator {
  const { minItems = 0, maxItems } = options;
  const parse: ValueParser = (value, isFromQuery) => {
    if (!Array.isArray(value)) return new InvalidValue('invalid');
    if (value.length < minItems) return new InvalidValue('too_short');
    if (value.length > maxItems) return new InvalidValue('too_long');
    return parseDtoList(itemDto, value, isFromQuery);
  };
  return defineField({ schema: { type: [itemDto], minItems, maxItems }, parse }, options);
}

export class LatLngDto implements LatLng {
  @LatField()
  lat!: number;

  @LngField()
  lng!: number;
}
