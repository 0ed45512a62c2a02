import { HOUR_MS, OFFER_TIMEOUT_MS } from '@adey/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDriverServer, renderHome, renderTrip, sendOffer } from '../../../test/driverSteps';
import { buildTrip } from '../../../test/fixtures';
import { pressButton, renderApp, t } from '../../../test/renderApp';
import { CityMap } from '../../components/Map';

describe('an offer', () => {
  it("counts down on the server's clock when the phone is six hours behind", async () => {
    const server = createDriverServer({ isOnline: true });
    server.clockOffsetMs = 6 * HOUR_MS;
    await renderHome(server);

    const expiresAt = server.getTimestamp(OFFER_TIMEOUT_MS / 2);
    await sendOffer(server, { expiresAt });

    expect(screen.getByRole('timer')).toHaveTextContent(/^([1-9]|1[0-4])$/);
  });

  it('says so when it closed just before she accepted', async () => {
    const server = await renderHome(createDriverServer({ isOnline: true }));
    await sendOffer(server);
    server.pendingOffer = null;

    await pressButton(t('driver.offer.accept'));

    expect(await screen.findByText(t('refusals.offer_closed'))).toBeOnTheScreen();
  });

  it('replaces the status sheet until she declines', async () => {
    const server = await renderHome(createDriverServer({ isOnline: true }));

    await sendOffer(server);
    expect(screen.queryByLabelText(t('driver.home.sheet'))).not.toBeOnTheScreen();

    await pressButton(t('driver.offer.decline'));
    expect(screen.getByLabelText(t('driver.home.sheet'))).toBeOnTheScreen();
  });

  it("keeps the map's controls above its sheet", async () => {
    await sendOffer(await renderHome(createDriverServer({ isOnline: true })));

    const nativeEvent = { layout: { height: 340 } };
    await act(async () =>
      fireEvent(screen.getByLabelText(t('driver.offer.title')), 'layout', { nativeEvent }),
    );

    expect(screen.UNSAFE_getByType(CityMap).props.insets.bottom).toBe(340);
  });

  it('closes the menu', async () => {
    const server = await renderHome(createDriverServer({ isOnline: true }));
    await pressButton(t('common.menu'));
    expect(screen.getByText(t('driver.earnings.title'))).toBeOnTheScreen();

    await sendOffer(server);

    expect(screen.queryByText(t('driver.earnings.title'))).not.toBeOnTheScreen();
  });

  it('brings her back from another screen', async () => {
    const server = createDriverServer({ isOnline: true });
    await renderApp(server, { path: 'earnings' });
    await screen.findByText(t('driver.earnings.empty.title'));

    await sendOffer(server);

    expect(await screen.findByRole('button', { name: t('driver.offer.accept') })).toBeVisible();
  });

  it('opens beside the fare that she is still collecting', async () => {
    const server = await renderTrip({ status: 'in_progress' });

    await act(async () => void server.publishTrip(buildTrip({ status: 'completed' })));
    await sendOffer(server, { tripId: 'trip-2' });

    expect(screen.getByText('168 birr')).toBeOnTheScreen();
    expect(screen.getByText(t('driver.offer.accept'))).toBeOnTheScreen();
  });
});
