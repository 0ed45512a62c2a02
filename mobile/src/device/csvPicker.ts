import { getDocumentAsync } from 'expo-document-picker';
import type { UploadFile } from '../api/uploadFile';

/** Android labels a .csv file with either of the first two types. */
const CSV_MIME_TYPES = ['text/csv', 'text/comma-separated-values', 'text/plain'];

export interface PickedFile extends UploadFile {
  /** In bytes, when the system reports it. */
  size?: number;
}

/** Resolves to null when the user cancels. */
export async function pickCsvFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  return { uri: asset.uri, name: asset.name, size: asset.size, mimeType: 'text/csv' };
}
