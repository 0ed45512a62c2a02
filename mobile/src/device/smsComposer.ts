import * as SMS from 'expo-sms';

/** Opens the phone's own SMS composer, if it has one. The user still presses Send. */
export async function openSmsComposer(phones: string[], text: string): Promise<void> {
  if (await SMS.isAvailableAsync()) await SMS.sendSMSAsync(phones, text);
}
