import { registerRootComponent } from 'expo';
import { createApp } from '../App';
import { createServerSocket } from '../src/api/socket';
import { deviceLocationSource } from '../src/location/deviceLocation';
import { getApiUrl, getTileSettings } from '../src/settings';
import { addDevServices } from './devServices';

const apiUrl = getApiUrl();

const { App } = createApp(
  addDevServices({
    apiUrl,
    ...getTileSettings(`${apiUrl}/dev/tiles/{z}/{x}/{y}.png`),
    createSocket: createServerSocket,
    locationSource: deviceLocationSource,
  }),
);

registerRootComponent(App);
