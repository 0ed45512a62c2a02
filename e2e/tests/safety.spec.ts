import type { OperatorIncident, Page as ApiPage } from '@adey/core';
import type { Page } from '@playwright/test';
import {
  captureScreen,
  expect,
  getButton,
  getTranslator,
  LANGUAGE,
  offsetPosition,
  STOPS,
  t,
  test,
  type ApiClient,
  type TestServer,
} from '../support';

const CONTACT = { name: 'Almaz', phone: '+251922334455' };
const PLATE = '3 AA B12345';

async function createRide(server: TestServer, status: 'arriving' | 'in_progress', name?: string) {
  const passenger = await server.createPassenger(name ? { name } : {});
  const driver = await server.createDriver();
  const trip = await server.createTrip({ passenger, driver, status });
  return { passenger, driver, trip, operator: await server.signInOperator() };
}

async function listIncidents(operator: ApiClient) {
  return (await operator.get<ApiPage<OperatorIncident>>('/operator/incidents')).items;
}

async function holdSosButton(page: Page) {
  const button = getButton(page, t('safety.sos.hold'));
  await button.hover();
  await page.mouse.down();
  await expect(button).toBeHidden();
  await page.mouse.up();
}

/** Returns a function that reports whether a looping sound is playing. */
async function observeAlarm(page: Page) {
  const sounds = await page.evaluateHandle(() => {
    const playedSounds: HTMLMediaElement[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      playedSounds.push(this);
      return play.call(this);
    };
    return playedSounds;
  });
  return () => sounds.evaluate((played) => played.some(({ loop, paused }) => loop && !paused));
}

/** Returns a function that lists the `sms:` links that the page has opened. */
async function interceptSmsLinks(page: Page) {
  const links = await page.evaluateHandle(() => {
    const openedLinks: string[] = [];
    navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('sms:')) return;
      openedLinks.push(decodeURIComponent(event.destination.url));
      event.preventDefault();
    });
    return openedLinks;
  });
  return () => links.jsonValue();
}

test("an SOS from a moving trip reaches the desk and a contact's link", async ({
  server,
  openApp,
  page: contactPage,
}) => {
  const { passenger, driver, trip, operator } = await createRide(server, 'in_progress');
  const { page: desk } = await openApp(operator);
  const { page, moveTo } = await openApp(passenger);
  const isAlarmSounding = await observeAlarm(desk);
  const driveNorth = async (northKm: number) => {
    const position = offsetPosition(STOPS.bole, { northKm, eastKm: -northKm });
    await driver.driveTo(trip.id, position, { minutes: 2 });
    await moveTo(position);
    return position;
  };

  await test.step('the passenger adds a trusted contact', async () => {
    await getButton(page, t('safety.title')).click();
    await captureScreen(page, 'safety-sheet');
    await page.getByRole('dialog').getByText(t('safety.contacts.title'), { exact: true }).click();
    await captureScreen(page, 'safety-contacts-empty');
    await getButton(page, t('safety.contacts.add')).click();
    await page.getByLabel(t('safety.contacts.name'), { exact: true }).fill(CONTACT.name);
    await page.getByLabel(t('safety.contacts.phone')).fill('0922 33 44 55');
    await captureScreen(page, 'safety-contact-form');
    await getButton(page, t('common.save')).click();
    await expect(page.getByText(CONTACT.phone)).toBeVisible();
    await captureScreen(page, 'safety-contacts');
    await getButton(page, t('common.back')).click();
  });

  await test.step('she holds SOS, and the alarm sounds at the desk', async () => {
    await driveNorth(0.8);
    await getButton(page, t('safety.title')).click();
    await holdSosButton(page);
    await expect(page.getByText(t('safety.sos.sent'))).toBeVisible();
    await expect(desk.getByRole('alert')).toContainText(passenger.user.name);
    await expect.poll(isAlarmSounding).toBe(true);
    await captureScreen(page, 'safety-sos-sent');
    await captureScreen(desk, 'incident-alarm');
  });

  await test.step("the contact's link follows her", async () => {
    const { text } = await server.waitForMessage(CONTACT.phone, /SOS/);
    await contactPage.goto(text.split(' ').at(-1)!);
    await expect(contactPage.getByText(PLATE)).toBeVisible();
    const marker = contactPage.locator('.position-marker');
    const initialStyle = await marker.getAttribute('style');
    await driveNorth(1.6);
    await expect(marker).not.toHaveAttribute('style', initialStyle!);
    await captureScreen(contactPage, 'follow-sos');
  });

  await test.step('an operator takes it, and she sees that', async () => {
    await getButton(
      desk.getByRole('region', { name: t('incidents.alarm') }),
      t('incidents.take'),
    ).click();
    await expect.poll(isAlarmSounding).toBe(false);
    const name = operator.user.name.split(' ')[0];
    await expect(page.getByText(t('safety.sos.taken', { name }))).toBeVisible();
    await captureScreen(page, 'safety-sos-taken');
  });

  await test.step('the operator adds a note and closes it, which ends the link', async () => {
    await desk.getByLabel(t('incidents.note'), { exact: true }).fill('Reached her by phone');
    await getButton(desk, t('incidents.addNote')).click();
    await expect(desk.getByRole('listitem').last()).toContainText('Reached her by phone');
    await captureScreen(desk, 'incident');
    await getButton(desk, t('incidents.close')).click();
    await desk.getByRole('radio', { name: t('incidents.outcomes.everyone_safe') }).click();
    await captureScreen(desk, 'incident-outcome');
    await getButton(desk.getByRole('dialog'), t('incidents.close')).click();
    await expect(contactPage.locator('body')).toHaveAttribute('data-status', 'sos_closed');
    await expect(contactPage.getByText(PLATE)).toBeHidden();
  });
});

test('an SOS without a connection opens the SMS composer and is sent after a reload', async ({
  server,
  openApp,
}) => {
  const { passenger, trip, operator } = await createRide(server, 'in_progress');
  await passenger.post('/trusted-contacts', CONTACT);
  const { page, disconnect, reconnect } = await openApp(passenger);
  const listSmsLinks = await interceptSmsLinks(page);
  await expect(page.getByText(PLATE)).toBeVisible();
  await getButton(page, t('safety.title')).click();
  await expect(page.getByText(CONTACT.name)).toBeVisible();

  await disconnect();
  await holdSosButton(page);

  await expect
    .poll(listSmsLinks)
    .toEqual([expect.stringMatching(/^sms:\+251922334455.*3 AA B12345.*8\.99720, 38\.78680$/)]);
  await page.reload();
  await getButton(page, t('safety.title')).click();
  await expect(page.getByText(t('safety.sos.queued'))).toBeVisible();
  await captureScreen(page, 'safety-sos-queued');
  expect(await listIncidents(operator)).toEqual([]);

  await reconnect();

  await expect(page.getByText(t('safety.sos.sent'))).toBeVisible();
  expect(await listIncidents(operator)).toMatchObject([{ kind: 'sos', tripId: trip.id }]);
});

test('a shared link shows a name as plain text, and then only the arrival', async ({
  server,
  openApp,
  page: contactPage,
}) => {
  const { passenger, driver, trip } = await createRide(server, 'in_progress', '<b>Hana</b> Bekele');
  const { page } = await openApp(passenger);
  await getButton(page, t('safety.share.title')).click();
  const url = await page.getByText(/\/follow\//).innerText();
  await captureScreen(page, 'safety-share');

  await contactPage.goto(url);
  await expect(contactPage.locator('.position-marker')).toBeVisible();
  await expect(contactPage.getByRole('heading')).toContainText('<b>Hana</b>');
  await captureScreen(contactPage, 'follow-trip');

  await driver.setTripStatus(trip.id, 'completed');
  await expect(contactPage.getByRole('heading')).toHaveText(/^(Arrived|ደርሰዋል)$/);
  await expect(contactPage.locator('.position-marker')).toBeHidden();
  await captureScreen(contactPage, 'follow-arrived');
});

test('each side reads a one-tap phrase in her own language', async ({ server, openApp }) => {
  const { passenger, driver } = await createRide(server, 'arriving');
  const driverLanguage = LANGUAGE === 'en' ? 'am' : 'en';
  const tDriver = getTranslator(driverLanguage);
  const { page } = await openApp(passenger);
  const { page: driverPage } = await openApp(driver, { language: driverLanguage });

  await getButton(page, t('safety.messages.open')).click();
  await getButton(page, t('safety.messages.phrases.at_gate')).click();
  await getButton(driverPage, tDriver('safety.messages.open')).click();
  await expect(driverPage.getByRole('log')).toContainText(
    tDriver('safety.messages.phrases.at_gate'),
  );

  await getButton(driverPage, tDriver('safety.messages.phrases.in_traffic')).click();
  await expect(page.getByRole('log')).toContainText(t('safety.messages.phrases.in_traffic'));
  await captureScreen(page, 'safety-messages');
});

test('"No" to a ride check reaches the desk', async ({ server, openApp }) => {
  const { passenger, operator } = await createRide(server, 'in_progress');
  const { page } = await openApp(passenger);
  await expect(page.getByText(PLATE)).toBeVisible();

  await server.advanceClock(8 * 60);
  await expect(page.getByText(t('safety.check.causes.long_stop'))).toBeVisible();
  await captureScreen(page, 'safety-ride-check');
  await getButton(page, t('safety.check.no')).click();

  await expect(page.getByText(t('safety.check.deskAlerted'))).toBeVisible();
  expect(await listIncidents(operator)).toMatchObject([{ kind: 'long_stop', urgent: true }]);
});

test('an operator suspends a reported driver from the incident', async ({ server, openApp }) => {
  const { passenger, driver, trip, operator } = await createRide(server, 'in_progress');
  const { page } = await openApp(passenger);
  await expect(page.getByText(PLATE)).toBeVisible();
  await driver.setTripStatus(trip.id, 'completed');

  await getButton(page, t('safety.report.title')).click();
  await page.getByRole('radio', { name: t('safety.report.categories.dangerous_driving') }).click();
  await page.getByLabel(t('safety.report.details')).fill('She ran two red lights');
  await captureScreen(page, 'safety-report');
  await getButton(page, t('safety.report.submit')).click();
  await expect(page.getByText(t('safety.report.sent'))).toBeVisible();
  await getButton(page, t('safety.block.driver')).click();
  await captureScreen(page, 'safety-block');

  const { page: desk } = await openApp(operator, { path: 'incidents' });
  await expect(desk.getByText(passenger.user.name)).toBeVisible();
  await captureScreen(desk, 'incidents');
  await desk.getByText(passenger.user.name).click();
  await expect(desk.getByText('She ran two red lights')).toBeVisible();
  const driverRow = desk.getByRole('group', { name: driver.user.name });
  await getButton(driverRow, t('operator.people.suspend')).click();
  await desk.getByRole('dialog').getByRole('textbox').fill('Dangerous driving');
  await getButton(desk.getByRole('dialog'), t('operator.people.suspend')).click();

  await expect(getButton(driverRow, t('operator.people.reinstate'))).toBeVisible();
});
