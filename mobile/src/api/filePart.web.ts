import type { UploadFile } from './uploadFile';

export async function createFilePart({ uri, name, mimeType }: UploadFile): Promise<Blob> {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type: mimeType });
}
