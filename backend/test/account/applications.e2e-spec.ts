import { HOUR_MS } from '@adey/core';
import { useTestServer, type TestUser } from '../support';
import {
  createTripSteps,
  getOutcome,
  getTrip,
  postStatus,
  putOnline,
  requestTrip,
} from '../trips/trip-steps';
import {
  APPLICATION,
  createApplicationSteps,
  createImage,
  putApplication,
} from './application-steps';

const TODAY = '2027-03-01';
const MS_UNTIL_ADDIS_MIDNIGHT = 15 * HOUR_MS;

const server = useTestServer();
const { createApplicant, createApprovedDriver, createNewDriver } = createApplicationSteps(server);
const { driveTrip, getTimeIn } = createTripSteps(server);

async function getApplication(driver: TestUser) {
  return (await driver.get('/driver/application').expect(200)).body;
}

async function reviewApplication(driver: TestUser, action: string, body?: object) {
  const operator = await server.createOperator();
  return operator.post(`/operator/applications/${driver.id}/${action}`, body);
}

describe('a first application', () => {
  it('is pending, and she cannot go online', async () => {
    const { driver, application } = await createApplicant();
    expect(application).toMatchObject({ ...APPLICATION, approval: 'pending' });
    expect(await getOutcome(putOnline(driver, 1))).toBe('403 not_approved');
  });

  it('needs both photos', async () => {
    const { body } = await putApplication(await createNewDriver()).expect(400);
    expect(body.fields).toEqual({ licencePhoto: 'required', portrait: 'required' });
  });

  it.each([
    ['genderDeclared', 'male', 'invalid'],
    ['licenceExpiry', '2027-02-28', 'licence_expired'],
    ['licenceExpiry', '2030-02-30', 'invalid_date'],
    ['plate', '3-AA-B12345-67', 'invalid_plate'],
  ])('refuses %s = %s', async (field, value, expectedCode) => {
    const { body } = await putApplication(await createNewDriver(), { [field]: value }).expect(400);
    expect(body.fields).toEqual({ [field]: expectedCode });
  });

  it('ignores an approval that the applicant sends', async () => {
    const { application } = await createApplicant({ approval: 'approved' });
    expect(application.approval).toBe('pending');
  });
});

describe('a review', () => {
  it('records the operator who approved', async () => {
    const { driver, operator } = await createApprovedDriver();
    expect(await getApplication(driver)).toMatchObject({
      approval: 'approved',
      reviewedBy: operator.id,
    });
  });

  it('sends the driver the reason for a rejection', async () => {
    const { driver } = await createApplicant();
    const socket = await server.connectSocket(driver);
    await reviewApplication(driver, 'reject', { reason: 'The photo is blurred' });
    expect(await socket.waitForEvent('application')).toMatchObject({
      approval: 'rejected',
      rejectReason: 'The photo is blurred',
    });
  });

  it('is refused when the application changed after the operator opened it', async () => {
    const { driver, application } = await createApplicant();
    await server.advanceClock(1);
    await putApplication(driver, { licenceNo: 'DL-1' }).expect(200);
    const review = reviewApplication(driver, 'approve', { submittedAt: application.submittedAt });
    expect(await getOutcome(review)).toBe('409 application_changed');
  });

  it('cannot approve a licence that expired in the queue', async () => {
    const { driver } = await createApplicant({ licenceExpiry: TODAY });
    await server.advanceClock(MS_UNTIL_ADDIS_MIDNIGHT);
    expect(await getOutcome(reviewApplication(driver, 'approve'))).toBe(
      '409 applicant_licence_expired',
    );
  });
});

describe('a resubmission', () => {
  it('returns a rejected driver to pending and keeps her photos', async () => {
    const { driver, application } = await createApplicant();
    await reviewApplication(driver, 'reject', { reason: 'Wrong plate' });
    const { body } = await putApplication(driver, { plate: '3 አ.አ B12345' }).expect(200);
    expect(body).toEqual({ ...application, plate: '3 አ.አ B12345' });
  });

  it('keeps the approval when nothing changed', async () => {
    const { driver } = await createApprovedDriver();
    expect((await putApplication(driver).expect(200)).body.approval).toBe('approved');
  });

  it.each([
    { name: 'Selam Abebe' },
    { licenceNo: 'DL-1' },
    { licenceExpiry: '2036-01-01' },
    { carColour: 'Blue' },
  ])('with %j sets an approved driver pending and offline', async (changes) => {
    const { driver } = await createApprovedDriver();
    await putOnline(driver, 1).expect(200);
    expect((await putApplication(driver, changes).expect(200)).body.approval).toBe('pending');
    expect((await driver.get('/driver/presence')).body.online).toBe(false);
  });

  it('releases her claimed pre-orders', async () => {
    const { driver } = await createApprovedDriver();
    const hana = await server.createPassenger();
    const trip = await requestTrip(hana, { scheduledFor: getTimeIn(180) });
    await putOnline(driver, 1).expect(200);
    await driver.post(`/trips/${trip.id}/claim`).expect(200);
    await putApplication(driver, { carColour: 'Blue' }).expect(200);
    expect((await getTrip(hana, trip)).status).toBe('scheduled');
  });

  it('is refused during a trip, through the account routes too', async () => {
    const { driver } = await createApprovedDriver();
    await putOnline(driver, 1).expect(200);
    await driveTrip(await server.createPassenger(), driver, 'assigned');
    const photo = await createImage().jpeg().toBuffer();
    const outcomes = await Promise.all([
      getOutcome(putApplication(driver, { carColour: 'Blue' })),
      getOutcome(driver.patch('/account', { name: 'Selam Abebe' })),
      getOutcome(driver.put('/account/photo').attach('photo', photo, 'photo.jpg')),
    ]);
    expect(outcomes).toEqual(Array(3).fill('409 trip_active'));
  });
});

describe("a driver's account", () => {
  it('goes back to pending with a new name', async () => {
    const { driver } = await createApprovedDriver();
    await driver.patch('/account', { name: 'Selam Abebe' }).expect(200);
    expect((await getApplication(driver)).approval).toBe('pending');
  });

  it('goes back to pending with a new photo', async () => {
    const { driver } = await createApprovedDriver();
    const photo = await createImage().png().toBuffer();
    await driver.put('/account/photo').attach('photo', photo, 'photo.png').expect(200);
    expect((await getApplication(driver)).approval).toBe('pending');
  });

  it('stays approved with a new language and phone', async () => {
    const { driver } = await createApprovedDriver();
    await driver
      .patch('/account', { name: APPLICATION.name, language: 'am', phone: '0922000000' })
      .expect(200);
    expect((await getApplication(driver)).approval).toBe('approved');
  });

  it('cannot drop its portrait', async () => {
    const { driver } = await createApprovedDriver();
    expect(await getOutcome(driver.delete('/account/photo'))).toBe('409 portrait_required');
  });
});

describe('licence expiry', () => {
  async function createDriverAtLastMillisecond() {
    await server.advanceClock(MS_UNTIL_ADDIS_MIDNIGHT - 1);
    const driver = await server.createDriver({}, { licenceExpiry: TODAY });
    await server.runDueWork();
    await putOnline(driver, 1).expect(200);
    return driver;
  }

  it('sets her pending and offline at midnight in Addis Ababa', async () => {
    const driver = await createDriverAtLastMillisecond();
    await server.advanceClock(1);
    expect((await getApplication(driver)).approval).toBe('pending');
    expect((await driver.get('/driver/presence')).body).toMatchObject({
      online: false,
      offlineReason: 'not_eligible',
    });
  });

  it('returns a trip that has not started to the search', async () => {
    const driver = await createDriverAtLastMillisecond();
    const hana = await server.createPassenger();
    const trip = await driveTrip(hana, driver, 'arrived');
    await server.advanceClock(1);
    expect((await getTrip(hana, trip)).status).toBe('searching');
  });

  it('lets a trip in progress finish', async () => {
    const driver = await createDriverAtLastMillisecond();
    const trip = await driveTrip(await server.createPassenger(), driver, 'in_progress');
    await server.advanceClock(1);
    await postStatus(driver, trip, 'completed').expect(200);
  });
});
