import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { i18n } from '../src/i18n';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.requireMock('expo-secure-store').clearItems();
  await i18n.changeLanguage('en');
  jest.clearAllMocks();
});
