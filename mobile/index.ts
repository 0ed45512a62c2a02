import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { createServerSocket } from './src/api/socket';
import { startCrashReports } from './src/crashReports';
import { deviceLocationSource } from './src/location/deviceLocation';
import { getApiUrl, getTileSettings } from './src/settings';

const { App } = createApp({
  reportError: startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN),
  apiUrl: getApiUrl(),
  ...getTileSettings(),
  createSocket: createServerSocket,
  locationSource: deviceLocationSource,
});

registerRootComponent(App);
