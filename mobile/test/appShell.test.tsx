import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { UrlTile } from 'react-native-maps';
import { AppText } from '../src/components/AppText';
import { ErrorBoundary } from '../src/components/ErrorBoundary';
import { MapSheet } from '../src/components/MapSheet';
import { getTileSettings } from '../src/settings';
import { createFakeServer } from './fakeServer';
import { buildUser } from './fixtures';
import { pressButton, renderApp, t } from './renderApp';

describe('AppText', () => {
  it.each([
    ['Piassa', 'Inter-medium'],
    ['ፒያሳ', 'NotoSansEthiopic-medium'],
    ['3 አ.አ B12345', 'NotoSansEthiopic-medium'],
  ])('renders %s in a font that has all its glyphs', (text, fontFamily) => {
    render(<AppText>{text}</AppText>);
    expect(screen.getByText(text)).toHaveStyle({ fontFamily });
  });
});

describe('ErrorBoundary', () => {
  it('reports a render error, and renders the screen again on retry', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const error = new Error('Render failed');
    const onError = jest.fn();
    function FailingScreen() {
      if (onError.mock.calls.length === 0) throw error;
      return <AppText>Recovered</AppText>;
    }
    render(
      <ErrorBoundary onError={onError}>
        <FailingScreen />
      </ErrorBoundary>,
    );
    consoleError.mockRestore();
    expect(onError).toHaveBeenCalledWith(error);

    await pressButton(t('common.retry'));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});

describe('connection banner', () => {
  it('shows while the server is unreachable', async () => {
    const server = createFakeServer({ user: buildUser() });
    await renderApp(server);
    await screen.findByRole('button', { name: t('common.menu') });

    await act(async () => server.setReachable(false));
    await screen.findByText(t('common.connection.offline'));

    await act(async () => server.setReachable(true));
    await waitFor(() => expect(screen.queryByText(t('common.connection.offline'))).toBeNull());
  });
});

describe('getTileSettings', () => {
  afterEach(() => delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

  it("prefers Mapbox's dark tiles to the fallback, with both attributions", () => {
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.token';
    expect(getTileSettings('/fallback')).toEqual({
      tileUrl:
        'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/256/{z}/{x}/{y}@2x?access_token=pk.token',
      tileAttribution: '© Mapbox © OpenStreetMap contributors',
    });
  });
});

describe('map tiles', () => {
  it('are cached on disk for a week, in a directory per tile server', async () => {
    await renderApp(createFakeServer({ user: buildUser() }));
    fireEvent(await screen.findByTestId('map'), 'mapReady');

    expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({
      tileCachePath: expect.stringMatching(/^file:.*cache\/tiles\/tiles\.adey\.test$/),
      tileCacheMaxAge: 7 * 24 * 60 * 60,
    });
  });
});

if (Platform.OS === 'android') {
  describe("Android's Back button", () => {
    const listeners = new Set<() => unknown>();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const pressBack = () =>
      act(async () => void [...listeners].reverse().some((listener) => listener()));

    it('closes the drawer', async () => {
      await renderApp(createFakeServer({ user: buildUser() }));
      await pressButton(t('common.menu'));
      await screen.findByText(t('settings.title'));

      await pressBack();

      expect(screen.queryByText(t('settings.title'))).toBeNull();
    });

    it('closes only the topmost sheet', async () => {
      const onClose = jest.fn();
      render(
        <>
          {['lower', 'upper'].map((label) => (
            <MapSheet key={label} label={label} onClose={() => onClose(label)}>
              {null}
            </MapSheet>
          ))}
        </>,
      );

      await pressBack();

      expect(onClose.mock.calls).toEqual([['upper']]);
    });
  });
}
