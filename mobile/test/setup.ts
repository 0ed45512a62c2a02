import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { i18n } from '../src/i18n';

configure({ asyncUtilTimeout: 15_000 });

// TanStack Query notifies components from a timer, which is outside any test's act scope.
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.requireMock('expo-secure-store').clearItems();
  await i18n.changeLanguage('en');
  jest.clearAllMocks();
});
