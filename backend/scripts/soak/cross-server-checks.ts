import type { Page, Role, ServerEventName, ServerEventPayloads, User } from '@adey/core';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { ApiSession, type ApiSocket } from '../../dev/api-session';
import { pickStop } from '../../dev/demo/stops';
import { waitUntil } from '../../dev/wait-until';
import { seedAccounts } from '../support/seed-accounts';
import type { Cluster } from './cluster';
import type { CheckResults } from './final-checks';
import { sendRequest } from './http';

/** A user whose socket is on the first server, while her requests go to the second. */
class SplitSession {
  readonly firstServer: ApiSession;
  readonly secondServer: ApiSession;
  readonly socket: ApiSocket;
  private readonly lastPayloads = new Map<string, unknown>();

  constructor({ servers }: Cluster, token: string) {
    this.firstServer = new ApiSession(servers[0].url, token);
    this.secondServer = new ApiSession(servers[1].url, token);
    this.socket = this.firstServer.openSocket();
    this.socket.onAny((name, payload) => this.lastPayloads.set(name, payload));
  }

  async waitForEvent<Name extends ServerEventName>(name: Name): Promise<ServerEventPayloads[Name]> {
    return (await waitUntil(
      () => this.lastPayloads.get(name),
      `the event ${name}`,
    )) as ServerEventPayloads[Name];
  }

  async waitForDisconnect(): Promise<void> {
    await waitUntil(() => this.socket.disconnected, 'the server to close the socket');
  }
}

async function openSession(cluster: Cluster, role: Role): Promise<SplitSession> {
  const [token = ''] = await seedAccounts(cluster.databaseUrl, role, 1);
  const session = new SplitSession(cluster, token);
  await waitUntil(() => session.socket.connected, `a ${role}'s socket to connect`);
  return session;
}

async function checkDispatch(cluster: Cluster): Promise<void> {
  const passenger = await openSession(cluster, 'passenger');
  const nearDriver = await openSession(cluster, 'driver');
  const farDriver = await openSession(cluster, 'driver');
  const trip = { id: randomUUID(), pickup: pickStop(0), destination: pickStop(1) };
  const { lat, lng } = trip.pickup;
  await nearDriver.secondServer.put('/driver/presence', { online: true, lat, lng });
  await farDriver.secondServer.put('/driver/presence', { online: true, lat: lat + 0.01, lng });

  await passenger.firstServer.post('/trips', trip);
  const firstOffer = await nearDriver.waitForEvent('offer');
  await nearDriver.secondServer.post(`/offers/${firstOffer.id}/decline`);
  const secondOffer = await farDriver.waitForEvent('offer');
  await farDriver.secondServer.post(`/offers/${secondOffer.id}/accept`);
  await farDriver.secondServer.put('/driver/presence', { online: true, lat, lng });
  await passenger.waitForEvent('trip:position');

  await passenger.secondServer.post(`/trips/${trip.id}/status`, { status: 'cancelled' });
  for (const { secondServer } of [passenger, nearDriver, farDriver])
    await secondServer.post('/auth/sign-out');
}

async function checkSignOut(cluster: Cluster): Promise<void> {
  const passenger = await openSession(cluster, 'passenger');
  await passenger.secondServer.post('/auth/sign-out');
  await passenger.waitForDisconnect();
  await assert.rejects(passenger.firstServer.get('/account'), /unauthenticated/);
}

async function checkSuspension(cluster: Cluster): Promise<void> {
  const operator = await openSession(cluster, 'operator');
  const driver = await openSession(cluster, 'driver');
  const { id } = await driver.firstServer.get<User>('/account');
  await operator.secondServer.post(`/operator/users/${id}/suspend`, { reason: 'Soak test' });
  await driver.waitForDisconnect();
  await assert.rejects(driver.firstServer.get('/account'), /suspended/);
}

async function checkCodeLimit({ servers }: Cluster): Promise<void> {
  const request = {
    method: 'POST',
    path: '/auth/request-code',
    body: { contact: 'soak@adey.test' },
  } as const;
  assert.equal((await sendRequest(servers[0].url, request)).status, 200);
  assert.equal((await sendRequest(servers[1].url, request)).status, 429);
}

async function checkPlaceImport(cluster: Cluster): Promise<void> {
  const operator = await openSession(cluster, 'operator');
  const name = 'Soak Test Tower';
  const form = new FormData();
  form.set(
    'file',
    new Blob([`name_en,name_am,lat,lng\n${name},የሙከራ ሕንፃ,9.01,38.76\n`]),
    'places.csv',
  );
  await operator.secondServer.post('/operator/places/import', form);
  await waitUntil(async () => {
    const { items } = await operator.firstServer.get<Page<{ name: string }>>(
      `/places/search?q=${name}`,
    );
    return items.some((place) => place.name === name);
  }, 'the other server to find the imported place');
}

const CHECKS = {
  'a decline, the next offer and a position cross servers': checkDispatch,
  'a sign-out closes the socket on the other server': checkSignOut,
  'a suspension closes the socket on the other server': checkSuspension,
  'the code limit counts requests to both servers': checkCodeLimit,
  'an imported place is found on the other server': checkPlaceImport,
};

export async function runCrossServerChecks(cluster: Cluster): Promise<CheckResults> {
  const results: CheckResults = {};
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    results[name] = await runCheck(cluster).then(
      () => [],
      (error: unknown) => [String(error)],
    );
  }
  return results;
}
