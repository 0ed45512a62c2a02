import { resolve } from 'node:path';
import {
  createSettings,
  parseEnvironment,
  SETTINGS_VARIABLES,
  type Environment,
} from '../src/common/environment';
import type { Settings } from '../src/common/settings';

const DEV_DEFAULTS: Environment = {
  // Replaced once the server listens and its port is known.
  PUBLIC_URL: 'http://127.0.0.1',
  JWT_SECRET: 'a-public-secret-for-development-only',
  PHOTO_DIRECTORY: resolve(__dirname, 'photos'),
  MAP_TILE_URL: '/dev/tiles/{z}/{x}/{y}.png',
  // Not a number that can be dialled, so that a test tap rings nobody.
  DESK_PHONE: '+251000000000',
  AUTH_REQUESTS_PER_IP_PER_MINUTE: '100000',
};

export function createDevSettings(environment: Environment): Settings {
  return createSettings(parseEnvironment({ ...DEV_DEFAULTS, ...environment }, SETTINGS_VARIABLES));
}
