import { AppState } from 'react-native';

import type { Unsubscribe } from '../utils/emitter';

export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function onAppStateChange(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', () => listener());
  return () => subscription.remove();
}

export function onAppForeground(listener: () => void): Unsubscribe {
  return onAppStateChange(() => {
    if (AppState.currentState === 'active') listener();
  });
}
