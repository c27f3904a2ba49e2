import type { Notification } from '@fullspin/contract/notifications';

export interface PushGateway {
  /** Requests permission and resolves with the device token. Rejects if permission is denied. */
  register(): Promise<string>;
  /** Calls `callback` for each push received while the app is open. Returns the unsubscribe function. */
  onMessage(callback: (notification: Notification) => void): () => void;
}
