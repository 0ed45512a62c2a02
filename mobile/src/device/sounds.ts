import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

import alarmSound from '../../assets/sounds/alarm.mp3';
import chimeSound from '../../assets/sounds/chime.mp3';
import offerSound from '../../assets/sounds/offer.mp3';
import { playAudio } from './audioPlayer';
import { VIBRATION_PATTERN_MS } from './notificationTypes';

let stopChime: (() => void) | undefined;

/** Loops until the returned function is called. */
export function startAlarm(): () => void {
  return playAudio(alarmSound, { loop: true });
}

/** Rings and vibrates until the returned function is called. */
export function startOfferRing(): () => void {
  const stopSound = playAudio(offerSound, { loop: true });
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  return () => {
    stopSound();
    Vibration.cancel();
  };
}

export function playChime(): void {
  stopChime?.();
  stopChime = playAudio(chimeSound, { loop: false });
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  Vibration.vibrate(VIBRATION_PATTERN_MS);
}
