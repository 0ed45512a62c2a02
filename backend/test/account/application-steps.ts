import type { DriverProfile } from '@adey/core';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import type { HttpClient, TestServer } from '../support';

export const APPLICATION = {
  name: 'Selam Tesfaye',
  genderDeclared: 'female',
  licenceNo: 'DL-440917',
  licenceExpiry: '2035-12-31',
  plate: '3-AA-B12345',
  carMake: 'Toyota',
  carModel: 'Vitz',
  carColour: 'Silver',
};

export function createImage(width = 80, height = 60) {
  return sharp({ create: { width, height, channels: 3, background: 'gold' } });
}

export function putApplication(
  driver: HttpClient,
  values = {},
  files: Record<string, Buffer> = {},
) {
  const request = driver.put('/driver/application').field({ ...APPLICATION, ...values });
  for (const [field, content] of Object.entries(files)) request.attach(field, content, 'photo.jpg');
  return request;
}

export async function submitApplication(driver: HttpClient, values = {}): Promise<DriverProfile> {
  const photo = await createImage().jpeg().toBuffer();
  const files = { licencePhoto: photo, portrait: photo };
  return (await putApplication(driver, values, files).expect(200)).body;
}

export function createApplicationSteps(server: TestServer) {
  function createNewDriver() {
    return server.createUser({ role: 'driver', name: APPLICATION.name });
  }

  async function createApplicant(values = {}) {
    const driver = await createNewDriver();
    return { driver, application: await submitApplication(driver, values) };
  }

  async function createApprovedDriver(values = {}) {
    const applicant = await createApplicant(values);
    const operator = await server.createOperator();
    const { ok } = await operator.post(`/operator/applications/${applicant.driver.id}/approve`);
    expect(ok).toBe(true);
    return { ...applicant, operator };
  }

  async function listPhotoFiles(ownerId: string) {
    const paths = await readdir(server.settings.photoDirectory, { recursive: true });
    return paths.filter((path) => path.includes(ownerId) && path.endsWith('.jpg'));
  }

  return { createApplicant, createApprovedDriver, createNewDriver, listPhotoFiles };
}
