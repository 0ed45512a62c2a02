import {
  addMs,
  MINUTE_MS,
  type DriverProfile,
  type FareConfig,
  type Page,
  type Trip,
} from '@adey/core';
import { randomUUID } from 'node:crypto';
import { captureScreen, expect, getButton, STOPS, t, test } from '../support';
import { confirmApplicant, getRow, openDeskPage, submitReason } from './desk-steps';

test('Live trips follows trips and lists alerts by urgency', async ({ server, openApp }) => {
  const { page } = await openApp(await server.signInOperator());
  const passenger = await server.createPassenger({ name: 'Hana Tesfaye' });
  const driver = await server.createDriver({ name: 'Selam Tadesse' });
  await server.createTrip({ passenger, driver, status: 'completed' });
  const trip = await server.createTrip({ passenger, driver, status: 'arriving' });
  await expect(getRow(page, 'Hana Tesfaye', t('trip.status.arriving'))).toBeVisible();

  await driver.setTripStatus(trip.id, 'arrived');
  await expect(getRow(page, 'Hana Tesfaye', t('trip.status.arrived'))).toBeVisible();

  const waitingPassenger = await server.createPassenger({ name: 'Liya Haile' });
  const scheduledFor = addMs(await server.getTime(), 54 * MINUTE_MS).toISOString();
  await waitingPassenger.requestTrip({ scheduledFor });
  await waitingPassenger.requestTrip({ pickup: STOPS.megenagna, destination: STOPS.mexico });
  await server.advanceClock(120);
  await driver.post('/incidents', { id: randomUUID(), kind: 'sos', ...STOPS.bole });

  const alertTitles = [
    'Selam Tadesse',
    'Liya Haile',
    t('operator.live.preOrderUnclaimed'),
    t('operator.trip.flags.no_track'),
  ];
  await expect(page.getByRole('region', { name: t('operator.live.needsYou') })).toContainText(
    new RegExp(alertTitles.join('.*')),
  );
  await captureScreen(page, 'desk-live');
});

test("a repeat caller's places are offered for a pre-order", async ({ server, openApp }) => {
  const operator = await server.signInOperator();
  const rider = { name: 'Almaz Bekele', phone: '+251911223344' };
  await operator.post('/operator/trips', {
    id: randomUUID(),
    pickup: STOPS.bole,
    destination: STOPS.piassa,
    rider,
  });
  const { page } = await openApp(operator, { path: 'book' });
  const getField = (name: 'phone' | 'name' | 'pickup' | 'destination' | 'note') =>
    page.getByRole('textbox', { name: t(`operator.booking.${name}`) });

  await getField('phone').pressSequentially('911223344\n');
  await expect(getField('name')).toHaveValue(rider.name);
  await captureScreen(page, 'desk-booking-repeat');
  await getField('pickup').press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(getField('destination')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getField('note')).toBeFocused();
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByLabel(t('time.pickupTimeInAddis'))).toBeVisible();
  await captureScreen(page, 'desk-booking-scheduled');
  await getButton(page, t('operator.booking.submit')).press('Enter');

  await expect(page).toHaveURL(/\/trips\//);
  const [booked] = (await operator.get<Page<Trip>>('/operator/trips')).items;
  expect(booked).toMatchObject({
    status: 'scheduled',
    rider,
    pickup: STOPS.piassa,
    destination: STOPS.bole,
  });
});

test('an application that changes must be confirmed again', async ({ server, openApp }) => {
  const application = { licenceNo: 'DL-4471902' };
  await server.createDriver({ name: 'Marta Yohannes', application });
  const applicant = await server.createDriver({
    name: 'Rahel Girma',
    approval: 'pending',
    application,
  });
  const { page } = await openApp(await server.signInOperator(), { path: 'applications' });
  await expect(getRow(page, 'Rahel Girma', t('operator.applications.licenceInUse'))).toBeVisible();
  await captureScreen(page, 'desk-applications');
  await getRow(page, 'Rahel Girma').click();
  await confirmApplicant(page);
  await captureScreen(page, 'desk-application');

  await applicant.patch('/account', { name: 'Rahel Kebede' });
  await expect(page.getByText(t('refusals.application_changed'))).toBeVisible();
  await getButton(page, t('operator.applications.approve')).click();
  await expect(page.getByText(t('operator.applications.confirmRequired'))).toHaveCount(2);

  await getButton(page, t('operator.applications.reject')).click();
  await submitReason(page, '');
  await expect(page.getByText(t('fields.required'))).toBeVisible();
  await captureScreen(page, 'desk-reject-dialog');
  await submitReason(page, 'The licence is not yours');
  await expect(page.getByText(t('operator.applications.empty'))).toBeVisible();
  expect(await applicant.get<DriverProfile>('/driver/application')).toMatchObject({
    approval: 'rejected',
    rejectReason: 'The licence is not yours',
  });
});

test('a search survives Back and a reload', async ({ server, openApp }) => {
  const passenger = await server.createPassenger({ name: 'Hana Tesfaye' });
  const driver = await server.createDriver({
    name: 'Tigist Bekele',
    application: { licenceExpiry: '2027-03-22' },
  });
  await server.createDriver({ name: 'Selam Tadesse' });
  const trip = await server.createTrip({ passenger, driver, status: 'completed' });
  await passenger.rateTrip(trip.id, 2, 'She was on the phone the whole way');
  const { page } = await openApp(await server.signInOperator(), { path: 'trips' });
  await expect(getRow(page, 'Hana Tesfaye')).toBeVisible();
  await captureScreen(page, 'desk-past-trips');
  await openDeskPage(page, 'Drivers');
  await expect(getRow(page, 'Selam Tadesse')).toBeVisible();
  await captureScreen(page, 'desk-drivers');

  await page.getByLabel(t('operator.past.search')).fill('ትዕግስት');
  await expect(getRow(page, 'Selam Tadesse')).toBeHidden();
  await getRow(page, 'Tigist Bekele', t('operator.people.flagged', { threshold: 3.5 })).click();
  await expect(page.getByText('She was on the phone the whole way')).toBeVisible();
  await captureScreen(page, 'desk-driver');
  await page.goBack();
  await expect(page.getByLabel(t('operator.past.search'))).toHaveValue('ትዕግስት');
  await page.reload();

  await expect(page.getByLabel(t('operator.past.search'))).toHaveValue('ትዕግስት');
  await expect(getRow(page, 'Tigist Bekele')).toBeVisible();
  await expect(getRow(page, 'Selam Tadesse')).toBeHidden();
});

test('the second of two operators to suspend a passenger is told so', async ({
  server,
  openApp,
}) => {
  const operator = await server.signInOperator();
  const passenger = await server.createPassenger({ name: 'Dawit Kebede' });
  const { page } = await openApp(operator, { path: 'passengers' });
  await expect(getRow(page, 'Dawit Kebede')).toBeVisible();
  await captureScreen(page, 'desk-passengers');
  await getRow(page, 'Dawit Kebede').click();
  await getButton(page, t('operator.people.suspend')).click();

  await operator.post(`/operator/users/${passenger.user.id}/suspend`, {
    reason: 'Threatened a driver',
  });
  await expect(page.getByText('Threatened a driver')).toBeAttached();
  await submitReason(page, 'Abusive on the phone');

  await expect(page.getByRole('dialog')).toContainText(t('refusals.already_suspended'));
  await captureScreen(page, 'desk-conflict');
});

test('the worked example follows the typed rates, which are then saved', async ({
  server,
  openApp,
}) => {
  const operator = await server.signInOperator();
  const { page } = await openApp(operator, { path: 'fares' });
  await expect(page.getByText(/^168 /)).toBeVisible();

  await page.getByLabel(t('operator.fares.perKm')).fill('20');
  await expect(page.getByText(/^198 /)).toBeVisible();
  await captureScreen(page, 'desk-fares');
  await getButton(page, t('common.save')).click();

  await expect(page.getByText(t('operator.fares.saved'))).toBeVisible();
  expect((await operator.get<FareConfig>('/operator/fares')).perKm).toBe(20);
});

test('an operator is granted and revoked', async ({ server, openApp }) => {
  const { page } = await openApp(await server.signInOperator(), { path: 'operators' });
  await getButton(page, t('operator.operators.grant')).click();
  await page.getByLabel(t('operator.labels.name'), { exact: true }).fill('Sara Mulugeta');
  await page.getByLabel(t('operator.operators.contact')).fill('0911 00 00 07');
  await captureScreen(page, 'desk-grant-dialog');
  await getButton(page, t('operator.operators.confirmGrant')).click();
  await expect(page.getByText('Sara Mulugeta')).toBeVisible();
  await captureScreen(page, 'desk-operators');
  expect((await server.signIn('+251911000007')).user.role).toBe('operator');

  await getButton(page, t('operator.operators.revoke')).click();
  await submitReason(page, 'Left the company');

  await expect(page.getByText('Sara Mulugeta')).toHaveCount(0);
});
