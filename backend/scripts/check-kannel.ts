import type { Language } from '@adey/core';
import assert from 'node:assert/strict';
import request from 'supertest';
import { createDatabase, dropDatabase, getScratchDatabaseUrl } from '../dev/database';
import { Inbox } from '../dev/inbox';
import { createDevSettings } from '../dev/settings';
import { waitUntil } from '../dev/wait-until';
import { getCodeMessage } from '../src/auth/sign-in-code.messages';
import { systemClock } from '../src/common/clock';
import { exitWithError } from '../src/common/process-exit';
import { createGatewaySmsSender } from '../src/messaging/gateway-sms-sender';
import { createServer } from '../src/server';
import { startKannel, type Kannel } from './kannel-process';

async function checkSignIn(
  apiUrl: string,
  kannel: Kannel,
  contact: string,
  language: Language,
): Promise<void> {
  await request(apiUrl).post('/auth/request-code').send({ contact, language }).expect(200);
  const { text } = await waitUntil(() => kannel.deliveredMessages.find(({ to }) => to === contact));
  const code = /\d{6}/.exec(text)?.[0] ?? '';
  assert.equal(text, getCodeMessage(language, code).text, 'The text must arrive whole, in one SMS');
  await request(apiUrl).post('/auth/verify').send({ contact, code }).expect(200);
  console.log(`Signed in with an SMS through Kannel: ${text}`);
}

async function checkWrongPassword(kannel: Kannel): Promise<void> {
  const sender = createGatewaySmsSender(kannel.gatewayUrl.replace('password=', 'password=wrong'));
  await assert.rejects(sender.sendSms({ to: '+251911000003', text: 'Adey' }), /status 403/);
  console.log('A wrong gateway password is reported as a failed delivery.');
}

async function main(): Promise<void> {
  const kannel = await startKannel();
  const databaseUrl = getScratchDatabaseUrl('kannel');
  await createDatabase(databaseUrl);
  try {
    const settings = createDevSettings({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'error' });
    const sms = createGatewaySmsSender(kannel.gatewayUrl);
    const app = await createServer(settings, { clock: systemClock, mail: new Inbox(), sms });
    await app.listen(0, settings.host);
    await checkSignIn(await app.getUrl(), kannel, '+251911000001', 'am');
    await checkSignIn(await app.getUrl(), kannel, '+251711000002', 'en');
    await checkWrongPassword(kannel);
    await app.close();
  } finally {
    await dropDatabase(databaseUrl);
  }
}

main().then(() => process.exit(0), exitWithError);
