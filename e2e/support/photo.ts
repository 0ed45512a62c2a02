import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A drawn portrait, in the form that Playwright takes for uploads and file choosers. */
export function createPhotoFile(): { name: string; mimeType: string; buffer: Buffer<ArrayBuffer> } {
  const name = 'portrait.png';
  return { name, mimeType: 'image/png', buffer: readFileSync(path.join(__dirname, name)) };
}
