import { addAddisDays, getAddisDay, HOUR_MS, type DriverProfile } from '@adey/core';
import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

import { createFakeServer, createRefusal } from '../../../test/fakeServer';
import { buildDriverProfile, buildTrip, buildUser } from '../../../test/fixtures';
import { fillField, pressButton, renderApp, t } from '../../../test/renderApp';

const DRIVER = buildUser({ role: 'driver', ratingAvg: 4.86, ratingCount: 12 });

function createServerWithApplication(overrides: Partial<DriverProfile> | null) {
  const server = createFakeServer({ user: DRIVER });
  const route = server.api.onGet('/driver/application');
  if (overrides) route.reply(200, buildDriverProfile(overrides));
  else route.reply(...createRefusal('not_found'));
  return server;
}

describe('the application form', () => {
  it('names what is missing or wrong, and sends nothing', async () => {
    const server = createServerWithApplication(null);
    await renderApp(server);

    await fillField(t('driver.application.fields.plate'), '3');
    await pressButton(t('driver.application.submit'));

    expect(await screen.findByText(t('fields.invalid_plate'))).toBeOnTheScreen();
    expect(screen.getByText(t('driver.application.declarationRequired'))).toBeOnTheScreen();
    expect(screen.getAllByText(t('driver.application.photoRequired'))).toHaveLength(2);
    expect(server.api.history.put).toEqual([]);
  });

  it('survives the system killing the app while the camera is open', async () => {
    const server = createServerWithApplication(null);
    const label = t('driver.application.fields.licencePhoto');
    const photo = { uri: 'file:///licence.jpg', width: 800, height: 500 };
    jest.mocked(ImagePicker.launchCameraAsync).mockReturnValueOnce(new Promise(() => {}));
    await renderApp(server);
    await fillField(t('driver.application.fields.licenceNo'), 'AA-204816');
    await pressButton(t('common.photo.action', { action: t('common.photo.take'), label }));
    await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());

    jest
      .mocked(ImagePicker.getPendingResultAsync)
      .mockResolvedValueOnce({ canceled: false, assets: [photo] });
    await renderApp(server);

    expect(await screen.findByDisplayValue('AA-204816')).toBeOnTheScreen();
    expect(screen.getByLabelText(label).props.source).toMatchObject([{ uri: photo.uri }]);
  });

  it('keeps what was typed when the server cannot take it', async () => {
    const server = createServerWithApplication({ approval: 'rejected', rejectReason: 'Blurred' });
    server.api.onPut('/driver/application').reply(...createRefusal('service_unavailable'));
    await renderApp(server, { path: 'application/edit' });

    await fillField(t('driver.application.fields.carColour'), 'ቀይ');
    await pressButton(t('driver.application.submit'));

    expect(await screen.findByText(t('refusals.service_unavailable'))).toBeOnTheScreen();
    expect(screen.getByDisplayValue('ቀይ')).toBeOnTheScreen();
  });

  it('warns an approved driver that a change needs a new approval', async () => {
    const server = createServerWithApplication({});
    await renderApp(server, { path: 'application/edit' });

    await fillField(t('driver.application.fields.plate'), '3 AA C54321');
    await pressButton(t('driver.application.submit'));

    await screen.findByText(t('driver.application.confirmChange.message'));
    expect(server.api.history.put).toEqual([]);
  });
});

describe('the licence warning', () => {
  async function renderWithDaysLeft(dayCount: number) {
    const server = createServerWithApplication({
      licenceExpiry: addAddisDays('2030-03-10', dayCount),
    });
    server.clockOffsetMs = Date.parse('2030-03-10T09:00:00Z') - Date.now();
    await renderApp(server);
    await screen.findByText(t('driver.home.offline.title'));
  }

  it('starts 30 days before the expiry', async () => {
    await renderWithDaysLeft(30);
    expect(await screen.findByText('Your licence expires in 30 days')).toBeOnTheScreen();
  });

  it('is absent 31 days before the expiry', async () => {
    await renderWithDaysLeft(31);
    expect(screen.queryByText(t('driver.application.renew'))).toBeNull();
  });
});

test('My schedule drops a claim after a confirmation', async () => {
  const scheduledFor = new Date(Date.now() + 5 * HOUR_MS).toISOString();
  const claim = buildTrip({ status: 'assigned', claimed: true, scheduledFor });
  const server = createFakeServer({ user: DRIVER, trips: [claim] });
  await renderApp(server, { path: 'schedule' });

  await pressButton(t('driver.schedule.drop'));
  await pressButton(t('driver.schedule.confirmDrop.confirm'));

  expect(await screen.findByText(t('driver.schedule.empty.title'))).toBeOnTheScreen();
  expect(server.trips.size).toBe(0);
});

describe('Earnings', () => {
  beforeEach(async () => {
    // 21:00 UTC is midnight in Addis Ababa.
    const now = new Date('2030-03-10T09:00:00Z');
    const trips = [
      buildTrip({ id: 'after-midnight', status: 'completed', endedAt: '2030-03-09T21:00:00Z' }),
      buildTrip({ id: 'before-midnight', status: 'completed', endedAt: '2030-03-09T20:59:00Z' }),
    ];
    const items = [0, -1, -6, -7].map((offset, index) => ({
      day: addAddisDays(getAddisDay(now), offset),
      trips: 1,
      fares: 400 + index,
    }));
    const server = createFakeServer({ user: DRIVER, trips });
    server.clockOffsetMs = now.getTime() - Date.now();
    server.api.onGet('/driver/earnings').reply(200, { items });
    await renderApp(server, { path: 'earnings' });
    await screen.findByText('1 trip · 401 birr');
  });

  it('totals the last seven days, beside her average rating', () => {
    expect(screen.getByText('Last 7 days · 3 trips')).toBeOnTheScreen();
    expect(screen.getByText('1,203 birr')).toBeOnTheScreen();
    expect(screen.getByText('4.9')).toBeOnTheScreen();
  });

  it('lists each trip under the Addis day on which it ended', () => {
    const texts = screen.getAllByText(/^(Today|Yesterday|\d\d:\d\d · .*)$/);
    expect(texts.map((text) => text.props.children)).toEqual([
      'Today',
      '00:00 · 6.0 km',
      'Yesterday',
      '23:59 · 6.0 km',
    ]);
  });
});
