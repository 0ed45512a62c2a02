import { DAY_MS, SESSION_IDLE_TIMEOUT_MS } from '@adey/core';
import { SessionService } from '../../src/auth/session.service';
import { useTestServer, type TestUser } from '../support';
import { getOutcome } from '../trips/trip-steps';

const server = useTestServer();

afterEach(() => jest.restoreAllMocks());

/** This handler takes only her identity, so the guard may answer from the cache. */
function getOfferOutcome(driver: TestUser) {
  return getOutcome(driver.get('/driver/offer'));
}

async function createCachedDriver() {
  const driver = await server.createDriver();
  await driver.get('/driver/offer').expect(200);
  return driver;
}

async function postAsOperator(path: string, body: object) {
  const response = await (await server.createOperator()).post(path, body);
  expect(response.ok).toBe(true);
}

function suspendUser({ id }: TestUser) {
  return postAsOperator(`/operator/users/${id}/suspend`, { reason: 'Abuse' });
}

describe('a driver whose identity is cached', () => {
  it('is admitted without reading her session', async () => {
    const driver = await createCachedDriver();
    const authenticateToken = jest.spyOn(server.app.get(SessionService), 'authenticateToken');
    await driver.get('/driver/offer').expect(200);
    expect(authenticateToken).not.toHaveBeenCalled();
  });

  it('is refused by a route of another role', async () => {
    const driver = await createCachedDriver();
    expect(await getOutcome(driver.get('/operator/overview'))).toBe('403 wrong_role');
  });

  it('is refused at once after sign-out', async () => {
    const driver = await createCachedDriver();
    await driver.post('/auth/sign-out').expect(200);
    expect(await getOfferOutcome(driver)).toBe('401 unauthenticated');
  });

  it('is refused at once after deletion', async () => {
    const driver = await createCachedDriver();
    await driver.delete('/account').expect(200);
    expect(await getOfferOutcome(driver)).toBe('401 unauthenticated');
  });

  it('is refused at once after suspension', async () => {
    const driver = await createCachedDriver();
    await suspendUser(driver);
    expect(await getOfferOutcome(driver)).toBe('403 suspended');
  });

  it('loses her former role at once', async () => {
    const driver = await createCachedDriver();
    await postAsOperator('/operator/operators', { contact: driver.contact });
    expect(await getOfferOutcome(driver)).toBe('403 wrong_role');
  });

  it('is refused after 30 days without use', async () => {
    const driver = await createCachedDriver();
    server.clock.advanceTime(SESSION_IDLE_TIMEOUT_MS);
    expect(await getOfferOutcome(driver)).toBe('401 unauthenticated');
  });

  it('still extends her session by using it', async () => {
    const driver = await createCachedDriver();
    server.clock.advanceTime(20 * DAY_MS);
    await driver.get('/driver/offer').expect(200);
    await server.runDueWork();
    await server.advanceClock(29 * DAY_MS);
    await driver.get('/driver/offer').expect(200);
  });
});

it('does not cache a session that was read just before a suspension', async () => {
  const driver = await server.createDriver();
  const sessions = server.app.get(SessionService);
  const activeSession = await sessions.authenticateToken(driver.token);
  jest.spyOn(sessions, 'authenticateToken').mockImplementationOnce(async () => {
    await suspendUser(driver);
    return activeSession;
  });
  await driver.get('/driver/offer').expect(200);

  expect(await getOfferOutcome(driver)).toBe('403 suspended');
});
