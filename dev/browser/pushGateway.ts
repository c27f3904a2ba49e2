import type { Notification } from '@fullspin/contract/notifications';
import type { PushGateway } from '@fullspin/mobile/src/device/pushGateway';

const callbacks = new Set<(notification: Notification) => void>();

/** Callable from the browser's console. */
const emitTestPush = (): void => {
  const notification: Notification = {
    id: crypto.randomUUID(),
    type: 'followRequest',
    actor: {
      id: crypto.randomUUID(),
      handle: 'test_push',
      displayName: 'Test push',
      avatarKey: null,
    },
  };
  callbacks.forEach(callback => callback(notification));
};
Object.assign(window, { emitTestPush });

export const pushGateway: PushGateway = {
  register: async () => `browser-${crypto.randomUUID()}`,
  onMessage: callback => {
    callbacks.add(callback);
    return () => callbacks.delete(callback);
  },
};
