import type { Connectivity } from '@fullspin/mobile/src/device/types';

import { STORAGE_KEYS } from './storageKeys';

const EVENT_NAMES = ['online', 'offline'];

export const connectivity: Connectivity = {
  subscribe: listener => {
    const notifyListener = (): void =>
      listener(
        navigator.onLine && !localStorage.getItem(STORAGE_KEYS.offlineSwitch),
      );
    const controller = new AbortController();
    for (const eventName of EVENT_NAMES) {
      window.addEventListener(eventName, notifyListener, {
        signal: controller.signal,
      });
    }
    notifyListener();
    return () => controller.abort();
  },
};
