import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet. Resolves to a function that deletes the app's own copy of the file. */
export async function saveCsvFile(fileName: string, text: string): Promise<() => void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  return () => {
    if (file.exists) file.delete();
  };
}
