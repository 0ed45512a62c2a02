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
  if (Platform.OS === 'android') await Linking.openURL(`geo:${target}?q=${target}`);
  else if (Platform.OS === 'ios') await Linking.openURL(`maps://?daddr=${target}&dirflg=d`);
  // expo-linking would replace the page, which stops the tracking.
  else window.open(`https://www.openstreetmap.org/directions?to=${target}`, '_blank', 'noopener');
}

export function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}
