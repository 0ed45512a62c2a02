import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Tells a rendered app that the user has come back to it. */
export async function returnToForeground() {
  AppState.currentState = 'active';
  const subscriptions = [...jest.mocked(AppState.addEventListener).mock.calls];
  await act(async () => subscriptions.forEach(([, listener]) => listener('active')));
}
