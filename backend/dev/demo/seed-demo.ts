import { DAY_MS } from '@adey/core';
import type { INestApplication } from '@nestjs/common';
import { systemClock } from '../../src/common/clock';
import type { Settings } from '../../src/common/settings';
import { runWithClient } from '../../src/database/connect';
import { DatabaseService } from '../../src/database/database.service';
import { migrateDatabase } from '../../src/database/migrate';
import { createServer } from '../../src/server';
import { Inbox } from '../inbox';
import { MovableClock } from '../movable-clock';
import { DEV_OPERATOR_CONTACT, seedDevOperator } from '../seed';
import { openDemoSession } from './demo-login';
import {
  APPLICANTS,
  DEMO_DRIVER,
  PASSENGERS,
  SIMULATED_DRIVERS,
  SIMULATED_PASSENGER,
} from './people';
import { seedAccount, seedApplicant, seedApprovedDriver } from './seed-accounts';
import { seedHistory } from './seed-history';
import { pickItem, pickStop } from './stops';

const HISTORY_MS = 7 * DAY_MS;

async function isSeeded(databaseUrl: string): Promise<boolean> {
  const { rows } = await runWithClient(databaseUrl, (client) =>
    client.query('select from users where auth_subject = $1', [SIMULATED_PASSENGER.contact]),
  );
  return rows.length > 0;
}

async function seedThroughApi(app: INestApplication, clock: MovableClock): Promise<void> {
  const operator = await openDemoSession(app, DEV_OPERATOR_CONTACT);
  const passengers = await Promise.all(
    PASSENGERS.map((person) => seedAccount(app, person, 'passenger')),
  );
  const drivers = await Promise.all(
    [DEMO_DRIVER, ...SIMULATED_DRIVERS].map((driver) => seedApprovedDriver(app, operator, driver)),
  );
  for (const [index, label] of ['Home', 'Work'].entries()) {
    await pickItem(passengers, 0).post('/favourites', { label, ...pickStop(index + 2) });
  }
  await seedHistory({ app, clock, passengers, drivers }, systemClock.now());
  clock.setTime(systemClock.now());
  for (const applicant of APPLICANTS) await seedApplicant(app, applicant);
}

/** Seeds the demo once, on a server of its own, so that no client sees the clock in the past. */
export async function seedDemo(settings: Settings): Promise<void> {
  await migrateDatabase(settings.databaseUrl);
  if (await isSeeded(settings.databaseUrl)) return;
  console.log('Seeding the demo accounts and a week of trips…');

  const clock = new MovableClock(systemClock);
  clock.advanceTime(-HISTORY_MS);
  const inbox = new Inbox();
  const app = await createServer(
    { ...settings, logLevel: 'error' },
    { clock, mail: inbox, sms: inbox },
  );
  try {
    await app.listen(0, '127.0.0.1');
    await seedDevOperator(app.get(DatabaseService).db, clock.now());
    await seedThroughApi(app, clock);
  } finally {
    await app.close();
  }
}
