import { test as baseTest, expect } from '@playwright/test';
import type { ApiClient } from './api-client';
import { startApiProcess, type ApiProcess } from './api-process';
import { openAppWindow, type AppWindow, type AppWindowOptions } from './app-window';
import { TestServer } from './test-server';

/** Opens the app in a new browser context, signed in as `person` or signed out. */
export type OpenApp = (person: ApiClient | null, options?: AppWindowOptions) => Promise<AppWindow>;

interface TestFixtures {
  server: TestServer;
  openApp: OpenApp;
}

export const test = baseTest.extend<TestFixtures, { apiProcess: ApiProcess }>({
  apiProcess: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const apiProcess = await startApiProcess();
      await use(apiProcess);
      await apiProcess.stop();
    },
    { scope: 'worker' },
  ],

  server: async ({ apiProcess }, use) => {
    const server = new TestServer(apiProcess);
    await server.resetState();
    await use(server);
  },

  openApp: async ({ browser, server }, use) => {
    const appWindows: AppWindow[] = [];
    await use(async (person, options) => {
      const appWindow = await openAppWindow(browser, server.url, person, options);
      appWindows.push(appWindow);
      server.clockListeners.push(appWindow.syncClock);
      return appWindow;
    });
    const errors = await Promise.all(appWindows.map((appWindow) => appWindow.close()));
    const stacks = errors.flat().map((error) => error.stack || error.message);
    expect(stacks, 'Uncaught page errors').toEqual([]);
  },
});
