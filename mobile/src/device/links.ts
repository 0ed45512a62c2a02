import type { LatLng } from '@adey/core';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

export const CAN_OPEN_APP_SETTINGS = Platform.OS !== 'web';

export async function callPhone(phone: string): Promise<void> {
  await Linking.openURL(`tel:${phone}`);
}

/** Opens `target` in the phone's maps app. */
export async function openNavigation({ lat, lng }: LatLng): Promise<void> {
  const target = `${lat},${lng}`;
  await Linking.openURL(
    Platform.select({
      android: `geo:${target}?q=${target}`,
      ios: `maps://?daddr=${target}&dirflg=d`,
      default: `https://www.openstreetmap.org/directions?to=${target}`,
    }),
  );
}

export function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}
