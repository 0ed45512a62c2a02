import { DEFAULT_EMERGENCY_NUMBERS } from '@adey/core';
import {
  cleanEnv,
  EnvError,
  EnvMissingError,
  makeValidator,
  str,
  type BaseValidator,
  type CleanedEnv,
} from 'envalid';
import { resolve } from 'node:path';
import type { Settings } from './settings';
import { StartupError } from './startup-error';

export type Environment = Record<string, string | undefined>;

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

function createTextValidator(
  isValid: (text: string) => boolean,
  requirement: string,
): BaseValidator<string> {
  return makeValidator((text) => {
    if (!isValid(text)) throw new EnvError(requirement);
    return text;
  });
}

export function createUrlValidator(...schemes: string[]): BaseValidator<string> {
  return createTextValidator(
    (text) => URL.canParse(text) && schemes.some((scheme) => text.startsWith(`${scheme}://`)),
    `must be a URL with the scheme ${schemes.join(' or ')}`,
  );
}

function createIntegerValidator(min: number, max: number): BaseValidator<number> {
  return makeValidator((text) => {
    const value = Number(text);
    if (Number.isInteger(value) && value >= min && value <= max) return value;
    throw new EnvError(`must be an integer from ${min} to ${max}`);
  });
}

/** The variables that every entry reads. docs/deployment.md describes each one. */
export const SETTINGS_VARIABLES = {
  DATABASE_URL: createUrlValidator('postgres', 'postgresql')(),
  PUBLIC_URL: createUrlValidator('https', 'http')(),
  JWT_SECRET: createTextValidator(
    (text) => text.length >= MIN_SECRET_LENGTH,
    `must have at least ${MIN_SECRET_LENGTH} characters`,
  )(),
  PHOTO_DIRECTORY: str(),
  REDIS_URL: createUrlValidator('redis', 'rediss')({ default: undefined }),
  HOST: str({ default: '127.0.0.1' }),
  PORT: createIntegerValidator(0, MAX_PORT)({ default: 3000 }),
  WEB_APP_DIRECTORY: str({ default: resolve(__dirname, '../../../mobile/dist') }),
  TRUST_PROXY: createIntegerValidator(0, 10)({ default: 0 }),
  AUTH_REQUESTS_PER_IP_PER_MINUTE: createIntegerValidator(1, 1_000_000)({ default: 2000 }),
  MAP_TILE_URL: str({ default: undefined }),
  EXPO_PUBLIC_SENTRY_DSN: createUrlValidator('https', 'http')({ default: undefined }),
  POLICE_PHONE: str({ default: DEFAULT_EMERGENCY_NUMBERS.police }),
  AMBULANCE_PHONE: str({ default: DEFAULT_EMERGENCY_NUMBERS.ambulance }),
  DESK_PHONE: str({ default: undefined }),
  LOG_LEVEL: str({ choices: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' }),
};

/** Throws one error that names every missing or invalid variable. An empty value counts as unset. */
export function parseEnvironment<Variables>(
  environment: Environment,
  variables: Variables,
): CleanedEnv<Variables> {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  return cleanEnv(Object.fromEntries(nonEmptyEntries), variables, {
    reporter: ({ errors }) => {
      const lines = Object.entries(errors).map(
        ([name, error]) =>
          `  ${name}: ${error instanceof EnvMissingError ? 'missing' : (error as Error).message}`,
      );
      if (lines.length === 0) return;
      throw new StartupError(['Invalid settings (see docs/deployment.md):', ...lines].join('\n'));
    },
  });
}

export function createSettings(values: CleanedEnv<typeof SETTINGS_VARIABLES>): Settings {
  return {
    databaseUrl: values.DATABASE_URL,
    redisUrl: values.REDIS_URL ?? null,
    host: values.HOST,
    port: values.PORT,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    jwtSecret: values.JWT_SECRET,
    photoDirectory: resolve(values.PHOTO_DIRECTORY),
    webAppDirectory: resolve(values.WEB_APP_DIRECTORY),
    trustedProxyCount: values.TRUST_PROXY,
    authRequestsPerIpPerMinute: values.AUTH_REQUESTS_PER_IP_PER_MINUTE,
    mapTileUrl: values.MAP_TILE_URL ?? null,
    crashReportOrigins: values.EXPO_PUBLIC_SENTRY_DSN
      ? [new URL(values.EXPO_PUBLIC_SENTRY_DSN).origin]
      : [],
    emergencyNumbers: {
      police: values.POLICE_PHONE,
      ambulance: values.AMBULANCE_PHONE,
      desk: values.DESK_PHONE ?? null,
    },
    logLevel: values.LOG_LEVEL,
  };
}
