import { readdirSync } from 'node:fs';
import { get } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { ROOT_DIRECTORY } from '../support/paths';

const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/dist');

/** A `.br` file is another encoding of its neighbour, so it is not a download of its own. */
function listWebFiles(): string[] {
  return readdirSync(WEB_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.endsWith('.br'))
    .map((entry) => path.relative(WEB_DIRECTORY, path.join(entry.parentPath, entry.name)));
}

/** Uses `node:http`, since `fetch` would decode the body. */
function measureBodyBytes(url: string, acceptEncoding: string): Promise<number> {
  return new Promise((resolve, reject) => {
    get(url, { headers: { 'Accept-Encoding': acceptEncoding } }, (response) => {
      if (response.statusCode !== 200) reject(new Error(`${url} returned ${response.statusCode}.`));
      buffer(response).then((body) => resolve(body.length), reject);
    }).on('error', reject);
  });
}

/** Downloads every file of the web build, and returns the bytes that the server sent for them. */
export async function measureWebDownload(
  serverUrl: string,
  acceptEncoding: string,
): Promise<number> {
  const byteCounts = await Promise.all(
    listWebFiles().map((file) => measureBodyBytes(`${serverUrl}/app/${file}`, acceptEncoding)),
  );
  return byteCounts.reduce((total, byteCount) => total + byteCount);
}
