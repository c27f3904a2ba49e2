import { test as base, expect } from '@playwright/test';

import { createAppDriver } from './appDriver';
import { startAppServer } from './appServer';
import { startBackend } from './backend';

export const test = base.extend({
  /** The API, in the shape that the backend's test factories take. Each test has its own database. */
  api: async ({}, provide) => {
    const api = await startBackend();
    await provide(api);
    await api.dispose();
  },

  appServer: async ({ api }, provide) => {
    const appServer = await startAppServer(api.url);
    await provide(appServer);
    await appServer.stop();
  },

  baseURL: ({ appServer }, provide) => provide(appServer.url),

  /** The driver of `page`. It is automatic, so every test fails on a violation. */
  app: [
    async ({ appServer, page }, provide) => {
      const app = await createAppDriver(page, appServer);
      await provide(app);
      expect(app.violations).toEqual([]);
    },
    { auto: true },
  ],

  /** A second phone, with its own storage and connectivity. */
  secondApp: async ({ api, browser }, provide) => {
    const appServer = await startAppServer(api.url);
    const context = await browser.newContext({ baseURL: appServer.url });
    const app = await createAppDriver(await context.newPage(), appServer);
    await provide(app);
    await context.close();
    await appServer.stop();
    expect(app.violations).toEqual([]);
  },
});

export { expect };
