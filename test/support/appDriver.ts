import { createClientAddress } from '../../backend/test/support/isolatedApi';
import { STORAGE_KEYS } from '../../dev/browser/storageKeys';
import { waitForStorageWrites } from './storage';
import { collectViolations } from './violations';

const API_PATTERN = '**/api/**';

const abortAsOffline = route => route.abort('internetdisconnected');

/** Controls the app on one simulated phone: `page`, served by `appServer`. */
export const createAppDriver = async (page, appServer) => {
  const context = page.context();
  const violations = collectViolations(context, appServer.url);
  await context.setExtraHTTPHeaders({
    'x-forwarded-for': createClientAddress(),
  });

  const isOnAppOrigin = () => page.url().startsWith(appServer.url);

  /** Sets a localStorage item, or removes it if `value` is null. */
  const writeStorage = async (key, value) => {
    if (!isOnAppOrigin()) {
      await closeApp();
    }
    await page.evaluate(
      item =>
        item.value === null
          ? localStorage.removeItem(item.key)
          : localStorage.setItem(item.key, item.value),
      { key, value },
    );
  };

  // A static file unloads the app and keeps its origin's storage accessible.
  const closeApp = () => page.goto(`${appServer.url}/icon.svg`);

  const setOffline = async isOffline => {
    await (isOffline
      ? context.route(API_PATTERN, abortAsOffline)
      : context.unroute(API_PATTERN, abortAsOffline));
    appServer.setSocketsBlocked(isOffline);
    await writeStorage(STORAGE_KEYS.offlineSwitch, isOffline ? '1' : null);
    await page.evaluate(
      eventName => window.dispatchEvent(new Event(eventName)),
      isOffline ? 'offline' : 'online',
    );
  };

  return {
    page,
    url: appServer.url,
    violations,

    /** Starts the app at `path`. With `member`, that member's tokens replace the stored ones first. */
    open: async (path = '/', member) => {
      if (isOnAppOrigin()) {
        await waitForStorageWrites(page);
      }
      if (member) {
        const { accessToken, refreshToken } = member;
        await closeApp();
        await writeStorage(
          STORAGE_KEYS.tokens,
          JSON.stringify({ accessToken, refreshToken }),
        );
      }
      await page.goto(appServer.url + path);
    },

    /** Cuts the API and its socket until `goOnline`. The page itself still reloads. */
    goOffline: () => setOffline(true),
    goOnline: () => setOffline(false),

    denyPhotoPermission: () =>
      writeStorage(STORAGE_KEYS.photoDeniedSwitch, '1'),
    denyMediaPermission: () =>
      writeStorage(STORAGE_KEYS.mediaDeniedSwitch, '1'),

    /** Lets the next `method` request to `apiPath` reach the API, then drops its response. */
    dropNextResponse: async (method, apiPath) => {
      let isPending = true;
      await context.route(
        url => url.pathname === `/api${apiPath}`,
        async route => {
          if (!isPending || route.request().method() !== method) {
            return route.fallback();
          }
          isPending = false;
          await route.fetch();
          return route.abort('connectionreset');
        },
      );
    },
  };
};
