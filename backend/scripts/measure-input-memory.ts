import { MAX_PHOTO_BYTES } from '@adey/core';
import { resolve } from 'node:path';
import sharp from 'sharp';
import { createDatabase, dropDatabase, getScratchDatabaseUrl } from '../dev/database';
import { exitWithError } from '../src/common/process-exit';
import { readPeakRssMb } from './fleet-benchmark/process-usage';
import { seedAccounts } from './support/seed-accounts';
import { startServerProcess, type ServerProcess } from './support/server-process';

const ROUND_COUNT = 40;
const REPORT_INTERVAL = 10;
const JSON_BODIES = [
  JSON.stringify({ name: 'x'.repeat(20_000_000) }),
  `{"name":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
];

function createPng(side: number): Promise<Buffer> {
  return sharp({ create: { width: side, height: side, channels: 3, background: 'gold' } })
    .png()
    .toBuffer();
}

/** Over the byte limit, not an image, over the pixel limit, and just within it. */
async function createUploads(): Promise<FormData[]> {
  const contents = [
    Buffer.alloc(2 * MAX_PHOTO_BYTES),
    Buffer.alloc(MAX_PHOTO_BYTES),
    await createPng(10_000),
    await createPng(8000),
  ];
  return contents.map((content) => {
    const form = new FormData();
    form.append('photo', new Blob([content]), 'photo.png');
    return form;
  });
}

async function sendRound(
  server: ServerProcess,
  token: string,
  uploads: FormData[],
): Promise<number[]> {
  const authorization = `Bearer ${token}`;
  const jsonHeaders = { authorization, 'content-type': 'application/json' };
  const responses = await Promise.all([
    ...uploads.map((body) =>
      fetch(`${server.url}/account/photo`, { method: 'PUT', headers: { authorization }, body }),
    ),
    ...JSON_BODIES.map((body) =>
      fetch(`${server.url}/account`, { method: 'PATCH', headers: jsonHeaders, body }),
    ),
  ]);
  return responses.map((response) => response.status);
}

/** Prints the production server's peak memory while it receives the largest inputs repeatedly. */
async function main(): Promise<void> {
  const databaseUrl = getScratchDatabaseUrl('memory');
  await createDatabase(databaseUrl);
  try {
    const server = await startServerProcess({
      nodeArguments: [resolve(__dirname, '../dist/main.js')],
      databaseUrl,
    });
    const [token = ''] = await seedAccounts(databaseUrl, 'passenger', 1);
    const uploads = await createUploads();
    console.log(`idle: peak RSS ${Math.round(readPeakRssMb(server.pid))} MB`);
    for (let round = 1; round <= ROUND_COUNT; round += 1) {
      const statuses = await sendRound(server, token, uploads);
      if (round % REPORT_INTERVAL !== 0) continue;
      console.log(
        `round ${round}: peak RSS ${Math.round(readPeakRssMb(server.pid))} MB, statuses ${statuses.join(' ')}`,
      );
    }
    await server.stop();
  } finally {
    await dropDatabase(databaseUrl);
  }
}

main().catch(exitWithError);
