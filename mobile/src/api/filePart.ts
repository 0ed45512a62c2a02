import type { UploadFile } from './uploadFile';

/** React Native's FormData streams a file from a descriptor, which the DOM types do not declare. */
export async function createFilePart({ uri, name, mimeType }: UploadFile): Promise<Blob> {
  return { uri, name, type: mimeType } as unknown as Blob;
}
