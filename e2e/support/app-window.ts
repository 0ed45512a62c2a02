import type { Language, LatLng } from '@adey/core';
import type { Browser, BrowserContextOptions, Geolocation, Page } from '@playwright/test';
import type { ApiClient } from './api-client';
import { LAPTOP_VIEWPORT, PHONE_VIEWPORT } from './capture-screen';
import { LANGUAGE } from './language';
import { AppProxy } from './proxy';
import { STOPS } from './stops';

const TOKEN_STORAGE_KEY = 'adey.token';

export interface AppWindowOptions {
  /** Null refuses the location permission. */
  position?: LatLng | null;
  language?: Language;
  /** The part of the URL after /app/. */
  path?: string;
  context?: BrowserContextOptions;
}

export interface AppWindow {
  page: Page;
  moveTo(position: LatLng): Promise<void>;
  /** Cuts HTTP and WebSocket connections to the API. The app itself can still be reloaded. */
  disconnect(options?: { reportOffline?: boolean }): Promise<void>;
  reconnect(): Promise<void>;
  /** Makes a connected app read the server's time again. */
  syncClock(): Promise<void>;
  /** Closes the window and returns its uncaught errors. */
  close(): Promise<Error[]>;
}

export function toGeolocation({ lat, lng }: LatLng): Geolocation {
  return { latitude: lat, longitude: lng, accuracy: 5 };
}

export async function openAppWindow(
  browser: Browser,
  apiUrl: string,
  person: ApiClient | null,
  options: AppWindowOptions = {},
): Promise<AppWindow> {
  const {
    position = STOPS.bole,
    language = person?.user.language ?? LANGUAGE,
    path = '',
  } = options;
  if (person && person.user.language !== language) await person.patch('/account', { language });

  const proxy = new AppProxy(apiUrl);
  await proxy.start();
  const appUrl = `${proxy.url}/app/`;
  const isAppUrl = (url: URL): boolean => `${url.origin}${url.pathname}/`.startsWith(appUrl);
  const localStorage = person ? [{ name: TOKEN_STORAGE_KEY, value: person.token }] : [];
  const context = await browser.newContext({
    baseURL: appUrl,
    locale: `${language}-ET`,
    timezoneId: 'Africa/Addis_Ababa',
    viewport: person?.user.role === 'operator' ? LAPTOP_VIEWPORT : PHONE_VIEWPORT,
    permissions: position ? ['geolocation'] : [],
    geolocation: position ? toGeolocation(position) : undefined,
    storageState: { cookies: [], origins: [{ origin: proxy.url, localStorage }] },
    ...options.context,
  });
  const uncaughtErrors: Error[] = [];
  context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));

  const page = await context.newPage();
  await page.goto(appUrl + path.replace(/^\//, ''));

  return {
    page,
    moveTo: (target) => context.setGeolocation(toGeolocation(target)),
    async disconnect({ reportOffline = true } = {}) {
      proxy.disconnect();
      if (!reportOffline) return;
      // A phone has the app installed, so its files bypass the browser's offline mode.
      await context.route(isAppUrl, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await context.setOffline(true);
    },
    async reconnect() {
      proxy.reconnect();
      await context.setOffline(false);
    },
    async syncClock() {
      if (!proxy.isConnected || page.isClosed() || !isAppUrl(new URL(page.url()))) return;
      // The app requests /health whenever it returns to the foreground.
      const [request] = await Promise.all([
        page.waitForRequest(`${proxy.url}/health`),
        page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
      ]);
      await (await request.response())?.finished();
    },
    async close() {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
      proxy.stop();
      return uncaughtErrors;
    },
  };
}
