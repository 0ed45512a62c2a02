import { addAddisDays, getAddisDay, type User } from '@adey/core';
import type { INestApplication } from '@nestjs/common';
import type { ApiSession } from '../api-session';
import { openDemoSession } from './demo-login';
import type { DemoDriver, DemoPerson } from './people';
import { drawLicence, drawPortrait } from './photos';

const LICENCE_VALIDITY_DAYS = 900;

export async function seedAccount(
  app: INestApplication,
  { contact, name, phone }: DemoPerson,
  role: 'passenger' | 'driver',
): Promise<ApiSession> {
  const session = await openDemoSession(app, contact);
  await session.post('/account', { role, name, phone, language: 'en' });
  return session;
}

export async function seedApplicant(
  app: INestApplication,
  driver: DemoDriver,
): Promise<ApiSession> {
  const session = await seedAccount(app, driver, 'driver');
  const fields = {
    ...driver.car,
    name: driver.name,
    genderDeclared: 'female',
    licenceNo: `AA-${driver.phone.slice(-6)}`,
    licenceExpiry: addAddisDays(getAddisDay(new Date()), LICENCE_VALIDITY_DAYS),
  };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('portrait', await drawPortrait(driver));
  form.set('licencePhoto', await drawLicence(driver));
  await session.put('/driver/application', form);
  return session;
}

export async function seedApprovedDriver(
  app: INestApplication,
  operator: ApiSession,
  driver: DemoDriver,
): Promise<ApiSession> {
  const session = await seedApplicant(app, driver);
  const { id } = await session.get<User>('/account');
  await operator.post(`/operator/applications/${id}/approve`);
  return session;
}
