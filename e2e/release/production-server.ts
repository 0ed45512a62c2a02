import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createDatabase, dropDatabase, getScratchDatabaseUrl } from '../../backend/dev/database';
import { findFreePort, waitForPort } from '../../backend/dev/ports';
import { waitUntil } from '../../backend/dev/wait-until';
import { SmtpReceiver } from '../../backend/test/support/smtp-receiver';
import { ROOT_DIRECTORY } from '../support/paths';

/** Runs the built server on an empty scratch database, with a real SMTP server for its mail. */
export async function startProductionServer(photoDirectory: string) {
  const databaseUrl = getScratchDatabaseUrl('release');
  await createDatabase(databaseUrl);
  const smtp = new SmtpReceiver();
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;

  // `npm start` runs the same file, but would also read a developer's .env file.
  const child = spawn(process.execPath, ['backend/dist/main.js'], {
    cwd: ROOT_DIRECTORY,
    env: {
      DATABASE_URL: databaseUrl,
      EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
      JWT_SECRET: randomBytes(32).toString('hex'),
      LOG_LEVEL: 'error',
      MAIL_FROM: 'codes@adey.test',
      PHOTO_DIRECTORY: photoDirectory,
      PORT: String(port),
      PUBLIC_URL: url,
      SMTP_URL: await smtp.start(),
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');

  async function stop() {
    child.kill();
    await exited;
    await smtp.stop();
    await dropDatabase(databaseUrl);
  }

  function readCode(contact: string) {
    const findCode = () =>
      smtp.mails.findLast(({ to }) => to.includes(contact))?.text.match(/\d{6}/)?.[0];
    return waitUntil(findCode, `a code by mail to ${contact}`);
  }

  try {
    await waitForPort(port);
    return { url, databaseUrl, readCode, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
