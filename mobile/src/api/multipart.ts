import { createFilePart } from './filePart';
import type { UploadFile } from './uploadFile';

export type { UploadFile };

export async function createFormData(
  fields: Record<string, string | UploadFile | undefined>,
): Promise<FormData> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    formData.append(name, typeof value === 'string' ? value : await createFilePart(value));
  }
  return formData;
}
