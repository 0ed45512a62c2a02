import { Platform } from 'react-native';
import type { EntryServices } from '../App';
import type { AppServices } from '../src/services';
import { DemoSignIn } from './DemoSignIn';
import { NotifyBanner } from './NotifyBanner';
import { SimulatedDriveBanner } from './SimulatedDriveBanner';
import { createSimulatedLocationSource } from './simulatedLocation';

export function addDevServices(services: AppServices): EntryServices {
  const { locationSource } = services;

  return {
    ...services,
    locationSource:
      Platform.OS === 'web' ? createSimulatedLocationSource(locationSource) : locationSource,
    authAccessory: <DemoSignIn />,
    banners: (
      <>
        <SimulatedDriveBanner />
        <NotifyBanner />
      </>
    ),
  };
}
