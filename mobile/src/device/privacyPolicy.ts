import * as Linking from 'expo-linking';
import { getLanguage } from '../i18n';
import { getServices } from '../services';

export async function openPrivacyPolicy(): Promise<void> {
  await Linking.openURL(`${getServices().apiUrl}/privacy?lang=${getLanguage()}`);
}
