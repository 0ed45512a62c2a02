import { Logger } from '@nestjs/common';
import { str } from 'envalid';
import { systemClock } from './common/clock';
import { startSentry } from './common/crash-reporter';
import {
  createSettings,
  createUrlValidator,
  parseEnvironment,
  SETTINGS_VARIABLES,
} from './common/environment';
import { exitWithError, stopOnSignals } from './common/process-exit';
import { createGatewaySmsSender } from './messaging/gateway-sms-sender';
import { createSmtpMailSender } from './messaging/smtp-mail-sender';
import { createServer } from './server';

const ADAPTER_VARIABLES = {
  SMTP_URL: createUrlValidator('smtps', 'smtp')(),
  MAIL_FROM: str(),
  SMS_GATEWAY_URL: createUrlValidator('https', 'http')({ default: undefined }),
  SENTRY_DSN: createUrlValidator('https', 'http')({ default: undefined }),
};

async function main(): Promise<void> {
  const logger = new Logger('Main');
  const values = parseEnvironment(process.env, { ...SETTINGS_VARIABLES, ...ADAPTER_VARIABLES });
  const settings = createSettings(values);
  const crashReporter = values.SENTRY_DSN ? await startSentry(values.SENTRY_DSN) : undefined;
  const app = await createServer(settings, {
    clock: systemClock,
    mail: createSmtpMailSender(values.SMTP_URL, values.MAIL_FROM),
    sms: values.SMS_GATEWAY_URL ? createGatewaySmsSender(values.SMS_GATEWAY_URL) : undefined,
    reportError: crashReporter?.reportError,
  });

  // Node's own handler would print the error unscrubbed.
  process.on('uncaughtException', async (error) => {
    logger.error({ err: error }, 'Uncaught exception');
    await crashReporter?.flushReports();
    process.exit(1);
  });
  stopOnSignals(async () => {
    await app.close();
    await crashReporter?.flushReports();
  });
  await app.listen(settings.port, settings.host);
  logger.log(`Listening on ${await app.getUrl()}`);
}

main().catch(exitWithError);
