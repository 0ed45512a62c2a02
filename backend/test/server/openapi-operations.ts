import type { OpenAPIObject } from '@nestjs/swagger';
import { randomUUID } from 'node:crypto';
import type { AccessRule } from '../../src/auth/access';
import { TEST_START_TIME } from '../support';

export interface Schema {
  $ref?: string;
  allOf?: Schema[];
  type?: string;
  format?: string;
  enum?: string[];
  example?: unknown;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  required?: string[];
  properties?: Record<string, Schema>;
  items?: Schema;
}

export interface Operation {
  method: string;
  path: string;
  access: AccessRule;
  query: Schema;
  json?: Schema;
  multipart?: Schema;
}

/** A valid input with one field replaced. */
export interface Mutation {
  description: string;
  input: unknown;
  mustBeRefused: boolean;
}

const VALUES_BY_TYPE = {
  string: 'text',
  number: 1.5,
  boolean: true,
  array: [['a']],
  object: { constructor: 1 },
};
const UNSTORABLE_TEXTS = ['a\0b', 'x'.repeat(5000)];
const INVALID_VALUES_BY_FORMAT: Record<string, string[]> = {
  date: ['2027-02-30', '0000-01-01'],
  'date-time': ['2027-02-30T10:00:00Z', '+275760-09-13T00:00:00.000Z', '2027-03-01T10:00:00'],
  uuid: ['not-a-uuid'],
};
const EXTREME_VALUES_BY_FORMAT: Record<string, string[]> = {
  date: ['1900-01-01', '2999-12-31'],
  'date-time': ['1900-01-01T00:00:00Z', '2999-12-31T23:59:59.999+03:00'],
};
const UNUSUAL_TEXTS = ['', `%_\\'"&|!:*(`, '<b>ሐና</b> 🚕', '=1+1'];

function resolveSchema(document: OpenAPIObject, schema: Schema): Schema {
  const reference = schema.$ref ?? schema.allOf?.[0]?.$ref;
  if (reference) {
    return resolveSchema(
      document,
      document.components!.schemas![reference.split('/').at(-1)!] as Schema,
    );
  }
  const properties = Object.entries(schema.properties ?? {}).map(([name, property]) => [
    name,
    resolveSchema(document, property),
  ]);
  return {
    ...schema,
    properties: Object.fromEntries(properties),
    items: schema.items && resolveSchema(document, schema.items),
  };
}

export function listOperations(document: OpenAPIObject): Operation[] {
  return Object.entries(document.paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, { parameters, requestBody, 'x-access': access }]) => {
      const queryParameters = parameters.filter((parameter) => parameter.in === 'query');
      const query = resolveSchema(document, {
        type: 'object',
        required: queryParameters.filter(({ required }) => required).map(({ name }) => name),
        properties: Object.fromEntries(queryParameters.map(({ name, schema }) => [name, schema])),
      });
      const [json, multipart] = ['application/json', 'multipart/form-data']
        .map((mediaType) => requestBody?.content[mediaType]?.schema)
        .map((schema) => schema && resolveSchema(document, schema));
      return { method: method.toUpperCase(), path, access, query, json, multipart };
    }),
  );
}

/** A valid value that has the required fields only. */
export function buildExample(schema: Schema): unknown {
  if (schema.example !== undefined) return schema.example;
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return randomUUID();
  if (schema.format === 'date') return TEST_START_TIME.toISOString().slice(0, 10);
  if (schema.format === 'date-time') return TEST_START_TIME.toISOString();
  if (schema.type === 'array') return [buildExample(schema.items!)];
  if (schema.type === 'object') {
    const entries = (schema.required ?? []).map((name) => [
      name,
      buildExample(schema.properties![name]!),
    ]);
    return Object.fromEntries(entries);
  }
  return schema.minimum ?? VALUES_BY_TYPE[schema.type as keyof typeof VALUES_BY_TYPE];
}

function listInvalidValues(schema: Schema, isJson: boolean): unknown[] {
  const wrongTypeValues = Object.entries(VALUES_BY_TYPE)
    .filter(([type]) => type !== schema.type)
    .map(([, value]) => value);
  return [
    ...(isJson ? [...wrongTypeValues, 'a\ud83d'] : []),
    ...UNSTORABLE_TEXTS,
    ...(INVALID_VALUES_BY_FORMAT[schema.format ?? ''] ?? []),
    ...(schema.maximum === undefined ? [] : [schema.minimum! - 1, 1e308]),
  ];
}

function listExtremeValues(schema: Schema): unknown[] {
  return [
    null,
    ...(EXTREME_VALUES_BY_FORMAT[schema.format ?? ''] ?? []),
    ...(schema.enum ?? []),
    ...(schema.maxLength ? [...UNUSUAL_TEXTS, 'ሰ'.repeat(schema.maxLength)] : []),
    ...(schema.maximum === undefined ? [] : [schema.minimum, schema.maximum, 1e-300]),
  ];
}

/** Outside JSON every value is text, so only JSON has wrong types. */
export function listMutations(schema: Schema, isJson: boolean): Mutation[] {
  if (schema.type === 'array') {
    return listFieldMutations(schema.items!, isJson).map((mutation) => ({
      ...mutation,
      input: [mutation.input],
    }));
  }
  return Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
    listFieldMutations(property, isJson).map(({ description, input, mustBeRefused }) => ({
      description: `${name} ${description}`,
      input: { ...(buildExample(schema) as object), [name]: input },
      mustBeRefused,
    })),
  );
}

function listFieldMutations(schema: Schema, isJson: boolean): Mutation[] {
  const toMutation = (mustBeRefused: boolean) => (input: unknown) => ({
    description: `= ${JSON.stringify(input).slice(0, 40)}`,
    input,
    mustBeRefused,
  });
  return [
    ...listInvalidValues(schema, isJson).map(toMutation(true)),
    ...listExtremeValues(schema).map(toMutation(false)),
    ...listMutations(schema, isJson),
  ];
}
