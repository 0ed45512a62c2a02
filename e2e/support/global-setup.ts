import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY, WEB_BUILD_DIRECTORY } from './paths';

const INPUT_DIRECTORIES = ['core/src', 'mobile'];
const IGNORED_NAMES = /^(node_modules|dist|dist-all|test|android|ios|\..*)$|\.(test|spec)\.tsx?$/;
const HASH_FILE = path.join(WEB_BUILD_DIRECTORY, 'inputs.sha256');

function listInputFiles(directory: string): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true })
    .filter((entry) => !IGNORED_NAMES.test(entry.name))
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listInputFiles(entryPath) : entryPath;
    });
}

function hashInputs(): string {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...INPUT_DIRECTORIES.flatMap(listInputFiles)]) {
    hash.update(file).update(readFileSync(path.join(ROOT_DIRECTORY, file)));
  }
  return hash.digest('hex');
}

/** Exports the app's dev entry for the web, unless the previous export has the same inputs. */
export default function exportWebApp(): void {
  const inputHash = hashInputs();
  if (existsSync(HASH_FILE) && readFileSync(HASH_FILE, 'utf8') === inputHash) return;

  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: path.dirname(WEB_BUILD_DIRECTORY),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
    stdio: 'pipe',
  });
  writeFileSync(HASH_FILE, inputHash);
}
