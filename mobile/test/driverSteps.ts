import { HOUR_MS, type Offer, type Trip } from '@adey/core';
import { act, screen } from '@testing-library/react-native';

import { createFakeServer, type FakeServer, type FakeServerOptions } from './fakeServer';
import { buildOffer, buildTrip, buildUser } from './fixtures';
import { renderApp, t } from './renderApp';

export function createDriverServer(options: FakeServerOptions = {}) {
  return createFakeServer({ user: buildUser({ role: 'driver' }), ...options });
}

export async function renderHome(server: FakeServer) {
  await renderApp(server);
  await screen.findByText(t(`driver.home.${server.isOnline ? 'online' : 'offline'}.title`));
  return server;
}

export async function renderTrip(overrides: Partial<Trip>) {
  const server = createDriverServer({ isOnline: true, trips: [buildTrip(overrides)] });
  await renderApp(server);
  await screen.findByLabelText(t('driver.trip.sheet'));
  return server;
}

/** By default the offer outlasts the test, however slow the machine is. */
export async function sendOffer(server: FakeServer, overrides: Partial<Offer> = {}) {
  const offer = buildOffer({ expiresAt: server.getTimestamp(HOUR_MS), ...overrides });
  await act(async () => server.sendOffer(offer));
}
