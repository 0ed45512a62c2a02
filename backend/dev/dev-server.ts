import { Logger } from '@nestjs/common';
import { systemClock } from '../src/common/clock';
import type { Environment } from '../src/common/environment';
import { DatabaseService } from '../src/database/database.service';
import { createServer } from '../src/server';
import { createDatabase } from './database';
import { createDemoRouter, seedDemo, startDemo } from './demo';
import { createDevRouter } from './dev-routes';
import { Inbox } from './inbox';
import { MovableClock } from './movable-clock';
import { claimDevDatabase, seedDevOperator } from './seed';
import { createDevSettings } from './settings';
import { createTileRouter } from './tiles';

export interface DevServer {
  url: string;
  stop(): Promise<void>;
}

/** The app's dev entry shows its banners from the socket events, so this only logs. */
function logNotification(userId: string, kind: string): void {
  new Logger('Notify').debug({ userId, kind }, 'notify was called');
}

export async function startDevServer(environment: Environment): Promise<DevServer> {
  const settings = createDevSettings(environment);
  const hasDemo = environment.DEMO !== '0';
  await createDatabase(settings.databaseUrl);
  await claimDevDatabase(settings.databaseUrl);
  if (hasDemo) await seedDemo(settings);

  const inbox = new Inbox();
  const clock = new MovableClock(systemClock);
  const app = await createServer(settings, {
    clock,
    mail: inbox,
    sms: inbox,
    notify: logNotification,
  });
  await seedDevOperator(app.get(DatabaseService).db, clock.now());
  app.use('/dev', createDevRouter(app, inbox, clock));
  app.use('/dev/tiles', createTileRouter());
  if (hasDemo) app.use('/dev', createDemoRouter(app));
  await app.listen(settings.port, settings.host);
  const url = await app.getUrl();
  if (!environment.PUBLIC_URL) Object.assign(settings, { publicUrl: url });

  const stopDemo = hasDemo ? await startDemo(app) : undefined;
  return {
    url,
    stop: () => {
      stopDemo?.();
      return app.close();
    },
  };
}
