import * as Linking from 'expo-linking';

export async function openSmsComposer(phones: string[], text: string): Promise<void> {
  await Linking.openURL(`sms:${phones.join(',')}?body=${encodeURIComponent(text)}`);
}
