import { expect, test } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../support/paths';

const BUNDLE_DIRECTORY = 'mobile/dist-all/_expo/static/js';
const BUILD_DIRECTORIES = {
  server: 'backend/dist',
  web: 'mobile/dist',
  android: `${BUNDLE_DIRECTORY}/android`,
  ios: `${BUNDLE_DIRECTORY}/ios`,
};
const DEV_DIRECTORIES = ['backend/dev', 'backend/test', 'mobile/dev', 'mobile/test'];

/** Strings and exported names, both of which survive minification and compilation to bytecode. */
const DEV_MARKERS = [
  'advanceSeconds',
  '/dev/demo-login',
  '/dev/inbox',
  '/dev/tiles',
  'adey.test',
  'createSimulatedLocationSource',
  'FakeSocket',
  'MovableClock',
  'NotifyBanner',
  'SimulatedCar',
];
const PRODUCTION_MARKER = 'request-code';

const MAX_ANDROID_BYTES = 7_000_000;

function readFiles(directory: string, namePattern = /\.(js|hbc|css|html)$/) {
  const entries = readdirSync(path.join(ROOT_DIRECTORY, directory), {
    recursive: true,
    withFileTypes: true,
  });
  return Buffer.concat(
    entries
      .filter((entry) => entry.isFile() && namePattern.test(entry.name))
      .map((entry) => readFileSync(path.join(entry.parentPath, entry.name))),
  );
}

test('every dev marker occurs in the dev and test sources', () => {
  const sources = Buffer.concat(
    DEV_DIRECTORIES.map((directory) => readFiles(directory, /\.tsx?$/)),
  );
  expect(DEV_MARKERS.filter((marker) => !sources.includes(marker))).toEqual([]);
});

for (const [name, directory] of Object.entries(BUILD_DIRECTORIES)) {
  test(`the ${name} build has no dev route, stand-in or test login`, () => {
    const code = readFiles(directory);
    const foundMarkers = [PRODUCTION_MARKER, ...DEV_MARKERS].filter((marker) =>
      code.includes(marker),
    );
    expect(foundMarkers).toEqual([PRODUCTION_MARKER]);
  });
}

test('the Android bundle is within its size limit', () => {
  const byteCount = readFiles(BUILD_DIRECTORIES.android).length;
  console.log(`Android bundle: ${byteCount} bytes`);
  expect(byteCount).toBeLessThan(MAX_ANDROID_BYTES);
});
