import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { Client } from 'pg';
import { dropDatabase, getScratchDatabaseUrl } from '../../backend/dev/database';
import { ROOT_DIRECTORY } from './paths';

const NODE_ARGUMENTS = ['-C', 'adey-source', '-r', '@swc-node/register', '--env-file=dev/dev.env'];
const READY_LINE = /^Adey API: (\S+)/;

export interface ApiProcess {
  url: string;
  database: Client;
  stop(): Promise<void>;
}

function waitForUrl(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The dev API exited with code ${code}`)));
    createInterface(child.stdout!).on('line', (line) => {
      const url = READY_LINE.exec(line)?.[1];
      if (url) resolve(url);
      else console.log(line);
    });
  });
}

/** Starts the dev API without demo data, on a free port and a scratch database. */
export async function startApiProcess(): Promise<ApiProcess> {
  const databaseUrl = getScratchDatabaseUrl('e2e');
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'adey-e2e-'));
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, 'dev/main.ts'], {
    cwd: path.join(ROOT_DIRECTORY, 'backend'),
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      DEMO: '0',
      LOG_LEVEL: 'error',
      PHOTO_DIRECTORY: photoDirectory,
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const database = new Client(databaseUrl);

  const stop = async (): Promise<void> => {
    await database.end();
    child.kill('SIGKILL');
    await exited;
    await dropDatabase(databaseUrl);
    await rm(photoDirectory, { recursive: true });
  };

  try {
    const url = await waitForUrl(child);
    await database.connect();
    return { url, database, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
