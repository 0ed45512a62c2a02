import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { createServerSocket } from './src/api/socket';
import { deviceLocationSource } from './src/location/deviceLocation';
import { getApiUrl, getTileSettings } from './src/settings';

const { App } = createApp({
  apiUrl: getApiUrl(),
  ...getTileSettings(),
  createSocket: createServerSocket,
  locationSource: deviceLocationSource,
});

registerRootComponent(App);
